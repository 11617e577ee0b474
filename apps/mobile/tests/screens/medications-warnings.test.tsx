import { screen } from "@testing-library/react-native";

import {
  buildAdministration,
  buildDose,
  buildMedication,
  buildServiceUser,
} from "../../dev/in-memory-api";
import { amlodipine, buildGivenDose, renderMedicationsTab } from "../support/medications";

const limits = { min_interval_minutes: 240, ingredient_group: "paracetamol" };
const coCodamol = buildMedication({ name: "Co-codamol", ...limits });
const paracetamol = buildMedication({ name: "Paracetamol", frequency: "prn", ...limits });

test("empty allergies read as not recorded", async () => {
  await renderMedicationsTab({ service_user: buildServiceUser({ allergies: null }) });

  expect(screen.getByText("Allergies not recorded")).toBeOnTheScreen();
});

describe("a Given inside the minimum interval", () => {
  async function pressGivenTooSoon() {
    const tab = await renderMedicationsTab(
      {
        medications: [coCodamol],
        doses: [buildDose(coCodamol)],
        recent_givens: [buildGivenDose(coCodamol, "2027-01-15T09:35:00Z")],
      },
      { time: "2027-01-15T13:05:00Z" },
    );
    await tab.pressButton(/^Given/);
    return tab;
  }

  test("names the next allowed time and needs a reason", async () => {
    const tab = await pressGivenTooSoon();

    await tab.pressButton("Save as given");

    expect(screen.getByText(/The next can be given from 13:35/)).toBeOnTheScreen();
    expect(tab.listEntries()).toEqual([]);
  });

  test("is saved and flagged once it has a reason", async () => {
    const tab = await pressGivenTooSoon();

    await tab.selectChoice("The office said so");
    await tab.pressButton("Save as given");

    expect(tab.listEntries()).toMatchObject([{ outcome: "given", flagged: true }]);
  });
});

test("a queued Given counts towards the interval of its ingredient group", async () => {
  const tab = await renderMedicationsTab({
    medications: [coCodamol, paracetamol],
    doses: [buildDose(coCodamol)],
    prn_medication_ids: [paracetamol.id],
  });
  await tab.setAirplaneMode(true);

  await tab.pressButton(/^Given: Co-codamol/);

  expect(screen.getByText(/The next can be given from 13:0[01]/)).toBeOnTheScreen();
});

test("a card warns when the daily limit is reached", async () => {
  const medication = buildMedication({ max_doses_24h: 1 });

  await renderMedicationsTab({
    medications: [medication],
    doses: [buildDose(medication)],
    recent_givens: [buildGivenDose(medication, "2027-01-14T20:00:00Z")],
  });

  expect(screen.getByText(/24-hour limit is reached.*20:00/)).toBeOnTheScreen();
});

test.each([
  [{ possibly_given_by: "Tom Bright" }, "Tom may have given this. Check before giving."],
  [
    { reported_given: { worker_name: "Tom Bright", occurred_at: "2027-01-15T08:40:00Z" } },
    /^Reported given, awaiting review/,
  ],
])("a dose with %j is not given in one tap", async (fields, expectedText) => {
  const tab = await renderMedicationsTab({ doses: [buildDose(amlodipine, fields)] });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  await tab.pressButton(/^Given/);

  expect(screen.getByRole("heading", { name: "Check before giving" })).toBeOnTheScreen();
  expect(tab.listEntries()).toEqual([]);
});

test("the second worker of overlapping visits records a dose after a confirmation", async () => {
  const dose = buildDose(amlodipine, {
    is_responsible: false,
    responsible_worker_name: "Tom Bright",
  });
  const tab = await renderMedicationsTab({ doses: [dose] });
  expect(screen.getByText("Tom is to give this.")).toBeOnTheScreen();

  await tab.pressButton(/^Record this dose/);
  await tab.pressButton("Record it myself");
  await tab.selectChoice("Given");
  await tab.pressButton("Save");

  expect(tab.listEntries()).toMatchObject([{ outcome: "given" }]);
});

test("a dose under Not given yet is recorded against its own due time", async () => {
  const dose = buildDose(amlodipine, { is_responsible: false, due_at: "2027-01-15T06:00:00Z" });
  const tab = await renderMedicationsTab({ doses: [], not_given_yet: [dose] });

  await tab.pressButton(/^Record this dose/);
  await tab.selectChoice("Given");
  await tab.selectChoice("Checked the pack");
  await tab.pressButton("Save as given");

  expect(tab.listEntries()).toMatchObject([{ due_at: dose.due_at, flagged: false }]);
});

test("a dose that an earlier visit marked not required warns and is not offered again", async () => {
  const administration = buildAdministration(amlodipine, {
    outcome: "not_required",
    reason: "Given by family",
  });
  const dose = buildDose(amlodipine, { is_responsible: false, administration });

  await renderMedicationsTab({ doses: [], not_given_yet: [dose] });

  expect(screen.getByText(/It may have been taken already/)).toBeOnTheScreen();
  expect(screen.queryByText("Offer again")).not.toBeOnTheScreen();
});
