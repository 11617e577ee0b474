import { getPrescribedDates } from "@/lib/prescribed-dates";

import { buildMedication } from "../../dev/in-memory-api";

test.each([
  ["no end", {}, null],
  ["a stop at local midnight", { stopped_at: "2027-06-14T23:00:00Z" }, "2027-06-14"],
  [
    "a stop before the end date",
    { stopped_at: "2027-06-14T12:00:00Z", end_date: "2027-06-20" },
    "2027-06-14",
  ],
  [
    "an end date before the stop",
    { stopped_at: "2027-06-14T12:00:00Z", end_date: "2027-06-10" },
    "2027-06-10",
  ],
])("the last date of a medication with %s", (_name, fields, expectedDate) => {
  expect(getPrescribedDates(buildMedication(fields), "Europe/London").lastDate).toBe(expectedDate);
});
