import { formatShortDate } from "@homeround/formatting";

/** "1 visit", "2 visits" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}

/** "Fri 8 Jan and 2 more days" */
export function describeDates([firstDate = "", ...otherDates]: string[]): string {
  const otherDays = formatCount(otherDates.length, "more day");
  return formatShortDate(firstDate) + (otherDates.length > 0 ? ` and ${otherDays}` : "");
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? "99+" : String(count);
}
