import type { ServerEvent } from "@homeround/api-client";
import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryFilters,
} from "@tanstack/react-query";

import { coalesceCalls } from "@/lib/coalesce-calls";
import { alertQueryKeys } from "@/services/alerts.service";
import { listCachedVisits } from "@/services/cache/affected-queries";
import { queryKeys } from "@/services/query-keys";
import type { WorkerScope } from "@/services/worker-scope";

/** A request in flight may predate an event, yet its response would mark the query as fresh. */
export async function waitForFetches(queryClient: QueryClient, filters?: QueryFilters) {
  const queries = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: "fetching" });
  await Promise.allSettled(queries.flatMap((query) => query.promise ?? []));
}

function listAffectedQueries(queries: Query[], event: ServerEvent): Query[] {
  const filterByKey = (queryKey: readonly string[]) =>
    queries.filter((query) => partialMatchKey(query.queryKey, queryKey));
  const visitQueries = filterByKey(queryKeys.allVisits);
  // The notifier refetches the alerts.
  const visibleQueries = queries.filter(
    (query) => query.isActive() && !partialMatchKey(query.queryKey, alertQueryKeys.all),
  );

  switch (event.type) {
    case "resync":
      return [...visibleQueries, ...visitQueries, ...filterByKey(queryKeys.me)];
    case "alert":
      return [...visitQueries, ...filterByKey(queryKeys.directory)];
    case "visit": {
      const holdingQueries = visitQueries.filter((query) =>
        listCachedVisits(query).some((visit) => visit.id === event.id),
      );
      return [...visibleQueries, ...(holdingQueries.length > 0 ? holdingQueries : visitQueries)];
    }
    case "service_user":
      return [
        ...visibleQueries,
        ...filterByKey(queryKeys.serviceUser(event.id)),
        ...filterByKey(queryKeys.allMarsOfServiceUser(event.id)),
        ...visitQueries.filter((query) =>
          listCachedVisits(query).some((visit) => visit.service_user.id === event.id),
        ),
      ];
    case "worker":
    case "organisation":
      return filterByKey(queryKeys.me);
    default:
      return visibleQueries;
  }
}

/** Returns a handler that refetches what events made stale. A burst shares one refetch. */
export function createEventHandler(scope: WorkerScope): (event: ServerEvent) => void {
  const { queryClient } = scope;
  const pendingEvents: ServerEvent[] = [];

  const refetchAffectedQueries = coalesceCalls(async () => {
    const events = pendingEvents.splice(0);
    await waitForFetches(queryClient);
    const queries = queryClient.getQueryCache().getAll();
    for (const event of events) {
      listAffectedQueries(queries, event).forEach((query) => query.invalidate());
    }
    await scope.synchronise();
  });

  return (event) => {
    pendingEvents.push(event);
    void refetchAffectedQueries();
  };
}
