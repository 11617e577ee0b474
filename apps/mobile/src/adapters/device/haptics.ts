import * as Haptics from "expo-haptics";

import type { HapticsAdapter } from "../haptics";

/** Haptics only repeat what the screen shows, so a device without a vibrator loses nothing. */
function ignoreFailure(): void {}

export const haptics: HapticsAdapter = {
  playConfirmation() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
  },
  playWarning() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreFailure);
  },
};
