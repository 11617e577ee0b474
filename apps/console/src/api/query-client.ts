import { type EntityType, isTransientError } from "@homeround/api-client";
import { QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** The live event types that invalidate the query. */
      refetchOn?: EntityType[];
      /** Events about any other service user are ignored. */
      serviceUserId?: string;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode pauses requests while offline, which looks like endless loading.
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: 30_000,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: "always" },
    },
  });
}
