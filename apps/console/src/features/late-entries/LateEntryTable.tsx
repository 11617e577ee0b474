import type { Schemas } from "@homeround/api-client";
import type { ColumnDef } from "@tanstack/react-table";
import { Edit2, FilePlus, FileText, LogOut } from "react-feather";
import { Link } from "react-router";

import { Chip, type ChipProps, DataTable } from "@/components/ui";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { useTimeFormat } from "@/hooks/useTimeFormat";

type LateEntry = Schemas["LateEntryResponse"];

const KIND_CHIPS: Record<Schemas["LateEntryKind"], ChipProps> = {
  visit_entered: { label: "Paper visit", icon: FileText, tone: "primary" },
  visit_closed: { label: "Visit closed", icon: LogOut, tone: "muted" },
  records_added: { label: "Added to", icon: FilePlus, tone: "primary" },
  correction: { label: "Correction", icon: Edit2, tone: "warning" },
};

function VisitCell({ entry }: { entry: LateEntry }) {
  const { formatDateTime } = useTimeFormat();
  const getVisitLink = useVisitLink();
  return (
    <>
      <Link to={getVisitLink(entry.visit_id)} className="text-link">
        {entry.service_user_name}
      </Link>
      <p className="text-caption text-muted">{formatDateTime(entry.planned_start)}</p>
    </>
  );
}

function EnteredByCell({ entry }: { entry: LateEntry }) {
  const { formatDateTime } = useTimeFormat();
  return (
    <>
      {entry.entered_by_name}
      <p className="text-caption text-muted">{formatDateTime(entry.created_at)}</p>
    </>
  );
}

const COLUMNS: ColumnDef<LateEntry>[] = [
  { header: "Visit", cell: ({ row }) => <VisitCell entry={row.original} /> },
  {
    header: "Entry",
    cell: ({ row }) => (
      <span className="whitespace-nowrap">
        <Chip {...KIND_CHIPS[row.original.kind]} />
      </span>
    ),
  },
  { header: "Care given by", cell: ({ row }) => row.original.worker_name },
  { header: "Entered by", cell: ({ row }) => <EnteredByCell entry={row.original} /> },
  { header: "Why", cell: ({ row }) => <p className="max-w-sm">{row.original.reason}</p> },
];

export function LateEntryTable({ entries }: { entries: LateEntry[] }) {
  return (
    <DataTable
      label="Late entries"
      columns={COLUMNS}
      rows={entries}
      getRowId={(entry) => entry.id}
    />
  );
}
