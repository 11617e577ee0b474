import { countCodePoints } from "@homeround/formatting";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormTextField, Notice, Sheet, SwitchRow } from "@/components/ui";
import { useNoteForm } from "@/hooks/useNoteForm";
import { FIELD_LIMITS } from "@/lib/field-limits";
import type { Visit } from "@/lib/records";

export function NoteSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation();
  const { form, draft, hasDraft, submit, closeForm } = useNoteForm(visit, onClose);
  return (
    <Sheet
      title={t("notes.newNote")}
      subtitle={visit.service_user.full_name}
      hasUnsavedChanges={hasDraft}
      onClose={closeForm}
      footer={
        <Button label={t("notes.save")} isLoading={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        control={form.control}
        name="body"
        label={t("notes.bodyLabel")}
        placeholder={t("notes.bodyPlaceholder")}
        hint={t("notes.length", {
          length: countCodePoints(draft.body.trim()),
          maxLength: FIELD_LIMITS.note_body.maxLength,
        })}
        multiline
        style={{ minHeight: 120 }}
      />
      <Controller
        control={form.control}
        name="isConcern"
        render={({ field }) => (
          <SwitchRow
            icon="flag"
            tone="warning"
            label={t("notes.markConcern")}
            description={t("notes.concernDescription")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {draft.isConcern && <Notice tone="warning" message={t("notes.urgentAdvice")} />}
    </Sheet>
  );
}
