import { clsx } from "clsx";
import { Pressable } from "react-native";

import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  surface: { containerClass: "border border-border bg-surface", color: "foreground" },
  primary: { containerClass: "bg-primary", color: "on-primary" },
  plain: { containerClass: "", color: "foreground" },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "surface",
  isDisabled = false,
}: IconButtonProps) {
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "h-touch w-touch items-center justify-center rounded-full active:opacity-60",
        containerClass,
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
