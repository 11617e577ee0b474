import type { ColumnDef } from "@tanstack/react-table";
import { useMemo, useState } from "react";

import { Button, DataTable } from "@/components/ui";

import { formatFigure, formatNumber } from "./figures";
import type { Report } from "./queries";
import type { Statistic } from "./views";

const INITIAL_ROW_COUNT = 10;

type Group = Report["groups"][number];

interface BreakdownTableProps {
  groupingLabel: string;
  statistics: Statistic[];
  groups: Group[];
}

function createColumns(groupingLabel: string, statistics: Statistic[]): ColumnDef<Group>[] {
  return [
    {
      accessorKey: "label",
      header: groupingLabel,
      cell: ({ row }) => (
        <span className="block min-w-32 font-semibold [overflow-wrap:anywhere]">
          {row.original.label}
        </span>
      ),
    },
    ...statistics.map<ColumnDef<Group>>(({ label, figure }) => ({
      header: label,
      accessorFn: figure.getValue,
      sortUndefined: "last",
      cell: ({ row }) => (
        <span className="whitespace-nowrap tabular-nums">{formatFigure(figure, row.original)}</span>
      ),
    })),
  ];
}

export function BreakdownTable({ groupingLabel, statistics, groups }: BreakdownTableProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = useMemo(
    () => createColumns(groupingLabel, statistics),
    [groupingLabel, statistics],
  );
  return (
    <>
      <DataTable
        label={`Totals by ${groupingLabel.toLowerCase()}`}
        columns={columns}
        rows={groups}
        getRowId={(group) => group.key ?? group.label}
        maxRowCount={isExpanded ? undefined : INITIAL_ROW_COUNT}
      />
      {groups.length > INITIAL_ROW_COUNT && (
        <Button
          variant="outline"
          className="self-center"
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? "Show fewer" : `Show all ${formatNumber(groups.length)}`}
        </Button>
      )}
    </>
  );
}
