import { clsx } from "clsx";
import { ActivityIndicator, Pressable } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text, type TextColor } from "./Text";
import { usePalette } from "./theme";

const VARIANTS = {
  primary: { containerClass: "bg-primary px-4", color: "on-primary" },
  outline: { containerClass: "border-2 border-primary px-4", color: "primary" },
  tinted: { containerClass: "bg-primary-tint px-4", color: "primary" },
  neutral: { containerClass: "border border-control px-3", color: "foreground" },
  danger: { containerClass: "border-2 border-danger px-4", color: "danger" },
  link: { containerClass: "min-w-touch", color: "primary" },
} satisfies Record<string, { containerClass: string; color: TextColor }>;

const SIZES = {
  regular: { heightClass: "min-h-control", textVariant: "subheading", iconSize: 20 },
  compact: { heightClass: "min-h-touch", textVariant: "label", iconSize: 17 },
} as const;

export interface ButtonProps {
  label: string;
  /** A returned promise is not awaited; pass `isLoading` to show its progress. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { containerClass, color } = VARIANTS[variant];
  const { heightClass, textVariant, iconSize } = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70",
        containerClass,
        heightClass,
        isDisabled && "opacity-50",
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={palette[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
