import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { BottomInset } from "@/components/ui/BottomInset";

test("a margin separates the content from a 48-point navigation bar", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 48, left: 0 }}>
      <BottomInset />
    </SafeAreaInsetsContext>,
  );
  expect(screen.root).toHaveStyle({ height: 60 });
});
