import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, ListRow, Notice } from "@/components/ui";
import { useWorkerScope } from "@/contexts/RuntimeContext";
import type { PhotoSubmission } from "@/lib/pack-photos";

export function DeletePhotosButton({ submission }: { submission: PhotoSubmission }) {
  const { t } = useTranslation();
  const { photoQueue } = useWorkerScope();
  const { id, label } = submission;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => photoQueue.removePhotoSet(id) });

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <Button
        variant="neutral"
        size="compact"
        icon="trash-2"
        label={t("verification.delete.action")}
        accessibilityLabel={t("verification.delete.actionFor", { label })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash-2"
          tone="danger"
          title={t("verification.delete.title")}
          message={t("verification.delete.message")}
          onDismiss={closeDialog}
          actions={[
            {
              variant: "danger",
              label: t("verification.delete.action"),
              isLoading: deletion.isPending,
              onPress: deletion.mutate,
            },
            { label: t("verification.delete.cancel"), onPress: closeDialog },
          ]}
        >
          <ListRow icon="camera" tone="muted" title={label} />
          {deletion.isError && (
            <Notice tone="danger" message={t("verification.delete.failed")} isAlert />
          )}
        </Dialog>
      )}
    </>
  );
}
