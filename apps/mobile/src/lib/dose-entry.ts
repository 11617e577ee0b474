/** A dose record in the making: its warnings, and the action that it becomes. */
import { formatMedicationName } from "@homeround/formatting";

import {
  HOUR_MS,
  isGiven,
  isStopped,
  type Administration,
  type Dose,
  type GivenDose,
  type Medication,
  type Outcome,
} from "./administrations";
import { findLimitViolations, type LimitViolation } from "./dose-limits";
import type { ActionInput } from "./queued-action";
import type { Visit } from "./records";

export const MAX_UNIT_COUNT = 100;

export interface DoseEntry {
  medication: Medication;
  /** Null for a PRN medication. */
  dose: Dose | null;
  /** Null until the worker has chosen. */
  outcome: Outcome | null;
  /** The record that this entry corrects. */
  original?: Administration;
}

export interface DoseEntryValues {
  outcome: Outcome;
  reason: string;
  isFlagged: boolean;
  unitCount?: number | null;
  isVoided?: boolean;
}

export type DoseWarning =
  | LimitViolation
  | { cause: "reported_given"; workerName: string; occurredAt: string }
  | { cause: "already_given"; workerName: string; occurredAt: string }
  | { cause: "possibly_given"; workerName: string }
  | { cause: "not_due_yet"; dueAt: string }
  | { cause: "medication_stopped" | "no_record" };

/** A check by the worker settles these causes, so the office need not be told. */
const UNFLAGGED_CAUSES: DoseWarning["cause"][] = ["possibly_given", "no_record", "not_due_yet"];

export function requiresFlag(warnings: readonly DoseWarning[]): boolean {
  return warnings.some(({ cause }) => !UNFLAGGED_CAUSES.includes(cause));
}

export function isFlaggedByDefault(outcome: Outcome | null): boolean {
  return outcome === "refused" || outcome === "missed";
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

function listScheduledWarnings(visit: Visit, entryDose: Dose, occurredAt: Date): DoseWarning[] {
  // A colleague's record can arrive while the entry's sheet is open.
  const dose = findDose([...visit.doses, ...visit.not_given_yet], entryDose) ?? entryDose;
  const { administration, reported_given: report } = dose;
  if (administration && isGiven(administration)) {
    const { recorded_by_name: workerName, occurred_at } = administration;
    return [{ cause: "already_given", workerName, occurredAt: occurred_at }];
  }
  if (report) {
    return [
      { cause: "reported_given", workerName: report.worker_name, occurredAt: report.occurred_at },
    ];
  }
  if (administration) return [];
  if (dose.possibly_given_by)
    return [{ cause: "possibly_given", workerName: dose.possibly_given_by }];
  if (dose.is_responsible || isColleagueResponsible(visit, dose)) return [];

  const timeUntilDueMs = Date.parse(dose.due_at) - occurredAt.getTime();
  if (timeUntilDueMs > HOUR_MS) return [{ cause: "not_due_yet", dueAt: dose.due_at }];
  return timeUntilDueMs < 0 ? [{ cause: "no_record" }] : [];
}

/** Returns what the worker must be told before this entry is saved as Given. */
export function listGivenWarnings(
  visit: Visit,
  { medication, dose, original }: Omit<DoseEntry, "outcome">,
  currentTime: Date,
): DoseWarning[] {
  if (original && isGiven(original)) return [];
  const occurredAt = original ? new Date(original.occurred_at) : currentTime;
  const isAfterStop = isStopped(medication) && occurredAt >= new Date(medication.stopped_at ?? 0);
  return [
    ...(isAfterStop ? [{ cause: "medication_stopped" as const }] : []),
    ...(dose ? listScheduledWarnings(visit, dose, occurredAt) : listPrnWarnings(visit, medication)),
    ...findLimitViolations(medication, visit.recent_givens, occurredAt),
  ];
}

/** Accepts a decimal comma, which some keypads offer in place of a point. */
export function parseUnitCount(text: string): number | null {
  const decimalText = text.trim().replace(",", ".");
  if (!/^\d*\.?\d+$/.test(decimalText)) return null;
  const unitCount = Number(decimalText);
  return unitCount > 0 && unitCount <= MAX_UNIT_COUNT ? unitCount : null;
}

export function buildAdministrationInput(
  visitId: string,
  { medication, dose, original }: DoseEntry,
  values: DoseEntryValues,
): Extract<ActionInput, { type: "administration" }> {
  return {
    type: "administration",
    label: formatMedicationName(medication),
    medication,
    originalOccurredAt: original?.occurred_at,
    body: {
      visit_id: visitId,
      medication_id: medication.id,
      due_at: dose?.due_at ?? null,
      outcome: values.outcome,
      reason: values.reason || null,
      flagged: values.isFlagged,
      unit_count: values.unitCount ?? original?.unit_count ?? null,
      superseded_administration_id: original?.id ?? null,
      is_voided: values.isVoided ?? false,
    },
  };
}
