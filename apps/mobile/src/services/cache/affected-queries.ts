import { partialMatchKey, type Query } from "@tanstack/react-query";

import type { Snapshot } from "@/lib/query-state";
import { isNoteAction, type QueuedAction } from "@/lib/queued-action";
import type { Visit } from "@/lib/records";
import { queryKeys } from "@/services/query-keys";

export function listCachedVisits(query: Query): Visit[] {
  if (!partialMatchKey(query.queryKey, queryKeys.allVisits)) return [];
  return (query.state.data as Snapshot<Visit[]> | undefined)?.data ?? [];
}

/** Whether the server's answer to `query` can change when it receives `action`. */
export function isAffectedByAction(query: Query, action: QueuedAction): boolean {
  const { serviceUserId, type } = action;
  if (partialMatchKey(query.queryKey, queryKeys.serviceUser(serviceUserId))) {
    return isNoteAction(action);
  }
  if (partialMatchKey(query.queryKey, queryKeys.allMarsOfServiceUser(serviceUserId))) {
    return type !== "note" && type !== "task";
  }
  return listCachedVisits(query).some((visit) => visit.service_user.id === serviceUserId);
}
