import { ApiError } from "@homeround/api-client";
import { addDays } from "@homeround/formatting";

import { createMarQuery } from "@/services/mar.service";
import { createMeQuery } from "@/services/me.service";
import { createDirectoryQuery, createServiceUserQuery } from "@/services/service-users.service";
import { createDayVisitsQuery } from "@/services/visits.service";

import { listAssignedServiceUserIds } from "./cached-visits";
import type { WorkerCache } from "./query-cache";
import type { QueryDefinition } from "./query-definition";

const PREFETCH_DAY_OFFSETS = [0, 1, 2];

interface AgeLimits {
  validMs: number;
  invalidatedMs: number;
}

const LIST_AGE_LIMITS: AgeLimits = { validMs: 5 * 60_000, invalidatedMs: 0 };
/** A MAR chart is slow to download and to compress, so a series of doses shares one refetch. */
const SERVICE_USER_AGE_LIMITS: AgeLimits = { validMs: 60 * 60_000, invalidatedMs: 60_000 };

export function listOfflineDates(today: string): string[] {
  return PREFETCH_DAY_OFFSETS.map((dayOffset) => addDays(today, dayOffset));
}

/**
 * Fetches whatever is missing, invalidated or old among the data for `today` and the next two
 * days. Rejects at the first request that the API does not answer.
 */
export async function prefetchOfflineData(
  cache: WorkerCache,
  today: string,
  currentTime: Date,
): Promise<void> {
  const { queryClient } = cache;

  async function refreshQuery(definition: QueryDefinition<unknown>, limits: AgeLimits) {
    const ageMs = currentTime.getTime() - (cache.getSnapshot(definition)?.fetchedAtMs ?? 0);
    const isInvalidated = queryClient.getQueryState(definition.queryKey)?.isInvalidated;
    // The age is negative after the device's clock was set back.
    if (Math.abs(ageMs) < (isInvalidated ? limits.invalidatedMs : limits.validMs)) return;
    try {
      await queryClient.fetchQuery({ ...cache.getQueryOptions(definition), staleTime: 0 });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }

  const dates = listOfflineDates(today);
  const listQueries = [...dates.map(createDayVisitsQuery), createMeQuery(), createDirectoryQuery()];
  for (const definition of listQueries) await refreshQuery(definition, LIST_AGE_LIMITS);

  for (const date of dates) {
    const visits = cache.getSnapshot(createDayVisitsQuery(date))?.data ?? [];
    const months = [...new Set([today, date].map((value) => value.slice(0, "YYYY-MM".length)))];
    const definitions = listAssignedServiceUserIds(visits).flatMap((serviceUserId) => [
      createServiceUserQuery(serviceUserId),
      ...months.map((month) => createMarQuery(serviceUserId, month)),
    ]);
    for (const definition of definitions) await refreshQuery(definition, SERVICE_USER_AGE_LIMITS);
  }
}
