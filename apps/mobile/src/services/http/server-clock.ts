import { createStore } from "zustand/vanilla";

import type { Clock, Unsubscribe } from "@/adapters/data-adapters";
import { logFailure } from "@/services/log-failure";
import type { Partition } from "@/services/storage/encrypted-store";

const OFFSET_ID = "offset";
/** A smaller difference between two samples is network latency, not a change of clock. */
const MIN_OFFSET_CHANGE_MS = 2000;

/** The device's clock, corrected by the last known offset to the server's. */
export interface ServerClock {
  restore(): Promise<void>;
  /** Server time minus device time. */
  getOffsetMs(): number;
  getCurrentTime(): Date;
  recordServerTime(serverEpochMs: number): void;
  subscribeToOffset(listener: () => void): Unsubscribe;
}

export function createServerClock(clock: Clock, deviceStorage: Partition): ServerClock {
  const collection = deviceStorage.openCollection<number>({ name: "clock", version: 1 });
  const offsetStore = createStore(() => 0);

  return {
    async restore() {
      const entry = await collection.read(OFFSET_ID);
      if (entry) offsetStore.setState(entry.value);
    },
    getOffsetMs: offsetStore.getState,
    getCurrentTime: () => new Date(clock.now() + offsetStore.getState()),
    recordServerTime(serverEpochMs) {
      const offsetMs = serverEpochMs - clock.now();
      if (Math.abs(offsetMs - offsetStore.getState()) >= MIN_OFFSET_CHANGE_MS) {
        offsetStore.setState(offsetMs);
        collection.write(OFFSET_ID, offsetMs).catch(logFailure("Storing the clock offset"));
      }
    },
    subscribeToOffset: offsetStore.subscribe,
  };
}
