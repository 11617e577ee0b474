import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

/** Longer than a double tap, and shorter than reading the next card. */
export const TAP_GUARD_DURATION_MS = 700;

interface TapGuardProps {
  /** Changes whenever a child changes height, such as the count of collapsed cards. */
  layoutKey: string | number;
  children: ReactNode;
  className?: string;
}

/** Ignores touches briefly after `layoutKey` changes, so a second tap cannot hit a button that moved. */
export function TapGuard({ layoutKey, children, className }: TapGuardProps) {
  const [settledLayoutKey, setSettledLayoutKey] = useState(layoutKey);
  useEffect(() => {
    if (layoutKey === settledLayoutKey) return undefined;
    const timer = setTimeout(() => setSettledLayoutKey(layoutKey), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layoutKey, settledLayoutKey]);
  return (
    <View
      collapsable={false}
      className={className}
      style={{ pointerEvents: layoutKey === settledLayoutKey ? "auto" : "none" }}
    >
      {children}
    </View>
  );
}
