import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

const MIN_FRAMED_WINDOW_WIDTH = 760;

interface PreviewLayoutProps {
  children: ReactNode;
  panel: ReactNode;
}

/** Shows the app in a phone-sized frame beside `panel`, or alone in a phone-sized window. */
export function PreviewLayout({ children, panel }: PreviewLayoutProps) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View
      className={clsx(
        "flex-1 flex-row items-center justify-center bg-muted-tint",
        isFramed && "gap-8 p-4",
      )}
    >
      <View
        id="device-screen"
        role="main"
        className={clsx(
          "h-full overflow-hidden bg-background",
          isFramed ? "max-h-[864px] w-[410px] rounded-[28px] border-[10px] border-black" : "flex-1",
        )}
      >
        {children}
      </View>
      {isFramed && (
        <View role="complementary" className="h-full max-h-[864px] max-w-[400px] flex-1">
          <ScrollView>{panel}</ScrollView>
        </View>
      )}
    </View>
  );
}
