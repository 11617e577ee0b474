import { z } from "zod";

import {
  allowEmpty,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  timeSchema,
} from "@/components/form";
import { weekdaysSchema } from "@/features/schedules/weekdays";

import type { Medication } from "./queries";

const MAX_INTERVAL_HOURS = 366 * 24;

export const SUPPORT_LEVELS = ["administer", "assist", "prompt", "self"] as const;

const frequencySchema = z.enum(
  ["daily", "weekly", "interval", "prn"],
  "Choose how often it is taken",
);

const doseTimesSchema = z
  .array(z.object({ value: timeSchema }))
  .superRefine((times, context) => {
    times.forEach(({ value }, index) => {
      const isRepeated = times.findIndex((other) => other.value === value) < index;
      if (value && isRepeated)
        context.addIssue({ code: "custom", path: [index, "value"], message: "Already listed" });
    });
  })
  .transform((times) => times.map(({ value }) => value));

/** Clears the fields that the chosen frequency hides, and validates the rest. */
const recurrenceSchema = z
  .object({
    frequency: frequencySchema,
    times: z.array(z.object({ value: z.string() })),
    days_of_week: z.array(z.number()),
    interval_days: z.string(),
  })
  .transform(({ frequency, times, days_of_week, interval_days }) => ({
    frequency,
    times: frequency === "prn" ? [] : times,
    days_of_week: frequency === "weekly" ? days_of_week : null,
    interval_days: frequency === "interval" ? interval_days : null,
  }))
  .pipe(
    z.object({
      frequency: frequencySchema,
      times: doseTimesSchema,
      days_of_week: weekdaysSchema.nullable(),
      interval_days: createNumberSchema("Enter 1 to 366", { min: 1, max: 366 }).nullable(),
    }),
  );

export const prescriptionSchema = z.object({
  name: createTextSchema("Enter the medicine's name", MAX_SHORT_TEXT_LENGTH),
  strength: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  form: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  dose: createTextSchema("Enter the dose", MAX_SHORT_TEXT_LENGTH),
  route: createTextSchema("Enter the route", MAX_SHORT_TEXT_LENGTH),
  support_level: z.enum(SUPPORT_LEVELS),
  instructions: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  indication: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  recurrence: recurrenceSchema,
  end_date: allowEmpty(dateSchema),
  min_interval_hours: allowEmpty(
    createNumberSchema("Enter hours, like 4 or 0.5", {
      min: 0.01,
      max: MAX_INTERVAL_HOURS,
      step: 0.01,
    }),
  ),
  max_doses_24h: allowEmpty(createNumberSchema("Enter 1 to 100", { min: 1, max: 100 })),
  ingredient_group: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  pockets_per_dose: allowEmpty(createNumberSchema("Enter 1 to 20", { min: 1, max: 20 })),
});

export type PrescriptionFormValues = z.input<typeof prescriptionSchema>;

/** A new medication has no frequency until the user chooses one. */
export function buildPrescriptionFormValues(medication?: Medication) {
  const intervalMinutes = medication?.min_interval_minutes;
  return {
    name: medication?.name ?? "",
    strength: medication?.strength ?? "",
    form: medication?.form ?? "",
    dose: medication?.dose ?? "",
    route: medication?.route ?? "",
    support_level: medication?.support_level ?? "administer",
    instructions: medication?.instructions ?? "",
    indication: medication?.indication ?? "",
    recurrence: {
      frequency: medication?.frequency,
      times: (medication?.times.length ? medication.times : [""]).map((value) => ({ value })),
      days_of_week: medication?.days_of_week ?? [],
      interval_days: String(medication?.interval_days ?? ""),
    },
    end_date: medication?.end_date ?? "",
    // Two decimal places convert back to the same whole number of minutes.
    min_interval_hours: intervalMinutes ? String(Number((intervalMinutes / 60).toFixed(2))) : "",
    max_doses_24h: String(medication?.max_doses_24h ?? ""),
    ingredient_group: medication?.ingredient_group ?? "",
    pockets_per_dose: String(medication?.pockets_per_dose ?? ""),
  };
}

/** Converts the prescription's form fields to the API's, and keeps any other fields of `values`. */
export function buildPrescriptionBody<Values extends z.output<typeof prescriptionSchema>>({
  recurrence,
  min_interval_hours,
  ...values
}: Values) {
  return {
    ...values,
    ...recurrence,
    min_interval_minutes: min_interval_hours && Math.round(min_interval_hours * 60),
  };
}
