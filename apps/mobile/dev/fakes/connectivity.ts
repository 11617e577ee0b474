import type { Connectivity } from "@/adapters/data-adapters";

import type { StorageBackend } from "./storage";

const AIRPLANE_MODE_KEY = "airplane-mode";

export interface FakeConnectivity extends Connectivity {
  isAirplaneMode(): boolean;
  /** Sets the flag and makes requests fail. Like a phone's, the setting survives a restart. */
  setAirplaneMode(isEnabled: boolean): void;
  /** Sets the flag alone, to simulate a flag that is wrong. */
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(backend: StorageBackend): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  const isAirplaneMode = () => backend.getItem(AIRPLANE_MODE_KEY) === "true";
  let isConnected = !isAirplaneMode();

  function setConnected(value: boolean): void {
    isConnected = value;
    listeners.forEach((listener) => listener(value));
  }

  return {
    isAirplaneMode,
    setConnected,
    setAirplaneMode(isEnabled) {
      backend.setItem(AIRPLANE_MODE_KEY, String(isEnabled));
      setConnected(!isEnabled);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
  };
}
