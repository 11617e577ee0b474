import { addDays, formatMediumDate } from "@homeround/formatting";
import { Check, Clock, Repeat, Slash } from "react-feather";

import type { ChipProps } from "@/components/ui";
import type { TimeFormat } from "@/lib/time-format";

import type { Medication } from "./queries";

interface MedicationStatus {
  hasEnded: boolean;
  chip?: ChipProps;
}

function buildEndedStatus(label: string, icon: ChipProps["icon"]): MedicationStatus {
  return { hasEnded: true, chip: { label, icon, tone: "muted" } };
}

export function getMedicationStatus(
  medication: Medication,
  { today, getLocalDate, formatDateTime }: TimeFormat,
): MedicationStatus {
  const { stopped_at: stoppedAt, start_date: startDate } = medication;
  if (stoppedAt && !medication.is_stop_scheduled)
    return buildEndedStatus(`Stopped ${formatDateTime(stoppedAt)}`, Slash);

  // A scheduled stop is at the midnight that follows the last day.
  const lastDate = stoppedAt ? addDays(getLocalDate(stoppedAt), -1) : medication.end_date;
  if (lastDate && lastDate < startDate)
    return buildEndedStatus("Changed before it started", Repeat);
  if (lastDate && lastDate < today)
    return buildEndedStatus(`Ended ${formatMediumDate(lastDate)}`, Check);

  if (startDate > today)
    return {
      hasEnded: false,
      chip: { label: `Starts ${formatMediumDate(startDate)}`, icon: Clock, tone: "primary" },
    };
  if (lastDate)
    return {
      hasEnded: false,
      chip: { label: `Last day ${formatMediumDate(lastDate)}`, icon: Clock, tone: "warning" },
    };
  return { hasEnded: false };
}
