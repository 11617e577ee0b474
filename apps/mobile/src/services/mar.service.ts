import { unwrapResponse } from "@homeround/api-client";

import type { Mar } from "@/lib/records";

import type { QueryDefinition } from "./cache/query-definition";
import { queryKeys } from "./query-keys";

export function createMarQuery(serviceUserId: string, month: string): QueryDefinition<Mar> {
  const params = { path: { service_user_id: serviceUserId }, query: { month } };
  return {
    queryKey: queryKeys.mar(serviceUserId, month),
    fetchData: (api) => unwrapResponse(api.GET("/service-users/{service_user_id}/mar", { params })),
  };
}
