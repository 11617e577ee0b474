import type { VisitRecord } from "@/features/visits/queries";

const CHECK_IN_LEAD_MS = 60 * 60_000;

/** Names the late entry that `visit` allows, or returns null if it is cancelled or still to come. */
export function getLateEntryLabel(
  visit: Pick<VisitRecord, "status" | "planned_start">,
  nowMs: number,
): string | null {
  if (visit.status === "completed") return "Add late entry";
  if (visit.status === "in_progress") return "Close visit";
  const isFuture = Date.parse(visit.planned_start) - CHECK_IN_LEAD_MS > nowMs;
  return visit.status === "cancelled" || isFuture ? null : "Enter from paper";
}
