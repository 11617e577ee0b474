import { useQuery } from "@tanstack/react-query";
import { type Control, useWatch } from "react-hook-form";
import { z } from "zod";

import {
  CheckboxField,
  createLinesSchema,
  createNumberSchema,
  dateSchema,
  FieldRow,
  MAX_SHORT_TEXT_LENGTH,
  TextAreaField,
  TextField,
  timeSchema,
} from "@/components/form";
import { findBusyWorkerIds } from "@/features/daily-schedule/cover-options";
import { createDailyScheduleQuery } from "@/features/daily-schedule/queries";
import { WorkerField } from "@/features/workers/WorkerField";
import { useTimeFormat } from "@/hooks/useTimeFormat";

const MAX_TASK_COUNT = 50;

export const visitSchema = z.object({
  service_user: z.object(
    { id: z.string(), full_name: z.string() },
    "Choose a service user from the list",
  ),
  worker_id: z.string().transform((workerId) => workerId || null),
  date: dateSchema,
  start_time: timeSchema,
  duration_min: createNumberSchema("Enter 1 to 1440", { min: 1, max: 1440 }),
  task_titles: createLinesSchema(MAX_SHORT_TEXT_LENGTH).refine(
    (titles) => titles.length <= MAX_TASK_COUNT,
    `Use ${MAX_TASK_COUNT} tasks or fewer`,
  ),
  is_primary_medication_visit: z.boolean(),
});

export type VisitFormValues = z.input<typeof visitSchema>;
export type VisitValues = z.output<typeof visitSchema>;

export function createPlannedWindow(plannedStart: string, durationMinutes: number) {
  const plannedEnd = new Date(Date.parse(plannedStart) + durationMinutes * 60_000);
  return { planned_start: plannedStart, planned_end: plannedEnd.toISOString() };
}

interface VisitFieldsProps {
  control: Control<VisitFormValues, unknown, unknown>;
  /** Undefined for a new visit. */
  visitId?: string;
  /** A started visit cannot be moved or reassigned. */
  isStarted?: boolean;
}

const timingSchema = visitSchema.pick({ date: true, start_time: true, duration_min: true });

/** Returns undefined until the form has a valid time and the visits of its date have loaded. */
function useBusyWorkerIds({ control, visitId }: VisitFieldsProps) {
  const { today, convertToInstant } = useTimeFormat();
  const timing = timingSchema.safeParse(useWatch({ control })).data;
  const { data: schedule } = useQuery(createDailyScheduleQuery(timing?.date ?? today));
  if (!timing || !schedule) return undefined;
  return findBusyWorkerIds(
    schedule.visits.filter((visit) => visit.id !== visitId),
    createPlannedWindow(convertToInstant(timing.date, timing.start_time), timing.duration_min),
  );
}

export function VisitFields({ control, visitId, isStarted }: VisitFieldsProps) {
  const busyWorkerIds = useBusyWorkerIds({ control, visitId });
  return (
    <>
      <FieldRow>
        <TextField control={control} name="date" label="Date" type="date" disabled={isStarted} />
        <TextField
          control={control}
          name="start_time"
          label="Start time"
          type="time"
          disabled={isStarted}
        />
        <TextField
          control={control}
          name="duration_min"
          label="Length in minutes"
          inputMode="numeric"
          disabled={isStarted}
        />
      </FieldRow>
      <WorkerField
        control={control}
        name="worker_id"
        label="Worker"
        busyWorkerIds={busyWorkerIds}
        disabled={isStarted}
      />
      <TextAreaField
        control={control}
        name="task_titles"
        label="Tasks"
        hint="One on each line."
        isOptional
      />
      <CheckboxField
        control={control}
        name="is_primary_medication_visit"
        label="This worker gives the medicines on a double-up"
      />
    </>
  );
}
