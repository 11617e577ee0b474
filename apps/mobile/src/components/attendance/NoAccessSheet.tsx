import { useTranslation } from "react-i18next";

import { DraftReasonSheet, type DraftReasonSheetProps } from "@/components/common/DraftReasonSheet";
import { ListCard, Notice } from "@/components/ui";
import { CallOfficeRow } from "@/components/visits/CallOfficeRow";
import { useQueueStatus } from "@/hooks/useQueueStatus";
import type { Visit } from "@/lib/records";

const CHOICE_KEYS = ["knocked", "phoned", "keySafe", "out"] as const;

interface NoAccessSheetProps extends Pick<DraftReasonSheetProps, "onSave" | "onClose"> {
  visit: Visit;
}

export function NoAccessSheet({ visit, onSave, onClose }: NoAccessSheetProps) {
  const { t } = useTranslation();
  const { isOffline } = useQueueStatus();
  return (
    <DraftReasonSheet
      draftKey={`no_access:${visit.id}`}
      title={t("checkIn.noAccess.title")}
      subtitle={visit.service_user.full_name}
      introduction={
        <>
          <Notice tone="danger" message={t("checkIn.noAccess.emergency")} />
          {isOffline && (
            <Notice tone="warning" icon="wifi-off" message={t("checkIn.noAccess.offline")} />
          )}
          <ListCard>
            <CallOfficeRow />
          </ListCard>
        </>
      }
      question={t("checkIn.noAccess.question")}
      choices={CHOICE_KEYS.map((key) => t(`checkIn.noAccess.choices.${key}`))}
      submitLabel={t("checkIn.noAccess.submit")}
      onSave={onSave}
      onClose={onClose}
    />
  );
}
