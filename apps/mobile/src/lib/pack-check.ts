/** Decides which step of a pack check to show, from the records and the stored photos. */
import {
  type Administration,
  type Dose,
  isGiven,
  listDoseAdministrations,
  type Medication,
} from "./administrations";
import {
  type DoseReference,
  findDraft,
  findLatestSubmission,
  type PhotoDraft,
  type PhotoSet,
  type PhotoSubmission,
  type Verification,
} from "./pack-photos";
import type { Visit } from "./records";

/** A verification, which the server may not have yet. */
export interface VerificationReference {
  id: string;
  status: PhotoSubmission["status"];
}

export interface PackCheckTarget extends DoseReference {
  /** Selects one record of the dose. Without it the check is for a record yet to be made. */
  administrationId?: string;
}

export type RetakeScope = "after" | "both";

export type PackCheckStep =
  | { name: "before" }
  | { name: "record"; draft: PhotoDraft }
  | { name: "after"; draft: PhotoDraft; administration: Administration }
  | { name: "result"; reference: VerificationReference; administration: Administration }
  | { name: "unavailable" };

const UNPACKED_FORM_PATTERN =
  /\b(cream|drops?|gel|inhaler|liquid|ointment|patch|sachets?|solution|spray|suspension)$/i;

/** `form` is free text, so an unknown form is assumed to come in a pack. */
export function canComeInPack({ form, pockets_per_dose }: Medication): boolean {
  return pockets_per_dose !== null || !UNPACKED_FORM_PATTERN.test(form ?? "");
}

export function findVerificationReference(
  photoSets: readonly PhotoSet[],
  administration: Administration,
): VerificationReference | undefined {
  const submission = findLatestSubmission(photoSets, administration.id);
  if (submission || !administration.verification_id) return submission;
  return { id: administration.verification_id, status: "uploaded" };
}

/** The record and the verification are cached separately, so either may have the result first. */
export function getKnownStatus(
  administration: Administration,
  verificationId: string,
  verification: Verification | undefined,
): Verification["status"] {
  if (verification && verification.status !== "pending") return verification.status;
  const isLinked = administration.verification_id === verificationId;
  return (isLinked && administration.verification_status) || "pending";
}

export function findDose(visit: Visit, { medicationId, dueAt }: DoseReference): Dose | undefined {
  return [...visit.doses, ...visit.not_given_yet].find(
    (dose) => dose.medication_id === medicationId && dose.due_at === dueAt,
  );
}

/** An earlier refusal or PRN entry is not the record that `draft` was photographed for. */
export function isRecordedForDraft(administration: Administration, draft: PhotoDraft): boolean {
  if (administration.id === draft.administrationId) return true;
  const isScheduledGiven = draft.dueAt !== null && isGiven(administration);
  return isScheduledGiven || Date.parse(administration.occurred_at) >= draft.createdAtMs;
}

function listAdministrations(visit: Visit, target: DoseReference): Administration[] {
  const dose = findDose(visit, target);
  if (dose) return listDoseAdministrations(dose);
  return visit.prn_administrations.filter((row) => row.medication_id === target.medicationId);
}

export function getPackCheckStep(
  visit: Visit,
  target: PackCheckTarget,
  photoSets: readonly PhotoSet[],
  workerId: string,
): PackCheckStep {
  const administrations = listAdministrations(visit, target);
  const selected = administrations.find(({ id }) => id === target.administrationId);
  const draft = findDraft(photoSets, target);
  const reference = selected && findVerificationReference(photoSets, selected);

  if (draft) {
    const administration = administrations
      .filter((row) => row.recorded_by === workerId && isRecordedForDraft(row, draft))
      .at(-1);
    if (administration) return { name: "after", draft, administration };
  }
  if (reference) return { name: "result", reference, administration: selected };
  const isRecordable = target.dueAt === null || findDose(visit, target) !== undefined;
  if (visit.status !== "in_progress" || !isRecordable) return { name: "unavailable" };
  return draft ? { name: "record", draft } : { name: "before" };
}

/** Returns which photos could change an `unable` result, or null if none could. */
export function getRetakeScope({ unable_cause }: Verification): RetakeScope | null {
  switch (unable_cause) {
    case null:
    case "not_given":
    case "no_expected_count":
      return null;
    case "no_pack_before":
    case "unclear_before":
      return "both";
    default:
      return "after";
  }
}
