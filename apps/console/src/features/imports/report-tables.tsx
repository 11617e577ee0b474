import type { Schemas } from "@homeround/api-client";
import type { ColumnDef } from "@tanstack/react-table";
import { clsx } from "clsx";
import { useMemo, useState } from "react";

import { Button, DataTable } from "@/components/ui";

import type { ImportReport } from "./queries";

const PAGE_SIZE = 50;

interface PagedTableProps<Row> {
  label: string;
  columns: ColumnDef<Row>[];
  /** A report holds only the first rows of `totalCount`. */
  rows: Row[];
  totalCount: number;
}

function PagedTable<Row>({ label, columns, rows, totalCount }: PagedTableProps<Row>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleRows = useMemo(() => rows.slice(0, visibleCount), [rows, visibleCount]);
  return (
    <>
      <DataTable
        label={label}
        columns={columns}
        rows={visibleRows}
        getRowId={(row) => JSON.stringify(row)}
      />
      {visibleRows.length < totalCount && (
        <div className="flex items-center justify-center gap-4">
          <p role="status" className="text-label text-muted">
            Showing the first {visibleRows.length.toLocaleString("en-GB")} of{" "}
            {totalCount.toLocaleString("en-GB")}
          </p>
          {visibleRows.length < rows.length && (
            <Button variant="outline" onClick={() => setVisibleCount(visibleCount * 2)}>
              Show more
            </Button>
          )}
        </div>
      )}
    </>
  );
}

function RowNumber({ value }: { value: number | null }) {
  return <span className="text-label tabular-nums text-muted">{value}</span>;
}

const ERROR_COLUMNS: ColumnDef<Schemas["ImportProblem"]>[] = [
  { header: "Row", cell: ({ row }) => <RowNumber value={row.original.row} /> },
  {
    header: "Column",
    cell: ({ row: { original: problem } }) => (
      <div className="flex items-center gap-2.5 font-semibold lg:whitespace-nowrap">
        {problem.column_letter && (
          <span className="min-w-7 shrink-0 rounded-lg bg-muted-tint px-1.5 py-1 text-center text-caption text-muted">
            {problem.column_letter}
          </span>
        )}{" "}
        {problem.column}
      </div>
    ),
  },
  {
    header: "What to fix",
    cell: ({ row }) => <p className="pr-2 [overflow-wrap:anywhere]">{row.original.message}</p>,
  },
];

export function ErrorTable({ report }: { report: ImportReport }) {
  return (
    <PagedTable
      label="Problems to fix"
      columns={ERROR_COLUMNS}
      rows={report.errors}
      totalCount={report.error_count}
    />
  );
}

function createPreviewColumns(headings: string[]): ColumnDef<Schemas["ImportPreviewRow"]>[] {
  return [
    { header: "Row", cell: ({ row }) => <RowNumber value={row.original.row} /> },
    ...headings.map<ColumnDef<Schemas["ImportPreviewRow"]>>((header, index) => ({
      header,
      cell: ({ row }) => (
        <p className={clsx("w-max max-w-44 text-label", index === 0 && "font-semibold")}>
          {row.original.cells[index]}
        </p>
      ),
    })),
  ];
}

export function PreviewTable({ report }: { report: ImportReport }) {
  const { headings, rows } = report.preview;
  const columns = useMemo(() => createPreviewColumns(headings), [headings]);
  return (
    <PagedTable
      label="What will be added"
      columns={columns}
      rows={rows}
      totalCount={report.created_count}
    />
  );
}
