import { type ApiPaths, type Schemas, unwrapResponse } from "@homeround/api-client";

import { api } from "@/api/client";
import { createPagedQuery } from "@/api/pagination";

const PAGE_SIZE = 50;

export type AuditEvent = Schemas["AuditEventResponse"];
export type AuditFilters = NonNullable<
  ApiPaths["/admin/audit-events.csv"]["get"]["parameters"]["query"]
>;

export function createAuditEventsQuery(filters: AuditFilters) {
  return createPagedQuery({
    queryKey: ["audit-events", filters],
    fetchPage: (cursor) => {
      const query = { ...filters, cursor, limit: PAGE_SIZE };
      return unwrapResponse(api.GET("/admin/audit-events", { params: { query } }));
    },
    // Live events would keep moving the list while it is being read.
    refetchOn: [],
  });
}

export function fetchAuditCsv(query: AuditFilters): Promise<Blob> {
  return unwrapResponse(api.GET("/admin/audit-events.csv", { params: { query }, parseAs: "blob" }));
}
