import { formatLongDate, formatShortDate } from "@homeround/formatting";
import { clsx } from "clsx";

import { Card } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { MarTableRow, type MarTableRowProps } from "./MarTableRow";
import { getRowKey, type MarRow } from "./queries";

function scrollToColumn(header: HTMLElement | null) {
  const container = header?.closest("table")?.parentElement;
  if (header && container)
    container.scrollLeft = header.offsetLeft + 3 * header.offsetWidth - container.clientWidth;
}

function DayHeader({ date, isToday }: { date: string; isToday: boolean }) {
  return (
    <th
      ref={isToday ? scrollToColumn : undefined}
      scope="col"
      aria-current={isToday && "date"}
      className="sticky top-0 z-20 bg-surface px-px py-2 text-micro last:pr-3"
    >
      <span className="sr-only">{formatLongDate(date)}</span>
      <span
        aria-hidden
        className={clsx(
          "block rounded-lg py-1",
          isToday ? "bg-primary text-on-primary" : "text-muted",
        )}
      >
        <span className="block font-normal">{formatShortDate(date)[0]}</span>
        {Number(date.slice(-2))}
      </span>
    </th>
  );
}

export function MarTable({
  rows,
  onSelect,
}: { rows: MarRow[] } & Pick<MarTableRowProps, "onSelect">) {
  const { today } = useTimeFormat();
  return (
    <Card
      role="region"
      aria-label="Doses by day"
      tabIndex={0}
      className="relative isolate max-h-[80dvh] scroll-pl-56 scroll-pt-16 overflow-auto"
    >
      <table aria-label="MAR chart" className="w-full border-separate border-spacing-0">
        <thead>
          <tr>
            <th
              scope="col"
              className="sticky left-0 top-0 z-30 bg-surface pl-5 text-left text-caption font-semibold text-muted"
            >
              Medicine
            </th>
            {rows[0]?.cells.map(({ date }) => (
              <DayHeader key={date} date={date} isToday={date === today} />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <MarTableRow key={getRowKey(row)} row={row} today={today} onSelect={onSelect} />
          ))}
        </tbody>
      </table>
    </Card>
  );
}
