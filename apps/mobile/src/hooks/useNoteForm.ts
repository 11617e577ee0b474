import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { FIELD_LIMITS, findTextViolation } from "@/lib/field-limits";
import type { Visit } from "@/lib/records";

import { useDraft } from "./useDraft";
import { useRecordAction } from "./useRecordAction";

const EMPTY_NOTE = { body: "", isConcern: false };

export function useNoteDraft(visitId: string) {
  const [draft, setDraft, clearDraft] = useDraft(`note:${visitId}`, EMPTY_NOTE);
  return { draft, setDraft, clearDraft, hasDraft: draft.body.trim() !== "" };
}

/** A form for a new note. Each edit is stored as a draft until the note is saved or discarded. */
export function useNoteForm(visit: Visit, onClose: () => void) {
  const { t } = useTranslation();
  const recordAction = useRecordAction();
  const { draft, setDraft, clearDraft, hasDraft } = useNoteDraft(visit.id);
  const schema = z.object({
    body: z.string().superRefine((value, context) => {
      const violation = findTextViolation("note_body", value);
      if (!violation) return;
      const message =
        violation === "too_short"
          ? t("notes.bodyRequired")
          : t(`ui.reason.${violation}`, FIELD_LIMITS.note_body);
      context.addIssue({ code: "custom", message });
    }),
    isConcern: z.boolean(),
  });
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues: draft });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && setDraft({ ...values }),
      }),
    [form, setDraft],
  );

  function closeForm() {
    clearDraft();
    onClose();
  }

  const submit = form.handleSubmit(async ({ body, isConcern }) => {
    const note = { visit_id: visit.id, body: body.trim(), is_concern: isConcern };
    if (await recordAction(visit, { type: "note", body: note })) closeForm();
  });

  return { form, draft, hasDraft, submit, closeForm };
}
