import { listReminders, MAX_REMINDER_COUNT } from "@/lib/reminders";

import { buildVisit } from "../../dev/in-memory-api";

const CURRENT_TIME = new Date("2027-01-15T08:00:00Z");
const visit = buildVisit({ planned_start: "2027-01-15T09:00:00Z" });

test("reminds once, 15 minutes before a visit that is in two lists", () => {
  const reminders = listReminders([visit, visit], [], CURRENT_TIME);

  expect(reminders).toMatchObject([{ remindAtMs: Date.parse("2027-01-15T08:45:00Z") }]);
});

test("omits a reminder whose time has passed", () => {
  expect(listReminders([visit], [], new Date("2027-01-15T08:45:00Z"))).toEqual([]);
});

test.each(["in_progress", "completed", "missed", "cancelled"] as const)(
  "omits a visit that is %s",
  (status) => {
    expect(listReminders([{ ...visit, status }], [], CURRENT_TIME)).toEqual([]);
  },
);

test("omits a visit whose check-in is queued", () => {
  const action = { visitId: visit.id, type: "check_in", status: "pending" } as const;

  expect(listReminders([visit], [action], CURRENT_TIME)).toEqual([]);
});

test("keeps the soonest reminders when there are too many", () => {
  const laterVisits = Array.from({ length: 100 }, () =>
    buildVisit({ planned_start: "2027-01-16T09:00:00Z" }),
  );

  const reminders = listReminders([...laterVisits, visit], [], CURRENT_TIME);

  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  expect(reminders[0]?.visitId).toBe(visit.id);
});
