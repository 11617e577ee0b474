import type { Schemas } from "@homeround/api-client";

import { groupBy } from "@/lib/group-by";
import { describeDates } from "@/lib/text";
import type { TimeFormat } from "@/lib/time-format";

/** With `isRecurring`, a warning that repeats on several dates is listed once, with its dates. */
export function listChangeWarnings(
  preview: Schemas["ChangePreview"],
  { formatTime, formatTimeRange, formatLastSync, getLocalDate }: TimeFormat,
  isRecurring: boolean,
): string[] {
  const describeSlot = (slot: Schemas["VisitSlot"]) =>
    `${slot.service_user_name} (${formatTimeRange(slot.planned_start, slot.planned_end)})`;

  function mergeWarnings(warnings: { text: string; instant: string }[]): string[] {
    return [...groupBy(warnings, ({ text }) => text)].map(([text, group]) => {
      const dates = [...new Set(group.map(({ instant }) => getLocalDate(instant)))];
      return isRecurring ? `${text} on ${describeDates(dates)}.` : `${text}.`;
    });
  }

  return [
    ...mergeWarnings(
      preview.unallocated_doses.map((dose) => ({
        text: `${dose.name}, due at ${formatTime(dose.due_at)} for ${dose.service_user_name}, would have no visit`,
        instant: dose.due_at,
      })),
    ),
    ...preview.unsynced_workers.map(
      (worker) =>
        `${worker.full_name}'s phone may not hear of this. ${formatLastSync(worker.last_synced_at)}. Ring them${worker.phone ? ` on ${worker.phone}` : ""}.`,
    ),
    ...mergeWarnings(
      preview.overlaps.map(({ worker_name, visit, other_visit }) => ({
        text: `${worker_name} would have an overlap: ${describeSlot(visit)} and ${describeSlot(other_visit)}`,
        instant: visit.planned_start,
      })),
    ),
  ];
}
