import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { useState } from "react";
import { z } from "zod";

import { api } from "@/api/client";
import {
  FieldRow,
  FormDialog,
  ReasonDialog,
  reasonSchema,
  TextAreaField,
  TextField,
  useZodForm,
} from "@/components/form";
import { createFieldParser, localTimeSchema } from "@/features/late-entries/field-parser";
import type { VisitRecord } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

interface CorrectionDialogProps {
  visit: VisitRecord;
  onClose: () => void;
}

const timesSchema = z.object({
  check_in: localTimeSchema,
  check_out: localTimeSchema,
  reason: z.string(),
});

export function CorrectTimesDialog({ visit: liveVisit, onClose }: CorrectionDialogProps) {
  // The correction is based on the version that the form was opened with.
  const [visit] = useState(liveVisit);
  const timeFormat = useTimeFormat();
  const splitInstant = (instant: string | null) => ({
    date: timeFormat.getLocalDate(instant ?? visit.planned_end),
    time: instant ? timeFormat.formatTime(instant) : "",
  });
  const initialValues = {
    check_in: splitInstant(visit.check_in_at),
    check_out: splitInstant(visit.check_out_at),
    reason: "",
  };

  const schema = timesSchema.transform((values, context): Schemas["TimeCorrectionRequest"] => {
    const { addIssue, parseField, parseVisitInstant } = createFieldParser(
      context,
      visit,
      timeFormat,
    );
    // An unchanged time is left out, so that it keeps its seconds.
    const [checkInAt, checkOutAt] = (["check_in", "check_out"] as const).map((name) => {
      const { date, time } = values[name];
      const isChanged = date !== initialValues[name].date || time !== initialValues[name].time;
      return isChanged ? parseVisitInstant([name], values[name]) : null;
    });
    if (checkInAt === null && checkOutAt === null)
      addIssue(["check_out", "time"], "Change at least one of the times");
    const startMs = Date.parse(checkInAt ?? visit.check_in_at ?? "");
    if (Date.parse(checkOutAt ?? visit.check_out_at ?? "") < startMs)
      addIssue(["check_out", "time"], "That is before they arrived");
    return {
      visit_id: visit.id,
      expected_version: visit.version,
      check_in_at: checkInAt,
      check_out_at: checkOutAt,
      reason: parseField(["reason"], reasonSchema, values.reason) ?? z.NEVER,
    };
  });
  const form = useZodForm(schema, initialValues);
  const { control } = form;

  return (
    <FormDialog
      title="Correct the times"
      description="The visit will show the old time, the new one, your name and your reason."
      submitLabel="Save correction"
      successMessage="Times corrected"
      form={form}
      save={(body) => unwrapResponse(api.POST("/admin/late-entries/time-corrections", { body }))}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="check_in.date" label="Date arrived" type="date" />
        <TextField control={control} name="check_in.time" label="Time arrived" type="time" />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="check_out.date" label="Date left" type="date" />
        <TextField control={control} name="check_out.time" label="Time left" type="time" />
      </FieldRow>
      <TextAreaField control={control} name="reason" label="Reason for the correction" />
    </FormDialog>
  );
}

export function CorrectTaskDialog({
  visit,
  task,
  onClose,
}: CorrectionDialogProps & { task: Schemas["TaskResponse"] }) {
  const [expectedVersion] = useState(visit.version);
  const isDone = task.status === "done";

  function correctTask(reason: string) {
    const body: Schemas["TaskCorrectionRequest"] = {
      task_id: task.id,
      status: isDone ? "not_done" : "done",
      expected_version: expectedVersion,
      reason,
    };
    return unwrapResponse(api.POST("/admin/late-entries/task-corrections", { body }));
  }

  return (
    <ReasonDialog
      title={`Change to ${isDone ? "Not done" : "Done"}?`}
      description={`${task.title}. The task will show what it said before, your name and your reason.`}
      label="Reason for the correction"
      submitLabel="Save correction"
      successMessage="Task corrected"
      save={correctTask}
      onClose={onClose}
    />
  );
}
