import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import { LAST_SYNC_POLL_INTERVAL_MS } from "@/features/workers/queries";

import type { PreviewRequest } from "./ChangeDialog";

export type VisitRecord = Schemas["VisitRecord"];
export type ProposedVisit = Schemas["ProposedVisit"];

export function createVisitQuery(visitId: string) {
  const params = { path: { visit_id: visitId } };
  return queryOptions({
    queryKey: ["visit", visitId],
    queryFn: () => unwrapResponse(api.GET("/admin/visits/{visit_id}", { params })),
    // Forms take their initial values from it, so it must never come from an old cache entry.
    gcTime: 0,
    refetchInterval: LAST_SYNC_POLL_INTERVAL_MS,
    meta: { refetchOn: ["visit", "service_user", "verification"] },
  });
}

type PlannedVisit = Pick<
  VisitRecord,
  "id" | "service_user_id" | "worker_id" | "planned_start" | "planned_end"
>;

export function createProposal(
  visit: PlannedVisit,
  changes: Partial<ProposedVisit>,
): ProposedVisit {
  const { id, service_user_id, worker_id, planned_start, planned_end } = visit;
  return { visit_id: id, service_user_id, worker_id, planned_start, planned_end, ...changes };
}

export function createVisitPreviewRequest(visits: ProposedVisit[]): PreviewRequest {
  return {
    key: visits,
    fetchPreview: () =>
      unwrapResponse(api.POST("/admin/daily-schedule/preview", { body: { visits } })),
  };
}
