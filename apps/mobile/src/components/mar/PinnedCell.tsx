import type { ReactNode } from "react";
import { Animated, View } from "react-native";

export interface PinnedColumn {
  width: number;
  /** The grid's horizontal scroll offset. */
  scrollX: Animated.Value;
}

/** Stays at the left edge by translating with the scroll offset, on the native thread. */
export function PinnedCell({ column, children }: { column: PinnedColumn; children?: ReactNode }) {
  return (
    <Animated.View
      style={{
        flexDirection: "row",
        width: column.width,
        zIndex: 1,
        transform: [{ translateX: column.scrollX }],
      }}
    >
      <View className="flex-1 justify-center border-r border-border bg-surface py-2 pl-3 pr-1">
        {children}
      </View>
    </Animated.View>
  );
}
