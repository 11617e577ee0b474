import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, Text } from "@/components/ui";
import { useUnsentPhotoSets } from "@/hooks/usePackPhotos";
import { useQueueStatus } from "@/hooks/useQueueStatus";
import { useSession } from "@/hooks/useSession";

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { pendingCount } = useQueueStatus();
  const hasUnsentPhotos = useUnsentPhotoSets().length > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingActions = pendingCount > 0;
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <Button
        variant="danger"
        icon="log-out"
        label={t("sync.signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={hasPendingActions ? "upload-cloud" : "log-out"}
          tone={hasPendingActions ? "warning" : "primary"}
          title={
            hasPendingActions
              ? t("sync.signOut.unsentTitle", { count: pendingCount })
              : t("sync.signOut.title")
          }
          message={t(`sync.signOut.${hasPendingActions ? "unsentMessage" : "message"}`)}
          onDismiss={closeDialog}
          actions={[
            {
              variant: "danger",
              label: t(`sync.signOut.${hasPendingActions ? "confirmUnsent" : "action"}`),
              onPress: signOut,
            },
            { label: t("sync.signOut.cancel"), onPress: closeDialog },
          ]}
        >
          {hasUnsentPhotos && <Text color="muted">{t("sync.signOut.unsentPhotos")}</Text>}
        </Dialog>
      )}
    </>
  );
}
