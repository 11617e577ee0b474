import { formatDuration } from "@homeround/formatting";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NoteSheet } from "@/components/notes/NoteSheet";
import { ListCard, ListRow, navigateBack, Notice, Section } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useNoteDraft } from "@/hooks/useNoteForm";
import { isGiven } from "@/lib/administrations";
import type { Visit } from "@/lib/records";

import { AttendanceScreen } from "./AttendanceScreen";

interface ProgressRowProps {
  tab: "medications" | "tasks";
  doneCount: number;
  totalCount: number;
}

function ProgressRow({ tab, doneCount, totalCount }: ProgressRowProps) {
  const { t } = useTranslation();
  const isComplete = doneCount === totalCount;
  return (
    <ListRow
      icon={isComplete ? "check" : "alert-circle"}
      tone={isComplete ? "success" : "warning"}
      label={t(`visits.tabs.${tab}`)}
      title={t(`checkOut.review.${tab}`, { doneCount, totalCount })}
    />
  );
}

export function CheckOutReviewStep({ visit, onConfirm }: { visit: Visit; onConfirm: () => void }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { hasDraft } = useNoteDraft(visit.id);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { doses, tasks, notes } = visit;
  const elapsedMinutes = differenceInMinutes(currentTime, visit.check_in_at ?? currentTime);
  const givenCount = doses.filter((dose) => isGiven(dose.administration)).length;
  const doneCount = tasks.filter((task) => task.status === "done").length;

  return (
    <AttendanceScreen
      visit={visit}
      purpose="check_out"
      actions={[
        { label: t("checkOut.review.confirm"), icon: "log-out", onPress: onConfirm },
        { label: t("checkOut.review.cancel"), variant: "link", onPress: navigateBack },
      ]}
    >
      {hasDraft && !isNoteOpen && <Notice tone="warning" message={t("notes.unsaved")} isAlert />}
      <Section title={t("checkOut.review.title")} description={t("checkOut.review.description")}>
        <ListCard>
          <ListRow
            icon="clock"
            label={t("checkOut.review.duration")}
            title={
              elapsedMinutes < 1
                ? t("checkOut.review.underOneMinute")
                : formatDuration(elapsedMinutes)
            }
          />
          {doses.length > 0 && (
            <ProgressRow tab="medications" doneCount={givenCount} totalCount={doses.length} />
          )}
          {tasks.length > 0 && (
            <ProgressRow tab="tasks" doneCount={doneCount} totalCount={tasks.length} />
          )}
          <ListRow
            icon="message-square"
            tone={hasDraft ? "warning" : "primary"}
            label={t("checkOut.review.noteCount", { count: notes.length })}
            title={t(hasDraft ? "notes.continue" : "notes.add")}
            onPress={() => setIsNoteOpen(true)}
          />
        </ListCard>
      </Section>
      {isNoteOpen && <NoteSheet visit={visit} onClose={() => setIsNoteOpen(false)} />}
    </AttendanceScreen>
  );
}
