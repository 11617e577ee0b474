import { formatShortDate } from "@homeround/formatting";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import { formatDateRange } from "@/features/filters/periods";
import { groupBy } from "@/lib/group-by";

import { sumCounts } from "./figures";
import type { Report, ReportCategory, ReportMetrics } from "./queries";

const MAX_DAILY_BAR_COUNT = 62;
const MAX_AXIS_INTERVAL_COUNT = 5;

export interface Bar {
  firstDate: string;
  label: string;
  counts: ReportMetrics["counts"];
  total: number;
}

export function getBarUnit(days: Report["days"]): "day" | "week" {
  return days.length > MAX_DAILY_BAR_COUNT ? "week" : "day";
}

export function buildBars(days: Report["days"], categories: ReportCategory[]): Bar[] {
  const isWeekly = getBarUnit(days) === "week";
  const groups = groupBy(days, ({ date }) =>
    isWeekly ? startOfISOWeek(parseISO(date)).getTime() : date,
  );
  return [...groups.values()].map((group) => {
    const firstDate = group[0].date;
    const range = { from_date: firstDate, to_date: group.at(-1)?.date ?? firstDate };
    const counts = Object.fromEntries(
      categories.map((category) => [
        category,
        group.reduce((sum, day) => sum + (day.counts[category] ?? 0), 0),
      ]),
    );
    const label = isWeekly ? formatDateRange(range) : formatShortDate(firstDate);
    return { firstDate, label, counts, total: sumCounts(counts, categories) };
  });
}

/** Returns evenly spaced round integers, from 0 to at least `maxValue`. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_AXIS_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
