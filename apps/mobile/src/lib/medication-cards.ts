/** Splits a visit into the data of each medication card, so that a card re-renders on its own. */
import {
  canCorrectAdministration,
  isGiven,
  listDoseAdministrations,
  type Administration,
  type Dose,
  type Medication,
} from "./administrations";
import {
  findLastGivenAt,
  isColleagueResponsible,
  listGivenWarnings,
  type DoseWarning,
} from "./dose-warnings";
import type { Visit } from "./records";

interface CardData {
  id: string;
  visitId: string;
  visitStatus: Visit["status"];
  medication: Medication;
  lastGivenAt: string | null;
  warnings: DoseWarning[];
  /** Effective records, oldest first. */
  administrations: Administration[];
  correctableIds: string[];
}

export interface DoseCardData extends CardData {
  dose: Dose;
  isColleagueResponsible: boolean;
}

export interface PrnCardData extends CardData {
  /** False once the medication is stopped or replaced, when only its entries remain. */
  isOffered: boolean;
}

interface MedicationCards {
  due: DoseCardData[];
  notGiven: DoseCardData[];
  prn: PrnCardData[];
  selfAdministered: Medication[];
  /** Changes when a card is added or removed, or gains or loses a record or a warning. */
  layoutKey: string;
}

export function getCardId(medication: Medication, dose: Dose | null): string {
  return `${medication.id}/${dose?.due_at ?? "prn"}`;
}

/** Leaves out doses that a queued Given of another visit has since settled. */
function listNotGivenDoses(visit: Visit): Dose[] {
  return visit.not_given_yet.filter(
    (dose) =>
      !isGiven(dose.administration) ||
      listDoseAdministrations(dose).some((row) => row.visit_id === visit.id),
  );
}

function listCardWarnings(
  visit: Visit,
  medication: Medication,
  dose: Dose | null,
  currentTime: Date,
): DoseWarning[] {
  if (dose && isGiven(dose.administration)) return [];
  const warnings = listGivenWarnings(visit, { medication, dose }, currentTime);
  if (visit.status === "in_progress") {
    // The card already shows a record that the worker has just made; the entry's sheet still warns.
    const isOwnRecord = dose?.administration?.visit_id === visit.id;
    return warnings.filter(({ cause }) => !(isOwnRecord && cause === "not_required"));
  }
  // The other causes depend on the time of giving, which is unknown outside a visit in progress.
  return warnings.filter(({ cause }) => cause === "reported_given" || cause === "possibly_given");
}

export function buildMedicationCards(
  visit: Visit,
  workerId: string,
  currentTime: Date,
): MedicationCards {
  const buildCard = (
    medication: Medication,
    dose: Dose | null,
    administrations: Administration[],
  ): CardData => ({
    id: getCardId(medication, dose),
    visitId: visit.id,
    visitStatus: visit.status,
    medication,
    lastGivenAt: findLastGivenAt(visit, medication),
    warnings: listCardWarnings(visit, medication, dose, currentTime),
    administrations,
    correctableIds: administrations
      .filter(
        (row) => row.visit_id === visit.id && canCorrectAdministration(row, workerId, currentTime),
      )
      .map((row) => row.id),
  });

  const buildDoseCard = (dose: Dose): DoseCardData => {
    const medication = visit.medications.find(({ id }) => id === dose.medication_id);
    if (!medication)
      throw new Error(`Visit ${visit.id} does not list medication ${dose.medication_id}`);
    return {
      ...buildCard(medication, dose, listDoseAdministrations(dose)),
      dose,
      isColleagueResponsible: isColleagueResponsible(visit, dose),
    };
  };

  const buildPrnCard = (medication: Medication): PrnCardData => {
    const rows = visit.prn_administrations.filter((row) => row.medication_id === medication.id);
    return {
      ...buildCard(medication, null, rows),
      isOffered: visit.prn_medication_ids.includes(medication.id),
    };
  };

  const due = visit.doses.map(buildDoseCard);
  const notGiven = listNotGivenDoses(visit).map(buildDoseCard);
  const prn = visit.medications
    .map(buildPrnCard)
    .filter((card) => card.isOffered || card.administrations.length > 0);
  return {
    due,
    notGiven,
    prn,
    selfAdministered: visit.medications.filter(({ id }) => visit.self_medication_ids.includes(id)),
    layoutKey: [...due, ...notGiven, ...prn]
      .flatMap((card) => [
        card.id,
        card.warnings.length,
        ...card.administrations.map((row) => row.id),
      ])
      .join(),
  };
}
