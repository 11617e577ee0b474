import { useRef } from "react";
import { ScrollView, TextInput, View, type ScrollViewProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Space kept above the focused input, so that its label stays visible. */
const LABEL_CLEARANCE = 36;

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  "children" | "className" | "refreshControl"
> {
  contentClassName: string;
}

/** A scroll view that keeps the focused input visible when the keyboard reduces its height. */
export function FormScrollView({
  children,
  className,
  contentClassName,
  refreshControl,
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput() {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput() as View | null;
    input?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE), animated: false });
    });
  }

  return (
    <View className={className}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
        refreshControl={refreshControl}
      >
        <View ref={contentRef} collapsable={false} className={contentClassName}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
