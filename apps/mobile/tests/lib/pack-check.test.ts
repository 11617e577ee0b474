import type { Administration } from "@/lib/administrations";
import { canComeInPack, getPackCheckStep } from "@/lib/pack-check";
import type { Visit } from "@/lib/records";

import {
  buildAdministration,
  buildDose,
  buildMe,
  buildMedication,
  buildVisit,
  createId,
} from "../../dev/in-memory-api";

const medication = buildMedication();
const DRAFT_TIME = "2027-01-15T09:10:00Z";
const EARLIER_TIME = "2027-01-15T09:05:00Z";
const LATER_TIME = "2027-01-15T09:11:00Z";

function getStepName(visitFields: Partial<Visit>, dueAt: string | null) {
  const visit = buildVisit({ status: "in_progress", ...visitFields });
  const target = { visitId: visit.id, medicationId: medication.id, dueAt };
  const draft = { ...target, id: createId(), label: "", createdAtMs: Date.parse(DRAFT_TIME) };
  return getPackCheckStep(visit, target, [{ ...draft, status: "draft" }], buildMe().id).name;
}

it.each<[string, Partial<Administration>, string]>([
  ["a Given", { outcome: "given", occurred_at: LATER_TIME }, "after"],
  ["a later refusal", { outcome: "refused", occurred_at: LATER_TIME }, "after"],
  ["an earlier refusal", { outcome: "refused", occurred_at: EARLIER_TIME }, "record"],
  ["a colleague's Given", { recorded_by: createId(), occurred_at: LATER_TIME }, "record"],
])("selects the step for a before photo and %s", (_name, fields, expectedStep) => {
  const dose = buildDose(medication, { administration: buildAdministration(medication, fields) });
  expect(getStepName({ doses: [dose] }, dose.due_at)).toBe(expectedStep);
});

it.each([
  [EARLIER_TIME, "record"],
  [LATER_TIME, "after"],
])("selects the step for a before photo and a PRN entry at %s", (occurred_at, expectedStep) => {
  const entry = buildAdministration(medication, { due_at: null, occurred_at });
  expect(getStepName({ prn_administrations: [entry] }, null)).toBe(expectedStep);
});

it("is unavailable for an unrecorded dose of a cancelled visit", () => {
  const dose = buildDose(medication);
  expect(getStepName({ status: "cancelled", doses: [dose] }, dose.due_at)).toBe("unavailable");
});

it.each([
  ["Eye drops", false],
  ["soft gel capsule", true],
  [null, true],
])("decides whether the form %s can come in a pack", (form, expected) => {
  expect(canComeInPack(buildMedication({ form, pockets_per_dose: null }))).toBe(expected);
});
