import type { Schemas } from "@homeround/api-client";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { allowEmpty, dateSchema, reasonSchema } from "@/components/form";
import type { TimeFormat } from "@/lib/time-format";

import { buildPrescriptionBody, prescriptionSchema } from "./prescription-form";

const changeSchema = prescriptionSchema.extend({
  stop_reason: reasonSchema,
  is_urgent: z.boolean(),
  start_date: allowEmpty(dateSchema),
  first_dose_date: z.string(),
  first_dose_time: z.string(),
});

export type ChangeFormValues = z.input<typeof changeSchema>;
type ChangeValues = z.output<typeof changeSchema>;

function findTimingError(
  values: ChangeValues,
  today: string,
): [keyof ChangeValues, string] | undefined {
  const { frequency, times, days_of_week } = values.recurrence;
  const firstDate = values.is_urgent ? values.first_dose_date : values.start_date;
  if (values.end_date && (firstDate ? values.end_date < firstDate : values.end_date <= today)) {
    return ["end_date", "This is before the change starts"];
  }
  if (!values.is_urgent) {
    return values.start_date && values.start_date <= today
      ? ["start_date", "Choose tomorrow or later, or make the change urgent"]
      : undefined;
  }
  if (frequency === "prn") return undefined;
  if (values.first_dose_date < today) return ["first_dose_date", "Choose today or later"];
  if (days_of_week && !days_of_week.includes(getISODay(parseISO(values.first_dose_date)))) {
    return ["first_dose_date", "It isn't taken on that weekday"];
  }
  return times.includes(values.first_dose_time)
    ? undefined
    : ["first_dose_time", "Choose the first dose to give"];
}

export function createChangeSchema(today: string) {
  // Unlike a refinement, a transform runs only after every field has parsed.
  return changeSchema.transform((values, context) => {
    const error = findTimingError(values, today);
    if (error) context.addIssue({ code: "custom", path: [error[0]], message: error[1] });
    return values;
  });
}

export function buildChangeBody(
  { is_urgent, start_date, first_dose_date, first_dose_time, ...values }: ChangeValues,
  { nowMs, convertToInstant }: TimeFormat,
): Schemas["ReplaceMedicationRequest"] {
  const body = buildPrescriptionBody(values);
  if (!is_urgent) return { ...body, start_date: start_date ?? undefined };
  const isPrn = values.recurrence.frequency === "prn";
  return {
    ...body,
    first_due_at: isPrn
      ? new Date(nowMs).toISOString()
      : convertToInstant(first_dose_date, first_dose_time),
  };
}
