import { type DisplayStatus, getDisplayStatus, VISIT_CHIPS } from "@/features/visits/status";
import type { ChipProps } from "@/components/ui";

import type { ScheduleVisit } from "./queries";

export interface StatusGroup extends ChipProps {
  statuses: DisplayStatus[];
}

export const STATUS_GROUPS: StatusGroup[] = [
  { ...VISIT_CHIPS.completed, statuses: ["completed"] },
  { ...VISIT_CHIPS.in_progress, statuses: ["in_progress"] },
  { ...VISIT_CHIPS.late, statuses: ["late"] },
  { ...VISIT_CHIPS.missed, statuses: ["missed", "no_access"] },
  { ...VISIT_CHIPS.unassigned, statuses: ["unassigned"] },
  { ...VISIT_CHIPS.scheduled, label: "Still to come", statuses: ["scheduled"] },
];

export function isInGroup(visit: ScheduleVisit, group: StatusGroup, nowMs: number): boolean {
  return group.statuses.includes(getDisplayStatus(visit, nowMs));
}
