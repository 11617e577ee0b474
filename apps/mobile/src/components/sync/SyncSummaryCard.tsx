import { formatDateTime } from "@homeround/formatting";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider, type IconName, StateMessage, Text, type Tone } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import type { QueueStatus } from "@/hooks/useQueueStatus";

interface Summary {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function summariseStatus(
  { isOffline, pendingCount, queuedCount }: QueueStatus,
  t: TFunction,
): Summary {
  if (pendingCount > 0) {
    const queuedKey = isOffline ? "queuedOfflineMessage" : "queuedMessage";
    return {
      icon: isOffline ? "wifi-off" : "upload-cloud",
      tone: "warning",
      title: t("sync.status.queuedTitle", { count: pendingCount }),
      message: t(`sync.status.${queuedCount > 0 ? queuedKey : "failedPhotosMessage"}`),
    };
  }
  const key = isOffline ? "offline" : "sent";
  return {
    icon: isOffline ? "wifi-off" : "check",
    tone: isOffline ? "warning" : "success",
    title: t(`sync.status.${key}Title`),
    message: t(`sync.status.${key}Message`),
  };
}

export function SyncSummaryCard({ status }: { status: QueueStatus }) {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();

  return (
    <StateMessage {...summariseStatus(status, t)}>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detail" color="muted">
          {t("sync.lastSynced")}
        </Text>
        <Text variant="detail" weight="semibold">
          {status.lastSyncedAt
            ? formatDateTime(status.lastSyncedAt, timezone)
            : t("sync.neverSynced")}
        </Text>
      </View>
    </StateMessage>
  );
}
