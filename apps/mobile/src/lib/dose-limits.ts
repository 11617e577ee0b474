/** The minimum interval and the daily limit. The server repeats both checks. */
import { HOUR_MS, MINUTE_MS, type GivenDose, type Medication } from "./administrations";

const DAILY_WINDOW_MS = 24 * HOUR_MS;

type MedicationIdentity = Pick<Medication, "lineage_id" | "ingredient_group">;
type LimitedMedication = MedicationIdentity &
  Pick<Medication, "min_interval_minutes" | "max_doses_24h">;
type TimedGiven = MedicationIdentity & Pick<GivenDose, "occurred_at">;

export interface LimitViolation {
  cause: "interval_violation" | "daily_limit_violation";
  nextAllowedAt: string;
}

function sharesLimits(first: MedicationIdentity, second: MedicationIdentity): boolean {
  const sharesGroup =
    first.ingredient_group !== null && first.ingredient_group === second.ingredient_group;
  return sharesGroup || first.lineage_id === second.lineage_id;
}

function checkInterval(
  intervalMinutes: number | null,
  givenTimesMs: number[],
  occurredAtMs: number,
): LimitViolation | null {
  if (intervalMinutes === null) return null;
  const intervalMs = intervalMinutes * MINUTE_MS;
  const conflictMs = givenTimesMs.filter((ms) => Math.abs(occurredAtMs - ms) < intervalMs).at(-1);
  if (conflictMs === undefined) return null;
  return {
    cause: "interval_violation",
    nextAllowedAt: new Date(conflictMs + intervalMs).toISOString(),
  };
}

function checkDailyLimit(
  maxDoseCount: number | null,
  givenTimesMs: number[],
  occurredAtMs: number,
): LimitViolation | null {
  if (maxDoseCount === null) return null;
  const startsFullWindow = (firstMs: number, index: number) => {
    const lastMs = givenTimesMs[index + maxDoseCount - 1];
    if (lastMs === undefined) return false;
    return Math.max(lastMs, occurredAtMs) - Math.min(firstMs, occurredAtMs) < DAILY_WINDOW_MS;
  };
  const windowStartMs = givenTimesMs.filter(startsFullWindow).at(-1);
  if (windowStartMs === undefined) return null;
  return {
    cause: "daily_limit_violation",
    nextAllowedAt: new Date(windowStartMs + DAILY_WINDOW_MS).toISOString(),
  };
}

/** Returns the limits that a Given at `occurredAt` violates. Later `givens` count too. */
export function findLimitViolations(
  medication: LimitedMedication,
  givens: readonly TimedGiven[],
  occurredAt: Date,
): LimitViolation[] {
  const givenTimesMs = givens
    .filter((given) => sharesLimits(medication, given))
    .map((given) => Date.parse(given.occurred_at))
    .sort((a, b) => a - b);
  return [
    checkInterval(medication.min_interval_minutes, givenTimesMs, occurredAt.getTime()),
    checkDailyLimit(medication.max_doses_24h, givenTimesMs, occurredAt.getTime()),
  ].filter((violation) => violation !== null);
}
