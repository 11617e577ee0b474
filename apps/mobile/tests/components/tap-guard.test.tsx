import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Pressable } from "react-native";

import { TAP_GUARD_DURATION_MS, TapGuard, TapGuardArea } from "@/components/ui/TapGuard";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

test.each([
  { elapsedMs: 0, expectedPressCount: 0 },
  { elapsedMs: TAP_GUARD_DURATION_MS, expectedPressCount: 1 },
])(
  "a tap $elapsedMs ms after a banner moves the screen makes $expectedPressCount presses",
  ({ elapsedMs, expectedPressCount }) => {
    const onPress = jest.fn();
    render(
      <TapGuardArea>
        <TapGuard>
          <Pressable role="button" onPress={onPress} />
        </TapGuard>
      </TapGuardArea>,
    );
    act(() => jest.advanceTimersByTime(TAP_GUARD_DURATION_MS));

    fireEvent(screen.root, "layout", { nativeEvent: { layout: { y: 48 } } });
    act(() => jest.advanceTimersByTime(elapsedMs));
    fireEvent.press(screen.getByRole("button"));

    expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
  },
);
