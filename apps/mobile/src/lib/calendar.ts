import { addDays, formatTime } from "@homeround/formatting";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = addDays(date, 1 - getISODay(parseISO(date)));
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

/** "Friday" */
export function formatWeekday(date: string): string {
  return format(parseISO(date), "EEEE");
}

export function getDayPeriod(time: Date, timeZone: string): "morning" | "afternoon" | "evening" {
  const clockTime = formatTime(time, timeZone);
  if (clockTime < "12:00") return "morning";
  return clockTime < "18:00" ? "afternoon" : "evening";
}
