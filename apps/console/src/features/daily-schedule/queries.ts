import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import { LAST_SYNC_POLL_INTERVAL_MS } from "@/features/workers/queries";

export type DailySchedule = Schemas["DailySchedule"];
export type ScheduleVisit = Schemas["DailyScheduleVisit"];
export type ScheduleWorker = Schemas["WorkerSyncStatus"];

export function createDailyScheduleQuery(date: string) {
  return queryOptions({
    queryKey: ["daily-schedule", date],
    queryFn: () =>
      unwrapResponse(api.GET("/admin/daily-schedule", { params: { query: { date } } })),
    refetchInterval: LAST_SYNC_POLL_INTERVAL_MS,
    meta: { refetchOn: ["visit", "worker", "service_user"] },
  });
}
