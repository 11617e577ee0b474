import * as Location from "expo-location";

import { POSITION_TIMEOUT_MS, type LocationAdapter, type PositionReading } from "../location";

async function readCurrentPosition(): Promise<PositionReading> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Declining Android's dialog fails the read, although satellites alone could answer it.
    mayShowUserSettingsDialog: false,
  });
  if (coords.accuracy === null || coords.accuracy < 0) return { status: "unavailable" };
  return {
    status: "found",
    position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
  };
}

/** `getCurrentPositionAsync` has no timeout option, and can wait much longer indoors. */
function readPositionWithTimeout(): Promise<PositionReading> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: "timeout" }), POSITION_TIMEOUT_MS);
    readCurrentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  async readPosition() {
    try {
      // Checked first, because iOS reports the permission as denied while services are off.
      if (!(await Location.hasServicesEnabledAsync())) return { status: "services_off" };
      const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
      if (android?.accuracy === "coarse") return { status: "approximate_only" };
      if (!granted) return { status: "permission_denied" };
      if (ios?.accuracy === "reduced") return { status: "approximate_only" };
      return await readPositionWithTimeout();
    } catch {
      return { status: "unavailable" };
    }
  },
};
