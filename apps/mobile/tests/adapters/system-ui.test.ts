import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { systemUi } from "@/adapters/device/system-ui";

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test("app switcher protection uses the function that the platform supports", async () => {
  await systemUi.enableAppSwitcherProtection();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
