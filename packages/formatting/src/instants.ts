/** Instants, shown in the organisation's IANA `timeZone` whatever the device's own zone. */
import { formatShortDate } from "./dates";

/** An ISO 8601 string with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

const DAY_MS = 86_400_000;

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function getLocalDateTime(instant: Instant, timeZone: string): { date: string; time: string } {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: [year, month, day].join("-"), time: [hour, minute].join(":") };
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const { date, time } = getLocalDateTime(epochMs, timeZone);
  return Date.parse(`${date}T${time}:00Z`) - epochMs;
}

/** "2027-01-08" */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).date;
}

/** "08:15" */
export function formatTime(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).time;
}

/** "08:15 to 09:00" */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  return `${formatTime(start, timeZone)} to ${formatTime(end, timeZone)}`;
}

/** "Fri 8 Jan, 08:15" */
export function formatDateTime(instant: Instant, timeZone: string): string {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return `${formatShortDate(date)}, ${time}`;
}

/**
 * Returns the ISO instant of the clock `time` (`HH:mm`) on `date`. As on the server, a repeated
 * clock time is its first occurrence and a skipped one moves an hour on.
 */
export function convertToInstant(date: string, time: string, timeZone: string): string {
  const clockMs = Date.parse(`${date}T${time}:00Z`);
  const beforeTransitionMs = clockMs - getOffsetMs(clockMs - DAY_MS, timeZone);
  const afterTransitionMs = clockMs - getOffsetMs(clockMs + DAY_MS, timeZone);
  const matchingMs = [beforeTransitionMs, afterTransitionMs].find(
    (epochMs) => formatTime(epochMs, timeZone) === time,
  );
  return new Date(matchingMs ?? beforeTransitionMs).toISOString();
}

/** "45 min", "2 h", "1 h 30 min" */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
