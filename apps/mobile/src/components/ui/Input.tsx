import { clsx } from "clsx";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { Icon, type IconName } from "./Icon";
import { usePalette } from "./theme";

export interface InputProps extends TextInputProps {
  accessibilityLabel: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bordered box that `TextField` and `SearchField` share. */
export function Input({
  accessibilityLabel,
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? "border-primary" : "border-control";
  return (
    <View
      className={clsx(
        "flex-row items-center rounded-control bg-surface",
        // The padding offsets the thinner border, so focus does not move the text.
        isFocused ? "border-2 p-0" : "border p-px",
        isInvalid ? "border-danger" : validBorderClass,
      )}
    >
      {icon && (
        <View className="pl-3.5">
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        aria-label={accessibilityLabel}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
        className={clsx(
          "min-w-0 flex-1 px-3 py-3 font-inter-regular text-[16px] text-foreground outline-none",
          inputProps.multiline ? "max-h-40 min-h-20" : "min-h-[52px]",
        )}
      />
      {trailing}
    </View>
  );
}
