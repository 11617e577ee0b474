import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, FormTextField, Notice } from "@/components/ui";
import { useSignInForm } from "@/hooks/useAuthForms";

import { EMAIL_INPUT_PROPS } from "./email-input";
import { PasswordResetSheet } from "./PasswordResetSheet";

export function SignInForm() {
  const { t } = useTranslation();
  const { form, submit } = useSignInForm();
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const { errors, isSubmitting } = form.formState;
  return (
    <View className="gap-4">
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <View>
        <FormTextField
          control={form.control}
          name="password"
          label={t("auth.password")}
          placeholder={t("auth.passwordPlaceholder")}
          icon="lock"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
        <Button
          label={t("auth.reset.open")}
          variant="link"
          className="self-end"
          onPress={() => setIsResettingPassword(true)}
        />
        <View className="gap-3">
          {errors.root && <Notice tone="danger" message={errors.root.message} isAlert />}
          <Button label={t("auth.signIn")} isLoading={isSubmitting} onPress={submit} />
        </View>
      </View>
      {isResettingPassword && (
        <PasswordResetSheet
          defaultEmail={form.getValues("email")}
          onClose={() => setIsResettingPassword(false)}
        />
      )}
    </View>
  );
}
