import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import type { Option } from "./ChoiceChips";
import { Text } from "./Text";

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap rounded-card border border-border bg-surface px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch max-w-full grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                "min-h-10 justify-center rounded-control px-1.5 py-2",
                isSelected ? "bg-primary" : "bg-surface",
              )}
            >
              <Text
                variant="label"
                color={isSelected ? "on-primary" : "muted"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
