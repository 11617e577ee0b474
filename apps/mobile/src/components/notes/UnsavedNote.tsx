import { useTranslation } from "react-i18next";

import { ListCard, Notice, Text } from "@/components/ui";
import { CallOfficeRow } from "@/components/visits/CallOfficeRow";
import { useNoteDraft } from "@/hooks/useNoteForm";

/** Shows the draft of a visit that was cancelled or reassigned before the note was saved. */
export function UnsavedNote({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const { draft, hasDraft } = useNoteDraft(visitId);
  if (!hasDraft) return null;
  return (
    <>
      <Notice tone="warning" title={t("notes.unsaved")} message={t("notes.unsavable")} isAlert />
      <ListCard>
        <Text selectable className="py-3">
          {draft.body}
        </Text>
        <CallOfficeRow />
      </ListCard>
    </>
  );
}
