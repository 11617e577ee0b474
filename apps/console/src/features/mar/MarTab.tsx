import { addMonths, formatMonth } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ChevronLeft, ChevronRight, Grid } from "react-feather";

import { EmptyState, QueryContent } from "@/components/page";
import { Button, IconButton } from "@/components/ui";
import type { ServiceUserProps } from "@/features/service-users/queries";
import { TabHeader } from "@/features/service-users/TabHeader";
import { useSearchParam } from "@/hooks/useSearchParam";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { MarCellDialog } from "./MarCellDialog";
import { MarDownloadButtons } from "./MarDownloadButtons";
import { MarLegend } from "./MarLegend";
import { MarTable } from "./MarTable";
import { createMarChartQuery, getRowKey, type MarChart } from "./queries";

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

function MarChartContent({ chart }: { chart: MarChart }) {
  // Only the position is stored, so that the open dialog shows a correction once it is saved.
  const [selection, setSelection] = useState<{ rowKey: string; date: string }>();
  const selectedRow = chart.rows.find((row) => getRowKey(row) === selection?.rowKey);
  const selectedCell = selectedRow?.cells.find((cell) => cell.date === selection?.date);

  if (chart.rows.length === 0) {
    return (
      <EmptyState
        icon={Grid}
        title="No medicines this month"
        message="Use the arrows to see another month, or add a medicine under Medicines."
      />
    );
  }
  return (
    <>
      <MarTable
        rows={chart.rows}
        onSelect={(row, { date }) => setSelection({ rowKey: getRowKey(row), date })}
      />
      <MarLegend />
      {selectedRow && selectedCell && (
        <MarCellDialog
          row={selectedRow}
          cell={selectedCell}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}

export function MarTab({ serviceUser }: ServiceUserProps) {
  const currentMonth = useTimeFormat().today.slice(0, 7);
  const [monthParam, setMonthParam] = useSearchParam("month");
  const month = monthParam && MONTH_PATTERN.test(monthParam) ? monthParam : currentMonth;
  const query = useQuery(createMarChartQuery(serviceUser.id, month));
  const showMonth = (nextMonth: string | null) => setMonthParam(nextMonth, { replace: true });

  return (
    <div className="flex flex-col gap-4">
      <TabHeader title={formatMonth(month)}>
        {month !== currentMonth && (
          <Button variant="outline" onClick={() => showMonth(null)}>
            This month
          </Button>
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onClick={() => showMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onClick={() => showMonth(addMonths(month, 1))}
        />
        <MarDownloadButtons serviceUser={serviceUser} month={month} />
      </TabHeader>
      <QueryContent query={query}>{(chart) => <MarChartContent chart={chart} />}</QueryContent>
    </div>
  );
}
