import { openEventStream } from "@homeround/api-client";

import type { OpenEventSource } from "../push-channel";

export function createSocketEventSource(baseUrl: string): OpenEventSource {
  // Without `scope=own`, a coordinator's device would receive the whole organisation's events.
  const createSocket = (url: string) => new WebSocket(`${url}?scope=own`);
  return (credentials, onEvent) =>
    openEventStream({ ...credentials, baseUrl, createSocket, onEvent });
}
