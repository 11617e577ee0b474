import type { ColumnDef } from "@tanstack/react-table";
import { useMemo, useState } from "react";
import { BarChart2, Grid } from "react-feather";

import { Button, DataTable, Notice, Section } from "@/components/ui";

import { BarChart } from "./BarChart";
import { type Bar, buildBars, getBarUnit } from "./chart-data";
import { formatNumber } from "./figures";
import type { Report, ReportCategory } from "./queries";
import { SERIES } from "./series";
import type { ReportView } from "./views";

function createColumns(categories: ReportCategory[]): ColumnDef<Bar>[] {
  return [
    {
      accessorKey: "firstDate",
      header: "Date",
      cell: ({ row }) => (
        <span className="whitespace-nowrap font-semibold">{row.original.label}</span>
      ),
    },
    ...categories.map<ColumnDef<Bar>>((category) => ({
      header: SERIES[category].label,
      accessorFn: (bar) => bar.counts[category],
      cell: ({ row }) => formatNumber(row.original.counts[category] ?? 0),
    })),
  ];
}

export function ChartSection({ view, report }: { view: ReportView; report: Report }) {
  const [isTable, setIsTable] = useState(false);
  const { categories, chartTitle } = view;
  const bars = useMemo(() => buildBars(report.days, categories), [report.days, categories]);
  const columns = useMemo(() => createColumns(categories), [categories]);
  const title = `${chartTitle} by ${getBarUnit(report.days)}`;

  if (bars.every((bar) => bar.total === 0))
    return <Notice tone="primary">No {chartTitle.toLowerCase()} in this period.</Notice>;
  return (
    <Section
      title={title}
      actions={
        <Button
          variant="ghost"
          size="small"
          icon={isTable ? BarChart2 : Grid}
          className="print:hidden"
          onClick={() => setIsTable(!isTable)}
        >
          {isTable ? "Show as chart" : "Show as table"}
        </Button>
      }
    >
      {isTable ? (
        <DataTable
          label={`Table of ${title.toLowerCase()}`}
          columns={columns}
          rows={bars}
          getRowId={(bar) => bar.firstDate}
        />
      ) : (
        <BarChart label={title} bars={bars} categories={categories} totals={report.totals.counts} />
      )}
    </Section>
  );
}
