import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_HEIGHT = 12;

/** A spacer that clears the home indicator, except while the keyboard covers it. */
export function BottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return <View style={{ height: isKeyboardVisible ? MIN_HEIGHT : Math.max(bottom, MIN_HEIGHT) }} />;
}
