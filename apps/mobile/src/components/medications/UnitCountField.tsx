import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceChips, TextField } from "@/components/ui";
import { MAX_UNIT_COUNT, parseUnitCount } from "@/lib/dose-entry";

const COMMON_COUNTS = [0.5, 1, 2];

type CountChoice = number | "other";

interface UnitCountFieldProps {
  defaultValue: number | null;
  /** Receives null while the amount is missing or invalid. */
  onChange: (unitCount: number | null) => void;
  hasError: boolean;
}

export function UnitCountField({ defaultValue, onChange, hasError }: UnitCountFieldProps) {
  const { t } = useTranslation();
  const isUncommonDefault = defaultValue !== null && !COMMON_COUNTS.includes(defaultValue);
  const [choice, setChoice] = useState<CountChoice | null>(
    isUncommonDefault ? "other" : defaultValue,
  );
  const [text, setText] = useState(isUncommonDefault ? String(defaultValue) : "");
  return (
    <>
      <ChoiceChips<CountChoice>
        label={t("medications.entry.amountQuestion")}
        options={[
          ...COMMON_COUNTS.map((count) => ({
            value: count,
            label: count === 0.5 ? "½" : String(count),
          })),
          { value: "other", label: t("medications.entry.otherAmount") },
        ]}
        value={choice}
        onChange={(value) => {
          setChoice(value);
          onChange(value === "other" ? parseUnitCount(text) : value);
        }}
        error={hasError && choice === null ? t("medications.entry.amountRequired") : undefined}
      />
      {choice === "other" && (
        <TextField
          label={t("medications.entry.amountLabel")}
          inputMode="decimal"
          value={text}
          onChangeText={(value) => {
            setText(value);
            onChange(parseUnitCount(value));
          }}
          error={
            hasError ? t("medications.entry.amountInvalid", { max: MAX_UNIT_COUNT }) : undefined
          }
        />
      )}
    </>
  );
}
