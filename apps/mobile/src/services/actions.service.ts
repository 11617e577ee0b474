import { type ApiClient, type Schemas, unwrapResponse } from "@homeround/api-client";

import type { QueuedAction } from "@/lib/queued-action";

function buildBody<Action extends QueuedAction>(action: Action) {
  const body: Action["body"] = action.body;
  return {
    ...body,
    client_id: action.id,
    device_at: action.deviceAt,
    clock_offset_ms: action.clockOffsetMs,
  };
}

export function sendAction(api: ApiClient, action: QueuedAction): Promise<unknown> {
  const params = { path: { visit_id: action.visitId } };
  switch (action.type) {
    case "check_in":
      return unwrapResponse(
        api.POST("/visits/{visit_id}/check-in", { params, body: buildBody(action) }),
      );
    case "check_out":
      return unwrapResponse(
        api.POST("/visits/{visit_id}/check-out", { params, body: buildBody(action) }),
      );
    case "no_access":
      return unwrapResponse(
        api.POST("/visits/{visit_id}/no-access", { params, body: buildBody(action) }),
      );
    case "administration":
      return unwrapResponse(api.POST("/administrations", { body: buildBody(action) }));
    case "task":
      return unwrapResponse(
        api.POST("/tasks/{task_id}", {
          params: { path: { task_id: action.taskId } },
          body: buildBody(action),
        }),
      );
    case "note":
      return unwrapResponse(api.POST("/notes", { body: buildBody(action) }));
  }
}

function buildSubmittedAction(action: QueuedAction): Schemas["SubmittedAction"] {
  return {
    type: action.type,
    visit_id: action.visitId,
    task_id: action.type === "task" ? action.taskId : null,
    body: buildBody(action),
  };
}

/** Submits a disabled worker's actions for review by the office. */
export async function submitQueuedActions(
  api: ApiClient,
  refreshToken: string,
  actions: readonly QueuedAction[],
): Promise<void> {
  const body = { refresh_token: refreshToken, actions: actions.map(buildSubmittedAction) };
  await unwrapResponse(api.POST("/auth/submit-queued-actions", { body }));
}
