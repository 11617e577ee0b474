import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";

import type { AppStateMonitor, DataAdapters } from "@/adapters/data-adapters";

import { deviceCipher } from "./cipher";
import { systemClock } from "./clock";
import { createDeviceConnectivity } from "./connectivity";
import { deviceFileStore } from "./file-store";
import { deviceSecureStore } from "./secure-store";

const deviceAppState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};

export function createDeviceDataAdapters(apiUrl: string): DataAdapters {
  return {
    secureStore: deviceSecureStore,
    keyValueStore: AsyncStorage,
    fileStore: deviceFileStore,
    cipher: deviceCipher,
    connectivity: createDeviceConnectivity(),
    appState: deviceAppState,
    clock: systemClock,
    http: { baseUrl: apiUrl, fetch: (request, init) => fetch(request, init) },
  };
}
