import { openEventStream, type ServerEvent } from "@homeround/api-client";
import { type Query, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { getAccessToken, refreshTokens } from "@/api/session";
import { API_BASE_URL } from "@/api/transport";

const MIN_REFETCH_INTERVAL_MS = 1000;

function isAffectedByEvent({ meta }: Query, event: ServerEvent): boolean {
  const { refetchOn = [], serviceUserId } = meta ?? {};
  if (event.type === "resync") return refetchOn.length > 0;
  const eventServiceUserId = event.type === "service_user" ? event.id : event.service_user_id;
  const isUnrelated = serviceUserId && eventServiceUserId && serviceUserId !== eventServiceUserId;
  return refetchOn.includes(event.type) && !isUnrelated;
}

/** Returns an event handler that merges a burst of events into one refetch at a time. */
function createEventHandler(queryClient: QueryClient): (event: ServerEvent) => void {
  const pendingEvents: ServerEvent[] = [];
  let isRefetching = false;

  async function refetchQueries(): Promise<void> {
    isRefetching = true;
    while (pendingEvents.length > 0) {
      const events = pendingEvents.splice(0);
      const predicate = (query: Query) => events.some((event) => isAffectedByEvent(query, event));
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
    pendingEvents.push(event);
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
