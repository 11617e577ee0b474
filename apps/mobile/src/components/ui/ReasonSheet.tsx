import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ReasonFields, type ReasonFieldsProps } from "./ReasonFields";
import { Sheet, type SheetProps } from "./Sheet";
import { useReasonForm, type ReasonFormOptions } from "./useReasonForm";

export interface ReasonSheetProps
  extends
    ReasonFormOptions,
    Omit<ReasonFieldsProps, "form">,
    Pick<SheetProps, "title" | "subtitle" | "onClose"> {
  submitLabel?: string;
  /** Shown above the reason fields. */
  introduction?: ReactNode;
  /** Shown below the reason fields. */
  children?: ReactNode;
}

export function ReasonSheet({
  title,
  subtitle,
  onClose,
  question,
  detailLabel,
  onDetailChange,
  submitLabel,
  introduction,
  children,
  ...formOptions
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useReasonForm(formOptions);
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      hasUnsavedChanges={form.hasTypedText}
      footer={
        <Button
          label={submitLabel ?? t("ui.save")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {introduction}
      <ReasonFields
        form={form}
        question={question}
        detailLabel={detailLabel}
        onDetailChange={onDetailChange}
      />
      {children}
    </Sheet>
  );
}
