/** Connects the preview to the server's socket, and adds the alerts that the control panel emits. */
import type { Schemas } from "@homeround/api-client";

import { createSocketEventSource } from "@/adapters/device/push-channel";
import type { OpenEventSource } from "@/adapters/push-channel";
import type { Alert } from "@/lib/alerts";
import { getRuntime } from "@/services/runtime";

import type { FakeAdapters } from "../fakes";
import { createFakePushChannel } from "../fakes/push-channel";
import { buildAlert } from "../in-memory-api/factories/alerts";

/** Newest first. The server never sees them, so they last until the page reloads. */
const emittedAlerts: Alert[] = [];

export function emitAlert(adapters: FakeAdapters, fields: Partial<Alert>): void {
  const createdAt = getRuntime(adapters).serverClock.getCurrentTime().toISOString();
  const alert = buildAlert({ id: adapters.cipher.createUuid(), created_at: createdAt, ...fields });
  emittedAlerts.unshift(alert);
  adapters.pushChannel.emitEvent({ type: "alert", id: alert.id });
}

async function applyEmittedAlerts(path: string, response: Response): Promise<Response> {
  const { headers } = response;
  for (const alert of emittedAlerts) {
    const isOwnPath = path === `/alerts/${alert.id}/read`;
    if (isOwnPath || path === "/alerts/read-all") alert.read_at = alert.created_at;
    if (isOwnPath) return new Response(null, { status: 204, headers });
  }
  if (path !== "/alerts" || !response.ok || emittedAlerts.length === 0) return response;

  const page = (await response.json()) as Schemas["AlertPage"];
  page.unread_count += emittedAlerts.filter((alert) => alert.read_at === null).length;
  page.items.push(...emittedAlerts);
  page.items.sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));
  return Response.json(page, { headers });
}

function createPreviewEventSource({ connectivity, http }: FakeAdapters): OpenEventSource {
  const openSocket = createSocketEventSource(http.baseUrl);
  return (credentials, onEvent) => {
    let closeSocket: (() => void) | undefined;
    const unsubscribe = connectivity.subscribe(() => {
      closeSocket?.();
      closeSocket = connectivity.isAirplaneMode() ? undefined : openSocket(credentials, onEvent);
    });
    return () => {
      unsubscribe();
      closeSocket?.();
    };
  };
}

export function connectLiveEvents(adapters: FakeAdapters): FakeAdapters {
  const { http } = adapters;
  return {
    ...adapters,
    pushChannel: createFakePushChannel(createPreviewEventSource(adapters)),
    http: {
      ...http,
      fetch: async (request, init) =>
        applyEmittedAlerts(new URL(request.url).pathname, await http.fetch(request, init)),
    },
  };
}
