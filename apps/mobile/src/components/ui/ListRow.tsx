import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { Tone } from "./theme";

const ROW_CLASS = "min-h-touch flex-row items-center gap-3 py-3";

interface ListRowProps {
  title: string;
  /** Caption above the title. */
  label?: string;
  /** Caption below the title. */
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  label,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  accessibilityLabel = [label, title, description].filter(Boolean).join(", "),
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        {!!label && (
          <Text variant="caption" color="muted">
            {label}
          </Text>
        )}
        <Text variant="subheading">{title}</Text>
        {!!description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(ROW_CLASS, "active:opacity-60")}
    >
      {content}
    </Pressable>
  );
}
