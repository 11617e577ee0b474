import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignInForm } from "@/components/auth/SignInForm";
import { SessionEndNotice } from "@/components/sync/SessionEndNotice";
import { Logo, Screen, Text } from "@/components/ui";

export default function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="flex-row items-center gap-3 pb-7 pt-12">
        <Logo />
        <Text variant="title" color="primary" role="heading" maxFontSizeMultiplier={1.3}>
          {t("shell.appName")}
        </Text>
      </View>
      <View className="gap-2 pb-2">
        <Text role="heading" variant="title">
          {t("auth.title")}
        </Text>
        <Text color="muted">{t("auth.introduction")}</Text>
      </View>
      <SessionEndNotice />
      <SignInForm />
      <Text variant="detail" color="muted" className="pt-2 text-center">
        {t("auth.noAccount")}
      </Text>
    </Screen>
  );
}
