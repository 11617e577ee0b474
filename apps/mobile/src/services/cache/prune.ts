import { partialMatchKey, type Query } from "@tanstack/react-query";

import type { Snapshot } from "@/lib/query-state";
import { isMissingAtRevision } from "@/lib/queued-action";
import { queryKeys } from "@/services/query-keys";
import type { ActionQueue } from "@/services/queue/action-queue";
import { createDirectoryQuery } from "@/services/service-users.service";
import { createDayVisitsQuery } from "@/services/visits.service";

import { isAffectedByAction, listCachedVisits } from "./affected-queries";
import { listAssignedServiceUserIds } from "./cached-visits";
import { listOfflineDates } from "./prefetch";
import { isSnapshot, type WorkerCache } from "./query-cache";

const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60_000;

function listSnapshots(cache: WorkerCache): { query: Query; snapshot: Snapshot<unknown> }[] {
  return cache.queryClient
    .getQueryCache()
    .getAll()
    .flatMap((query) =>
      isSnapshot(query.state.data) ? { query, snapshot: query.state.data } : [],
    );
}

function listServiceUserIds(query: Query): unknown[] {
  const { queryKey } = query;
  if (partialMatchKey(queryKey, queryKeys.allMars)) return queryKey.slice(1, 2);
  if (partialMatchKey(queryKey, queryKeys.allServiceUsers)) return queryKey.slice(2);
  return listAssignedServiceUserIds(listCachedVisits(query));
}

/**
 * Erases the records of people who are no longer assigned, and snapshots that nothing has
 * requested for a day. Call it after a prefetch, which requests all that must stay.
 */
export async function pruneSnapshots(
  cache: WorkerCache,
  today: string,
  currentTime: Date,
): Promise<void> {
  const directory = cache.getSnapshot(createDirectoryQuery());
  if (!directory) return;
  const prefetchedVisits = listOfflineDates(today).flatMap(
    (date) => cache.getSnapshot(createDayVisitsQuery(date))?.data ?? [],
  );
  // The directory omits an archived person, whose completed visit stays in the day list.
  const assignedIds = new Set<unknown>([
    ...directory.data.map((serviceUser) => serviceUser.id),
    ...listAssignedServiceUserIds(prefetchedVisits),
  ]);

  for (const { query, snapshot } of listSnapshots(cache)) {
    const isUnassigned =
      snapshot.fetchedAtMs < directory.fetchedAtMs &&
      listServiceUserIds(query).some((id) => !assignedIds.has(id));
    const isUnused =
      query.state.status === "success" &&
      currentTime.getTime() - snapshot.fetchedAtMs > MAX_SNAPSHOT_AGE_MS;
    if (!isUnassigned && !isUnused) continue;

    const filters = { queryKey: query.queryKey, exact: true };
    if (query.isActive()) await cache.queryClient.refetchQueries(filters);
    else cache.queryClient.removeQueries(filters);
  }
}

/**
 * Removes an acknowledged action only when every snapshot that it affects contains it, in memory
 * and in storage. Until then screens keep applying it, so a given dose never looks due again.
 */
export async function pruneAcknowledgedActions(
  cache: WorkerCache,
  queue: ActionQueue,
): Promise<void> {
  // A request in flight may have started before an acknowledgement.
  if (cache.queryClient.isFetching() > 0) return;
  const snapshots = listSnapshots(cache);
  const obsoleteActions = queue.store
    .getState()
    .actions.filter(
      (action) =>
        action.status === "acknowledged" &&
        !snapshots.some(
          ({ query, snapshot }) =>
            isMissingAtRevision(action, snapshot.revision) && isAffectedByAction(query, action),
        ),
    );
  await cache.snapshotStorage.flush();
  await queue.removeActions(obsoleteActions);
}
