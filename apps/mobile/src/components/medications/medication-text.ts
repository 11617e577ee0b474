import { formatWeekdays, getFirstName } from "@homeround/formatting";
import type { TFunction } from "i18next";

import type { Dose, Medication } from "@/lib/administrations";

/** Keeps a number on the same line as its unit, as in "5 mg". */
export function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (?=[a-zµ])/gi, "$1\u00a0");
}

/** "1 tablet, by mouth" */
export function describeDose({ dose, route }: Medication): string {
  return `${dose}, ${route}`;
}

export function describeFrequency(t: TFunction, medication: Medication): string {
  switch (medication.frequency) {
    case "weekly":
      return formatWeekdays(medication.days_of_week ?? []);
    case "interval":
      return t("medications.frequencies.interval", { count: medication.interval_days ?? 1 });
    default:
      return t(`medications.frequencies.${medication.frequency}`);
  }
}

/** "Every day at 08:00, 18:00" */
export function describeSchedule(t: TFunction, medication: Medication): string {
  const days = describeFrequency(t, medication);
  if (medication.times.length === 0) return days;
  return t("medications.scheduledAt", { days, times: medication.times.join(", ") });
}

/** "Tom is to give this." */
export function describeResponsibleColleague(
  t: TFunction,
  { responsible_worker_name: name }: Dose,
): string {
  if (name === null) return t("medications.colleague.unnamed");
  return t("medications.colleague.named", { name: getFirstName(name) });
}
