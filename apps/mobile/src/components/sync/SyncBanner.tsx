import { router, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon, Text, useAnnouncement } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useQueueStatus } from "@/hooks/useQueueStatus";
import { useSession } from "@/hooks/useSession";

/** An ordinary upload ends sooner, so the banner does not move the screen after every tap. */
export const ONLINE_BANNER_DELAY_MS = 3000;

function useIsUploadDelayed(hasPendingActions: boolean): boolean {
  const { clock } = useRuntime().adapters;
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    if (hasPendingActions) return clock.schedule(() => setIsDelayed(true), ONLINE_BANNER_DELAY_MS);
    setIsDelayed(false);
  }, [clock, hasPendingActions]);
  return hasPendingActions && isDelayed;
}

function QueueBanner() {
  const { t } = useTranslation();
  const { isOffline, queuedCount } = useQueueStatus();
  const isUploadDelayed = useIsUploadDelayed(queuedCount > 0);
  const isOnSyncScreen = usePathname() === "/sync";
  useAnnouncement(isOffline ? t("sync.banner.offline") : undefined);
  if (isOnSyncScreen || !(isOffline || isUploadDelayed)) return null;

  const label = [
    isOffline && t("sync.banner.offline"),
    queuedCount > 0 && t("sync.banner.queued", { count: queuedCount }),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t("sync.banner.hint")}
      onPress={() => router.navigate("/sync")}
      className="min-h-touch flex-row items-center gap-2 bg-warning-tint px-gutter py-2 active:opacity-70"
    >
      <Icon name={isOffline ? "wifi-off" : "upload-cloud"} size={17} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="warning" />
    </Pressable>
  );
}

export function SyncBanner() {
  return useSession().status === "signed_in" ? <QueueBanner /> : null;
}
