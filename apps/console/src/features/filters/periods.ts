import { addDays, addMonths, formatMediumDate } from "@homeround/formatting";

export interface DateRange {
  from_date: string;
  to_date: string;
}

interface Period {
  label: string;
  getRange: (today: string) => DateRange;
}

function createRecentPeriod(label: string, dayCount: number): Period {
  return {
    label,
    getRange: (today) => ({ from_date: addDays(today, 1 - dayCount), to_date: today }),
  };
}

function getMonthStart(date: string, monthOffset: number): string {
  return `${addMonths(date.slice(0, 7), monthOffset)}-01`;
}

export const PERIODS = {
  today: createRecentPeriod("Today", 1),
  "7-days": createRecentPeriod("Last 7 days", 7),
  "30-days": createRecentPeriod("Last 30 days", 30),
  "this-month": {
    label: "This month so far",
    getRange: (today) => ({ from_date: getMonthStart(today, 0), to_date: today }),
  },
  "last-month": {
    label: "Last month",
    getRange: (today) => ({
      from_date: getMonthStart(today, -1),
      to_date: addDays(getMonthStart(today, 0), -1),
    }),
  },
  "365-days": createRecentPeriod("Last 12 months", 365),
} satisfies Record<string, Period>;

export type PeriodName = keyof typeof PERIODS;

export function isPeriodName(value: string | null): value is PeriodName {
  return value !== null && Object.hasOwn(PERIODS, value);
}

/** "1 Jan 2027 to 31 Jan 2027" */
export function formatDateRange(range: DateRange): string {
  return [...new Set([range.from_date, range.to_date])].map(formatMediumDate).join(" to ");
}

export function findRangeError(range: DateRange, maxDayCount?: number): string | undefined {
  if (range.to_date < range.from_date) return "Choose a date on or after the first one";
  if (maxDayCount && range.to_date >= addDays(range.from_date, maxDayCount))
    return `Choose ${maxDayCount} days or fewer`;
  return undefined;
}
