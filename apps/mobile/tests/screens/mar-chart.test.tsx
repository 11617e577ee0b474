import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import type { MarCell } from "@/lib/mar-cells";
import type { Verification } from "@/lib/pack-photos";

import {
  buildAdministration,
  buildMar,
  buildMarRow,
  buildMedication,
  buildProfile,
  SERVICE_USER_ID,
  TEST_DATE,
} from "../../dev/in-memory-api";
import {
  buildVerification,
  createVerificationRoutes,
} from "../../dev/in-memory-api/handlers/verifications";
import { amlodipine, renderMedicationsTab } from "../support/medications";
import { renderApp } from "../support/render";

const MAR_URL = `/service-users/${SERVICE_USER_ID}/mar` as const;
const CELL_LABEL = "Amlodipine 5 mg, 09:15, Friday 15 January";

function renderChart(rows = [buildMarRow(amlodipine)]) {
  return renderApp(MAR_URL, { profiles: [buildProfile()], mars: [buildMar({ rows })] });
}

async function openCell(cell: Partial<MarCell>, spokenStatus: string) {
  const { user } = await renderChart([buildMarRow(amlodipine, { cells: { [TEST_DATE]: cell } })]);
  await user.press(screen.getByLabelText(`${CELL_LABEL}, ${spokenStatus}`));
}

async function openCheckedRecord(result: Partial<Verification>): Promise<void> {
  const verification = buildVerification(result);
  const administration = buildAdministration(amlodipine, {
    id: verification.administration_id,
    verification_id: verification.id,
    verification_status: verification.status,
  });
  const cell: Partial<MarCell> = {
    status: "recorded",
    outcome_code: "G",
    administrations: [administration],
  };
  const { user } = await renderApp(MAR_URL, {
    profiles: [buildProfile()],
    mars: [buildMar({ rows: [buildMarRow(amlodipine, { cells: { [TEST_DATE]: cell } })] })],
    prepare: ({ api }) => api.addRoutes(...createVerificationRoutes([verification])),
  });
  await user.press(screen.getByLabelText(`${CELL_LABEL}, Given`, { exact: false }));
}

test("a cell opens its records, with the entry that was corrected", async () => {
  const original = buildAdministration(amlodipine, { is_superseded: true });
  const correction = buildAdministration(amlodipine, {
    outcome: "refused",
    reason: "Feeling sick",
    flagged: true,
    recorded_at: "2027-01-15T14:00:00Z",
    superseded_administration_id: original.id,
  });

  await openCell(
    { status: "recorded", outcome_code: "R", administrations: [original, correction] },
    "Refused, Flagged",
  );

  expect(screen.getByText("Refused 09:00 by you")).toBeOnTheScreen();
  expect(screen.getByText("Reason: Feeling sick")).toBeOnTheScreen();
  expect(screen.getByText("Received today 14:00")).toBeOnTheScreen();
  expect(screen.getByText("Replaced by a later entry")).toBeOnTheScreen();
});

test("a record shows its pack check result", async () => {
  await openCheckedRecord({ status: "mismatch", ai_summary: "2 pockets were emptied." });

  expect(await screen.findByText("2 pockets were emptied.")).toBeOnTheScreen();
  expect(screen.getByText("Pack check: Mismatch")).toBeOnTheScreen();
});

test("a record rings the emptied pockets on its after photo", async () => {
  const box = { center_x: 0.4, center_y: 0.2, width: 0.1, height: 0.1 };
  const pocket = { before: box, after: box };
  await openCheckedRecord({ status: "mismatch", emptied_pockets: [pocket, pocket] });

  const name = "The pack after the dose, with 2 emptied pockets ringed";
  expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
});

test("a Verified record states the limits of the pack check", async () => {
  await openCheckedRecord({ status: "verified" });

  expect(await screen.findByText(/^This checks the pockets only/)).toBeOnTheScreen();
});

test("a derived M tells the worker to check before giving", async () => {
  await openCell(
    { status: "no_record", outcome_code: "M", is_derived: true },
    "No record received",
  );

  expect(screen.getByText("No record received. Check before giving.")).toBeOnTheScreen();
});

test("a queued entry shows on the cached chart", async () => {
  const tab = await renderMedicationsTab(
    {},
    { mars: [buildMar({ rows: [buildMarRow(amlodipine)] })] },
  );
  await tab.setAirplaneMode(true);
  await tab.pressButton(/^Given/);

  act(() => router.navigate(MAR_URL));

  expect(await screen.findByLabelText(`${CELL_LABEL}, Given, Queued`)).toBeOnTheScreen();
});

test("a previous month without medications shows the empty state", async () => {
  const { user } = await renderChart();

  await user.press(screen.getByLabelText("Previous month"));

  expect(await screen.findByText("No medicines this month")).toBeOnTheScreen();
  expect(screen.getByText("December 2026")).toBeOnTheScreen();
});

test("offline, a month that was never fetched does not look empty", async () => {
  const { user, setAirplaneMode } = await renderChart();
  await setAirplaneMode(true);

  await user.press(screen.getByLabelText("Next month"));

  expect(await screen.findByText("Not saved on this phone")).toBeOnTheScreen();
});

test("a chart of 60 rows mounts only its first rows", async () => {
  const rows = Array.from({ length: 60 }, () => buildMarRow(buildMedication()));

  await renderChart(rows);

  expect(screen.getAllByText("Amlodipine 5 mg").length).toBeLessThan(20);
});
