import { addDays } from "@homeround/formatting";
import { expect, test } from "vitest";

import { findRangeError, PERIODS } from "@/features/filters/periods";
import { buildBars, listAxisTicks } from "@/features/reports/chart-data";
import { formatDelay, formatPercentage } from "@/features/reports/figures";

import { buildReportDay } from "./support";

test.each([
  [0, "0%"],
  [0.0001, "<0.1%"],
  [0.9567, "95.7%"],
  [0.9999, ">99.9%"],
  [1, "100%"],
])("the ratio %s reads %s", (ratio, expected) => {
  expect(formatPercentage(ratio)).toBe(expected);
});

test.each([
  [-3, "3 min early"],
  [0.2, "As planned"],
  [75, "1 h 15 min late"],
])("a delay of %s minutes reads %s", (minutes, expected) => {
  expect(formatDelay(minutes)).toBe(expected);
});

test.each([
  [1, [0, 1]],
  [7, [0, 2, 4, 6, 8]],
  [2400, [0, 500, 1000, 1500, 2000, 2500]],
])("the axis for a maximum of %s has round integer ticks", (maxValue, expected) => {
  expect(listAxisTicks(maxValue)).toEqual(expected);
});

test("a long period has one bar for each week from Monday, with no day lost", () => {
  const days = Array.from({ length: 70 }, (_, index) =>
    buildReportDay(addDays("2027-01-01", index), { given: 1 }),
  );

  const bars = buildBars(days, ["given"]);

  expect(bars.map((bar) => bar.total)).toEqual([3, 7, 7, 7, 7, 7, 7, 7, 7, 7, 4]);
  expect(bars[0]?.label).toBe("1 Jan 2027 to 3 Jan 2027");
});

test("last month ends on its last day", () => {
  expect(PERIODS["last-month"].getRange("2028-03-31")).toEqual({
    from_date: "2028-02-01",
    to_date: "2028-02-29",
  });
});

test.each([
  ["2028-01-01", undefined],
  ["2028-01-02", "Choose 366 days or fewer"],
])("a range from 1 January 2027 to %s has the error %s", (to_date, expected) => {
  expect(findRangeError({ from_date: "2027-01-01", to_date }, 366)).toBe(expected);
});
