import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

export type Schedule = Schemas["ScheduleResponse"];

export function createSchedulesQuery(serviceUserId: string) {
  const params = { query: { service_user_id: serviceUserId } };
  return queryOptions({
    queryKey: ["schedules", serviceUserId],
    queryFn: async () => (await unwrapResponse(api.GET("/admin/schedules", { params }))).items,
    meta: { refetchOn: ["service_user", "worker"] },
  });
}

export function createSchedule(body: Schemas["ScheduleCreate"]): Promise<Schedule> {
  return unwrapResponse(api.POST("/admin/schedules", { body }));
}

/** Fails with `edit_conflict` if `schedule` is no longer the latest version. */
export function updateSchedule(
  schedule: Schedule,
  changes: Schemas["ScheduleUpdate"],
): Promise<Schedule> {
  const body = { ...changes, expected_version: schedule.version };
  return unwrapResponse(
    api.PATCH("/admin/schedules/{schedule_id}", {
      params: { path: { schedule_id: schedule.id } },
      body,
    }),
  );
}
