import {
  type ColumnDef,
  flexRender,
  getCoreRowModel,
  getSortedRowModel,
  type Header,
  useReactTable,
} from "@tanstack/react-table";
import { ArrowDown, ArrowUp } from "react-feather";

import { Card } from "./Card";

const SORT_DIRECTIONS = {
  asc: { ariaSort: "ascending", icon: ArrowUp },
  desc: { ariaSort: "descending", icon: ArrowDown },
} as const;

function HeaderCell<Row>({ header }: { header: Header<Row, unknown> }) {
  const { column } = header;
  const sortDirection = column.getIsSorted();
  const sort = sortDirection ? SORT_DIRECTIONS[sortDirection] : undefined;
  const content = flexRender(column.columnDef.header, header.getContext());
  return (
    <th
      scope="col"
      aria-sort={sort?.ariaSort}
      className="h-touch whitespace-nowrap px-2 text-caption font-semibold text-muted first:pl-4 lg:px-3 lg:first:pl-5 lg:last:pr-5"
    >
      {column.getCanSort() ? (
        <button
          type="button"
          onClick={column.getToggleSortingHandler()}
          className="flex min-h-9 items-center gap-1 rounded hover:text-foreground active:opacity-70 coarse:min-h-touch"
        >
          {content}
          {sort && <sort.icon aria-hidden size={14} />}
        </button>
      ) : (
        content
      )}
    </th>
  );
}

interface DataTableProps<Row> {
  label: string;
  /** Must keep its identity between renders, or every cell remounts. Accessor columns sort. */
  columns: ColumnDef<Row>[];
  rows: Row[];
  getRowId: (row: Row) => string;
  /** Applied after sorting. */
  maxRowCount?: number;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowId,
  maxRowCount,
}: DataTableProps<Row>) {
  const table = useReactTable({
    columns,
    data: rows,
    getRowId,
    getCoreRowModel: getCoreRowModel(),
    getSortedRowModel: getSortedRowModel(),
    manualPagination: true,
  });
  const visibleRows = table.getRowModel().rows.slice(0, maxRowCount);
  return (
    <Card role="region" aria-label={label} tabIndex={0} className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left">
        <thead>
          <tr>
            {table.getFlatHeaders().map((header) => (
              <HeaderCell key={header.id} header={header} />
            ))}
          </tr>
        </thead>
        <tbody>
          {visibleRows.map((row) => (
            <tr key={row.id} className="border-t border-border">
              {row.getVisibleCells().map((cell) => (
                <td
                  key={cell.id}
                  className="px-2 py-3 first:pl-4 lg:px-3 lg:first:pl-5 lg:last:pr-5"
                >
                  {flexRender(cell.column.columnDef.cell, cell.getContext())}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
