import { useEffect, useEffectEvent, useState } from "react";

import type { PositionFailure, PositionReading } from "@/adapters/location";
import { useAdapters } from "@/contexts/AdaptersContext";
import { buildPositionFields, type SubmitEvidence } from "@/lib/evidence";
import {
  calculateDistanceM,
  classifyPosition,
  type Coordinates,
  type GeofenceMeasurement,
  type Position,
} from "@/lib/geofence";

import { useOrganisation } from "./useCurrentWorker";

export type GpsAttempt =
  | { status: "reading" | "not_saved" | PositionFailure }
  | { status: "outside_geofence" | "poor_accuracy"; measurement: GeofenceMeasurement };

interface GpsEvidenceOptions {
  destination: Coordinates;
  /** Cancels a read in progress, which starts again when this turns false. */
  isPaused: boolean;
  /** Receives every position, including one that is refused. */
  onPositionRead: (position: Position) => void;
  onSubmit: SubmitEvidence;
}

/** Reads the position on mount and on each retry, and submits it if it is inside the geofence. */
export function useGpsEvidence(options: GpsEvidenceOptions) {
  const { destination, isPaused, onPositionRead, onSubmit } = options;
  const { haptics, location } = useAdapters();
  const { geofence_m: geofenceM } = useOrganisation();
  const [attempt, setAttempt] = useState<GpsAttempt>({ status: "reading" });
  const isReading = attempt.status === "reading" && !isPaused;

  function failAttempt(failedAttempt: GpsAttempt) {
    haptics.playWarning();
    setAttempt(failedAttempt);
  }

  const handleReading = useEffectEvent(async (reading: PositionReading) => {
    if (reading.status !== "found") return failAttempt(reading);
    const { position } = reading;
    onPositionRead(position);
    const distanceM = calculateDistanceM(destination, position);
    const measurement = { distanceM, accuracyM: position.accuracyM, geofenceM };
    const status = classifyPosition(measurement);
    if (status !== "accepted") return failAttempt({ status, measurement });
    const isStored = await onSubmit({ method: "gps", ...buildPositionFields(position) });
    if (!isStored) failAttempt({ status: "not_saved" });
  });

  useEffect(() => {
    if (!isReading) return undefined;
    // A position that arrives after the worker has left the screen must not be submitted.
    let isCancelled = false;
    void location.readPosition().then((reading) => {
      if (!isCancelled) void handleReading(reading);
    });
    return () => {
      isCancelled = true;
    };
  }, [isReading, location]);

  return { attempt, retryRead: () => setAttempt({ status: "reading" }) };
}
