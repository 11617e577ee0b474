import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import type { PreviewRequest } from "@/features/visits/ChangeDialog";

export type Schedule = Schemas["ScheduleResponse"];

export function createSchedulesQuery(serviceUserId: string) {
  const params = { query: { service_user_id: serviceUserId } };
  return queryOptions({
    queryKey: ["schedules", serviceUserId],
    queryFn: async () => (await unwrapResponse(api.GET("/admin/schedules", { params }))).items,
    meta: { refetchOn: ["service_user", "worker"], serviceUserId },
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

/** Omits the text fields, so that typing in them does not request a preview for each key press. */
function getPreviewKey(values: Schemas["ScheduleUpdate"]): unknown[] {
  const { days_of_week, start_time, duration_min, default_worker_id, active } = values;
  return [days_of_week, start_time, duration_min, default_worker_id, active];
}

export function createNewSchedulePreviewRequest(body: Schemas["ScheduleCreate"]): PreviewRequest {
  return {
    key: [body.service_user_id, getPreviewKey(body)],
    fetchPreview: () => unwrapResponse(api.POST("/admin/schedules/preview", { body })),
    isRecurring: true,
  };
}

export function createScheduleUpdatePreviewRequest(
  schedule: Schedule,
  body: Schemas["ScheduleUpdate"],
): PreviewRequest {
  const params = { path: { schedule_id: schedule.id } };
  const areTasksChanged = body.task_titles?.join("\n") !== schedule.task_titles.join("\n");
  return {
    key: [schedule.id, getPreviewKey(body), areTasksChanged],
    fetchPreview: () =>
      unwrapResponse(api.POST("/admin/schedules/{schedule_id}/preview", { params, body })),
    isRecurring: true,
  };
}
