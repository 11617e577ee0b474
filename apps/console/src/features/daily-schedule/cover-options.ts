import type { Option } from "@/components/ui";
import { groupBy } from "@/lib/group-by";
import { formatCount } from "@/lib/text";

import type { DailySchedule, ScheduleVisit } from "./queries";

type PlannedWindow = Pick<ScheduleVisit, "planned_start" | "planned_end">;

function occupiesWorker({ status }: ScheduleVisit): boolean {
  return status !== "cancelled" && status !== "missed";
}

function isOverlapping(first: PlannedWindow, second: PlannedWindow): boolean {
  return (
    Date.parse(first.planned_start) < Date.parse(second.planned_end) &&
    Date.parse(second.planned_start) < Date.parse(first.planned_end)
  );
}

export function findBusyWorkerIds(
  visits: ScheduleVisit[],
  window: PlannedWindow,
): Set<string | null> {
  return new Set(
    visits
      .filter((visit) => occupiesWorker(visit) && isOverlapping(visit, window))
      .map((visit) => visit.worker_id),
  );
}

/** Lists who else could take `visits`: fewest overlaps first, and care workers before the office. */
export function listCoverOptions(schedule: DailySchedule, visits: ScheduleVisit[]): Option[] {
  const visitsByWorker = groupBy(
    schedule.visits.filter(occupiesWorker),
    (visit) => visit.worker_id,
  );
  return schedule.workers
    .filter((worker) => worker.active && visits.every((visit) => visit.worker_id !== worker.id))
    .map((worker) => {
      const ownVisits = visitsByWorker.get(worker.id) ?? [];
      const overlapCount = visits.flatMap((visit) =>
        ownVisits.filter((ownVisit) => isOverlapping(visit, ownVisit)),
      ).length;
      return { worker, overlapCount, roleRank: worker.role === "care_worker" ? 0 : 1 };
    })
    .sort(
      (first, second) =>
        first.overlapCount - second.overlapCount || first.roleRank - second.roleRank,
    )
    .map(({ worker, overlapCount }) => ({
      value: worker.id,
      label: `${worker.full_name} (${overlapCount === 0 ? "free" : formatCount(overlapCount, "overlap")})`,
    }));
}
