import { expect, it } from "vitest";

import { createTimeFormat } from "@/lib/time-format";

import { buildInstant, CURRENT_TIME, TIME_ZONE } from "./support/factories";

const { formatLastSync } = createTimeFormat(TIME_ZONE, Date.parse(CURRENT_TIME));

it.each([
  [null, "Never synced"],
  [buildInstant("09:00"), "Synced just now"],
  [buildInstant("08:58"), "Synced 2 min ago"],
  [buildInstant("07:36"), "Last synced 07:36"],
  ["2027-07-01T06:36:00Z", "Last synced Thu 1 Jul, 07:36"],
  ["2026-07-02T06:36:00Z", "Last synced Thu 2 Jul 2026, 07:36"],
])("describes a last sync at %s as %s", (lastSyncedAt, expected) => {
  expect(formatLastSync(lastSyncedAt)).toBe(expected);
});
