import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui";
import { useQueueStatus } from "@/hooks/useQueueStatus";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";

export function SyncRow() {
  const { t } = useTranslation();
  const { pendingCount, lastSyncedAt } = useQueueStatus();
  const { formatShortTime } = useTimeFormatter();
  const sentTitle = lastSyncedAt
    ? t("profile.sync.sentAt", { time: formatShortTime(lastSyncedAt.toISOString()) })
    : t("sync.status.sentTitle");

  return (
    <ListRow
      icon="upload-cloud"
      tone={pendingCount > 0 ? "warning" : "primary"}
      label={t("sync.title")}
      title={pendingCount > 0 ? t("sync.status.queuedTitle", { count: pendingCount }) : sentTitle}
      onPress={() => router.navigate("/sync")}
    />
  );
}
