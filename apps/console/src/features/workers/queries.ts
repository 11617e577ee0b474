import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import type { Option } from "@/components/ui";

export type WorkerAccount = Schemas["WorkerAccount"];

/** A sync raises no live event, so queries that show `last_synced_at` poll for it. */
export const LAST_SYNC_POLL_INTERVAL_MS = 60_000;

export const workersQuery = queryOptions({
  queryKey: ["workers"],
  queryFn: async () => (await unwrapResponse(api.GET("/admin/workers"))).items,
  refetchInterval: LAST_SYNC_POLL_INTERVAL_MS,
  meta: { refetchOn: ["worker"] },
});

export function createWorkerOptions(workers: { id: string; full_name: string }[]): Option[] {
  return workers.map((worker) => ({ value: worker.id, label: worker.full_name }));
}

export function updateWorker(
  workerId: string,
  body: Schemas["WorkerUpdate"],
): Promise<WorkerAccount> {
  return unwrapResponse(
    api.PATCH("/admin/workers/{worker_id}", { params: { path: { worker_id: workerId } }, body }),
  );
}
