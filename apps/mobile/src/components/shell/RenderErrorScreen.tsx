import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ErrorState } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { systemUi } = useAdapters();
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
  return (
    <View className="flex-1 bg-background">
      <SafeAreaView style={{ flex: 1 }}>
        <ScrollView contentContainerClassName="grow justify-center p-gutter">
          <ErrorState
            title={t("shell.renderError.title")}
            message={t("shell.renderError.message")}
            onRetry={retry}
          />
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}
