import { type Schemas, unwrapResponse } from "@homeround/api-client";

import { api } from "@/api/client";
import { createPagedQuery } from "@/api/pagination";
import { createPathParams } from "@/features/service-users/queries";

export type ExpiredRecord = Schemas["ExpiredRecord"];

export const expiredRecordsQuery = createPagedQuery({
  queryKey: ["expired-records"],
  fetchPage: (cursor) =>
    unwrapResponse(api.GET("/admin/expired-records", { params: { query: { cursor } } })),
  refetchOn: ["service_user", "organisation"],
});

export async function eraseServiceUser(serviceUserId: string): Promise<void> {
  const params = createPathParams(serviceUserId);
  await unwrapResponse(api.POST("/admin/service-users/{service_user_id}/erase", { params }));
}

export function fetchServiceUserExport(serviceUserId: string, signal: AbortSignal): Promise<Blob> {
  const params = createPathParams(serviceUserId);
  return unwrapResponse(
    api.GET("/admin/service-users/{service_user_id}/export", { params, signal, parseAs: "blob" }),
  );
}

export function fetchWorkerExport(workerId: string, signal: AbortSignal): Promise<Blob> {
  const params = { path: { worker_id: workerId } };
  return unwrapResponse(
    api.GET("/admin/workers/{worker_id}/export", { params, signal, parseAs: "blob" }),
  );
}
