import { useEffect } from "react";
import { ActivityIndicator, View, type RefreshControlProps } from "react-native";

export function createFakeSystemUi() {
  const refreshHandlers = new Set<() => void>();
  const backPressHandlers = new Set<() => boolean>();
  const state = { isSplashScreenVisible: true, isAppSwitcherProtected: false };

  /** As on Android, the scroll view passes itself as `children`. */
  function RefreshControl({ refreshing, onRefresh, style, children }: RefreshControlProps) {
    useEffect(() => {
      if (!onRefresh) return undefined;
      refreshHandlers.add(onRefresh);
      return () => void refreshHandlers.delete(onRefresh);
    }, [onRefresh]);
    return (
      <View style={style}>
        {refreshing && <ActivityIndicator aria-label="Refreshing" />}
        {children}
      </View>
    );
  }

  return {
    state,
    RefreshControl,
    hideSplashScreen(): void {
      state.isSplashScreenVisible = false;
    },
    async enableAppSwitcherProtection(): Promise<void> {
      state.isAppSwitcherProtected = true;
    },
    subscribeToBackPress(handler: () => boolean): () => void {
      backPressHandlers.add(handler);
      return () => void backPressHandlers.delete(handler);
    },
    /** Offers the press to the newest handler first, and returns whether one consumed it. */
    pressBack: (): boolean => [...backPressHandlers].reverse().some((handler) => handler()),
    pullToRefresh: (): void => [...refreshHandlers].forEach((handler) => handler()),
  };
}
