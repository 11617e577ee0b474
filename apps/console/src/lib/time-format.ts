import * as formatting from "@homeround/formatting";
import type { Instant } from "@homeround/formatting";

import { memoiseResults } from "./memoise";

const MAX_RELATIVE_SYNC_MINUTES = 15;

export type TimeFormat = ReturnType<typeof createTimeFormat>;

/** Binds the shared formatters to `timeZone`, and adds those that are relative to `nowMs`. */
export function createTimeFormat(timeZone: string, nowMs: number) {
  const getLocalDate = (instant: Instant) => formatting.getLocalDate(instant, timeZone);
  const formatTime = memoiseResults((instant: Instant) => formatting.formatTime(instant, timeZone));
  const today = getLocalDate(nowMs);

  function appendOtherYear(text: string, date: string): string {
    const year = date.slice(0, 4);
    return today.startsWith(year) ? text : `${text} ${year}`;
  }

  /** "Fri 8 Jan, 08:15" */
  function formatDateTime(instant: Instant): string {
    const date = getLocalDate(instant);
    return `${appendOtherYear(formatting.formatShortDate(date), date)}, ${formatTime(instant)}`;
  }

  /** "08:15" if `instant` is on `date`, and otherwise with its date. */
  function formatRecentTime(instant: Instant, date = today): string {
    return getLocalDate(instant) === date ? formatTime(instant) : formatDateTime(instant);
  }

  function formatLastSync(lastSyncedAt: string | null): string {
    if (!lastSyncedAt) return "Never synced";
    const elapsedMinutes = Math.ceil((nowMs - Date.parse(lastSyncedAt)) / 60_000);
    if (elapsedMinutes <= 1) return "Synced just now";
    if (elapsedMinutes <= MAX_RELATIVE_SYNC_MINUTES) return `Synced ${elapsedMinutes} min ago`;
    return `Last synced ${formatRecentTime(lastSyncedAt)}`;
  }

  return {
    nowMs,
    today,
    getLocalDate,
    formatTime,
    formatDateTime,
    formatRecentTime,
    formatLastSync,
    formatLongDate: (date: string) => appendOtherYear(formatting.formatLongDate(date), date),
    formatTimeRange: (start: Instant, end: Instant) =>
      formatting.formatTimeRange(start, end, timeZone),
    convertToInstant: (date: string, time: string) =>
      formatting.convertToInstant(date, time, timeZone),
  };
}
