import { getInitials } from "@homeround/formatting";
import { clsx } from "clsx";
import { View } from "react-native";

import { Text } from "./Text";

const SIZES = {
  regular: {
    circleClass: "h-11 w-11 bg-primary-tint",
    textVariant: "subheading",
    color: "primary",
  },
  large: { circleClass: "h-14 w-14 bg-primary", textVariant: "heading", color: "on-primary" },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = "regular" }: AvatarProps) {
  const { circleClass, textVariant, color } = SIZES[size];
  return (
    <View aria-hidden className={clsx("items-center justify-center rounded-full", circleClass)}>
      <Text variant={textVariant} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
