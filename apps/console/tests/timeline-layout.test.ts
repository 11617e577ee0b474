import { describe, expect, it } from "vitest";

import { listCoverOptions } from "@/features/daily-schedule/cover-options";
import type { ScheduleVisit } from "@/features/daily-schedule/queries";
import { buildTimelineRows, type ScheduleFilters } from "@/features/daily-schedule/rows";
import {
  createTimeAxis,
  findScrollTargetMs,
  getDrawnInterval,
} from "@/features/daily-schedule/time-axis";
import { getDisplayStatus } from "@/features/visits/status";

import {
  buildDailySchedule,
  buildInstant,
  buildScheduleVisit,
  CURRENT_DATE,
  CURRENT_TIME,
  TIME_ZONE,
} from "./support/factories";

const NOW_MS = Date.parse(CURRENT_TIME);
const AXIS = createTimeAxis(CURRENT_DATE, TIME_ZONE, 100);

function summariseRows(visits: ScheduleVisit[], filters: Partial<ScheduleFilters> = {}) {
  const allFilters = { search: "", statusGroup: null, includesCancelled: false, ...filters };
  const rows = buildTimelineRows(buildDailySchedule(visits), allFilters, AXIS, NOW_MS);
  return rows.map((row) => `${row.worker?.id ?? "unassigned"}: ${row.visits.length}`);
}

describe("rows", () => {
  it("lists unassigned visits first, and omits office staff with no visits", () => {
    const visits = [
      buildScheduleVisit("09:00", "09:30"),
      buildScheduleVisit("10:00", "10:30", { worker_id: null }),
    ];
    expect(summariseRows(visits)).toEqual(["unassigned: 1", "grace: 1", "tom: 0"]);
  });

  it("gives an overlapping visit its own lane, but not an adjacent one", () => {
    const visits = [
      buildScheduleVisit("09:00", "09:30"),
      buildScheduleVisit("09:15", "09:45"),
      buildScheduleVisit("09:30", "10:00"),
    ];
    expect(summariseRows(visits)).toEqual(["grace: 2", "grace: 1", "tom: 0"]);
  });

  it("finds a service user regardless of accents and apostrophes", () => {
    const visits = [
      buildScheduleVisit("09:00", "09:30"),
      buildScheduleVisit("10:00", "10:30", { service_user_name: "Siobhán O’Neill" }),
    ];
    expect(summariseRows(visits, { search: "o'neill siobhan" })).toEqual(["grace: 1"]);
  });

  it("includes cancelled visits only on request", () => {
    const visits = [buildScheduleVisit("09:00", "09:30", { status: "cancelled" })];
    expect(summariseRows(visits)).toContain("grace: 0");
    expect(summariseRows(visits, { includesCancelled: true })).toContain("grace: 1");
  });
});

describe("time axis", () => {
  it.each([
    ["2027-03-28", 23, ["00:00", "02:00", "03:00"]],
    ["2027-10-31", 25, ["00:00", "01:00", "01:00"]],
  ])("gives %s %i hours", (date, expectedCount, expectedLabels) => {
    const { hourLabels } = createTimeAxis(date, TIME_ZONE, 100);
    expect(hourLabels).toHaveLength(expectedCount);
    expect(hourLabels.slice(0, 3)).toEqual(expectedLabels);
  });

  it("draws yesterday's unfinished visit at the start of the day", () => {
    const visit = buildScheduleVisit("20:00", "20:30", {
      planned_start: "2027-07-01T19:00:00Z",
      planned_end: "2027-07-01T19:30:00Z",
    });
    expect(getDrawnInterval(visit, AXIS)).toEqual({
      startMs: AXIS.startMs,
      endMs: Date.parse(buildInstant("00:15")),
    });
  });

  it("scrolls to the visit nearest the current time", () => {
    const visits = [buildScheduleVisit("02:00", "02:30"), buildScheduleVisit("12:00", "12:30")];
    expect(findScrollTargetMs(visits, AXIS, NOW_MS)).toBe(Date.parse(buildInstant("12:00")));
  });
});

it.each([
  ["scheduled", buildScheduleVisit("08:46", "09:30")],
  ["late", buildScheduleVisit("08:45", "09:30")],
  ["unassigned", buildScheduleVisit("08:00", "09:30", { worker_id: null })],
  [
    "no_access",
    buildScheduleVisit("08:00", "09:30", { status: "missed", missed_reason: "no_access" }),
  ],
])("derives the display status %s", (expected, visit) => {
  expect(getDisplayStatus(visit, NOW_MS)).toBe(expected);
});

it("offers free workers as cover before those with an overlap", () => {
  const visit = buildScheduleVisit("10:00", "10:30");
  const schedule = buildDailySchedule([
    visit,
    buildScheduleVisit("10:15", "10:45", { worker_id: "tom" }),
  ]);
  expect(listCoverOptions(schedule, [visit]).map((option) => option.label)).toEqual([
    "Priya Shah (free)",
    "Tom Bright (1 overlap)",
  ]);
});

it("counts each of a cover worker's visits that one visit overlaps", () => {
  const visit = buildScheduleVisit("10:00", "11:00");
  const schedule = buildDailySchedule([
    visit,
    buildScheduleVisit("09:45", "10:15", { worker_id: "tom" }),
    buildScheduleVisit("10:45", "11:15", { worker_id: "tom" }),
  ]);
  expect(listCoverOptions(schedule, [visit]).at(-1)?.label).toBe("Tom Bright (2 overlaps)");
});
