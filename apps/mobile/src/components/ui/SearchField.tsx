import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ accessibilityLabel, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      icon="search"
      accessibilityLabel={accessibilityLabel}
      placeholder={accessibilityLabel}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            variant="plain"
            icon="x"
            accessibilityLabel={t("ui.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
