import { createContext, useCallback, useEffect, useRef } from "react";
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Space kept around a revealed view, for its label or error. */
const CLEARANCE = 36;

/** Scrolls the nearest `FormScrollView` just far enough to show a view inside it. */
export const RevealViewContext = createContext<((view: View | null) => void) | null>(null);

interface FormScrollViewProps extends Pick<ScrollViewProps, "children" | "refreshControl"> {
  /** "fill" takes the remaining height; "content" takes no more than its children need. */
  height: "fill" | "content";
  contentClassName: string;
  /** A change scrolls to the top. */
  scrollResetKey?: string;
}

/** A scroll view that keeps the focused input above the keyboard, and new field errors in view. */
export function FormScrollView({
  children,
  height,
  contentClassName,
  refreshControl,
  scrollResetKey,
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
      const viewport = viewportRef.current;
      const minOffset = top + viewHeight + CLEARANCE - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top - CLEARANCE);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }, []);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  function handleLayout(event: LayoutChangeEvent) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    if (KeyboardController.isVisible())
      revealView(TextInput.State.currentlyFocusedInput() as View | null);
  }

  return (
    <View className={height === "fill" ? "flex-1" : "shrink"}>
      <ScrollView
        ref={scrollViewRef}
        style={{ flexGrow: height === "fill" ? 1 : 0 }}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        scrollEventThrottle={50}
        onScroll={(event) => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
        onLayout={handleLayout}
        refreshControl={refreshControl}
      >
        <View ref={contentRef} collapsable={false} className={contentClassName}>
          <RevealViewContext value={revealView}>{children}</RevealViewContext>
        </View>
      </ScrollView>
    </View>
  );
}
