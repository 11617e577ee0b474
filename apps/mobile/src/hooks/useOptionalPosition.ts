import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { Position } from "@/lib/geofence";

/** Reads the position once. Returns null until it arrives, and when the read fails. */
export function useOptionalPosition(): Position | null {
  const { location } = useAdapters();
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    void location.readPosition().then((reading) => {
      if (reading.status === "found") setPosition(reading.position);
    });
  }, [location]);
  return position;
}
