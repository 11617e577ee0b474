import fc from "fast-check";

import type { Medication } from "@/lib/administrations";
import { applyAdministrationToMar, applyAdministrationToVisit } from "@/lib/apply-administration";
import type { AdministrationAction } from "@/lib/queued-action";
import type { Mar, Visit } from "@/lib/records";

import {
  buildDose,
  buildMar,
  buildMarRow,
  buildMe,
  buildMedication,
  buildVisit,
  createId,
  TEST_DATE,
  TEST_TIME,
} from "../../dev/in-memory-api";

const author = buildMe();
const amlodipine = buildMedication();
const metformin = buildMedication({ name: "Metformin" });
const paracetamol = buildMedication({
  name: "Paracetamol",
  frequency: "prn",
  ingredient_group: "paracetamol",
});
const visit = buildVisit({
  status: "in_progress",
  medications: [amlodipine, metformin, paracetamol],
  doses: [buildDose(amlodipine), buildDose(metformin)],
});
const laterVisit = buildVisit({ planned_start: "2027-01-15T12:00:00Z" });

function buildAction(
  medication: Medication,
  body: Partial<AdministrationAction["body"]> = {},
  fields: Partial<AdministrationAction> = {},
): AdministrationAction {
  const dueAt = medication.frequency === "prn" ? null : "2027-01-15T09:15:00+00:00";
  return {
    type: "administration",
    id: createId(),
    label: medication.name,
    medication,
    body: {
      visit_id: visit.id,
      medication_id: medication.id,
      due_at: dueAt,
      outcome: "given",
      ...body,
    },
    sequence: 1,
    visitId: visit.id,
    serviceUserId: visit.service_user.id,
    serviceUserName: visit.service_user.full_name,
    deviceAt: TEST_TIME,
    clockOffsetMs: 0,
    occurredAt: TEST_TIME,
    status: "pending",
    ...fields,
  };
}

function buildCorrection(
  original: AdministrationAction,
  body: Partial<AdministrationAction["body"]>,
) {
  return buildAction(
    original.medication,
    { superseded_administration_id: original.id, ...body },
    { occurredAt: "2027-01-15T15:00:00Z", originalOccurredAt: original.occurredAt },
  );
}

function applyToVisit(initialVisit: Visit, ...actions: AdministrationAction[]) {
  return actions.reduce(
    (result, action) => applyAdministrationToVisit(result, action, author),
    initialVisit,
  );
}

function applyToMar(mar: Mar, ...actions: AdministrationAction[]) {
  return actions.reduce(
    (result, action) => applyAdministrationToMar(result, action, author, "Europe/London"),
    mar,
  );
}

function listCellsWithRecords(mar: Mar) {
  return mar.rows.flatMap((row) => row.cells).filter((cell) => cell.administrations.length > 0);
}

describe("applyAdministrationToVisit", () => {
  test("records the matching dose as queued", () => {
    const [dose] = applyToVisit(visit, buildAction(amlodipine)).doses;

    expect(dose?.administration).toMatchObject({
      outcome: "given",
      is_queued: true,
      recorded_by: author.id,
    });
  });

  test("keeps the identity of other doses", () => {
    expect(applyToVisit(visit, buildAction(amlodipine)).doses[1]).toBe(visit.doses[1]);
  });

  test("a Given after a refusal is no conflict", () => {
    const [dose] = applyToVisit(
      visit,
      buildAction(amlodipine, { outcome: "refused" }),
      buildAction(amlodipine),
    ).doses;

    expect(dose).toMatchObject({
      administration: { outcome: "given" },
      other_administrations: [{ outcome: "refused" }],
      has_conflict: false,
    });
  });

  test("a second Given is a conflict", () => {
    const [dose] = applyToVisit(visit, buildAction(amlodipine), buildAction(amlodipine)).doses;

    expect(dose?.has_conflict).toBe(true);
  });

  test("a correction replaces the record and keeps its time", () => {
    const original = buildAction(amlodipine);

    const [dose] = applyToVisit(
      visit,
      original,
      buildCorrection(original, { outcome: "refused" }),
    ).doses;

    expect(dose).toMatchObject({
      administration: { outcome: "refused", occurred_at: TEST_TIME },
      other_administrations: [],
    });
  });

  test.each([amlodipine, paracetamol])("withdrawing $name restores the visit", (medication) => {
    const original = buildAction(medication);

    expect(applyToVisit(visit, original, buildCorrection(original, { is_voided: true }))).toEqual(
      visit,
    );
  });

  test("a PRN entry counts towards the limits of another visit without being listed there", () => {
    expect(applyToVisit(laterVisit, buildAction(paracetamol))).toMatchObject({
      prn_administrations: [],
      recent_givens: [{ ingredient_group: "paracetamol", occurred_at: TEST_TIME }],
    });
  });

  test("a later visit offers a refused dose again without being blocked by it", () => {
    expect(applyToVisit(laterVisit, buildAction(amlodipine, { outcome: "refused" }))).toMatchObject(
      {
        medications: [amlodipine],
        not_given_yet: [{ is_responsible: false, administration: { outcome: "refused" } }],
      },
    );
  });

  test("a visit more than 12 hours later does not offer a refused dose", () => {
    const nightVisit = buildVisit({ planned_start: "2027-01-15T21:16:00Z" });

    expect(applyToVisit(nightVisit, buildAction(amlodipine, { outcome: "refused" }))).toEqual(
      nightVisit,
    );
  });
});

