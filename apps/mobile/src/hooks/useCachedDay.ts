import { useWorkerScope } from "@/contexts/RuntimeContext";
import type { Snapshot } from "@/lib/query-state";
import type { Visit } from "@/lib/records";
import { createDayVisitsQuery } from "@/services/visits.service";

import { useCacheSelector } from "./useCacheSelector";

/** The cached day list of `date`, if there is one. It makes no request. */
export function useCachedDay(date: string): Snapshot<Visit[]> | undefined {
  const { cache } = useWorkerScope();
  return useCacheSelector(() => cache.getSnapshot(createDayVisitsQuery(date)));
}
