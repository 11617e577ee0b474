import { screen, waitFor, within } from "@testing-library/react";
import { expect, test } from "vitest";

import { buildInstant } from "../support/factories";
import {
  buildAdministration,
  buildMarChart,
  findButton,
  MAR_ROUTE,
  renderServiceUserTab,
} from "./support";

const CELL_LABEL_PREFIX = "Metformin, 08:00, Friday 2 July";

test("a derived miss is labelled differently from a recorded one", async () => {
  const chart = buildMarChart({
    status: "no_record",
    outcome_code: "M",
    is_derived: true,
    administrations: [],
  });
  const { user } = await renderServiceUserTab("mar", { [MAR_ROUTE]: chart });

  await user.click(await findButton(`${CELL_LABEL_PREFIX}, No record received`));

  expect(screen.getByText("No record received. Check before giving.")).toBeVisible();
});

test("a cell with conflicting records is marked and opens both", async () => {
  const administrations = [
    buildAdministration(),
    buildAdministration({ id: "second", recorded_by_name: "Tom Bright" }),
  ];
  const { user } = await renderServiceUserTab("mar", {
    [MAR_ROUTE]: buildMarChart({ administrations, has_conflict: true }),
  });

  await user.click(await findButton(`${CELL_LABEL_PREFIX}, Given, Conflicting records`));

  expect(within(screen.getByRole("dialog")).getAllByText("Given")).toHaveLength(2);
});

test("a refusal does not hide a reported Given", async () => {
  const chart = buildMarChart({
    outcome_code: "R",
    administrations: [buildAdministration({ outcome: "refused" })],
    reported_given: { worker_name: "Tom Bright", occurred_at: buildInstant("08:30") },
  });
  await renderServiceUserTab("mar", { [MAR_ROUTE]: chart });

  expect(
    await findButton(`${CELL_LABEL_PREFIX}, Refused, Reported given, awaiting review`),
  ).toBeVisible();
});

test("the previous month is requested and its empty state shown", async () => {
  const { user, responses, listRequests } = await renderServiceUserTab("mar");
  await screen.findByRole("table");
  responses[MAR_ROUTE] = { ...buildMarChart(), rows: [] };

  await user.click(await findButton("Previous month"));

  expect(await screen.findByText("No medicines this month")).toBeVisible();
  expect(listRequests(MAR_ROUTE).at(-1)?.query).toEqual({ month: "2027-06" });
});

test("only an event about this service user refetches the chart", async () => {
  const { emitEvent, listRequests } = await renderServiceUserTab("mar");
  await screen.findByRole("table");

  emitEvent({ type: "visit", id: "other-visit", service_user_id: "arthur" });
  await waitFor(() => expect(listRequests("GET /admin/follow-ups")).toHaveLength(2));
  expect(listRequests(MAR_ROUTE)).toHaveLength(1);

  emitEvent({ type: "visit", id: "visit", service_user_id: "margaret" });
  await waitFor(() => expect(listRequests(MAR_ROUTE)).toHaveLength(2));
});
