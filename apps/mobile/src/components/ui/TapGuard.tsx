import { useIsFocused } from "expo-router";
import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

/** Longer than a double tap, and shorter than reading the next card. */
export const TAP_GUARD_DURATION_MS = 700;

const AreaOffsetContext = createContext(0);

/** Fills its parent, and restarts the guards inside it when a banner above moves it. */
export function TapGuardArea({ children }: { children: ReactNode }) {
  const [offsetY, setOffsetY] = useState(0);
  return (
    <View className="flex-1" onLayout={(event) => setOffsetY(event.nativeEvent.layout.y)}>
      <AreaOffsetContext value={offsetY}>{children}</AreaOffsetContext>
    </View>
  );
}

interface TapGuardProps {
  /** Changes whenever a child changes height, such as the count of collapsed cards. */
  layoutKey?: string;
  children: ReactNode;
  className?: string;
}

/**
 * Ignores touches briefly after mounting, regaining focus or a change of `layoutKey`, so that the
 * second tap of a double tap cannot hit a button that has just appeared or moved.
 */
export function TapGuard({ layoutKey, children, className }: TapGuardProps) {
  const guardKey = [useIsFocused(), useContext(AreaOffsetContext), layoutKey].join();
  const [expiredGuardKey, setExpiredGuardKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setExpiredGuardKey(guardKey), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [guardKey]);
  return (
    <View
      collapsable={false}
      className={className}
      style={{ pointerEvents: guardKey === expiredGuardKey ? "auto" : "none" }}
    >
      {children}
    </View>
  );
}
