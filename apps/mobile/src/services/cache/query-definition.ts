import type { ApiClient } from "@homeround/api-client";
import type { QueryKey } from "@tanstack/react-query";

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  fetchData: (api: ApiClient) => Promise<Data>;
}
