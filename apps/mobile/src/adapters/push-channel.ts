import type { ServerEvent } from "@homeround/api-client";

import type { Unsubscribe } from "./data-adapters";

export interface PushCredentials {
  getAccessToken: () => string;
  refreshTokens: () => Promise<unknown>;
}

/** Delivers the ids of new alerts and changed records. Their content comes from the API. */
export interface PushChannel {
  /** Connects as one worker, and reconnects as needed until the returned function is called. */
  register(credentials: PushCredentials): Unsubscribe;
  onAlert(handler: (alertId: string) => void): Unsubscribe;
  /** Receives every event other than an alert. */
  onChange(handler: (event: ServerEvent) => void): Unsubscribe;
}

export type OpenEventSource = (
  credentials: PushCredentials,
  onEvent: (event: ServerEvent) => void,
) => Unsubscribe;

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): Unsubscribe {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export function createPushChannel(openEventSource: OpenEventSource): PushChannel {
  const alertHandlers = new Set<(alertId: string) => void>();
  const changeHandlers = new Set<(event: ServerEvent) => void>();

  function dispatchEvent(event: ServerEvent): void {
    if (event.type === "alert") alertHandlers.forEach((handler) => handler(event.id));
    else changeHandlers.forEach((handler) => handler(event));
  }

  return {
    register: (credentials) => openEventSource(credentials, dispatchEvent),
    onAlert: (handler) => addHandler(alertHandlers, handler),
    onChange: (handler) => addHandler(changeHandlers, handler),
  };
}
