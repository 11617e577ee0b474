import { clsx } from "clsx";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TINT_CLASSES, type Tone } from "./theme";

interface StatusChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Replaces the tint with a fill that contrasts with the solid card. */
  isOnSolid?: boolean;
}

export function StatusChip({ label, icon, tone, isOnSolid = false }: StatusChipProps) {
  const fillClass = isOnSolid ? "bg-on-primary" : TINT_CLASSES[tone];
  return (
    <View
      className={clsx("max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1", fillClass)}
    >
      <Icon name={icon} size={13} color={tone} />
      <Text variant="micro" weight="semibold" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
