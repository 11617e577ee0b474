import { createStore, type StoreApi } from "zustand/vanilla";

interface NetworkState {
  /** The operating system's connectivity flag, which can be wrong in both directions. */
  isConnected: boolean;
  /** Follows the latest evidence: a change of the flag, or the result of a request. */
  isOffline: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>(() => ({ isConnected: true, isOffline: false }));
}
