import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { BottomInset } from "./BottomInset";
import { FormScrollView } from "./FormScrollView";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useRefreshControl } from "./useRefreshControl";

/** At a font scale of 1. In a shorter window a pinned toolbar leaves the content too little room. */
const MIN_HEIGHT_FOR_PINNED_TOOLBAR = 560;

const FOOTER_CLASSES = { bar: "border-t border-border bg-surface", plain: "" };

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Pinned below the header, if the window has room. */
  toolbar?: ReactNode;
  /** The main actions, pinned above the home indicator or the keyboard. */
  footer?: ReactNode;
  footerVariant?: keyof typeof FOOTER_CLASSES;
  /** When false, the content has no padding and supplies its own list or scroll view. */
  isScrollable?: boolean;
  /** A change scrolls the content to the top. */
  scrollResetKey?: string;
  /** Enables pull-to-refresh on a scrollable screen. */
  onRefresh?: () => unknown;
}

/** The frame of every screen. The root layout applies the top inset, above the offline banner. */
export function Screen({
  children,
  toolbar,
  footer,
  footerVariant = "bar",
  isScrollable = true,
  scrollResetKey,
  onRefresh,
  title,
  ...headerProps
}: ScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const { height, fontScale } = useWindowDimensions();
  const isToolbarPinned = !isScrollable || height / fontScale >= MIN_HEIGHT_FOR_PINNED_TOOLBAR;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <View className="flex-1 bg-background">
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {isToolbarPinned && !!toolbar && <View className="gap-3 px-gutter pb-3">{toolbar}</View>}
        {isScrollable ? (
          <FormScrollView
            scrollResetKey={scrollResetKey}
            height="fill"
            contentClassName="grow gap-3 px-gutter pb-3"
            refreshControl={refreshControl}
          >
            {!isToolbarPinned && toolbar}
            {children}
            {!footer && <BottomInset />}
          </FormScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && (
          <View className={clsx("px-gutter pt-3", FOOTER_CLASSES[footerVariant])}>
            <View className="gap-2.5">{footer}</View>
            <BottomInset />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
