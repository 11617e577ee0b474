import { formatMediumDate } from "@homeround/formatting";
import type { ColumnDef } from "@tanstack/react-table";
import { Archive, Check, Pause } from "react-feather";
import { Link } from "react-router";

import { Avatar, Chip, type ChipProps, DataTable } from "@/components/ui";

import type { ServiceUser } from "./queries";

function getCareChip({ active, absence }: ServiceUser): ChipProps {
  if (!active) return { label: "Care ended", icon: Archive, tone: "muted" };
  if (absence) return { label: "Away", icon: Pause, tone: "warning" };
  return { label: "Active", icon: Check, tone: "success" };
}

const COLUMNS: ColumnDef<ServiceUser>[] = [
  {
    header: "Name",
    cell: ({ row: { original: serviceUser } }) => (
      <div className="flex min-w-40 items-center gap-3 [overflow-wrap:anywhere]">
        <span className="max-lg:hidden">
          <Avatar
            fullName={serviceUser.full_name}
            tone={serviceUser.active ? "primary" : "muted"}
          />
        </span>
        <Link to={serviceUser.id} className="group rounded-sm active:opacity-70">
          <span className="block font-semibold text-primary underline-offset-2 group-hover:underline">
            {serviceUser.full_name}
          </span>{" "}
          <span className="block text-caption text-muted">
            {serviceUser.date_of_birth
              ? `Born ${formatMediumDate(serviceUser.date_of_birth)}`
              : "Date of birth not recorded"}
          </span>
        </Link>
      </div>
    ),
  },
  {
    header: "Address",
    cell: ({ row: { original: serviceUser } }) => (
      <>
        <p className="min-w-32 [overflow-wrap:anywhere]">{serviceUser.address}</p>
        {serviceUser.active && serviceUser.lat === null && (
          <p className="text-caption text-warning">No GPS coordinates</p>
        )}
      </>
    ),
  },
  {
    header: "Allergies",
    cell: ({
      row: {
        original: { allergies },
      },
    }) =>
      allergies ? (
        <p className="line-clamp-2 min-w-28 max-w-64 lg:min-w-40">{allergies}</p>
      ) : (
        <p className="whitespace-nowrap text-warning">Not recorded</p>
      ),
  },
  {
    header: "Status",
    cell: ({ row }) => (
      <span className="whitespace-nowrap">
        <Chip {...getCareChip(row.original)} />
      </span>
    ),
  },
];

export function ServiceUserTable({ serviceUsers }: { serviceUsers: ServiceUser[] }) {
  return (
    <DataTable
      label="Service users"
      columns={COLUMNS}
      rows={serviceUsers}
      getRowId={(serviceUser) => serviceUser.id}
    />
  );
}
