import { useTranslation } from "react-i18next";

import { Button, FormTextField, Notice, Sheet, Text } from "@/components/ui";
import { usePasswordResetForm } from "@/hooks/useAuthForms";

import { EMAIL_INPUT_PROPS } from "./email-input";

interface PasswordResetSheetProps {
  defaultEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({ defaultEmail, onClose }: PasswordResetSheetProps) {
  const { t } = useTranslation();
  const { form, submit } = usePasswordResetForm(defaultEmail);
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;

  if (isSubmitSuccessful) {
    return (
      <Sheet
        title={t("auth.reset.sentTitle")}
        onClose={onClose}
        footer={<Button label={t("auth.reset.close")} onPress={onClose} />}
      >
        <Text>{t("auth.reset.sentMessage", { email: form.getValues("email").trim() })}</Text>
        <Text color="muted">{t("auth.reset.sentHint")}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t("auth.reset.title")}
      onClose={onClose}
      footer={<Button label={t("auth.reset.submit")} isLoading={isSubmitting} onPress={submit} />}
    >
      <Text color="muted">{t("auth.reset.introduction")}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t("auth.email")}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {errors.root && <Notice tone="danger" message={errors.root.message} isAlert />}
    </Sheet>
  );
}
