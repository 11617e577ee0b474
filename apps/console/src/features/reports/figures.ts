import type { Schemas } from "@homeround/api-client";
import { formatDuration } from "@homeround/formatting";

import type { ReportCategory, ReportMetrics } from "./queries";

/** One number derived from a report's metrics. It is undefined if no record has a value for it. */
export interface Figure {
  getValue: (metrics: ReportMetrics) => number | undefined;
  formatValue: (value: number) => string;
}

const MINUTES_PER_DAY = 24 * 60;

export function formatNumber(value: number): string {
  return value.toLocaleString("en-GB", { maximumFractionDigits: 1 });
}

/** Never rounds to 0% or 100%, which would read as "none" or "all". */
export function formatPercentage(ratio: number): string {
  if (ratio > 0 && ratio < 0.001) return "<0.1%";
  if (ratio > 0.999 && ratio < 1) return ">99.9%";
  return `${formatNumber(ratio * 100)}%`;
}

export function formatHours(minutes: number): string {
  return `${formatNumber(minutes / 60)} h`;
}

export function formatElapsedMinutes(minutes: number): string {
  if (minutes >= 2 * MINUTES_PER_DAY) return `${formatNumber(minutes / MINUTES_PER_DAY)} days`;
  return formatDuration(Math.round(minutes));
}

export function formatDelay(minutes: number): string {
  const roundedMinutes = Math.round(Math.abs(minutes));
  if (roundedMinutes === 0) return "As planned";
  return `${formatDuration(roundedMinutes)} ${minutes > 0 ? "late" : "early"}`;
}

export function sumCounts(counts: ReportMetrics["counts"], categories: ReportCategory[]): number {
  return categories.reduce((sum, category) => sum + (counts[category] ?? 0), 0);
}

export function createCountFigure(...categories: ReportCategory[]): Figure {
  return { getValue: ({ counts }) => sumCounts(counts, categories), formatValue: formatNumber };
}

export function createRatioFigure(
  numerator: ReportCategory[],
  denominator: ReportCategory[],
): Figure {
  return {
    getValue: ({ counts }) => {
      const total = sumCounts(counts, denominator);
      return total > 0 ? sumCounts(counts, numerator) / total : undefined;
    },
    formatValue: formatPercentage,
  };
}

export function createMeasureFigure(
  measure: Schemas["ReportMeasure"],
  formatValue = formatNumber,
): Figure {
  return { getValue: ({ measures }) => measures[measure] ?? undefined, formatValue };
}

export function formatFigure(figure: Figure, metrics: ReportMetrics): string {
  const value = figure.getValue(metrics);
  return value === undefined ? "–" : figure.formatValue(value);
}
