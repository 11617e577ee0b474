import type { Position } from "./geofence";
import type { ActionOfType } from "./queued-action";

/** What a check-in or check-out submits to show that the worker is at the visit. */
export type Evidence = ActionOfType<"check_in">["body"];
export type EvidencePurpose = "check_in" | "check_out";

/** Resolves to true once the action is stored. */
export type SubmitEvidence = (evidence: Evidence) => Promise<boolean>;

export function buildPositionFields({
  lat,
  lng,
  accuracyM,
}: Position): Pick<Evidence, "lat" | "lng" | "accuracy_m"> {
  return { lat, lng, accuracy_m: accuracyM };
}