describe("applyAdministrationToMar", () => {
  test("a dose given after midnight stays in the column of its due date", () => {
    const medication = buildMedication({ times: ["23:30"] });
    const action = buildAction(
      medication,
      { due_at: "2027-01-31T23:30:00Z" },
      { occurredAt: "2027-02-01T00:10:00Z" },
    );

    const mar = applyToMar(buildMar({ rows: [buildMarRow(medication)] }), action);

    expect(listCellsWithRecords(mar)).toMatchObject([{ date: "2027-01-31", outcome_code: "G" }]);
  });

  test("a PRN entry goes in the column of its local date", () => {
    const rows = [buildMarRow(paracetamol, { month: "2027-06" })];
    const action = buildAction(paracetamol, {}, { occurredAt: "2027-06-10T23:30:00Z" });

    expect(listCellsWithRecords(applyToMar(buildMar({ rows }), action))).toMatchObject([
      { date: "2027-06-11" },
    ]);
  });

  test("a queued record replaces a derived M", () => {
    const row = buildMarRow(amlodipine, {
      cells: { [TEST_DATE]: { status: "no_record", outcome_code: "M", is_derived: true } },
    });

    const mar = applyToMar(buildMar({ rows: [row] }), buildAction(amlodipine));

    expect(listCellsWithRecords(mar)).toMatchObject([{ outcome_code: "G", is_derived: false }]);
  });

  test("a withdrawal clears the code and keeps the history", () => {
    const original = buildAction(amlodipine);

    const mar = applyToMar(
      buildMar({ rows: [buildMarRow(amlodipine)] }),
      original,
      buildCorrection(original, { is_voided: true }),
    );

    expect(listCellsWithRecords(mar)).toMatchObject([
      { outcome_code: null, administrations: [{ is_superseded: true }, { is_voided: true }] },
    ]);
  });
});

describe("for any sequence of entries", () => {
  const emptyMar = buildMar({ rows: [buildMarRow(amlodipine)] });
  const outcomes = fc.constantFrom("given", "refused", "missed", "not_required");
  const corrections = fc.option(fc.record({ outcome: outcomes, is_voided: fc.boolean() }));
  const sequences = fc.array(fc.tuple(outcomes, corrections), { maxLength: 5 }).map((entries) => ({
    hasGiven: entries.some(
      ([outcome, correction]) =>
        !correction?.is_voided && (correction?.outcome ?? outcome) === "given",
    ),
    actions: entries.flatMap(([outcome, correction]) => {
      const action = buildAction(amlodipine, { outcome });
      return correction ? [action, buildCorrection(action, correction)] : [action];
    }),
  }));

  test("a Given is hidden only by its correction", () => {
    const property = fc.property(sequences, ({ actions, hasGiven }) => {
      const [dose] = applyToVisit(visit, ...actions).doses;
      const [cell] = listCellsWithRecords(applyToMar(emptyMar, ...actions));
      expect(dose?.administration?.outcome === "given").toBe(hasGiven);
      expect(cell?.outcome_code === "G").toBe(hasGiven);
    });
    fc.assert(property, { seed: 1 });
  });

  test("applying the queue a second time changes nothing", () => {
    const property = fc.property(sequences, ({ actions }) => {
      expect(applyToVisit(visit, ...actions, ...actions)).toEqual(applyToVisit(visit, ...actions));
      expect(applyToMar(emptyMar, ...actions, ...actions)).toEqual(
        applyToMar(emptyMar, ...actions),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
