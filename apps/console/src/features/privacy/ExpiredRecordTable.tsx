import { formatMediumDate } from "@homeround/formatting";
import type { ColumnDef } from "@tanstack/react-table";
import { useMemo } from "react";
import { Download, Trash2 } from "react-feather";
import { Link } from "react-router";

import { Button, DataTable } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import type { ExpiredRecord } from "./queries";

export interface RecordAction {
  name: "export" | "erase";
  serviceUser: ExpiredRecord;
}

type SelectAction = (action: RecordAction) => void;

const BUTTONS = [
  { name: "export", label: "Export", icon: Download, variant: "ghost" },
  { name: "erase", label: "Erase", icon: Trash2, variant: "outline" },
] as const;

export function formatDateOfBirth({ date_of_birth }: ExpiredRecord): string {
  return date_of_birth ? formatMediumDate(date_of_birth) : "Not recorded";
}

export function CareEndDate({ serviceUser }: { serviceUser: ExpiredRecord }) {
  return formatMediumDate(useTimeFormat().getLocalDate(serviceUser.care_ended_at));
}

function createColumns(onSelectAction: SelectAction): ColumnDef<ExpiredRecord>[] {
  return [
    {
      header: "Name",
      cell: ({ row: { original: serviceUser } }) => (
        <Link
          to={`/service-users/${serviceUser.id}`}
          className="text-link [overflow-wrap:anywhere]"
        >
          {serviceUser.full_name}
        </Link>
      ),
    },
    {
      header: "Date of birth",
      cell: ({ row }) => <p className="whitespace-nowrap">{formatDateOfBirth(row.original)}</p>,
    },
    {
      header: "Care ended",
      cell: ({ row: { original: serviceUser } }) => (
        <div className="min-w-28 max-w-72">
          <CareEndDate serviceUser={serviceUser} />
          <p className="line-clamp-2 text-caption text-muted [overflow-wrap:anywhere]">
            {serviceUser.care_end_reason}
          </p>
        </div>
      ),
    },
    {
      id: "actions",
      header: () => <span className="sr-only">Actions</span>,
      cell: ({ row: { original: serviceUser } }) => (
        <div className="flex justify-end gap-2 max-lg:pr-2">
          {BUTTONS.map(({ name, label, ...appearance }) => (
            <Button
              key={name}
              size="small"
              aria-label={`${label} ${serviceUser.full_name}`}
              onClick={() => onSelectAction({ name, serviceUser })}
              {...appearance}
            >
              {label}
            </Button>
          ))}
        </div>
      ),
    },
  ];
}

interface ExpiredRecordTableProps {
  records: ExpiredRecord[];
  /** Must keep its identity between renders. */
  onSelectAction: SelectAction;
}

export function ExpiredRecordTable({ records, onSelectAction }: ExpiredRecordTableProps) {
  const columns = useMemo(() => createColumns(onSelectAction), [onSelectAction]);
  return (
    <DataTable
      label="Records ready to erase"
      columns={columns}
      rows={records}
      getRowId={(record) => record.id}
    />
  );
}
