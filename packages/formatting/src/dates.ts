/** Calendar dates. Every `date` is `YYYY-MM-DD` and has no time zone. */
import { addDays as addCalendarDays } from "date-fns/addDays";
import { differenceInYears } from "date-fns/differenceInYears";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export function addDays(date: string, dayCount: number): string {
  return format(addCalendarDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

export function calculateAge(dateOfBirth: string, date: string): number {
  return differenceInYears(parseISO(date), parseISO(dateOfBirth));
}

/** "Friday 8 January" */
export function formatLongDate(date: string): string {
  return format(parseISO(date), "EEEE d MMMM");
}

/** "Fri 8 Jan" */
export function formatShortDate(date: string): string {
  return format(parseISO(date), "EEE d MMM");
}

/** "8 January 2027" */
export function formatFullDate(date: string): string {
  return format(parseISO(date), "d MMMM yyyy");
}
