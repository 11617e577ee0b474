import { type ApiPaths, type Schemas, unwrapResponse } from "@homeround/api-client";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import { createPagedQuery } from "@/api/pagination";
import { LAST_SYNC_POLL_INTERVAL_MS } from "@/features/workers/queries";

export type FollowUp = Schemas["FollowUpResponse"];
type FollowUpFilters = ApiPaths["/admin/follow-ups"]["get"]["parameters"]["query"];

export function createFollowUpsQuery(filters: FollowUpFilters) {
  return {
    ...createPagedQuery({
      queryKey: ["follow-ups", filters],
      fetchPage: (cursor) =>
        unwrapResponse(api.GET("/admin/follow-ups", { params: { query: { ...filters, cursor } } })),
      refetchOn: ["follow_up", "visit"],
    }),
    refetchInterval: LAST_SYNC_POLL_INTERVAL_MS,
  };
}

export const openFollowUpsQuery = createFollowUpsQuery({ status: "open" });

export const openFollowUpCountQuery = infiniteQueryOptions({
  ...openFollowUpsQuery,
  select: ({ pages }) => pages[0]?.open_count,
});

export const unreadChangesQuery = {
  ...createPagedQuery({
    queryKey: ["unread-changes"],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET("/admin/unread-changes", { params: { query: { cursor } } })),
    refetchOn: ["worker", "visit", "service_user"],
  }),
  refetchInterval: LAST_SYNC_POLL_INTERVAL_MS,
};

/** The doses with no visit on `date` and the next two days. */
export function createUnallocatedDosesQuery(date: string) {
  const params = { query: { date, day_count: 3 } };
  return queryOptions({
    queryKey: ["unallocated-doses", params.query],
    queryFn: async () =>
      (await unwrapResponse(api.GET("/admin/unallocated-doses", { params }))).items,
    meta: { refetchOn: ["visit", "service_user"] },
  });
}
