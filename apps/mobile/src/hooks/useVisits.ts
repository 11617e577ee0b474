import { addDays, getLocalDate } from "@homeround/formatting";
import { useCallback, useMemo } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import { applyActionsToVisit, applyActionsToVisits } from "@/lib/apply-actions";
import type { QueryState } from "@/lib/query-state";
import type { QueuedAction } from "@/lib/queued-action";
import type { Me, Visit } from "@/lib/records";
import { findVisitSnapshot } from "@/services/cache/cached-visits";
import { createDayVisitsQuery, createVisitQuery } from "@/services/visits.service";

import { useAppliedActions } from "./useAppliedActions";
import { useCachedDay } from "./useCachedDay";
import { useQueryState, useSnapshotQuery } from "./useCachedQuery";
import { useCacheSelector } from "./useCacheSelector";
import { useOrganisation } from "./useCurrentWorker";

export function useDayVisits(date: string): QueryState<Visit[]> {
  const { timezone } = useOrganisation();
  const isToday = getLocalDate(useRuntime().serverClock.getCurrentTime(), timezone) === date;
  const query = useSnapshotQuery(createDayVisitsQuery(date));
  const listedVisits = useAppliedActions(query.snapshot, applyActionsToVisits);

  // Today's list also holds yesterday's visit that is still in progress. The server cannot have
  // included it if the list was fetched in advance, or if the check-in is still queued.
  const previousSnapshot = useCachedDay(addDays(date, -1));
  const previousVisits = useAppliedActions(
    isToday ? previousSnapshot : undefined,
    applyActionsToVisits,
  );
  const isFetchedInAdvance = getLocalDate(query.snapshot?.fetchedAtMs ?? 0, timezone) < date;

  const visits = useMemo(() => {
    const unfinishedVisits = (previousVisits ?? []).filter(
      (visit) =>
        visit.status === "in_progress" &&
        (isFetchedInAdvance || visit.is_check_in_queued) &&
        !listedVisits?.some(({ id }) => id === visit.id),
    );
    return listedVisits && [...unfinishedVisits, ...listedVisits];
  }, [isFetchedInAdvance, listedVisits, previousVisits]);

  return useQueryState(query, visits);
}

/** Opens at once from a cached day list, so the visit's own request is never waited for. */
export function useVisit(visitId: string): QueryState<Visit> {
  const query = useSnapshotQuery(createVisitQuery(visitId));
  const snapshot = useCacheSelector((queryClient) => findVisitSnapshot(queryClient, visitId));
  const applyActions = useCallback(
    (visits: Visit[], actions: readonly QueuedAction[], worker: Me) => {
      const visit = visits.find(({ id }) => id === visitId);
      return visit && applyActionsToVisit(visit, actions, worker);
    },
    [visitId],
  );
  return useQueryState({ ...query, snapshot }, useAppliedActions(snapshot, applyActions));
}
