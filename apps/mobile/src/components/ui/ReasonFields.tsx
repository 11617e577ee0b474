import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChoiceChips } from "./ChoiceChips";
import { FormTextField } from "./FormTextField";
import type { ReasonForm } from "./useReasonForm";

export interface ReasonFieldsProps {
  form: ReasonForm;
  question?: string;
  detailLabel?: string;
  /** Reports each edit of the typed text, so that the caller can store a draft. */
  onDetailChange?: (detail: string) => void;
}

export function ReasonFields({ form, question, detailLabel, onDetailChange }: ReasonFieldsProps) {
  const { t } = useTranslation();
  const hasChoices = form.choices.length > 0;
  return (
    <View className="gap-3">
      {hasChoices && (
        <Controller
          control={form.control}
          name="choice"
          rules={{ deps: "detail" }}
          render={({ field }) => (
            <ChoiceChips
              label={question ?? t("ui.reason.question")}
              options={form.choices.map((choice) => ({ value: choice, label: choice }))}
              value={field.value}
              onChange={(choice) => field.onChange(choice === field.value ? null : choice)}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="detail"
        label={detailLabel ?? t(hasChoices ? "ui.reason.detailLabel" : "ui.reason.label")}
        onChangeText={onDetailChange}
        multiline
      />
    </View>
  );
}
