import { formatDuration, formatWeekdays, joinDetails } from "@homeround/formatting";

import { formatCount } from "@/lib/text";

import type { Medication } from "./queries";

export const SUPPORT_LEVEL_LABELS: Record<Medication["support_level"], string> = {
  administer: "Worker gives it",
  assist: "Worker helps",
  prompt: "Worker reminds",
  self: "Self-administered",
};

export function describeFrequency({ frequency, days_of_week, interval_days }: Medication): string {
  if (frequency === "prn") return "When required";
  if (days_of_week) return formatWeekdays(days_of_week);
  return interval_days && interval_days > 1 ? `Every ${interval_days} days` : "Every day";
}

/** "1 tablet, by mouth · Every day at 08:00, 18:00" */
export function describeDirections(medication: Medication): string {
  const times = medication.times.length > 0 ? ` at ${medication.times.join(", ")}` : "";
  return joinDetails(
    `${medication.dose}, ${medication.route}`,
    describeFrequency(medication) + times,
  );
}

export function describeLimits({
  min_interval_minutes,
  max_doses_24h,
  ingredient_group,
}: Medication): string {
  return joinDetails(
    min_interval_minutes !== null && `At least ${formatDuration(min_interval_minutes)} apart`,
    max_doses_24h !== null && `At most ${formatCount(max_doses_24h, "dose")} in 24 hours`,
    ingredient_group && `Contains ${ingredient_group}`,
  );
}
