import { unwrapResponse } from "@homeround/api-client";

import type { Me } from "@/lib/records";

import type { QueryDefinition } from "./cache/query-definition";
import { queryKeys } from "./query-keys";

export function createMeQuery(): QueryDefinition<Me> {
  return { queryKey: queryKeys.me, fetchData: (api) => unwrapResponse(api.GET("/me")) };
}
