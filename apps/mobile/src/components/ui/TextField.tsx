import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export interface TextFieldProps extends Omit<
  InputProps,
  "accessibilityLabel" | "isInvalid" | "trailing"
> {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled input. With `secureTextEntry` it gains a button that reveals the text. */
export function TextField({ label, hint, error, secureTextEntry, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <Input
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        isInvalid={!!error}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              variant="plain"
              icon={isRevealed ? "eye-off" : "eye"}
              accessibilityLabel={isRevealed ? t("ui.hidePassword") : t("ui.showPassword")}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      <FieldError message={error} />
      {!!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
