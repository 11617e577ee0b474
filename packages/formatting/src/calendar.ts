/** Months (`YYYY-MM`) and ISO weekdays (Monday is 1). */
import { addMonths as addCalendarMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

export function addMonths(month: string, monthCount: number): string {
  return format(addCalendarMonths(parseISO(month), monthCount), "yyyy-MM");
}

/** "January 2027" */
export function formatMonth(month: string): string {
  return format(parseISO(month), "MMMM yyyy");
}

/** "12 Mar 1941" */
export function formatMediumDate(date: string): string {
  return format(parseISO(date), "d MMM yyyy");
}

/** "Every day", "Mondays", "Mon, Wed, Fri" */
export function formatWeekdays(isoWeekdays: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => isoWeekdays.includes(index + 1));
  if (names.length === WEEKDAY_NAMES.length) return "Every day";
  return names.map((name) => (names.length === 1 ? `${name}s` : name.slice(0, 3))).join(", ");
}
