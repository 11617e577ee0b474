import type { Schemas } from "@homeround/api-client";
import { screen, waitFor } from "@testing-library/react";
import { expect, test } from "vitest";

import { findButton } from "../service-users/support";
import { buildErrorResponse, renderConsole } from "../support/render";
import { FILTER_RESPONSES } from "./support";

const ROUTE = "GET /admin/audit-events";
const EVENT: Schemas["AuditEventResponse"] = {
  id: "event",
  org_id: "organisation",
  actor_id: "priya",
  actor_name: "Priya Shah",
  entity: "visit",
  entity_id: "visit",
  action: "update",
  summary: "Changed a visit",
  changes: [],
  service_user_id: "margaret",
  service_user_name: "Margaret Ellis",
  visit_id: "visit",
  visit_planned_start: "2027-07-01T21:00:00Z",
  at: "2027-07-01T23:30:00Z",
  device_at: null,
  occurred_at: null,
  time_marks: [],
  old_values: null,
  new_values: null,
};

async function renderAuditTrail(fields: Partial<typeof EVENT> = {}, search = "") {
  const page = { items: [{ ...EVENT, ...fields }], next_cursor: "cursor" };
  const view = await renderConsole(`/audit-trail${search}`, { ...FILTER_RESPONSES, [ROUTE]: page });
  const row = (await screen.findByText(EVENT.summary)).closest("li");
  return { ...view, row, getLastQuery: () => view.listRequests(ROUTE).at(-1)?.query };
}

test("an event is listed under its local date and time", async () => {
  const { row } = await renderAuditTrail();

  expect(screen.getByRole("heading", { name: "Friday 2 July" })).toBeVisible();
  expect(row).toHaveTextContent("00:30");
});

test("a change states its old and new values in words", async () => {
  const { row } = await renderAuditTrail({
    changes: [{ label: "Worker", old_value: "Grace Okafor", new_value: "Tom Bright" }],
  });

  expect(row).toHaveTextContent("was Grace Okafor now Tom Bright");
});

test("a marked event shows its marks and both earlier times", async () => {
  const { row } = await renderAuditTrail({
    occurred_at: "2027-07-01T21:05:00Z",
    device_at: "2027-07-01T20:05:00Z",
    time_marks: ["delayed_sync", "clock_skew"],
  });

  expect(row).toHaveTextContent(/Sent later.*Phone's clock was wrong/);
  expect(row).toHaveTextContent("Happened Thu 1 Jul, 22:05 · Phone's clock Thu 1 Jul, 21:05");
});

test.each([
  [null, "By Homeround"],
  ["erased", "By an erased worker"],
])("the unnamed actor %s reads '%s'", async (actor_id, expected) => {
  const { row } = await renderAuditTrail({ actor_id, actor_name: null });

  expect(row).toHaveTextContent(expected);
});

test("a long list of changes expands", async () => {
  const changes = ["A", "B", "C", "D", "E"].map((label) => ({
    label,
    old_value: null,
    new_value: "1",
  }));
  const { user } = await renderAuditTrail({ changes });

  await user.click(await findButton("Show 2 more details"));

  expect(screen.getAllByRole("term")).toHaveLength(5);
});

test("choosing a service user filters by their id", async () => {
  const { user, getLastQuery } = await renderAuditTrail();

  await user.type(screen.getByLabelText("Service user"), "mar");
  await user.click(await screen.findByRole("option", { name: /Margaret Ellis/ }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ service_user_id: "margaret" }));
  expect(screen.getByLabelText("Service user")).toHaveValue("Margaret Ellis");
});

test("editing a linked service user's name removes the filter and keeps the text", async () => {
  const { user, getLastQuery } = await renderAuditTrail({}, "?service_user_id=margaret");
  const input = await screen.findByDisplayValue("Margaret Ellis");

  await user.type(input, "{Backspace}");

  await waitFor(() => expect(getLastQuery()).toEqual({ limit: "50" }));
  expect(input).toHaveValue("Margaret Elli");
});

test("clearing the filters resets the request and the fields", async () => {
  const search =
    "?service_user_id=margaret&worker_id=grace&visit_id=visit&period=today&kind=change";
  const { user, getLastQuery } = await renderAuditTrail({}, search);
  const input = await screen.findByDisplayValue("Margaret Ellis");

  await user.click(await findButton("Clear filters"));

  await waitFor(() => expect(getLastQuery()).toEqual({ limit: "50" }));
  expect(input).toHaveValue("");
});

test("the next page keeps the filters", async () => {
  const { user, responses, getLastQuery } = await renderAuditTrail({}, "?worker_id=grace");
  responses[ROUTE] = {
    items: [{ ...EVENT, id: "older", summary: "Signed in" }],
    next_cursor: null,
  };

  await user.click(await findButton("Show more"));

  expect(await screen.findByText("Signed in")).toBeVisible();
  expect(getLastQuery()).toMatchObject({ worker_id: "grace", cursor: "cursor" });
});

test("a failed load does not read as an empty trail", async () => {
  await renderConsole("/audit-trail", {
    ...FILTER_RESPONSES,
    [ROUTE]: buildErrorResponse(422, "validation_failed"),
  });

  expect(await screen.findByText("This didn't load")).toBeVisible();
  expect(screen.queryByText("Nothing matches")).toBeNull();
});
