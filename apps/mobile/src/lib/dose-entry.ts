/** An unsaved administration, and the queued action that it becomes. */
import { formatMedicationName } from "@homeround/formatting";

import type { Administration, Dose, Medication, Outcome } from "./administrations";
import type { ActionInput } from "./queued-action";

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

export function isFlaggedByDefault(outcome: Outcome | null): boolean {
  return outcome === "refused" || outcome === "missed";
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
