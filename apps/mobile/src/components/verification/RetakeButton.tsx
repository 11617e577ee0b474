import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "@/components/ui";
import type { RetakeScope } from "@/lib/pack-check";

interface RetakeButtonProps {
  scope: RetakeScope;
  onRetake: (scope: RetakeScope) => void;
}

export function RetakeButton({ scope, onRetake }: RetakeButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button
        label={t(scope === "both" ? "verification.retakeBoth" : "verification.retakeAfter")}
        variant="outline"
        icon="camera"
        onPress={() => (scope === "both" ? setIsConfirming(true) : onRetake(scope))}
      />
      {isConfirming && (
        <Dialog
          icon="camera"
          tone="warning"
          title={t("verification.retakeBothDialog.title")}
          message={t("verification.retakeBothDialog.message")}
          onDismiss={closeDialog}
          actions={[
            { label: t("verification.retakeBothDialog.confirm"), onPress: () => onRetake(scope) },
            {
              label: t("verification.retakeBothDialog.cancel"),
              variant: "neutral",
              onPress: closeDialog,
            },
          ]}
        />
      )}
    </>
  );
}
