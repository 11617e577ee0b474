import type { Schemas } from "@homeround/api-client";

import { applyActionsToMar, applyActionsToProfile } from "@/lib/apply-actions";
import type { QueryState } from "@/lib/query-state";
import type { Mar, Profile } from "@/lib/records";
import { createMarQuery } from "@/services/mar.service";
import { createDirectoryQuery, createServiceUserQuery } from "@/services/service-users.service";

import { useAppliedActions } from "./useAppliedActions";
import { useCachedQuery, useQueryState, useSnapshotQuery } from "./useCachedQuery";

export function useServiceUsers(): QueryState<Schemas["DirectoryEntry"][]> {
  return useCachedQuery(createDirectoryQuery());
}

export function useServiceUser(serviceUserId: string): QueryState<Profile> {
  const query = useSnapshotQuery(createServiceUserQuery(serviceUserId));
  return useQueryState(query, useAppliedActions(query.snapshot, applyActionsToProfile));
}

export function useMar(serviceUserId: string, month: string): QueryState<Mar> {
  const query = useSnapshotQuery(createMarQuery(serviceUserId, month));
  return useQueryState(query, useAppliedActions(query.snapshot, applyActionsToMar));
}
