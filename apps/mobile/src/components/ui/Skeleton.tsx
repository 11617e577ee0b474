import { clsx } from "clsx";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "./Card";

/** One grey block, sized by `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx("rounded-control bg-control/20", className)} />;
}

/** Pulses its blocks together and reads as one "Loading" element. Reanimated honours reduced motion. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t("ui.loading")} style={animatedStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** The loading state of a list of cards that each have a tile and two lines. */
export function SkeletonList({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
