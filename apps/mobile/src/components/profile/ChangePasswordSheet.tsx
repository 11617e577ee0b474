import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui";
import { MIN_PASSWORD_LENGTH, useChangePasswordForm } from "@/hooks/useProfileForms";

import { FormSheet, type ProfileSheetProps } from "./FormSheet";

const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export function ChangePasswordSheet({ onSaved, onClose }: ProfileSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "profile.password" });
  const { form, submit } = useChangePasswordForm(onSaved);
  return (
    <FormSheet title={t("title")} control={form.control} onSubmit={submit} onClose={onClose}>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="current_password"
        label={t("current")}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("new_password")}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="new_password"
        label={t("new")}
        hint={t("hint", { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
    </FormSheet>
  );
}
