import { expect, test } from "vitest";

import { addMonths, formatWeekdays } from "./calendar";

test.each([
  ["2027-01", -1, "2026-12"],
  ["2027-12", 1, "2028-01"],
])("addMonths(%s, %i) is %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  [[7], "Sundays"],
  [[5, 1, 3], "Mon, Wed, Fri"],
  [[1, 2, 3, 4, 5, 6, 7], "Every day"],
])("formatWeekdays(%j) is %s", (isoWeekdays, expected) => {
  expect(formatWeekdays(isoWeekdays)).toBe(expected);
});
