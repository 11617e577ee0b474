import { useTranslation } from "react-i18next";

import { UnsavedNote } from "@/components/notes/UnsavedNote";
import { ListCard, Notice, StateMessage } from "@/components/ui";
import type { Visit } from "@/lib/records";

import { CallOfficeRow } from "./CallOfficeRow";

export function CancelledMessage({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return (
    <>
      <StateMessage
        icon="slash"
        tone="muted"
        title={t("visits.cancelled.title")}
        message={t("visits.cancelled.message")}
      >
        {!!visit.cancel_reason && (
          <Notice tone="muted" title={t("visits.cancelled.reason")} message={visit.cancel_reason} />
        )}
      </StateMessage>
      <UnsavedNote visitId={visit.id} />
    </>
  );
}

function getMissedNoticeKey(visit: Visit) {
  if (visit.missed_reason !== "no_access") return "noCheckIn";
  return visit.is_no_access_queued ? "noAccessQueued" : "noAccessSent";
}

export function MissedNotice({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const key = getMissedNoticeKey(visit);
  return (
    <>
      <Notice
        tone={key === "noAccessQueued" ? "danger" : "warning"}
        title={t(`visits.missed.${key}.title`)}
        message={t(`visits.missed.${key}.message`)}
        isAlert
      />
      <ListCard>
        <CallOfficeRow />
      </ListCard>
    </>
  );
}
