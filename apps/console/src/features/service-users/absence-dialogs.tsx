import { unwrapResponse } from "@homeround/api-client";
import { z } from "zod";

import { api } from "@/api/client";
import {
  allowEmpty,
  ConfirmDialog,
  dateSchema,
  FieldRow,
  FormDialog,
  reasonSchema,
  TextField,
  timeSchema,
  useZodForm,
} from "@/components/form";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { type Absence, createPathParams, type ServiceUserDialogProps } from "./queries";

const RETURN_ORDER_ISSUE = { path: ["end_date"], error: "They must come back after they leave" };

interface AbsenceDialogProps {
  absence: Absence;
  onClose: () => void;
}

const absenceSchema = z
  .object({
    reason: reasonSchema,
    start_date: dateSchema,
    start_time: timeSchema,
    end_date: allowEmpty(dateSchema),
    end_time: allowEmpty(timeSchema),
  })
  .refine((values) => !values.end_date || values.end_time, {
    path: ["end_time"],
    error: "Enter a time",
  })
  .refine((values) => !values.end_time || values.end_date, {
    path: ["end_date"],
    error: "Enter a date",
  })
  .refine(
    (values) =>
      !values.end_date ||
      !values.end_time ||
      values.end_date + values.end_time > values.start_date + values.start_time,
    RETURN_ORDER_ISSUE,
  );

function endAbsence(absence: Absence, endsAt: string): Promise<Absence> {
  const body = { ends_at: endsAt, expected_version: absence.version };
  return unwrapResponse(
    api.POST("/admin/absences/{absence_id}/end", {
      params: { path: { absence_id: absence.id } },
      body,
    }),
  );
}

export function AddAbsenceDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const { today, nowMs, formatTime, convertToInstant } = useTimeFormat();
  const form = useZodForm(absenceSchema, {
    reason: "",
    start_date: today,
    start_time: formatTime(nowMs),
    end_date: "",
    end_time: "",
  });

  function saveAbsence(values: z.output<typeof absenceSchema>) {
    const body = {
      reason: values.reason,
      starts_at: convertToInstant(values.start_date, values.start_time),
      ends_at:
        values.end_date && values.end_time && convertToInstant(values.end_date, values.end_time),
    };
    return unwrapResponse(
      api.POST("/admin/service-users/{service_user_id}/absences", {
        params: createPathParams(serviceUser.id),
        body,
      }),
    );
  }

  return (
    <FormDialog
      title="Record an absence"
      description={`While ${serviceUser.full_name} is away, their visits are cancelled and no medicines are due. Their workers are told.`}
      submitLabel="Record absence"
      successMessage="Absence recorded"
      form={form}
      save={saveAbsence}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={'Workers see this, for example "In hospital".'}
      />
      <FieldRow>
        <TextField control={form.control} name="start_date" label="Leaving date" type="date" />
        <TextField control={form.control} name="start_time" label="Leaving time" type="time" />
      </FieldRow>
      <FieldRow>
        <TextField
          control={form.control}
          name="end_date"
          label="Return date"
          type="date"
          isOptional
        />
        <TextField
          control={form.control}
          name="end_time"
          label="Return time"
          type="time"
          isOptional
        />
      </FieldRow>
    </FormDialog>
  );
}

export function EndAbsenceDialog({ absence, onClose }: AbsenceDialogProps) {
  const { nowMs, getLocalDate, formatTime, convertToInstant } = useTimeFormat();
  const returnSchema = z
    .object({ end_date: dateSchema, end_time: timeSchema })
    .transform((values) => ({ endsAt: convertToInstant(values.end_date, values.end_time) }))
    .pipe(
      z
        .object({ endsAt: z.string() })
        .refine(
          ({ endsAt }) => Date.parse(endsAt) > Date.parse(absence.starts_at),
          RETURN_ORDER_ISSUE,
        ),
    );
  const initialEnd = absence.ends_at ?? nowMs;
  const form = useZodForm(returnSchema, {
    end_date: getLocalDate(initialEnd),
    end_time: formatTime(initialEnd),
  });

  return (
    <FormDialog
      title="When are they back?"
      description="Their visits and medicines start again from then. After a hospital stay, check their medicines against the discharge letter."
      submitLabel="Save"
      successMessage="Return saved"
      form={form}
      save={({ endsAt }) => endAbsence(absence, endsAt)}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={form.control} name="end_date" label="Return date" type="date" />
        <TextField control={form.control} name="end_time" label="Return time" type="time" />
      </FieldRow>
    </FormDialog>
  );
}

export function WithdrawAbsenceDialog({ absence, onClose }: AbsenceDialogProps) {
  return (
    <ConfirmDialog
      title="Remove this absence?"
      description="Do this only if they did not go, or are no longer going. Their future visits and medicines go ahead as before."
      submitLabel="Remove absence"
      successMessage="Absence removed"
      isDestructive
      save={() => endAbsence(absence, absence.starts_at)}
      onClose={onClose}
    />
  );
}
