import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceChipsProps<Value>) {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={clsx(
                "min-h-touch min-w-control max-w-full items-center justify-center rounded-sheet border px-4 py-2 active:opacity-70",
                isSelected ? "border-primary bg-primary" : "border-control bg-surface",
              )}
            >
              <Text variant="label" color={isSelected ? "on-primary" : "foreground"}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
