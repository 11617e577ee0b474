import type { Schemas } from "@homeround/api-client";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";

import type { Visit } from "./records";

const EARLY_CHECK_IN_MINUTES = 60;
const MANUAL_CHECK_IN_HOURS = 12;

type PlannedTimes = Pick<Visit, "planned_start" | "planned_end">;

export type CheckInWindow = "too_early" | "open" | "too_late";

export function getCheckInOpeningTime(visit: PlannedTimes): Date {
  return addMinutes(visit.planned_start, -EARLY_CHECK_IN_MINUTES);
}

/** Both bounds are inclusive. A no-access report has the same window as the manual method. */
export function classifyCheckInTime(
  visit: PlannedTimes,
  method: Schemas["CheckMethod"],
  time: Date,
): CheckInWindow {
  if (time < getCheckInOpeningTime(visit)) return "too_early";
  const closingTime = addHours(visit.planned_end, method === "manual" ? MANUAL_CHECK_IN_HOURS : 0);
  return time <= closingTime ? "open" : "too_late";
}
