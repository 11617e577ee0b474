import { matchesSearch } from "@homeround/formatting";
import type { ColumnDef } from "@tanstack/react-table";
import { useMemo, useState } from "react";
import { Check, Mail, Search, Slash } from "react-feather";

import { EmptyState } from "@/components/page";
import { Avatar, Chip, type ChipProps, DataTable, SearchInput } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { formatCount } from "@/lib/text";

import type { WorkerAccount } from "./queries";
import { ROLE_LABELS } from "./roles";
import { WorkerMenu } from "./WorkerMenu";

function getAccountChip(worker: WorkerAccount): ChipProps {
  if (!worker.active) return { label: "Disabled", icon: Slash, tone: "muted" };
  if (worker.has_password) return { label: "Active", icon: Check, tone: "success" };
  return {
    label: worker.has_password_link ? "Invited" : "No password",
    icon: Mail,
    tone: "warning",
  };
}

function PhoneCell({ worker }: { worker: WorkerAccount }) {
  const { formatLastSync } = useTimeFormat();
  return (
    <>
      <p className="whitespace-nowrap">{worker.phone ?? "No number"}</p>
      <p className="text-caption text-muted">{formatLastSync(worker.last_synced_at)}</p>
      {worker.emergency_contact && (
        <p className="max-w-64 text-caption text-muted">Emergency: {worker.emergency_contact}</p>
      )}
    </>
  );
}

const COLUMNS: ColumnDef<WorkerAccount>[] = [
  {
    header: "Name",
    accessorKey: "full_name",
    cell: ({ row: { original: worker } }) => (
      <div className="flex min-w-32 items-center gap-3 [overflow-wrap:anywhere]">
        <span className="max-lg:hidden">
          <Avatar fullName={worker.full_name} tone={worker.active ? "primary" : "muted"} />
        </span>
        <div>
          <p className="font-semibold">{worker.full_name}</p>
          <p className="text-caption text-muted">{worker.email}</p>
        </div>
      </div>
    ),
  },
  { header: "Role", accessorFn: (worker) => ROLE_LABELS[worker.role] },
  { header: "Phone", cell: ({ row }) => <PhoneCell worker={row.original} /> },
  {
    header: "Leave left",
    accessorFn: (worker) => worker.leave_balance?.remaining_days,
    cell: ({ row: { original: worker } }) =>
      worker.leave_balance ? (
        formatCount(worker.leave_balance.remaining_days, "day")
      ) : (
        <span className="text-muted">Not set up</span>
      ),
  },
  {
    header: "Status",
    accessorFn: (worker) => getAccountChip(worker).label,
    cell: ({ row }) => <Chip {...getAccountChip(row.original)} />,
  },
  {
    id: "actions",
    header: () => <span className="sr-only">Actions</span>,
    cell: ({ row }) => (
      <div className="text-right">
        <WorkerMenu worker={row.original} />
      </div>
    ),
  },
];

export function WorkerTable({ workers }: { workers: WorkerAccount[] }) {
  const [search, setSearch] = useState("");
  const rows = useMemo(
    () =>
      workers
        .filter((worker) => matchesSearch(`${worker.full_name} ${worker.email}`, search))
        .sort((first, second) => Number(second.active) - Number(first.active)),
    [workers, search],
  );

  return (
    <>
      <div className="flex items-center justify-between gap-4">
        <SearchInput
          label="Search by name or email"
          value={search}
          onChange={setSearch}
          className="w-80"
        />
        <p role="status" className="shrink-0 text-label text-muted">
          {formatCount(rows.length, "person", "people")}
        </p>
      </div>
      {rows.length > 0 ? (
        <DataTable label="Workers" columns={COLUMNS} rows={rows} getRowId={(worker) => worker.id} />
      ) : (
        <EmptyState
          icon={Search}
          title="Nobody matches"
          message="Check the spelling, or try part of the name."
        />
      )}
    </>
  );
}
