import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "@/components/ui";
import { useQueueStatus } from "@/hooks/useQueueStatus";
import { useSession } from "@/hooks/useSession";

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { pendingCount } = useQueueStatus();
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
        />
      )}
    </>
  );
}
