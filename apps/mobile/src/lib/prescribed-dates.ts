import { getLocalDate } from "@homeround/formatting";

import type { Medication } from "./administrations";

/** Returns the first and last local dates of a medication row; `lastDate` is null if it has no end. */
export function getPrescribedDates(
  medication: Medication,
  timeZone: string,
): { firstDate: string; lastDate: string | null } {
  const { first_due_at: firstDueAt, stopped_at: stoppedAt, end_date: endDate } = medication;
  // `stopped_at` is exclusive, so a stop at midnight ends the row on the day before.
  const stopDate = stoppedAt && getLocalDate(Date.parse(stoppedAt) - 1, timeZone);
  return {
    firstDate: firstDueAt ? getLocalDate(firstDueAt, timeZone) : medication.start_date,
    lastDate: [stopDate, endDate].filter(Boolean).sort()[0] ?? null,
  };
}
