import type { ReactNode } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Notice, Sheet } from "@/components/ui";

export interface ProfileSheetProps {
  onSaved: () => void;
  onClose: () => void;
}

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  control: Control<Values>;
  children: ReactNode;
  onSubmit: () => Promise<void>;
  onClose: () => void;
}

export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>) {
  const { control, onSubmit, ...sheetProps } = props;
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          {errors.root && <Notice tone="danger" message={errors.root.message} isAlert />}
          <Button label={t("ui.save")} isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }
    />
  );
}
