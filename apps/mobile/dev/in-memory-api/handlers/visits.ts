import { getLocalDate } from "@homeround/formatting";

import { applyActionsToMar, applyActionsToVisits } from "@/lib/apply-actions";
import type { ActionInput, QueuedAction } from "@/lib/queued-action";
import type { Visit } from "@/lib/records";

import { buildAdministration } from "../factories";
import { defineRoute, getRecord, type HandlerContext } from "../route";

type WriteContext = HandlerContext<{
  client_id: string;
  device_at: string;
  clock_offset_ms?: number | null;
}>;

/** Stores a write with the app's own pure functions. None of the server's rules is checked. */
function storeAction(
  { records, body }: WriteContext,
  visitId: string | undefined,
  input: ActionInput,
): Visit {
  const visit = getRecord(records.visits, visitId);
  const clockOffsetMs = body.clock_offset_ms ?? 0;
  const action: QueuedAction = {
    ...input,
    id: body.client_id,
    sequence: 0,
    visitId: visit.id,
    serviceUserId: visit.service_user.id,
    serviceUserName: visit.service_user.full_name,
    deviceAt: body.device_at,
    clockOffsetMs,
    occurredAt: new Date(Date.parse(body.device_at) + clockOffsetMs).toISOString(),
    status: "acknowledged",
  };
  records.visits = applyActionsToVisits(records.visits, [action], records.me);
  records.mars = records.mars.map((mar) => applyActionsToMar(mar, [action], records.me));
  return getRecord(records.visits, visitId);
}

export const visitRoutes = [
  defineRoute("get", "/visits", ({ records, params }) => ({
    items: records.visits.filter(
      (visit) =>
        getLocalDate(visit.planned_start, records.me.organisation.timezone) === params.date,
    ),
  })),
  defineRoute("get", "/visits/{visit_id}", ({ records, params }) =>
    getRecord(records.visits, params.visit_id),
  ),
  defineRoute("post", "/visits/{visit_id}/check-in", (context) =>
    storeAction(context, context.params.visit_id, { type: "check_in", body: context.body }),
  ),
  defineRoute("post", "/visits/{visit_id}/check-out", (context) =>
    storeAction(context, context.params.visit_id, { type: "check_out", body: context.body }),
  ),
  defineRoute("post", "/visits/{visit_id}/no-access", (context) =>
    storeAction(context, context.params.visit_id, { type: "no_access", body: context.body }),
  ),
  defineRoute("post", "/notes", (context) => {
    const { body } = context;
    const visit = storeAction(context, body.visit_id, { type: "note", body });
    return Object.assign(getRecord(visit.notes, body.client_id), { created_at: context.now });
  }),
  defineRoute("post", "/tasks/{task_id}", (context) => {
    const { body, params, records } = context;
    const task = getRecord(
      records.visits.flatMap((visit) => visit.tasks),
      params.task_id,
    );
    const input = { type: "task", taskId: task.id, label: task.title, body } as const;
    const visit = storeAction(context, task.visit_id, input);
    return Object.assign(getRecord(visit.tasks, task.id), { recorded_at: context.now });
  }),
  defineRoute("post", "/administrations", (context) => {
    const { body, records } = context;
    const medication = getRecord(
      records.visits.flatMap((visit) => visit.medications),
      body.medication_id,
    );
    storeAction(context, body.visit_id, {
      type: "administration",
      label: medication.name,
      medication,
      body,
    });
    const { client_id: id, visit_id, outcome } = body;
    return buildAdministration(medication, { id, visit_id, outcome });
  }),
];
