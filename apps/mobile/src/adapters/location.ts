import type { Position } from "@/lib/geofence";

export const POSITION_TIMEOUT_MS = 15_000;

export type PositionFailure =
  "permission_denied" | "approximate_only" | "services_off" | "timeout" | "unavailable";

export type PositionReading = { status: "found"; position: Position } | { status: PositionFailure };

export interface LocationAdapter {
  /** Asks for permission if needed, then waits at most `POSITION_TIMEOUT_MS`. Never rejects. */
  readPosition(): Promise<PositionReading>;
}
