import { act, screen } from "@testing-library/react-native";

import * as medicationText from "@/components/medications/medication-text";

import { buildDose, buildMedication } from "../../dev/in-memory-api";
import { amlodipine, buildGivenDose, renderMedicationsTab } from "../support/medications";
import { advanceTime } from "../support/render";

const metformin = buildMedication({ name: "Metformin", instructions: "With breakfast" });
const twoDoses = {
  medications: [amlodipine, metformin],
  doses: [buildDose(amlodipine), buildDose(metformin)],
};

test("shows identity, allergies, instructions and the last dose", async () => {
  await renderMedicationsTab({
    ...twoDoses,
    recent_givens: [buildGivenDose(metformin, "2027-01-14T18:05:00Z")],
  });

  expect(screen.getByText("Born 12 Mar 1941")).toBeOnTheScreen();
  expect(screen.getByText("Allergies: penicillin, latex")).toBeOnTheScreen();
  expect(screen.getByText("With breakfast")).toBeOnTheScreen();
  expect(screen.getByText("Last given yesterday 18:05")).toBeOnTheScreen();
});

test("one tap records Given, with a haptic confirmation", async () => {
  const tab = await renderMedicationsTab();

  await tab.pressButton("Given: Amlodipine 5 mg");

  expect(screen.getByText("Given 09:00 by you")).toBeOnTheScreen();
  expect(tab.listEntries()).toMatchObject([{ outcome: "given", flagged: false }]);
  expect(tab.adapters.haptics.playedEffects).toEqual(["confirmation"]);
});

test("a record reads Queued until it is sent", async () => {
  const tab = await renderMedicationsTab();
  await tab.setAirplaneMode(true);

  await tab.pressButton(/^Given/);
  expect(screen.getByText("Given 09:00 by you · Queued")).toBeOnTheScreen();

  await tab.setAirplaneMode(false);
  expect(await screen.findByText("Given 09:00 by you")).toBeOnTheScreen();
});

test("a tap just after a card collapses does not record the next medication", async () => {
  const tab = await renderMedicationsTab(twoDoses);

  await tab.pressButton(/^Given: Amlodipine/);
  await tab.pressButtonImmediately(/^Given: Metformin/);

  expect(tab.listEntries()).toMatchObject([{ medication_id: amlodipine.id }]);
});

test("a tap just after the visit opens records nothing", async () => {
  const tab = await renderMedicationsTab();
  await tab.pressButton("Back");
  await tab.pressButton(/^Margaret Ellis/);

  await tab.pressButtonImmediately(/^Given/);

  expect(tab.listEntries()).toEqual([]);
});

test("a tap just after returning from check-out records nothing", async () => {
  const tab = await renderMedicationsTab();
  await tab.pressButton("Check out");
  await tab.pressButton("Go to medications");

  await tab.pressButtonImmediately(/^Given/);

  expect(tab.listEntries()).toEqual([]);
});

test("recording a dose updates the count and re-renders no other card", async () => {
  // Every render of an unrecorded card calls describeDose.
  const describeDose = jest.spyOn(medicationText, "describeDose");
  const tab = await renderMedicationsTab(twoDoses);
  expect(describeDose).toHaveBeenCalledWith(metformin);
  describeDose.mockClear();

  await tab.pressButton(/^Given: Amlodipine/);

  expect(screen.getByText("Medications 1/2")).toBeOnTheScreen();
  expect(describeDose).not.toHaveBeenCalledWith(metformin);
});

test("Refused is not saved without a reason", async () => {
  const tab = await renderMedicationsTab();

  await tab.pressButton(/^Refused/);
  await tab.pressButton("Save");

  expect(screen.getByText("Choose a reason, or type at least 3 characters.")).toBeOnTheScreen();
  expect(tab.listEntries()).toEqual([]);
});

test.each([
  ["Refused", "Feeling sick", { outcome: "refused", flagged: true }],
  ["Missed", "None left", { outcome: "missed", flagged: true }],
  ["Not required", "Given by family", { outcome: "not_required", flagged: false }],
])("%s saves a one-tap reason with its default flag", async (label, reason, expected) => {
  const tab = await renderMedicationsTab();

  await tab.pressButton(`${label}: Amlodipine 5 mg`);
  await tab.selectChoice(reason);
  await tab.pressButton("Save");

  expect(tab.listEntries()).toMatchObject([{ reason, ...expected }]);
});

