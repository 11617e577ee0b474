import { clsx } from "clsx";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { TINT_CLASSES, type Tone } from "./theme";

const SIZES = {
  regular: { tileClass: "h-11 w-11 rounded-control", iconSize: 20 },
  large: { tileClass: "h-24 w-24 rounded-full", iconSize: 40 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = "primary", size = "regular" }: IconTileProps) {
  const { tileClass, iconSize } = SIZES[size];
  return (
    <View className={clsx("items-center justify-center", tileClass, TINT_CLASSES[tone])}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}
