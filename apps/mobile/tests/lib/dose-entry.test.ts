import type { Dose } from "@/lib/administrations";
import { listGivenWarnings, parseUnitCount } from "@/lib/dose-entry";

import {
  buildAdministration,
  buildDose,
  buildMedication,
  buildVisit,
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

  test("does not count a Given against its own correction", () => {
    const original = buildAdministration(medication);
    const dose = buildDose(medication, { administration: original });

    expect(
      listGivenWarnings(buildVisit({ doses: [dose] }), { medication, dose, original }, currentTime),
    ).toEqual([]);
  });
});

test.each([
  ["2", 2],
  [" 2.5 ", 2.5],
  ["2,5", 2.5],
  [".5", 0.5],
  ["100", 100],
  ["", null],
  ["0", null],
  ["-1", null],
  ["101", null],
  ["1e1", null],
  ["two", null],
])("parseUnitCount(%j) is %j", (text, expected) => {
  expect(parseUnitCount(text)).toBe(expected);
});
