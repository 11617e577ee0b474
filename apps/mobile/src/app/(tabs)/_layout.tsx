import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";

import { useAlertsTabOptions } from "@/components/alerts/useAlertsTabOptions";
import { createTabOptions, useTabBarOptions } from "@/components/shell/tab-bar";
import { useNotificationNavigation } from "@/hooks/useNotifications";

export default function TabsLayout() {
  const { t } = useTranslation();
  useNotificationNavigation();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={createTabOptions(t("shell.tabs.today"), "calendar")} />
      <Tabs.Screen
        name="directory"
        options={createTabOptions(t("shell.tabs.directory"), "users")}
      />
      <Tabs.Screen name="alerts" options={useAlertsTabOptions()} />
      <Tabs.Screen name="profile" options={createTabOptions(t("shell.tabs.profile"), "user")} />
    </Tabs>
  );
}
