import { screen, within } from "@testing-library/react";
import { expect, it } from "vitest";

import {
  buildDailySchedule,
  buildScheduleVisit,
  buildWorker,
  COMPLETE_CHECKLIST,
  CURRENT_DATE,
} from "./support/factories";
import { buildErrorResponse, renderConsole } from "./support/render";

const SCHEDULE_ROUTE = "GET /admin/daily-schedule";

it("opens on the server's date and shows the organisation's clock times", async () => {
  const { listRequests } = await renderConsole("/", {
    [SCHEDULE_ROUTE]: buildDailySchedule([buildScheduleVisit("10:00", "10:30")]),
  });

  expect(await screen.findByLabelText("Margaret Ellis, 10:00 to 10:30, Scheduled")).toBeVisible();
  expect(listRequests(SCHEDULE_ROUTE)).toMatchObject([{ query: { date: CURRENT_DATE } }]);
});

it("falls back to today for an invalid date parameter", async () => {
  await renderConsole("/?date=2027-02-30", { [SCHEDULE_ROUTE]: buildDailySchedule([]) });

  expect(await screen.findByText("Friday 2 July")).toBeVisible();
});

it("shows a failed load as an error until a retry succeeds", async () => {
  const { user, responses } = await renderConsole("/", {
    [SCHEDULE_ROUTE]: buildErrorResponse(500, "internal_error"),
  });
  const retryButton = await screen.findByText("Try again");
  expect(screen.queryByText("No visits on this day")).not.toBeInTheDocument();
  responses[SCHEDULE_ROUTE] = buildDailySchedule([]);

  await user.click(retryButton);

  expect(await screen.findByText("No visits on this day")).toBeVisible();
});

it("shows the first-run checklist until the organisation has a visit", async () => {
  await renderConsole("/", {
    [SCHEDULE_ROUTE]: buildDailySchedule([]),
    "GET /admin/organisation/setup-checklist": { ...COMPLETE_CHECKLIST, has_visits: false },
  });

  expect(await screen.findByText("3 of 4 steps done")).toBeVisible();
});

it("counts every visit but renders only the rows in view", async () => {
  const workers = Array.from({ length: 200 }, (_, index) => buildWorker({ id: `worker-${index}` }));
  const visits = workers.map((worker) =>
    buildScheduleVisit("10:00", "10:30", { worker_id: worker.id }),
  );
  await renderConsole("/", { [SCHEDULE_ROUTE]: { date: CURRENT_DATE, workers, visits } });

  const timeline = await screen.findByLabelText("Timeline");

  expect(screen.getByRole("button", { name: "200 Still to come" })).toBeVisible();
  expect(within(timeline).getAllByRole("link").length).toBeLessThan(20);
});

it("keeps the search when the date changes", async () => {
  const { user } = await renderConsole("/", {
    [SCHEDULE_ROUTE]: buildDailySchedule([buildScheduleVisit("10:00", "10:30")]),
  });
  await user.type(await screen.findByRole("searchbox"), "grace");

  await user.click(screen.getByLabelText("Next day"));

  await screen.findByText("Saturday 3 July");
  expect(await screen.findByRole("searchbox")).toHaveValue("grace");
});
