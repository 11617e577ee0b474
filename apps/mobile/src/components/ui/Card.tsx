import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const VARIANT_CLASSES = {
  surface: "rounded-card border border-border bg-surface p-4",
  unpadded: "overflow-hidden rounded-card border border-border bg-surface",
  hero: "rounded-sheet border border-border bg-surface px-gutter py-7",
  solid: "rounded-sheet bg-solid p-gutter",
};

const CARD_SHADOW = { boxShadow: "0 2px 6px rgba(0, 0, 0, 0.04)" };

type CardProps = {
  children: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
} & (
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined }
);

export function Card({
  children,
  variant = "surface",
  className,
  onPress,
  accessibilityLabel,
}: CardProps) {
  const cardClass = clsx(VARIANT_CLASSES[variant], className);
  if (!onPress) {
    return (
      <View className={cardClass} style={CARD_SHADOW}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={clsx(cardClass, "active:opacity-80")}
      style={CARD_SHADOW}
    >
      {children}
    </Pressable>
  );
}
