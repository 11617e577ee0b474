import Feather from "@expo/vector-icons/Feather";
import type { ColorToken } from "@homeround/theme";

import { usePalette } from "./theme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. Screen readers skip it, so adjacent text or a label must carry its meaning. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const palette = usePalette();
  return <Feather name={name} size={size} color={palette[color]} aria-hidden />;
}
