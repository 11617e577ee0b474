import { clsx } from "clsx";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { type Bar, listAxisTicks } from "./chart-data";
import { formatNumber } from "./figures";
import type { ReportCategory } from "./queries";
import { SERIES } from "./series";
import { SeriesFill } from "./SeriesFill";

const MAX_DATE_LABEL_COUNT = 8;

interface LegendProps extends Pick<Bar, "label" | "counts"> {
  categories: ReportCategory[];
}

function describeBar({ label, counts, categories }: LegendProps): string {
  const values = categories.map((category) => `${SERIES[category].label} ${counts[category] ?? 0}`);
  return `${label}: ${values.join(", ")}`;
}

function Legend({ label, counts, categories }: LegendProps) {
  return (
    <div role="group" aria-label="Legend" className="text-label lg:w-64">
      <p className="font-semibold">{label}</p>
      <ul className="mt-1 grid gap-x-8 sm:max-lg:grid-cols-2">
        {categories.map((category) => (
          <li key={category} className="flex items-center gap-2.5 border-b border-border py-2">
            <SeriesFill category={category} className="size-3.5 shrink-0" />
            <span className="flex-1 text-muted">{SERIES[category].label}</span>{" "}
            <span className="font-semibold tabular-nums">
              {formatNumber(counts[category] ?? 0)}
            </span>
          </li>
        ))}
      </ul>
    </div>
  );
}

function ValueAxis({ ticks }: { ticks: number[] }) {
  return (
    <div className="absolute inset-0 flex flex-col-reverse justify-between">
      {ticks.map((tick) => (
        <div key={tick} className="relative border-t border-border first:border-control">
          <span className="absolute right-full -translate-y-1/2 whitespace-nowrap pr-2 tabular-nums">
            {tick.toLocaleString("en-GB", { notation: "compact" })}
          </span>
        </div>
      ))}
    </div>
  );
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  categories: ReportCategory[];
  totals: Bar["counts"];
}

/** Stacked bars. The legend shows the counts of the active bar, or else `totals`. */
export function BarChart({ label, bars, categories, totals }: BarChartProps) {
  const [activeIndex, setActiveIndex] = useState<number>();
  const sliderIndex = activeIndex ?? bars.length - 1;
  const sliderBar = bars[sliderIndex];
  const activeBar = activeIndex === undefined ? undefined : sliderBar;
  const ticks = listAxisTicks(Math.max(...bars.map((bar) => bar.total)));
  const axisMaximum = Math.max(...ticks);
  const labelInterval = Math.ceil(bars.length / MAX_DATE_LABEL_COUNT);

  return (
    <div className="flex flex-col gap-x-8 gap-y-4 lg:flex-row">
      <div className="relative min-w-0 flex-1 rounded-control pb-7 pl-9 pr-2 pt-3 outline-2 outline-primary has-[:focus-visible]:outline">
        {/* A native slider lets the keyboard and screen readers step through the bars. */}
        <input
          type="range"
          aria-label={label}
          aria-valuetext={sliderBar && describeBar({ ...sliderBar, categories })}
          max={bars.length - 1}
          value={sliderIndex}
          onChange={(event) => setActiveIndex(Number(event.target.value))}
          onFocus={() => setActiveIndex(sliderIndex)}
          onBlur={() => setActiveIndex(undefined)}
          className="sr-only"
        />
        <div
          aria-hidden
          onMouseLeave={() => setActiveIndex(undefined)}
          className="relative flex h-56 text-micro text-muted"
        >
          <ValueAxis ticks={ticks} />
          {bars.map((bar, index) => (
            <div
              key={bar.firstDate}
              onPointerEnter={() => setActiveIndex(index)}
              className={clsx(
                "relative flex min-w-0 flex-1 items-end justify-center rounded-t-md",
                index === activeIndex && "bg-foreground/10",
              )}
            >
              <div
                style={{ height: `${(100 * bar.total) / axisMaximum}%` }}
                className="flex w-[70%] max-w-14 flex-col-reverse gap-px rounded-[3px] bg-surface"
              >
                {categories
                  .filter((category) => bar.counts[category])
                  .map((category) => (
                    <SeriesFill
                      key={category}
                      category={category}
                      style={{ flexGrow: bar.counts[category] }}
                      className="basis-0"
                    />
                  ))}
              </div>
              {index % labelInterval === 0 && (
                <span className="absolute top-full mt-2 whitespace-nowrap">
                  {format(parseISO(bar.firstDate), "d MMM")}
                </span>
              )}
            </div>
          ))}
        </div>
      </div>
      <Legend
        label={activeBar?.label ?? "Whole period"}
        counts={activeBar?.counts ?? totals}
        categories={categories}
      />
    </div>
  );
}
