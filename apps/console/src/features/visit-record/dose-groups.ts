import type { Schemas } from "@homeround/api-client";
import { formatMedicationName } from "@homeround/formatting";

import type { VisitRecord } from "@/features/visits/queries";

type DoseReference = Pick<Schemas["AdministrationResponse"], "medication_id" | "due_at">;

export interface DoseGroup extends DoseReference {
  key: string;
  /** Undefined for a PRN entry, and for a record of a dose that is no longer due. */
  dose?: Schemas["Dose"];
  administrations: Schemas["AdministrationResponse"][];
}

function getDoseKey({ medication_id, due_at }: DoseReference): string {
  return `${medication_id}:${due_at && Date.parse(due_at)}`;
}

export function describeMedication(
  visit: VisitRecord,
  medicationId: string,
): { name: string; dose?: string } {
  const medication = visit.medications.find(({ id }) => id === medicationId);
  return medication
    ? { name: formatMedicationName(medication), dose: medication.dose }
    : { name: "Medicine" };
}

/** The visit's due doses and whatever else it recorded, each with every record of it. */
export function listDoseGroups(visit: VisitRecord): DoseGroup[] {
  const references = new Map<string, DoseReference>(
    [...visit.doses, ...visit.administrations].map((reference) => [
      getDoseKey(reference),
      reference,
    ]),
  );
  return [...references].map(([key, { medication_id, due_at }]) => {
    const dose = [...visit.doses, ...visit.not_given_yet].find(
      (candidate) => getDoseKey(candidate) === key,
    );
    const effectiveRecords = dose?.administration
      ? [dose.administration, ...dose.other_administrations]
      : [];
    const administrations = [
      ...visit.administrations.filter((record) => getDoseKey(record) === key),
      ...effectiveRecords.filter((record) => record.visit_id !== visit.id),
    ].sort((first, second) => Date.parse(first.occurred_at) - Date.parse(second.occurred_at));
    return { key, medication_id, due_at, dose, administrations };
  });
}
