import { screen, waitFor } from "@testing-library/react";
import { expect, test } from "vitest";

import { getMedicationStatus } from "@/features/medications/status";
import { createTimeFormat } from "@/lib/time-format";

import { buildInstant, CURRENT_TIME, TIME_ZONE } from "../support/factories";
import { buildErrorResponse } from "../support/render";
import {
  buildMedication,
  fillFields,
  findButton,
  MAR_ROUTE,
  renderServiceUserTab,
} from "./support";

const CREATE_ROUTE = "POST /admin/medications";
const REPLACE_ROUTE = "POST /admin/medications/metformin/replace";
const NEXT_MIDNIGHT = "2027-07-02T23:00:00Z";

async function openAddDialog() {
  const view = await renderServiceUserTab("medications", { [CREATE_ROUTE]: buildMedication() });
  await view.user.click(await findButton("Add medicine"));
  fillFields({ Medicine: "Alendronic acid", Dose: "70 mg", Route: "by mouth" });
  return view;
}

async function openChangeDialog(responses = {}) {
  const view = await renderServiceUserTab("medications", {
    [REPLACE_ROUTE]: buildMedication(),
    ...responses,
  });
  await view.user.click(await findButton("Change Metformin 500 mg"));
  fillFields({ Dose: "2 tablets", Reason: "Dr Rao by phone" });
  return view;
}

test("a new medicine has no default frequency", async () => {
  const { user } = await openAddDialog();

  await user.click(await findButton("Add medicine"));

  expect(await screen.findByText("Choose how often it is taken")).toBeVisible();
});

test("a weekly medicine needs a weekday and a time", async () => {
  const { user } = await openAddDialog();

  await user.click(screen.getByLabelText("On set weekdays"));
  await user.click(await findButton("Add medicine"));

  expect(await screen.findByText("Choose at least one day")).toBeVisible();
  expect(screen.getByText("Enter a time")).toBeVisible();
});

test("fields that the final frequency hides are not sent", async () => {
  const { user, listRequests } = await openAddDialog();
  await user.click(screen.getByLabelText("On set weekdays"));
  await user.click(screen.getByLabelText("Mon"));
  fillFields({ "Time 1": "08:00", "Hours between doses": "4.5" });

  await user.click(screen.getByLabelText("When required"));
  await user.click(await findButton("Add medicine"));

  const expected = { frequency: "prn", times: [], days_of_week: null, min_interval_minutes: 270 };
  await waitFor(() => expect(listRequests(CREATE_ROUTE)[0]?.body).toMatchObject(expected));
});

test("adding a medicine that is already current shows a warning", async () => {
  await openAddDialog();

  fillFields({ Medicine: "metformin" });

  expect(await screen.findByText("Metformin is already on their chart")).toBeVisible();
});

test("a change is not urgent by default, and keeps an interval that is not whole hours", async () => {
  const items = [buildMedication({ min_interval_minutes: 20 })];
  const { user, listRequests } = await openChangeDialog({ "GET /admin/medications": { items } });

  await user.click(await findButton("Save change"));

  await waitFor(() =>
    expect(listRequests(REPLACE_ROUTE)[0]?.body).toMatchObject({
      dose: "2 tablets",
      min_interval_minutes: 20,
    }),
  );
  expect(listRequests(REPLACE_ROUTE)[0]?.body).not.toHaveProperty("first_due_at");
});

test("an urgent change shows today's given doses and preselects no first dose", async () => {
  const { user } = await openChangeDialog();

  await user.click(screen.getByLabelText("Urgent: now"));
  await user.click(await findButton("Save change"));

  expect(await screen.findByText(/Given at 08:09 by Grace Okafor/)).toBeVisible();
  expect(await screen.findByText("Choose the first dose to give")).toBeVisible();
});

test("an urgent change warns when its first dose repeats one given today", async () => {
  const { user } = await openChangeDialog();
  await user.click(screen.getByLabelText("Urgent: now"));

  await user.click(screen.getByLabelText("08:00"));

  expect(await screen.findByText("This may give the dose twice")).toBeVisible();
});

test("an urgent change sends the chosen first dose", async () => {
  const { user, listRequests } = await openChangeDialog();
  await user.click(screen.getByLabelText("Urgent: now"));

  await user.click(screen.getByLabelText("18:00"));
  await user.click(await findButton("Save change"));

  await waitFor(() =>
    expect(listRequests(REPLACE_ROUTE)[0]?.body).toMatchObject({
      first_due_at: buildInstant("18:00"),
    }),
  );
});

test("a failed load of today's doses does not read as none given", async () => {
  const { user } = await openChangeDialog({
    [MAR_ROUTE]: buildErrorResponse(422, "validation_failed"),
  });

  await user.click(screen.getByLabelText("Urgent: now"));

  expect(await findButton("Try again")).toBeVisible();
  expect(screen.queryByText("Today's doses")).toBeNull();
});

test("a colleague's earlier change is reported and the typed values stay", async () => {
  const { user } = await openChangeDialog({
    [REPLACE_ROUTE]: buildErrorResponse(409, "medication_stopped"),
  });

  await user.click(await findButton("Save change"));

  expect(await screen.findByText(/Someone else has just changed or stopped/)).toBeVisible();
  expect(screen.getByLabelText("Dose")).toHaveValue("2 tablets");
});

test.each([
  [{}, false, undefined],
  [{ stopped_at: "2027-07-02T08:00:30Z" }, true, "Stopped Fri 2 Jul, 09:00"],
  [{ stopped_at: NEXT_MIDNIGHT, is_stop_scheduled: true }, false, "Last day 2 Jul 2027"],
  [{ start_date: "2027-07-03" }, false, "Starts 3 Jul 2027"],
  [
    { start_date: "2027-07-03", stopped_at: NEXT_MIDNIGHT, is_stop_scheduled: true },
    true,
    "Changed before it started",
  ],
  [{ end_date: "2027-07-01" }, true, "Ended 1 Jul 2027"],
])("derives the status of a medication with %o", (fields, hasEnded, label) => {
  const status = getMedicationStatus(
    buildMedication(fields),
    createTimeFormat(TIME_ZONE, Date.parse(CURRENT_TIME)),
  );

  expect([status.hasEnded, status.chip?.label]).toEqual([hasEnded, label]);
});
