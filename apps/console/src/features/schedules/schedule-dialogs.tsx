import { useForm } from "react-hook-form";

import {
  CheckboxField,
  CheckboxGroupField,
  createOptionalTextSchema,
  createTextSchema,
  FieldRow,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  TextAreaField,
  TextField,
  useZodForm,
} from "@/components/form";
import type { ServiceUserDialogProps } from "@/features/service-users/queries";
import { ChangeDialog } from "@/features/visits/ChangeDialog";
import { visitSchema } from "@/features/visits/visit-form";
import { WorkerField } from "@/features/workers/WorkerField";

import {
  createNewSchedulePreviewRequest,
  createSchedule,
  createScheduleUpdatePreviewRequest,
  type Schedule,
  updateSchedule,
} from "./queries";
import { WEEKDAY_OPTIONS, weekdaysSchema } from "./weekdays";

const scheduleSchema = visitSchema
  .pick({
    start_time: true,
    duration_min: true,
    task_titles: true,
    is_primary_medication_visit: true,
  })
  .extend({
    description: createTextSchema("Enter a name, like Morning call", MAX_SHORT_TEXT_LENGTH),
    days_of_week: weekdaysSchema,
    default_worker_id: visitSchema.shape.worker_id,
    notes: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  });

/** Edits `schedule`, or adds one if it is undefined. */
export function ScheduleDialog({
  serviceUser,
  schedule,
  onClose,
}: ServiceUserDialogProps & { schedule?: Schedule }) {
  const form = useZodForm(scheduleSchema, {
    description: schedule?.description ?? "",
    start_time: schedule?.start_time ?? "",
    duration_min: String(schedule?.duration_min ?? 30),
    days_of_week: schedule?.days_of_week ?? WEEKDAY_OPTIONS.map(({ value }) => value),
    default_worker_id: schedule?.default_worker_id ?? "",
    task_titles: schedule?.task_titles.join("\n") ?? "",
    notes: schedule?.notes ?? "",
    is_primary_medication_visit: schedule?.is_primary_medication_visit ?? false,
  });
  const { control } = form;
  const validValues = scheduleSchema.safeParse(form.watch()).data;
  const previewRequest =
    validValues &&
    (schedule
      ? createScheduleUpdatePreviewRequest(schedule, validValues)
      : createNewSchedulePreviewRequest({ ...validValues, service_user_id: serviceUser.id }));

  return (
    <ChangeDialog
      title={schedule ? "Edit schedule" : "Add a schedule"}
      description={
        schedule
          ? "Future visits change too, unless someone has already edited or started them."
          : `Visits to ${serviceUser.full_name} are planned from this, four weeks ahead.`
      }
      variant="wide"
      submitLabel={schedule ? "Save" : "Add schedule"}
      successMessage="Schedule saved"
      form={form}
      previewRequest={previewRequest}
      save={(values) =>
        schedule
          ? updateSchedule(schedule, values)
          : createSchedule({ ...values, service_user_id: serviceUser.id })
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="description" label="Name" />
        <TextField control={control} name="start_time" label="Start time" type="time" />
        <TextField
          control={control}
          name="duration_min"
          label="Length in minutes"
          inputMode="numeric"
        />
      </FieldRow>
      <CheckboxGroupField
        control={control}
        name="days_of_week"
        label="Days"
        options={WEEKDAY_OPTIONS}
      />
      <WorkerField control={control} name="default_worker_id" label="Usual worker" />
      <FieldRow>
        <TextAreaField
          control={control}
          name="task_titles"
          label="Tasks"
          rows={4}
          hint="One on each line."
          isOptional
        />
        <TextAreaField
          control={control}
          name="notes"
          label="Notes for the worker"
          rows={4}
          isOptional
        />
      </FieldRow>
      <CheckboxField
        control={control}
        name="is_primary_medication_visit"
        label="This worker gives the medicines on a double-up"
        hint="For a double-up, add one schedule for each worker."
      />
    </ChangeDialog>
  );
}

export function ScheduleStatusDialog({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose: () => void;
}) {
  const changes = { active: !schedule.active };
  const text = schedule.active
    ? {
        title: `Stop ${schedule.description}?`,
        description:
          "Its future visits are cancelled and their workers are told. Visits that someone has edited stay on the day board.",
        submitLabel: "Stop schedule",
        successMessage: "Schedule stopped",
      }
    : {
        title: `Restart ${schedule.description}?`,
        description: "Its visits are planned again, four weeks ahead.",
        submitLabel: "Restart schedule",
        successMessage: "Schedule restarted",
      };
  return (
    <ChangeDialog
      {...text}
      isDestructive={schedule.active}
      form={useForm()}
      previewRequest={createScheduleUpdatePreviewRequest(schedule, changes)}
      save={() => updateSchedule(schedule, changes)}
      onClose={onClose}
    />
  );
}
