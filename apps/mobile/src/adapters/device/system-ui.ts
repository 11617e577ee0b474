import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { BackHandler, Platform, RefreshControl } from "react-native";

import type { SystemUiAdapter } from "../system-ui";

const MAX_BLUR_INTENSITY = 1;

let protectionRequestCount = 0;

export const systemUi: SystemUiAdapter = {
  hideSplashScreen,
  enableAppSwitcherProtection() {
    if (Platform.OS === "ios") return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // A recreated activity loses FLAG_SECURE, and the library ignores a key that it has seen.
    protectionRequestCount += 1;
    return preventScreenCaptureAsync(`app-switcher-${protectionRequestCount}`);
  },
  subscribeToBackPress(handler) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handler);
    return () => subscription.remove();
  },
  RefreshControl,
};
