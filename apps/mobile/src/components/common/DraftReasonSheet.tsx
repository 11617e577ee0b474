import { ReasonSheet, type ReasonSheetProps } from "@/components/ui";
import { useDraft } from "@/hooks/useDraft";

export interface DraftReasonSheetProps extends Omit<
  ReasonSheetProps,
  "defaultDetail" | "onDetailChange" | "onSubmit"
> {
  draftKey: string;
  /** Resolves to true once the entry is stored, which closes the sheet. */
  onSave: (reason: string) => Promise<boolean>;
}

/** A `ReasonSheet` whose typed text survives a restart until it is saved or discarded. */
export function DraftReasonSheet({
  draftKey,
  onSave,
  onClose,
  ...sheetProps
}: DraftReasonSheetProps) {
  const [draft, setDraft, clearDraft] = useDraft(draftKey, "");

  function closeSheet() {
    clearDraft();
    onClose();
  }

  async function saveReason(reason: string) {
    if (await onSave(reason)) closeSheet();
  }

  return (
    <ReasonSheet
      {...sheetProps}
      defaultDetail={draft}
      onDetailChange={setDraft}
      onSubmit={saveReason}
      onClose={closeSheet}
    />
  );
}
