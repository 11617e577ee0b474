import { createStore } from "zustand";

import type { PositionFailure, PositionReading } from "@/adapters/location";
import { METRES_PER_DEGREE_OF_LATITUDE, type Coordinates } from "@/lib/geofence";

/** A position due north of the origin, a failed read, or a read that never finishes. */
export type FakePosition = { distanceM: number; accuracyM?: number } | PositionFailure | "pending";

export const DOORSTEP_POSITION: FakePosition = { distanceM: 4 };

const DEFAULT_ACCURACY_M = 12;

export interface FakeLocationOptions {
  /** Returns the point that distances are measured from, normally the service user's home. */
  getOrigin: () => Coordinates;
}

export function createFakeLocation({ getOrigin }: FakeLocationOptions) {
  const store = createStore<{ position: FakePosition }>(() => ({ position: DOORSTEP_POSITION }));
  return {
    store,
    setPosition: (position: FakePosition): void => store.setState({ position }),
    async readPosition(): Promise<PositionReading> {
      const { position } = store.getState();
      if (position === "pending") return new Promise(() => {});
      if (typeof position === "string") return { status: position };
      const { lat, lng } = getOrigin();
      return {
        status: "found",
        position: {
          lat: lat + position.distanceM / METRES_PER_DEGREE_OF_LATITUDE,
          lng,
          accuracyM: position.accuracyM ?? DEFAULT_ACCURACY_M,
        },
      };
    },
  };
}
