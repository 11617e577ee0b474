import type { AppStateMonitor, Clock, DataAdapters, Http } from "@/adapters/data-adapters";
import { systemClock } from "@/adapters/device/clock";

import { fakeCipher } from "./cipher";
import { createFakeConnectivity, type FakeConnectivity } from "./connectivity";
import { createFakeFileStore, type FakeFileStore } from "./file-store";
import {
  createFakeKeyValueStore,
  createMemoryStorage,
  type FakeKeyValueStore,
  type StorageBackend,
} from "./storage";

interface FakeAppState extends AppStateMonitor {
  setActive(isActive: boolean): void;
}

export interface FakeDataAdapters extends DataAdapters {
  secureStore: FakeKeyValueStore;
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
  connectivity: FakeConnectivity;
  appState: FakeAppState;
}

export interface FakeDataAdapterOptions extends Http {
  /** New adapters on the same backend simulate a restart of the app. */
  storage?: StorageBackend;
  clock?: Clock;
}

function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isActive: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setActive: (isActive) => listeners.forEach((listener) => listener(isActive)),
  };
}

export function createFakeDataAdapters(options: FakeDataAdapterOptions): FakeDataAdapters {
  const { baseUrl, fetch, storage = createMemoryStorage(), clock = systemClock } = options;
  const connectivity = createFakeConnectivity(storage);

  function assertConnected(): void {
    if (connectivity.isAirplaneMode()) throw new TypeError("Network request failed");
  }

  return {
    secureStore: createFakeKeyValueStore(storage, "secure-store:"),
    keyValueStore: createFakeKeyValueStore(storage, "key-value-store:"),
    fileStore: createFakeFileStore(storage),
    cipher: fakeCipher,
    connectivity,
    appState: createFakeAppState(),
    clock,
    http: {
      baseUrl,
      async fetch(request, init) {
        assertConnected();
        return fetch(request, init).finally(assertConnected);
      },
    },
  };
}