test("a Given can carry a reason and a flag", async () => {
  const tab = await renderMedicationsTab();

  await tab.pressButton(/^Add reason or flag/);
  await tab.selectChoice("Given");
  await tab.user.paste(screen.getByLabelText("Reason (optional)"), "Only two left");
  await tab.user.press(screen.getByRole("switch", { name: "Flag for follow-up" }));
  await tab.pressButton("Save");

  expect(tab.listEntries()).toMatchObject([
    { outcome: "given", reason: "Only two left", flagged: true },
  ]);
});

test("a reason chosen for one outcome is not saved with another", async () => {
  const tab = await renderMedicationsTab();

  await tab.pressButton(/^Add reason or flag/);
  await tab.selectChoice("Refused");
  await tab.selectChoice("Feeling sick");
  await tab.selectChoice("Given");
  await tab.pressButton("Save");

  expect(tab.listEntries()).toMatchObject([{ outcome: "given", reason: null }]);
});

test("Android's back button asks before discarding a typed reason", async () => {
  const tab = await renderMedicationsTab();
  await tab.pressButton(/^Refused/);
  await tab.user.paste(screen.getByLabelText("Add more detail"), "Spat it out");

  act(() => void tab.adapters.systemUi.pressBack());
  await tab.pressButton("Keep editing");

  expect(screen.getByLabelText("Add more detail")).toHaveDisplayValue("Spat it out");
});

test("a save that fails is reported over the sheet, which keeps its reason", async () => {
  const tab = await renderMedicationsTab();
  await tab.pressButton(/^Refused/);
  await tab.selectChoice("Feeling sick");
  tab.adapters.keyValueStore.setWritesFailing(true);

  await tab.pressButton("Save");
  expect(screen.queryByRole("radio")).toBeNull();
  await tab.user.press(screen.getByRole("button"));

  expect(screen.getByRole("radio", { name: "Feeling sick" })).toBeChecked();
  expect(tab.listEntries()).toEqual([]);
});

test("a typed reason survives a restart", async () => {
  const tab = await renderMedicationsTab();
  await tab.pressButton(/^Refused/);
  await tab.user.paste(screen.getByLabelText("Add more detail"), "Spat it out");
  await advanceTime(1000);

  await tab.restartApp();
  await tab.pressButton(/^Refused/);

  expect(screen.getByLabelText("Add more detail")).toHaveDisplayValue("Spat it out");
});

describe("a when-required medication", () => {
  const paracetamol = buildMedication({
    name: "Paracetamol",
    frequency: "prn",
    indication: "Hip pain",
  });

  async function openPrnSheet() {
    const tab = await renderMedicationsTab({
      medications: [paracetamol],
      doses: [],
      prn_medication_ids: [paracetamol.id],
    });
    await tab.pressButton(/^Record a dose/);
    await tab.selectChoice("They asked for it");
    return tab;
  }

  test("is not saved without an amount", async () => {
    const tab = await openPrnSheet();

    await tab.pressButton("Save");

    expect(screen.getByText("Choose how many you gave.")).toBeOnTheScreen();
    expect(tab.listEntries()).toEqual([]);
  });

  test("is saved with a typed amount and no due time", async () => {
    const tab = await openPrnSheet();

    await tab.selectChoice("Other");
    await tab.user.paste(screen.getByLabelText("Amount given"), "2.5");
    await tab.pressButton("Save");

    expect(tab.listEntries()).toMatchObject([{ due_at: null, unit_count: 2.5 }]);
    expect(screen.getByText("Amount: 2.5 · They asked for it")).toBeOnTheScreen();
  });
});

test("a self-administered medication is listed without buttons", async () => {
  const inhaler = buildMedication({ name: "Salbutamol", strength: null, support_level: "self" });

  await renderMedicationsTab({
    medications: [inhaler],
    doses: [],
    self_medication_ids: [inhaler.id],
  });

  expect(screen.getByText("Salbutamol")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Salbutamol/ })).toBeNull();
});

test.each(["scheduled", "missed", "completed"] as const)(
  "a %s visit lists doses without buttons",
  async (status) => {
    await renderMedicationsTab({ status });

    expect(screen.getByText("Amlodipine 5 mg")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Amlodipine/ })).toBeNull();
  },
);
