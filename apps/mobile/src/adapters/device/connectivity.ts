import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "@/adapters/data-adapters";

export function createDeviceConnectivity(): Connectivity {
  // On iOS NetInfo would poll a Google address. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
