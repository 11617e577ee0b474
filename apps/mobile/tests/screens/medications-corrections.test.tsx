import { screen } from "@testing-library/react-native";

import type { Administration } from "@/lib/administrations";

import { buildAdministration, buildDose, createId } from "../../dev/in-memory-api";
import { amlodipine, renderMedicationsTab } from "../support/medications";

const original = buildAdministration(amlodipine);

function buildRecordedFields(fields: Partial<Administration> = {}) {
  return {
    id: original.visit_id,
    doses: [buildDose(amlodipine, { administration: { ...original, ...fields } })],
  };
}

test("the author changes an entry after check-out, and it keeps its time", async () => {
  const tab = await renderMedicationsTab(
    { ...buildRecordedFields(), status: "completed" },
    { time: "2027-01-16T08:55:00Z" },
  );
  await tab.setAirplaneMode(true);

  await tab.pressButton(/^Change/);
  await tab.selectChoice("Refused");
  await tab.selectChoice("Feeling sick");
  await tab.pressButton("Save");

  expect(screen.getByText("Refused yesterday 09:00 by you · Changed · Queued")).toBeOnTheScreen();
});

test("withdrawing an entry makes the dose due again", async () => {
  const tab = await renderMedicationsTab(buildRecordedFields());

  await tab.pressButton(/^Change/);
  await tab.selectChoice("Entered in error");
  await tab.selectChoice("Tapped by mistake");
  await tab.pressButton("Save");

  expect(tab.listEntries()).toMatchObject([
    { superseded_administration_id: original.id, is_voided: true },
  ]);
  expect(screen.getByRole("button", { name: "Given: Amlodipine 5 mg" })).toBeOnTheScreen();
});

test("an entry cannot be changed after 24 hours", async () => {
  await renderMedicationsTab(buildRecordedFields(), { time: "2027-01-16T09:00:00Z" });

  expect(screen.getByText("Given yesterday 09:00 by you")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Change/ })).toBeNull();
});

test("a colleague's entry cannot be changed", async () => {
  await renderMedicationsTab(
    buildRecordedFields({ recorded_by: createId(), recorded_by_name: "Tom Bright" }),
  );

  expect(screen.getByText("Given 09:00 by Tom Bright")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Change/ })).toBeNull();
});

test("a second offer adds a Given and keeps the refusal", async () => {
  const tab = await renderMedicationsTab(buildRecordedFields({ outcome: "refused" }), {
    time: "2027-01-15T09:20:00Z",
  });

  await tab.pressButton(/^Offer again/);
  await tab.selectChoice("Given");
  await tab.pressButton("Save");

  expect(screen.getByText("Refused 09:00 by you")).toBeOnTheScreen();
  expect(screen.getByText("Given 09:20 by you")).toBeOnTheScreen();
});
