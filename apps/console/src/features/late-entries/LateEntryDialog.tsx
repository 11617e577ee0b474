import { unwrapResponse } from "@homeround/api-client";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { api } from "@/api/client";
import {
  CheckboxField,
  FieldRow,
  FormDialog,
  SelectField,
  TextAreaField,
  TextField,
  useZodForm,
} from "@/components/form";
import { Notice } from "@/components/ui";
import type { VisitRecord } from "@/features/visits/queries";
import { createWorkerOptions, workersQuery } from "@/features/workers/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { formatCount } from "@/lib/text";

import { DoseFields, EntryGroup, TaskFields } from "./entry-fields";
import {
  createInitialValues,
  createLateEntrySchema,
  listOpenDoses,
  listOpenTasks,
} from "./late-entry-form";

export function LateEntryDialog({
  visit: liveVisit,
  onClose,
}: {
  visit: VisitRecord;
  onClose: () => void;
}) {
  // The form's rows and `expected_version` are those of the visit as it was opened.
  const [visit] = useState(liveVisit);
  const timeFormat = useTimeFormat();
  const workers = useQuery(workersQuery).data ?? (visit.worker ? [visit.worker] : []);
  const form = useZodForm(
    createLateEntrySchema(visit, timeFormat),
    createInitialValues(visit, timeFormat),
  );
  const { control } = form;
  const { doses, note_body } = form.watch();
  const unrecordedCount = listOpenDoses(visit).filter(
    (dose, index) => dose.is_responsible && !dose.administration && !doses[index]?.outcome,
  ).length;

  return (
    <FormDialog
      title={`Late entry for ${visit.service_user.full_name}`}
      description={`Planned for ${timeFormat.formatDateTime(visit.planned_start)} to ${timeFormat.formatTime(visit.planned_end)}. It will be marked with your name and reason.`}
      variant="wide"
      submitLabel="Save late entry"
      successMessage="Late entry saved"
      notice={
        unrecordedCount > 0 && (
          <Notice tone="warning">
            {formatCount(unrecordedCount, "dose")} with no entry will show as M on the MAR.
          </Notice>
        )
      }
      form={form}
      save={(body) => unwrapResponse(api.POST("/admin/late-entries", { body }))}
      onClose={onClose}
    >
      <FieldRow>
        <SelectField
          control={control}
          name="worker_id"
          label="Who did the visit"
          emptyLabel="Choose a worker"
          options={createWorkerOptions(workers)}
          disabled={visit.check_in_at !== null}
        />
        <TextField control={control} name="reason" label="Why it is entered late" />
      </FieldRow>
      {!visit.check_in_at && (
        <FieldRow>
          <TextField control={control} name="check_in.date" label="Date arrived" type="date" />
          <TextField control={control} name="check_in.time" label="Time arrived" type="time" />
        </FieldRow>
      )}
      {!visit.check_out_at && (
        <FieldRow>
          <TextField control={control} name="check_out.date" label="Date left" type="date" />
          <TextField
            control={control}
            name="check_out.time"
            label="Time left"
            type="time"
            hint="Leave it empty if nobody knows."
          />
        </FieldRow>
      )}
      {doses.map((_, index) => (
        <DoseFields key={index} control={control} index={index} visit={visit} />
      ))}
      {listOpenTasks(visit).map((task, index) => (
        <TaskFields key={task.id} control={control} index={index} title={task.title} />
      ))}
      <EntryGroup>
        <TextAreaField control={control} name="note_body" label="The worker's note" isOptional />
        {note_body && (
          <CheckboxField control={control} name="is_concern" label="This note is a concern" />
        )}
      </EntryGroup>
    </FormDialog>
  );
}
