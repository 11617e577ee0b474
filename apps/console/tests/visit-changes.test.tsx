import type { Schemas } from "@homeround/api-client";
import { screen, waitFor } from "@testing-library/react";
import { expect, it } from "vitest";

import { buildServiceUser, fillFields, findButton } from "./service-users/support";
import {
  buildDailySchedule,
  buildInstant,
  buildScheduleVisit,
  buildWorker,
} from "./support/factories";
import { renderConsole } from "./support/render";

const TIME_CORRECTION_ROUTE = "POST /admin/late-entries/time-corrections";
const EVIDENCE_FIELDS = "at device_at recorded_at method reason lat lng accuracy_m distance_m";
const NO_EVIDENCE = Object.fromEntries(
  EVIDENCE_FIELDS.split(" ").flatMap((name) => [
    [`check_in_${name}`, null],
    [`check_out_${name}`, null],
  ]),
);

function renderVisit(
  visit: Schemas["DailyScheduleVisit"],
  otherVisits: Schemas["DailyScheduleVisit"][] = [],
) {
  return renderConsole(`/workers?visit=${visit.id}`, {
    [`GET /admin/visits/${visit.id}`]: {
      ...NO_EVIDENCE,
      ...visit,
      service_user: buildServiceUser(),
      worker: buildWorker(),
      is_primary_medication_visit: false,
      overlapping_visits: [],
      doses: [],
      administrations: [],
      tasks: [],
      notes: [],
    },
    "GET /admin/workers": { items: buildDailySchedule([]).workers },
    "GET /admin/daily-schedule": buildDailySchedule([visit, ...otherVisits]),
    "POST /admin/daily-schedule/preview": {
      overlaps: [],
      unallocated_doses: [],
      unsynced_workers: [],
    },
    [TIME_CORRECTION_ROUTE]: {},
  });
}

it("separates the workers who are free for a visit from those who are not", async () => {
  const { user } = await renderVisit(buildScheduleVisit("10:00", "10:30"), [
    buildScheduleVisit("10:15", "11:00", { worker_id: "tom" }),
  ]);

  await user.click(await screen.findByText("Move or reassign"));

  const busyGroup = await screen.findByRole("group", { name: "On another visit at this time" });
  expect(busyGroup).toHaveTextContent(/^Tom Bright$/);
  expect(screen.getByRole("group", { name: "Free at this time" })).toHaveTextContent(
    /^Grace Okafor$/,
  );
});

it("says that nobody can check in to a visit that has ended until it is moved", async () => {
  const { user } = await renderVisit(buildScheduleVisit("08:00", "08:30"));
  await user.click(await screen.findByText("Move or reassign"));
  expect(await screen.findByText("Check-in closed at 08:30")).toBeVisible();

  fillFields({ "Start time": "09:30" });

  await waitFor(() => expect(screen.queryByText(/Check-in close/)).not.toBeInTheDocument());
});

it("warns before cancelling a visit that is in progress", async () => {
  const fields = { status: "in_progress", check_in_at: buildInstant("08:46") } as const;
  const { user } = await renderVisit(buildScheduleVisit("08:45", "09:15", fields));

  await user.click(await screen.findByText("Cancel visit"));

  expect(screen.getByText("Grace Okafor has already checked in")).toBeVisible();
});

it("sends only the time that was corrected", async () => {
  const { user, listRequests } = await renderVisit(
    buildScheduleVisit("06:00", "06:30", {
      status: "completed",
      check_in_at: buildInstant("06:02"),
      check_out_at: buildInstant("08:50"),
    }),
  );
  await user.click(await screen.findByText("Correct times"));
  fillFields({ "Time left": "06:35", "Reason for the correction": "Forgot to check out" });

  await user.click(await findButton("Save correction"));

  await screen.findByText("Times corrected");
  expect(listRequests(TIME_CORRECTION_ROUTE)).toMatchObject([
    { body: { check_in_at: null, check_out_at: buildInstant("06:35"), expected_version: 1 } },
  ]);
});
