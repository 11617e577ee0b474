/** Applies a queued administration over server data. Both functions are idempotent. */
import type { Schemas } from "@homeround/api-client";
import { getLocalDate } from "@homeround/formatting";

import {
  hasConflict,
  HOUR_MS,
  isEffective,
  isGiven,
  listDoseAdministrations,
  selectDisplayedAdministration,
  sortByOccurrence,
  type Administration,
  type Dose,
  type GivenDose,
  type Medication,
  type Outcome,
} from "./administrations";
import type { AdministrationAction } from "./queued-action";
import type { Author, Mar, Visit } from "./records";

type MarCell = Schemas["MarCell"];

const NOT_GIVEN_LOOKBACK_MS = 12 * HOUR_MS;

const OUTCOME_CODES: Record<Outcome, Schemas["OutcomeCode"]> = {
  given: "G",
  refused: "R",
  missed: "M",
  not_required: "N/R",
};

function buildAdministration(action: AdministrationAction, author: Author): Administration {
  const { body } = action;
  return {
    id: action.id,
    visit_id: body.visit_id,
    medication_id: body.medication_id,
    due_at: body.due_at ?? null,
    outcome: body.outcome,
    reason: body.reason ?? null,
    flagged: body.flagged ?? false,
    flag_causes: [],
    unit_count: body.unit_count ?? null,
    device_at: action.deviceAt,
    occurred_at: action.originalOccurredAt ?? action.occurredAt,
    recorded_at: action.acknowledgedAt ?? action.occurredAt,
    recorded_by: author.id,
    recorded_by_name: author.full_name,
    superseded_administration_id: body.superseded_administration_id ?? null,
    is_voided: body.is_voided ?? false,
    is_superseded: false,
    late_entry: null,
    verification_id: null,
    verification_status: null,
    is_queued: action.status === "pending",
  };
}

function isSameInstant(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && Date.parse(first) === Date.parse(second);
}

function belongsToDose(entry: Administration, dose: Dose): boolean {
  return entry.medication_id === dose.medication_id && isSameInstant(entry.due_at, dose.due_at);
}

function mergeEffectiveRows(
  rows: readonly Administration[],
  entry: Administration,
): Administration[] {
  const remainingRows = rows.filter((row) => row.id !== entry.superseded_administration_id);
  const isKnown = rows.some((row) => [row.id, row.superseded_administration_id].includes(entry.id));
  return isKnown || entry.is_voided ? remainingRows : sortByOccurrence([...remainingRows, entry]);
}

function applyToDose(dose: Dose, entry: Administration): Dose {
  if (!belongsToDose(entry, dose)) return dose;
  const rows = mergeEffectiveRows(listDoseAdministrations(dose), entry);
  const administration = selectDisplayedAdministration(rows);
  return {
    ...dose,
    administration,
    other_administrations: rows.filter((row) => row !== administration),
    has_conflict: hasConflict(rows),
  };
}

function applyToGivens(
  givens: readonly GivenDose[],
  entry: Administration,
  medication: Medication,
): GivenDose[] {
  const remainingGivens = givens.filter(
    (given) => given.administration_id !== entry.superseded_administration_id,
  );
  const isKnown = givens.some((given) => given.administration_id === entry.id);
  if (isKnown || entry.is_voided || !isGiven(entry)) return remainingGivens;
  return remainingGivens.concat({
    administration_id: entry.id,
    medication_id: medication.id,
    lineage_id: medication.lineage_id,
    ingredient_group: medication.ingredient_group,
    occurred_at: entry.occurred_at,
    recorded_by_name: entry.recorded_by_name,
    is_reported: false,
  });
}

/** Lists a dose that an earlier visit did not give, so that it can be offered again offline. */
function addNotGivenDose(visit: Visit, entry: Administration, medication: Medication): Visit {
  if (entry.due_at === null || entry.is_voided || isGiven(entry)) return visit;
  const isOpen = visit.status === "scheduled" || visit.status === "in_progress";
  const ageMs = Date.parse(visit.planned_start) - Date.parse(entry.due_at);
  const isListed = [...visit.doses, ...visit.not_given_yet].some((dose) =>
    belongsToDose(entry, dose),
  );
  if (!isOpen || isListed || ageMs < 0 || ageMs > NOT_GIVEN_LOOKBACK_MS) return visit;

  const hasMedication = visit.medications.some(({ id }) => id === medication.id);
  return {
    ...visit,
    medications: hasMedication ? visit.medications : [...visit.medications, medication],
    not_given_yet: visit.not_given_yet.concat({
      medication_id: medication.id,
      due_at: entry.due_at,
      administration: null,
      other_administrations: [],
      has_conflict: false,
      is_responsible: false,
      responsible_worker_name: null,
      possibly_given_by: null,
      reported_given: null,
    }),
  };
}

/** `visit` is any visit of the action's service user. Unaffected doses keep their identity. */
export function applyAdministrationToVisit(
  visit: Visit,
  action: AdministrationAction,
  author: Author,
): Visit {
  const entry = buildAdministration(action, author);
  const extendedVisit = addNotGivenDose(visit, entry, action.medication);
  const isPrnEntryOfVisit = entry.due_at === null && entry.visit_id === visit.id;
  return {
    ...extendedVisit,
    doses: visit.doses.map((dose) => applyToDose(dose, entry)),
    not_given_yet: extendedVisit.not_given_yet.map((dose) => applyToDose(dose, entry)),
    prn_administrations: isPrnEntryOfVisit
      ? mergeEffectiveRows(visit.prn_administrations, entry)
      : visit.prn_administrations,
    recent_givens: applyToGivens(visit.recent_givens, entry, action.medication),
  };
}

function getUnrecordedStatus(cell: MarCell): MarCell["status"] {
  if (cell.reported_given) return "reported_given";
  return cell.due_at === null ? "not_due" : "due";
}

function applyToCell(cell: MarCell, entry: Administration): MarCell {
  if (cell.administrations.some((row) => row.id === entry.id)) return cell;
  const earlierRows = cell.administrations.map((row) =>
    row.id === entry.superseded_administration_id ? { ...row, is_superseded: true } : row,
  );
  const administrations = sortByOccurrence([...earlierRows, entry]);
  const effectiveRows = administrations.filter(isEffective);
  const displayed = selectDisplayedAdministration(effectiveRows);
  return {
    ...cell,
    administrations,
    status: displayed ? "recorded" : getUnrecordedStatus(cell),
    outcome_code: displayed && OUTCOME_CODES[displayed.outcome],
    is_derived: false,
    has_conflict: cell.due_at !== null && hasConflict(effectiveRows),
  };
}

export function applyAdministrationToMar(
  mar: Mar,
  action: AdministrationAction,
  author: Author,
  timeZone: string,
): Mar {
  const entry = buildAdministration(action, author);
  // A PRN entry has no `due_at`, so its column is the local date of `occurred_at`.
  const prnDate = entry.due_at === null ? getLocalDate(entry.occurred_at, timeZone) : null;
  const applyIfMatching = (cell: MarCell) =>
    cell.date === prnDate || isSameInstant(cell.due_at, entry.due_at)
      ? applyToCell(cell, entry)
      : cell;
  return {
    ...mar,
    rows: mar.rows.map((row) =>
      row.medication_id === entry.medication_id
        ? { ...row, cells: row.cells.map(applyIfMatching) }
        : row,
    ),
  };
}
