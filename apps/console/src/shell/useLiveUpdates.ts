import { openEventStream, type ServerEvent } from "@homeround/api-client";
import { type Query, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { getAccessToken, refreshTokens } from "@/api/session";
import { API_BASE_URL } from "@/api/transport";

const MIN_REFETCH_INTERVAL_MS = 1000;

/** Returns an event handler that merges a burst of events into one refetch at a time. */
function createEventHandler(queryClient: QueryClient): (event: ServerEvent) => void {
  const pendingTypes = new Set<ServerEvent["type"]>();
  let isRefetching = false;

  async function refetchQueries(): Promise<void> {
    isRefetching = true;
    while (pendingTypes.size > 0) {
      const types = new Set(pendingTypes);
      pendingTypes.clear();
      const predicate = ({ meta }: Query) =>
        meta?.refetchOn?.some((type) => types.has(type) || types.has("resync")) ?? false;
      // A request that is in flight may have been answered before the change, so it is repeated.
      await queryClient.refetchQueries(
        { predicate, fetchStatus: "fetching" },
        { cancelRefetch: false },
      );
      await queryClient.invalidateQueries({ predicate });
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    isRefetching = false;
  }

  return (event) => {
    pendingTypes.add(event.type);
    if (!isRefetching) void refetchQueries();
  };
}

/** Invalidates queries by their `meta.refetchOn` as the server reports changes. */
export function useLiveUpdates(): { isInterrupted: boolean } {
  const queryClient = useQueryClient();
  const [isInterrupted, setIsInterrupted] = useState(false);

  useEffect(() => {
    const handleEvent = createEventHandler(queryClient);
    return openEventStream({
      baseUrl: API_BASE_URL,
      createSocket: (url) => new WebSocket(url),
      getAccessToken,
      refreshTokens,
      onEvent: (event) => {
        setIsInterrupted(false);
        handleEvent(event);
      },
      // One close is routine: it happens whenever the access token expires.
      onDisconnect: (failureCount) => setIsInterrupted(failureCount > 1),
    });
  }, [queryClient]);

  return { isInterrupted };
}
