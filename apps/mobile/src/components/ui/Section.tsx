import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface SectionProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, trailing, children }: SectionProps) {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          {!!description && (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
