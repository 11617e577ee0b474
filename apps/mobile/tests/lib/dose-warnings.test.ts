import type { Dose } from "@/lib/administrations";
import { listGivenWarnings } from "@/lib/dose-warnings";

import {
  buildAdministration,
  buildDose,
  buildMedication,
  buildVisit,
  createId,
  TEST_TIME,
} from "../../dev/in-memory-api";

const medication = buildMedication();
const currentTime = new Date(TEST_TIME);

describe("listGivenWarnings", () => {
  test.each<[string, Partial<Dose>, string[]]>([
    ["a dose that is due", {}, []],
    [
      "a dose that an unsynced worker held",
      { possibly_given_by: "Tom Bright" },
      ["possibly_given"],
    ],
    [
      "a dose reported as given",
      { reported_given: { worker_name: "Tom Bright", occurred_at: TEST_TIME } },
      ["reported_given"],
    ],
    [
      "an earlier dose with no record",
      { is_responsible: false, due_at: "2027-01-15T06:00:00Z" },
      ["no_record"],
    ],
    [
      "an unallocated evening dose",
      { is_responsible: false, due_at: "2027-01-15T22:00:00Z" },
      ["not_due_yet"],
    ],
    ["a dose that is due an hour after a short visit", { due_at: "2027-01-15T10:30:00Z" }, []],
    [
      "a dose that is due hours into a long visit",
      { due_at: "2027-01-15T13:00:00Z" },
      ["not_due_yet"],
    ],
    [
      "a dose that was marked not required",
      { administration: buildAdministration(medication, { outcome: "not_required" }) },
      ["not_required"],
    ],
    [
      "a second offer",
      { administration: buildAdministration(medication, { outcome: "refused" }) },
      [],
    ],
  ])("%s", (_name, fields, expectedCauses) => {
    const dose = buildDose(medication, fields);
    const visit = buildVisit(dose.is_responsible ? { doses: [dose] } : { not_given_yet: [dose] });

    const warnings = listGivenWarnings(visit, { medication, dose }, currentTime);

    expect(warnings.map(({ cause }) => cause)).toEqual(expectedCauses);
  });

  test("warns of a Given that arrived after the entry was started", () => {
    const dose = buildDose(medication);
    const visit = buildVisit({
      doses: [{ ...dose, administration: buildAdministration(medication) }],
    });

    expect(listGivenWarnings(visit, { medication, dose }, currentTime)).toMatchObject([
      { cause: "already_given" },
    ]);
  });

  test("warns of a stopped medication", () => {
    const entry = {
      medication: buildMedication({ stopped_at: "2027-01-15T08:00:00Z" }),
      dose: null,
    };

    expect(listGivenWarnings(buildVisit(), entry, currentTime)).toEqual([
      { cause: "medication_stopped" },
    ]);
  });

  test.each([
    ["dose", buildDose(medication)],
    ["PRN medication", null],
  ])("warns of a %s that left the visit after the entry was started", (_name, dose) => {
    expect(listGivenWarnings(buildVisit(), { medication, dose }, currentTime)).toEqual([
      { cause: "unlisted" },
    ]);
  });

  test("does not count a Given against its own correction", () => {
    const original = buildAdministration(medication);
    const dose = buildDose(medication, { administration: original });

    expect(
      listGivenWarnings(buildVisit({ doses: [dose] }), { medication, dose, original }, currentTime),
    ).toEqual([]);
  });
});

describe("a refused dose under Not given yet, with the next one due", () => {
  const visitId = createId();
  const dueDose = buildDose(medication);
  const refusedDose = buildDose(medication, {
    due_at: "2027-01-14T22:00:00Z",
    is_responsible: false,
    administration: buildAdministration(medication, { outcome: "refused" }),
  });

  function listWarnings(dose: Dose, earlierDose = refusedDose) {
    const visit = buildVisit({
      id: visitId,
      medications: [medication],
      doses: [dueDose],
      not_given_yet: [earlierDose],
    });
    return listGivenWarnings(visit, { medication, dose }, currentTime);
  }

  test("warns against giving both", () => {
    expect(listWarnings(refusedDose)).toEqual([{ cause: "concurrent_dose" }]);
  });

  test("adds no warning to the due dose", () => {
    expect(listWarnings(dueDose)).toEqual([]);
  });

  test("adds a warning to the due dose once it is given at this visit", () => {
    const administration = buildAdministration(medication, { visit_id: visitId });
    expect(listWarnings(dueDose, { ...refusedDose, administration })).toEqual([
      { cause: "concurrent_dose" },
    ]);
  });
});
