export function createFakeHaptics() {
  const playedEffects: ("confirmation" | "warning")[] = [];
  return {
    playedEffects,
    playConfirmation: (): void => void playedEffects.push("confirmation"),
    playWarning: (): void => void playedEffects.push("warning"),
  };
}
