import type { QueryClient } from "@tanstack/react-query";

import type { Snapshot } from "@/lib/query-state";
import type { Visit } from "@/lib/records";
import { queryKeys } from "@/services/query-keys";

/** Returns the newest snapshot that holds the visit: a day list, or the visit's own query. */
export function findVisitSnapshot(
  queryClient: QueryClient,
  visitId: string,
): Snapshot<Visit[]> | undefined {
  return queryClient
    .getQueriesData<Snapshot<Visit[]>>({ queryKey: queryKeys.allVisits })
    .flatMap(([, snapshot]) => (snapshot?.data.some(({ id }) => id === visitId) ? [snapshot] : []))
    .sort((a, b) => b.revision - a.revision || b.fetchedAtMs - a.fetchedAtMs)[0];
}

/** A cancelled visit grants no access to its service user. */
export function listAssignedServiceUserIds(visits: readonly Visit[]): string[] {
  const uncancelledVisits = visits.filter((visit) => visit.status !== "cancelled");
  return [...new Set(uncancelledVisits.map((visit) => visit.service_user.id))];
}
