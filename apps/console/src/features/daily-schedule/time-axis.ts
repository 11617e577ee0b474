import { addDays, convertToInstant, formatTime } from "@homeround/formatting";

import type { ScheduleVisit } from "./queries";

const HOUR_MS = 3_600_000;
const MIN_DRAWN_DURATION_MS = 15 * 60_000;

export interface Interval {
  startMs: number;
  endMs: number;
}

/** The horizontal scale of one local date, which has 23 or 25 hours when the clocks change. */
export interface TimeAxis extends Interval {
  hourWidth: number;
  hourLabels: string[];
}

export function createTimeAxis(date: string, timeZone: string, hourWidth: number): TimeAxis {
  const startMs = Date.parse(convertToInstant(date, "00:00", timeZone));
  const endMs = Date.parse(convertToInstant(addDays(date, 1), "00:00", timeZone));
  const hourLabels = Array.from({ length: (endMs - startMs) / HOUR_MS }, (_, index) =>
    formatTime(startMs + index * HOUR_MS, timeZone),
  );
  return { startMs, endMs, hourWidth, hourLabels };
}

export function convertToOffset(axis: TimeAxis, epochMs: number): number {
  return ((epochMs - axis.startMs) / HOUR_MS) * axis.hourWidth;
}

export function convertToDurationMs(axis: TimeAxis, width: number): number {
  return (width / axis.hourWidth) * HOUR_MS;
}

/** Clips the visit to `day`, but keeps it wide enough to press. */
export function getDrawnInterval(visit: ScheduleVisit, day: Interval): Interval {
  const clippedStartMs = Math.max(Date.parse(visit.planned_start), day.startMs);
  const clippedEndMs = Math.min(Date.parse(visit.planned_end), day.endMs);
  const startMs = Math.min(clippedStartMs, day.endMs - MIN_DRAWN_DURATION_MS);
  return { startMs, endMs: Math.max(clippedEndMs, startMs + MIN_DRAWN_DURATION_MS) };
}

export function overlapsHour(visit: ScheduleVisit, day: Interval, hourIndex: number): boolean {
  const { startMs, endMs } = getDrawnInterval(visit, day);
  const hourStartMs = day.startMs + hourIndex * HOUR_MS;
  return startMs < hourStartMs + HOUR_MS && hourStartMs < endMs;
}

/** Returns the instant within a visit that is nearest `nowMs`; on other dates, the earliest one. */
export function findScrollTargetMs(visits: ScheduleVisit[], day: Interval, nowMs: number): number {
  const referenceMs = day.startMs <= nowMs && nowMs < day.endMs ? nowMs : day.startMs;
  const [nearestMs = referenceMs] = visits
    .map((visit) => getDrawnInterval(visit, day))
    .map(({ startMs, endMs }) => Math.min(Math.max(referenceMs, startMs), endMs))
    .sort((first, second) => Math.abs(first - referenceMs) - Math.abs(second - referenceMs));
  return nearestMs;
}
