import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui";
import { useContactDetailsForm } from "@/hooks/useProfileForms";

import { FormSheet, type ProfileSheetProps } from "./FormSheet";

export function ContactDetailsSheet({ onSaved, onClose }: ProfileSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "profile.details" });
  const { form, submit } = useContactDetailsForm(onSaved);
  return (
    <FormSheet title={t("editTitle")} control={form.control} onSubmit={submit} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t("phone")}
        hint={t("phoneHint")}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={form.control}
        name="emergency_contact"
        label={t("emergencyContact")}
        hint={t("emergencyContactHint")}
        icon="heart"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
    </FormSheet>
  );
}
