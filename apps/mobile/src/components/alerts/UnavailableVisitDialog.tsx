import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";

export function UnavailableVisitDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const cause = useCurrentWorker().role === "care_worker" ? "reassignedVisit" : "colleagueVisit";
  return (
    <Dialog
      icon="user-x"
      tone="muted"
      title={t(`alerts.${cause}.title`)}
      message={t(`alerts.${cause}.message`)}
      actions={[{ label: t("ui.close"), onPress: onClose }]}
      onDismiss={onClose}
    />
  );
}
