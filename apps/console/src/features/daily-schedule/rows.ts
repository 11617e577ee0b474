import { matchesSearch } from "@homeround/formatting";

import { groupBy } from "@/lib/group-by";
import { memoiseResults } from "@/lib/memoise";

import type { DailySchedule, ScheduleVisit, ScheduleWorker } from "./queries";
import { isInGroup, type StatusGroup } from "./status-groups";
import { getDrawnInterval, type Interval } from "./time-axis";

export interface ScheduleFilters {
  search: string;
  statusGroup: StatusGroup | null;
  includesCancelled: boolean;
}

/** One line of the timeline. A worker with overlapping visits has several lanes. */
export interface TimelineRow {
  key: string;
  /** Null for unassigned visits. */
  worker: ScheduleWorker | null;
  isFirstLane: boolean;
  /** The count over all of the worker's lanes. */
  visitCount: number;
  visits: ScheduleVisit[];
}

/** Puts each visit in the first lane that is free. `visits` must be in start order. */
function packLanes(visits: ScheduleVisit[], day: Interval): ScheduleVisit[][] {
  const lanes = [{ endMs: -Infinity, visits: [] as ScheduleVisit[] }];
  for (const visit of visits) {
    const { startMs, endMs } = getDrawnInterval(visit, day);
    const freeLane = lanes.find((lane) => lane.endMs <= startMs);
    if (freeLane) {
      freeLane.visits.push(visit);
      freeLane.endMs = endMs;
    } else {
      lanes.push({ endMs, visits: [visit] });
    }
  }
  return lanes.map((lane) => lane.visits);
}

/** Unassigned visits come first. Care workers keep an empty row, since they are free to cover. */
export function buildTimelineRows(
  schedule: DailySchedule,
  filters: ScheduleFilters,
  day: Interval,
  nowMs: number,
): TimelineRow[] {
  const { search, statusGroup, includesCancelled } = filters;
  const isMatch = memoiseResults((name: string) => matchesSearch(name, search));
  const visitsByWorker = groupBy(
    schedule.visits.filter((visit) =>
      statusGroup
        ? isInGroup(visit, statusGroup, nowMs)
        : includesCancelled || visit.status !== "cancelled",
    ),
    (visit) => visit.worker_id,
  );

  return [null, ...schedule.workers].flatMap((worker) => {
    const workerId = worker?.id ?? null;
    const isWorkerMatch = isMatch(worker?.full_name ?? "");
    const visits = (visitsByWorker.get(workerId) ?? []).filter(
      (visit) => isWorkerMatch || isMatch(visit.service_user_name),
    );
    const keepsEmptyRow =
      worker?.role === "care_worker" && worker.active && isWorkerMatch && !statusGroup;
    if (visits.length === 0 && !keepsEmptyRow) return [];
    return packLanes(visits, day).map((laneVisits, laneIndex) => ({
      key: `${workerId}:${laneIndex}`,
      worker,
      isFirstLane: laneIndex === 0,
      visitCount: visits.length,
      visits: laneVisits,
    }));
  });
}
