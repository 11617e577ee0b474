import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import { type Group, groupBy } from "@/lib/group-by";

export type RejectedAction = Schemas["RejectedActionResponse"];

/** One worker's pending actions for one visit, in upload order. They are decided together. */
export type ActionGroup = Group<RejectedAction>;

/** Reads every page, because a group can span two. */
async function fetchPendingActions(cursor?: string): Promise<RejectedAction[]> {
  const page = await unwrapResponse(
    api.GET("/admin/rejected-actions", { params: { query: { cursor, limit: 500 } } }),
  );
  return page.next_cursor
    ? [...page.items, ...(await fetchPendingActions(page.next_cursor))]
    : page.items;
}

function groupActions(actions: RejectedAction[]): ActionGroup[] {
  return [...groupBy(actions, (action) => `${action.visit_id}:${action.worker_id}`).values()];
}

export const rejectedActionGroupsQuery = queryOptions({
  queryKey: ["rejected-actions"],
  queryFn: async () => groupActions(await fetchPendingActions()),
  meta: { refetchOn: ["follow_up", "visit"] },
});
