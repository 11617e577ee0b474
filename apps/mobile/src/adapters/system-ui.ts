import type { ComponentType } from "react";
import type { RefreshControlProps } from "react-native";

export interface SystemUiAdapter {
  hideSplashScreen(): void;
  /** Keeps the screen's content out of the app switcher's snapshot. */
  enableAppSwitcherProtection(): Promise<void>;
  /** `handler` returns true to consume Android's back press. Returns the unsubscribe function. */
  subscribeToBackPress: (handler: () => boolean) => () => void;
  RefreshControl: ComponentType<RefreshControlProps>;
}
