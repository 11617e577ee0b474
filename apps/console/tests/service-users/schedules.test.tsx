import type { Schemas } from "@homeround/api-client";
import { screen } from "@testing-library/react";
import { expect, test } from "vitest";

import { renderServiceUserTab } from "./support";

const SCHEDULE: Schemas["ScheduleResponse"] = {
  id: "morning",
  service_user_id: "margaret",
  description: "Morning call",
  notes: null,
  days_of_week: [6, 7],
  start_time: "08:00",
  duration_min: 30,
  default_worker_id: "grace",
  task_titles: [],
  is_primary_medication_visit: false,
  active: true,
  version: 1,
};

test("stopping a schedule warns once of a dose that loses its visit on several dates", async () => {
  const unallocated_doses = ["03", "04", "10"].map((day) => ({
    name: "Metformin",
    service_user_name: "Margaret Ellis",
    due_at: `2027-07-${day}T07:00:00Z`,
  }));
  const { user } = await renderServiceUserTab("schedules", {
    "GET /admin/schedules": { items: [SCHEDULE] },
    "POST /admin/schedules/morning/preview": {
      unallocated_doses,
      overlaps: [],
      unsynced_workers: [],
    },
  });

  await user.click(await screen.findByText("Stop"));

  expect(await screen.findByText(/would have no visit/)).toHaveTextContent(
    "Metformin, due at 08:00 for Margaret Ellis, would have no visit on Sat 3 Jul and 2 more days.",
  );
});
