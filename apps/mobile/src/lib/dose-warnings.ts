/** What a worker is told before a dose is given. No warning prevents the record. */
import {
  HOUR_MS,
  isGiven,
  isStopped,
  type Dose,
  type GivenDose,
  type Medication,
} from "./administrations";
import type { DoseEntry } from "./dose-entry";
import { findLimitViolations, type LimitViolation } from "./dose-limits";
import type { Visit } from "./records";

export type DoseWarning =
  | LimitViolation
  | { cause: "reported_given" | "already_given"; workerName: string; occurredAt: string }
  | { cause: "possibly_given"; workerName: string }
  | { cause: "not_due_yet"; dueAt: string }
  | { cause: "medication_stopped" | "unlisted" | "no_record" | "not_required" | "concurrent_dose" };

/** A check by the worker settles these causes, so the office need not be told. */
const UNFLAGGED_CAUSES: DoseWarning["cause"][] = [
  "possibly_given",
  "no_record",
  "not_due_yet",
  "not_required",
];

export function requiresFlag(warnings: readonly DoseWarning[]): boolean {
  return warnings.some(({ cause }) => !UNFLAGGED_CAUSES.includes(cause));
}

/** Whether another worker's visit is prompted for this unrecorded dose. */
export function isColleagueResponsible(visit: Visit, dose: Dose): boolean {
  if (dose.is_responsible || dose.administration) return false;
  return dose.responsible_worker_name !== null || findDose(visit.doses, dose) !== undefined;
}

function findDose(doses: readonly Dose[], { medication_id, due_at }: Dose): Dose | undefined {
  return doses.find((dose) => dose.medication_id === medication_id && dose.due_at === due_at);
}

function findLatestGiven(
  visit: Visit,
  medication: Medication,
  isReported: boolean,
): GivenDose | undefined {
  const givens = visit.recent_givens.filter(
    (given) => given.lineage_id === medication.lineage_id && given.is_reported === isReported,
  );
  return givens.sort((a, b) => Date.parse(a.occurred_at) - Date.parse(b.occurred_at)).at(-1);
}

export function findLastGivenAt(visit: Visit, medication: Medication): string | null {
  return findLatestGiven(visit, medication, false)?.occurred_at ?? null;
}

function listPrnWarnings(visit: Visit, medication: Medication): DoseWarning[] {
  const report = findLatestGiven(visit, medication, true);
  if (!report) return [];
  return [
    {
      cause: "reported_given",
      workerName: report.recorded_by_name,
      occurredAt: report.occurred_at,
    },
  ];
}

/**
 * Whether `dose` could be given together with another dose of its medication, because one of the
 * two is under "Not given yet". Two of the visit's own doses are both prescribed for it.
 */
function hasConcurrentDose(visit: Visit, medication: Medication, dose: Dose): boolean {
  const lineageMedicationIds = visit.medications
    .filter(({ lineage_id }) => lineage_id === medication.lineage_id)
    .map(({ id }) => id);
  const ownDoses = visit.doses.includes(dose) ? [] : visit.doses;
  const unrecordedDoses = ownDoses.filter(({ administration }) => !administration);
  const givenDoses = [...ownDoses, ...visit.not_given_yet].filter(
    ({ administration }) => isGiven(administration) && isRecordedDuringVisit(visit, administration),
  );
  return [...unrecordedDoses, ...givenDoses].some((other) =>
    lineageMedicationIds.includes(other.medication_id),
  );
}

function isRecordedDuringVisit(visit: Visit, administration: Dose["administration"]): boolean {
  return [visit, ...visit.overlapping_visits].some(({ id }) => id === administration?.visit_id);
}

function findRecordWarning(visit: Visit, dose: Dose, occurredAt: Date): DoseWarning | null {
  const { administration, reported_given: report } = dose;
  if (administration && isGiven(administration)) {
    const { recorded_by_name: workerName, occurred_at } = administration;
    return { cause: "already_given", workerName, occurredAt: occurred_at };
  }
  if (report) {
    return {
      cause: "reported_given",
      workerName: report.worker_name,
      occurredAt: report.occurred_at,
    };
  }
  // The usual reasons for Not required are that the dose was taken, or withheld by a clinician.
  if (administration)
    return administration.outcome === "not_required" ? { cause: "not_required" } : null;
  if (dose.possibly_given_by)
    return { cause: "possibly_given", workerName: dose.possibly_given_by };

  const isPrompted = dose.is_responsible || isColleagueResponsible(visit, dose);
  const timeUntilDueMs = Date.parse(dose.due_at) - occurredAt.getTime();
  // A short visit is prompted for doses that are due up to an hour after it ends.
  const maxLeadTimeMs = isPrompted ? 2 * HOUR_MS : HOUR_MS;
  if (timeUntilDueMs > maxLeadTimeMs) return { cause: "not_due_yet", dueAt: dose.due_at };
  return !isPrompted && timeUntilDueMs < 0 ? { cause: "no_record" } : null;
}

function listScheduledWarnings(
  visit: Visit,
  medication: Medication,
  dose: Dose,
  occurredAt: Date,
): DoseWarning[] {
  const warning = findRecordWarning(visit, dose, occurredAt);
  if (warning?.cause === "already_given" || warning?.cause === "not_due_yet") return [warning];
  const warnings: DoseWarning[] = warning ? [warning] : [];
  if (hasConcurrentDose(visit, medication, dose)) warnings.push({ cause: "concurrent_dose" });
  return warnings;
}

/** Returns what the worker must be told before this entry is saved as Given. */
export function listGivenWarnings(
  visit: Visit,
  entry: Omit<DoseEntry, "outcome">,
  currentTime: Date,
): DoseWarning[] {
  const { original } = entry;
  if (original && isGiven(original)) return [];
  const occurredAt = original ? new Date(original.occurred_at) : currentTime;

  // A stop or a colleague's record can arrive while the entry's sheet is open.
  const medication =
    visit.medications.find(({ id }) => id === entry.medication.id) ?? entry.medication;
  const dose = entry.dose && findDose([...visit.doses, ...visit.not_given_yet], entry.dose);
  if (isStopped(medication) && occurredAt >= new Date(medication.stopped_at ?? 0)) {
    return [{ cause: "medication_stopped" }];
  }
  if (!dose && !visit.prn_medication_ids.includes(medication.id)) return [{ cause: "unlisted" }];

  return [
    ...(dose
      ? listScheduledWarnings(visit, medication, dose, occurredAt)
      : listPrnWarnings(visit, medication)),
    ...findLimitViolations(medication, visit.recent_givens, occurredAt),
  ];
}
