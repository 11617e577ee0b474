import { type ApiClient, type Schemas, unwrapResponse } from "@homeround/api-client";

import type { QueryDefinition } from "./cache/query-definition";

const PAGE_SIZE = 50;

export const alertQueryKeys = {
  all: ["alerts"],
  firstPage: ["alerts", "first-page"],
  laterPages: (cursor: string | undefined) => ["alerts", "later-pages", cursor],
} as const;

export function fetchAlertPage(api: ApiClient, cursor?: string): Promise<Schemas["AlertPage"]> {
  return unwrapResponse(api.GET("/alerts", { params: { query: { cursor, limit: PAGE_SIZE } } }));
}

export function createAlertsQuery(): QueryDefinition<Schemas["AlertPage"]> {
  return { queryKey: alertQueryKeys.firstPage, fetchData: fetchAlertPage };
}

export async function markAlertRead(api: ApiClient, alertId: string): Promise<void> {
  const params = { path: { alert_id: alertId } };
  await unwrapResponse(api.POST("/alerts/{alert_id}/read", { params }));
}

/** Alerts created after `createdUntil` stay unread, since the worker has not seen them. */
export async function markAllAlertsRead(api: ApiClient, createdUntil?: string): Promise<void> {
  await unwrapResponse(api.POST("/alerts/read-all", { body: { created_until: createdUntil } }));
}
