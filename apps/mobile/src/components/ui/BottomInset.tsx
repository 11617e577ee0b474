import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Android's three-button bar fills its whole inset, and a button must not touch it. */
const MARGIN = 12;

/** A spacer that clears the system's navigation bar, except while the keyboard covers it. */
export function BottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return <View style={{ height: MARGIN + (isKeyboardVisible ? 0 : bottom) }} />;
}
