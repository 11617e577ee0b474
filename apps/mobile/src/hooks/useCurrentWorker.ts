import { useWorkerScope } from "@/contexts/RuntimeContext";
import type { Me, Organisation } from "@/lib/records";
import { createMeQuery } from "@/services/me.service";

import { useCacheSelector } from "./useCacheSelector";

export function useCurrentWorker(): Me {
  const { cache, initialWorker } = useWorkerScope();
  return useCacheSelector(() => cache.getSnapshot(createMeQuery())?.data ?? initialWorker);
}

export function useOrganisation(): Organisation {
  return useCurrentWorker().organisation;
}
