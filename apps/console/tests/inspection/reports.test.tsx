import type { Schemas } from "@homeround/api-client";
import { screen, waitFor, within } from "@testing-library/react";
import { expect, test } from "vitest";

import { findButton } from "../service-users/support";
import { buildErrorResponse, renderConsole } from "../support/render";
import { buildReportDay, FILTER_RESPONSES, recordDownloads } from "./support";

const REPORT_ROUTE = "GET /admin/reports/planned-visits";
const CSV_ROUTE = `${REPORT_ROUTE}/records.csv`;
const TOTALS = {
  counts: { completed: 5, missed: 1, cancelled: 2 },
  measures: { planned_minutes: 180, actual_minutes: null, untimed_count: 5 },
  exception_count: 0,
};
const REPORT: Schemas["Report"] = {
  totals: TOTALS,
  days: [buildReportDay("2027-07-01", {}), buildReportDay("2027-07-02", TOTALS.counts)],
  groups: [{ ...TOTALS, key: "margaret", label: "Margaret Ellis" }],
  exceptions: [],
};

function renderReports(search = "", report: object = REPORT) {
  return renderConsole(`/reports${search}`, {
    ...FILTER_RESPONSES,
    [REPORT_ROUTE]: report,
    [CSV_ROUTE]: new Response("file"),
  });
}

test("the default period is the 30 days up to today", async () => {
  const { listRequests } = await renderReports();
  await screen.findByRole("slider");

  expect(listRequests(REPORT_ROUTE)[0]?.query).toMatchObject({
    from_date: "2027-06-03",
    to_date: "2027-07-02",
  });
});

test("an unknown total is explained, and is not shown as zero", async () => {
  await renderReports();

  const tiles = within(await screen.findByRole("list", { name: "Totals" })).getAllByRole(
    "listitem",
  );

  expect(tiles.map((tile) => tile.textContent)).toEqual([
    "6 Planned visits",
    "5 Completed",
    "3 h Planned time",
    "– Actual time",
  ]);
  expect(screen.getByText(/leaves out 5 completed visits/)).toBeVisible();
});

test("the chart's values are available as a table", async () => {
  const { user } = await renderReports();

  await user.click(await findButton("Show as table"));

  expect(screen.getByRole("row", { name: "Fri 2 Jul 5 0 0 1 2" })).toBeVisible();
});

test("sorting the breakdown includes its collapsed rows", async () => {
  const groups = Array.from({ length: 12 }, (_, index) => ({
    ...TOTALS,
    key: String(index),
    label: `Person ${index}`,
    counts: { completed: index },
  }));
  const { user } = await renderReports("", { ...REPORT, groups });

  await user.click(await findButton("Completed"));

  const [, ...rows] = screen.getAllByRole("row");
  expect(rows).toHaveLength(10);
  expect(rows[0]).toHaveTextContent("Person 11");
});

test("a partial list of exceptions states the full count", async () => {
  const exceptions = [{ at: "2027-07-02T07:00:00Z", category: "missed" }];
  await renderReports("", { ...REPORT, exceptions, totals: { ...TOTALS, exception_count: 70 } });

  expect(await screen.findByText(/The latest 1 of 70/)).toBeVisible();
});

test("the CSV has the filters on the screen", async () => {
  const fileNames = recordDownloads();
  const { user, listRequests } = await renderReports("?period=last-month");
  await screen.findByRole("option", { name: "Grace Okafor" });

  await user.selectOptions(screen.getByLabelText("Worker"), "Grace Okafor");
  await user.click(await findButton("Download CSV"));

  await waitFor(() => expect(fileNames).toHaveLength(1));
  expect(listRequests(CSV_ROUTE)[0]?.query).toEqual({
    from_date: "2027-06-01",
    to_date: "2027-06-30",
    worker_id: "grace",
  });
});

test("a failed download saves nothing until it is retried", async () => {
  const fileNames = recordDownloads();
  const { user, responses } = await renderReports("?period=today");
  responses[CSV_ROUTE] = buildErrorResponse(503, "service_unavailable");

  await user.click(await findButton("Download CSV"));
  await screen.findByRole("dialog", { name: "The file didn't download" });
  responses[CSV_ROUTE] = new Response("file");
  await user.click(await findButton("Try again"));

  await waitFor(() => expect(fileNames).toEqual(["Planned against actual visits, 2 Jul 2027.csv"]));
});

test("reversed dates are explained and not requested", async () => {
  const { listRequests } = await renderReports("?period=custom&from=2027-07-02&to=2027-07-01");

  expect(await screen.findByRole("alert")).toHaveTextContent("on or after the first one");
  expect(listRequests(REPORT_ROUTE)).toEqual([]);
});

test.each([
  ["No visits in this period", { ...REPORT, groups: [] }],
  ["This didn't load", buildErrorResponse(422, "validation_failed")],
  ["You don't have access to this", buildErrorResponse(403, "forbidden")],
])("the state '%s' has no totals", async (title, response) => {
  await renderReports("", response);

  expect(await screen.findByText(title)).toBeVisible();
  expect(screen.queryByRole("list", { name: "Totals" })).toBeNull();
});
