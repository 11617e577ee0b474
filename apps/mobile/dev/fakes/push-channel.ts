import type { ServerEvent } from "@homeround/api-client";

import { createPushChannel, type OpenEventSource, type PushChannel } from "@/adapters/push-channel";

export interface FakePushChannel extends PushChannel {
  /** Delivers `event` as the server would. It is lost if no worker is registered. */
  emitEvent(event: ServerEvent): void;
  countRegistrations(): number;
}

/** `openUpstream` adds another source's events to the emitted ones. */
export function createFakePushChannel(openUpstream?: OpenEventSource): FakePushChannel {
  const registrations = new Set<{ onEvent: (event: ServerEvent) => void }>();
  return {
    ...createPushChannel((credentials, onEvent) => {
      const registration = { onEvent };
      const closeUpstream = openUpstream?.(credentials, onEvent);
      registrations.add(registration);
      return () => {
        registrations.delete(registration);
        closeUpstream?.();
      };
    }),
    emitEvent: (event) => registrations.forEach(({ onEvent }) => onEvent(event)),
    countRegistrations: () => registrations.size,
  };
}
