import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsNotificationPermissionDenied } from "@/hooks/useNotifications";

export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  if (!useIsNotificationPermissionDenied()) return null;
  return (
    <View className="px-gutter pb-3">
      <Notice tone="warning" icon="bell-off" message={t("alerts.permissionDenied")}>
        <Button
          variant="link"
          size="compact"
          label={t("ui.openSettings")}
          onPress={() => linking.openSettings()}
        />
      </Notice>
    </View>
  );
}
