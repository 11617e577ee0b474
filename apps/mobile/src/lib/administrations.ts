/** How the rows recorded for one dose combine into what is shown. */
import type { Schemas } from "@homeround/api-client";

export type Medication = Schemas["MedicationResponse"];
export type Dose = Schemas["Dose"];
export type GivenDose = Schemas["GivenDose"];
export type Outcome = Schemas["Outcome"];
export type Administration = Schemas["AdministrationResponse"] & { is_queued?: boolean };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const CORRECTION_PERIOD_MS = 24 * HOUR_MS;

export function isGiven(administration: Administration | null): boolean {
  return administration?.outcome === "given";
}

export function isEffective(administration: Administration): boolean {
  return !administration.is_superseded && !administration.is_voided;
}

/** Oldest first. Ties are broken as on the server, so that both find the same conflicts. */
export function sortByOccurrence(rows: readonly Administration[]): Administration[] {
  return [...rows].sort(
    (a, b) =>
      Date.parse(a.occurred_at) - Date.parse(b.occurred_at) ||
      Date.parse(a.recorded_at) - Date.parse(b.recorded_at) ||
      a.id.localeCompare(b.id),
  );
}

/** Returns the latest Given, or else the latest outcome. `effectiveRows` is oldest first. */
export function selectDisplayedAdministration(
  effectiveRows: readonly Administration[],
): Administration | null {
  return effectiveRows.filter(isGiven).at(-1) ?? effectiveRows.at(-1) ?? null;
}

/** Returns whether any record follows a Given. `effectiveRows` is oldest first. */
export function hasConflict(effectiveRows: readonly Administration[]): boolean {
  return effectiveRows.slice(0, -1).some(isGiven);
}

/** Returns the effective rows of `dose`, oldest first. */
export function listDoseAdministrations(dose: Dose): Administration[] {
  if (!dose.administration) return [];
  return sortByOccurrence([...dose.other_administrations, dose.administration]);
}

export function canCorrectAdministration(
  administration: Administration,
  workerId: string,
  currentTime: Date,
): boolean {
  const ageMs = currentTime.getTime() - Date.parse(administration.occurred_at);
  return administration.recorded_by === workerId && ageMs < CORRECTION_PERIOD_MS;
}

/** A scheduled stop is excluded, because the doses before it remain due. */
export function isStopped(medication: Medication): boolean {
  return medication.stopped_at !== null && !medication.is_stop_scheduled;
}
