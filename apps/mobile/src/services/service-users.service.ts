import { type Schemas, unwrapResponse } from "@homeround/api-client";

import type { QueryDefinition } from "./cache/query-definition";
import { queryKeys } from "./query-keys";

export function createDirectoryQuery(): QueryDefinition<Schemas["DirectoryEntry"][]> {
  return {
    queryKey: queryKeys.directory,
    fetchData: async (api) => (await unwrapResponse(api.GET("/service-users"))).items,
  };
}

export function createServiceUserQuery(
  serviceUserId: string,
): QueryDefinition<Schemas["ServiceUserProfile"]> {
  const params = { path: { service_user_id: serviceUserId } };
  return {
    queryKey: queryKeys.serviceUser(serviceUserId),
    fetchData: (api) => unwrapResponse(api.GET("/service-users/{service_user_id}", { params })),
  };
}
