import { classifyCheckInTime } from "./check-in-window";
import type { Visit } from "./records";

export const VISIT_TABS = ["medications", "tasks", "notes"] as const;

export type VisitTab = (typeof VISIT_TABS)[number];
export type DisplayStatus = Visit["status"] | "no_access";

export function getDisplayStatus(visit: Visit): DisplayStatus {
  const isNoAccess = visit.status === "missed" && visit.missed_reason === "no_access";
  return isNoAccess ? "no_access" : visit.status;
}

/** A missed visit can still be started, for example when the door opens after all. */
export function isAwaitingCheckIn(visit: Visit): boolean {
  return visit.status === "scheduled" || visit.status === "missed";
}

/** Returns the visit in progress, or else the first one that can still be checked into. */
export function findCurrentVisit(visits: readonly Visit[], currentTime: Date): Visit | undefined {
  return (
    visits.find((visit) => visit.status === "in_progress") ??
    visits.find(
      (visit) =>
        visit.status === "scheduled" &&
        classifyCheckInTime(visit, "gps", currentTime) !== "too_late",
    )
  );
}

/** Cancelled visits are left out of both counts. */
export function countVisits(visits: readonly Visit[]): {
  completedCount: number;
  totalCount: number;
} {
  return {
    completedCount: visits.filter((visit) => visit.status === "completed").length,
    totalCount: visits.filter((visit) => visit.status !== "cancelled").length,
  };
}

/** Without a valid `requestedTab`, a visit opens on Medications unless it has none. */
export function selectVisitTab(visit: Visit, requestedTab: string | undefined): VisitTab {
  const defaultTab = visit.medications.length > 0 ? "medications" : "tasks";
  return VISIT_TABS.find((tab) => tab === requestedTab) ?? defaultTab;
}

/** Splits "14 Orchard Close, Otley LS21 2AB" at its first comma or line break. */
export function splitAddress(address: string): { firstLine: string; otherLines: string } {
  const [firstLine = "", ...otherLines] = address.split(/\s*[,\n]\s*/);
  return { firstLine, otherLines: otherLines.join(", ") };
}
