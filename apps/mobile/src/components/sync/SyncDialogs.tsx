import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui";
import { useQueueMessage } from "@/hooks/useQueueMessage";
import { useSession } from "@/hooks/useSession";

import { RejectionDialog } from "./RejectionDialog";

function QueueMessageDialog() {
  const { t } = useTranslation();
  const message = useQueueMessage();
  if (!message) return null;

  if (message.type === "rejection") {
    const { rejection, acknowledge } = message;
    return (
      <RejectionDialog key={rejection.visitId} rejection={rejection} onAcknowledge={acknowledge} />
    );
  }
  const texts =
    message.type === "save_failed"
      ? { title: t("sync.saveFailed.title"), message: t("sync.saveFailed.message") }
      : {
          title: t("sync.unreadable.title", { count: message.count }),
          message: t("sync.unreadable.message"),
        };
  const actions = [{ label: t("sync.acknowledge"), onPress: message.acknowledge }];
  return <Dialog icon="alert-triangle" tone="danger" {...texts} actions={actions} />;
}

export function SyncDialogs() {
  return useSession().status === "signed_in" ? <QueueMessageDialog /> : null;
}
