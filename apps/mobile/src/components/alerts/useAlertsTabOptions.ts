import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";

import { createTabOptions } from "@/components/shell/tab-bar";
import { useUnreadAlertCount } from "@/hooks/useAlerts";

const MAX_BADGE_COUNT = 99;

export function useAlertsTabOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const count = useUnreadAlertCount();
  const options = createTabOptions(t("shell.tabs.alerts"), "bell");
  if (count === 0) return options;
  return {
    ...options,
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarAccessibilityLabel: t("alerts.tabLabel", { count }),
  };
}
