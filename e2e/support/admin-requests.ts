import { unwrapResponse } from "@homeround/api-client";

import type { AdminApi } from "./admin-api";

export function getVisitRecord(admin: AdminApi, visitId: string) {
  const params = { path: { visit_id: visitId } };
  return unwrapResponse(admin.client.GET("/admin/visits/{visit_id}", { params }));
}

const CARE_ENTITIES = ["visit", "med_administration", "task", "note"];

/** The audit events of the visit's queued actions, in the order in which the server stored them. */
export async function listActionEvents(admin: AdminApi, visitId: string) {
  const params = { query: { visit_id: visitId, limit: 100 } };
  const { items } = await unwrapResponse(admin.client.GET("/admin/audit-events", { params }));
  return items
    .filter(({ entity, device_at }) => device_at && CARE_ENTITIES.includes(entity))
    .reverse();
}

export async function listRejectedActions(admin: AdminApi) {
  return (await unwrapResponse(admin.client.GET("/admin/rejected-actions"))).items;
}

export async function disableWorker(admin: AdminApi, workerId: string) {
  const params = { path: { worker_id: workerId } };
  await unwrapResponse(
    admin.client.PATCH("/admin/workers/{worker_id}", { params, body: { active: false } }),
  );
}

export async function cancelVisit(admin: AdminApi, visitId: string) {
  const params = { path: { visit_id: visitId } };
  const body = { reason: "In hospital" };
  await unwrapResponse(admin.client.POST("/admin/visits/{visit_id}/cancel", { params, body }));
}
