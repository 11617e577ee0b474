import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button, ListCard, navigateBack, Notice, Screen, Section } from "@/components/ui";
import { QueuedPhotoList } from "@/components/verification/QueuedPhotoList";
import { useResendPhotos } from "@/hooks/usePackPhotos";
import { type QueueStatus, useQueueStatus } from "@/hooks/useQueueStatus";
import { groupActionsByVisit } from "@/lib/queued-action";

import { OfflineDayList } from "./OfflineDayList";
import { QueuedActionRow } from "./QueuedActionRow";
import { SyncSummaryCard } from "./SyncSummaryCard";

type FailureKey = "stillOffline" | "stillQueued" | "stillFailed";

/** Returns the message key for whatever an attempt left unsent, or null if it sent everything. */
function getFailureKey({ isOffline, pendingCount, queuedCount }: QueueStatus): FailureKey | null {
  if (isOffline) return "stillOffline";
  if (queuedCount > 0) return "stillQueued";
  return pendingCount > 0 ? "stillFailed" : null;
}

export function SyncScreen() {
  const { t } = useTranslation();
  const status = useQueueStatus();
  const resendPhotos = useResendPhotos();
  const hasFailedPhotos = status.pendingCount > status.queuedCount;
  const attempt = useMutation({
    async mutationFn() {
      if (hasFailedPhotos) await resendPhotos();
      await status.sendNow();
    },
  });
  const failureKey = attempt.isSuccess ? getFailureKey(status) : null;

  return (
    <Screen
      title={t("sync.title")}
      onBack={navigateBack}
      footer={
        <>
          {failureKey && <Notice tone="warning" message={t(`sync.${failureKey}`)} isAlert />}
          <Button
            icon="refresh-cw"
            label={t("sync.sendNow")}
            isLoading={attempt.isPending}
            onPress={attempt.mutate}
          />
        </>
      }
    >
      <SyncSummaryCard status={status} />
      {groupActionsByVisit(status.pendingActions).map(({ visitId, serviceUserName, actions }) => (
        <Section key={visitId} title={serviceUserName}>
          <ListCard>
            {actions.map((action) => (
              <QueuedActionRow key={action.id} action={action} />
            ))}
          </ListCard>
        </Section>
      ))}
      <QueuedPhotoList />
      <OfflineDayList />
    </Screen>
  );
}
