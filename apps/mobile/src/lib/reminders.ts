import type { QueuedAction } from "./queued-action";
import type { Visit } from "./records";

const REMINDER_LEAD_TIME_MS = 15 * 60_000;
/** iOS keeps at most 64 scheduled notifications. */
export const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  visitId: string;
  plannedStart: string;
  remindAtMs: number;
}

/** The future reminders of visits that the worker has not attended, soonest first. */
export function listReminders(
  visits: readonly Visit[],
  actions: readonly Pick<QueuedAction, "visitId" | "type" | "status">[],
  currentTime: Date,
): Reminder[] {
  const attendedVisitIds = actions
    .filter(({ type, status }) => ["check_in", "no_access"].includes(type) && status !== "rejected")
    .map((action) => action.visitId);
  // An overnight visit is in two dates' lists.
  const uniqueVisits = [...new Map(visits.map((visit) => [visit.id, visit])).values()];
  return uniqueVisits
    .filter(({ id, status }) => status === "scheduled" && !attendedVisitIds.includes(id))
    .map(({ id, planned_start }) => ({
      visitId: id,
      plannedStart: planned_start,
      remindAtMs: Date.parse(planned_start) - REMINDER_LEAD_TIME_MS,
    }))
    .filter(({ remindAtMs }) => remindAtMs > currentTime.getTime())
    .sort((a, b) => a.remindAtMs - b.remindAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
