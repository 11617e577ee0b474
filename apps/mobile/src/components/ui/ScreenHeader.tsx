import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Goes to the previous screen, or to the first one when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export interface ScreenHeaderProps {
  title: string;
  /** Caption above the title. */
  overline?: string;
  subtitle?: string;
  /** Shows the back button; usually `navigateBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, overline, subtitle, onBack, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3 px-gutter pb-3 pt-2">
      {onBack && (
        <IconButton icon="arrow-left" accessibilityLabel={t("ui.back")} onPress={onBack} />
      )}
      <View className="min-h-touch flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
        {/* A status chip wraps below a long name, but a tab screen's button stays beside its title. */}
        <View className={onBack ? "max-w-full grow" : "grow basis-36"}>
          {!!overline && (
            <Text variant="caption" color="muted">
              {overline}
            </Text>
          )}
          <Text role="heading" variant={onBack ? "heading" : "title"}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}
