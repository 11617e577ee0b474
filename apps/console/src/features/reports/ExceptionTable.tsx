import type { ColumnDef } from "@tanstack/react-table";
import { Link } from "react-router";

import { DataTable } from "@/components/ui";
import { TabHeader } from "@/features/service-users/TabHeader";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { formatNumber } from "./figures";
import type { Report } from "./queries";
import { SERIES } from "./series";
import { SeriesFill } from "./SeriesFill";

type ReportException = Report["exceptions"][number];

function TimeCell({ at, visit_id }: ReportException) {
  const text = useTimeFormat().formatDateTime(at);
  const getVisitLink = useVisitLink();
  if (!visit_id) return <span className="whitespace-nowrap">{text}</span>;
  return (
    <Link
      to={getVisitLink(visit_id)}
      className="text-link -my-3 inline-flex min-h-touch items-center whitespace-nowrap"
    >
      {text}
    </Link>
  );
}

function DetailCell({ category, detail }: ReportException) {
  return (
    <div className="flex min-w-44 max-w-lg gap-2.5">
      <SeriesFill category={category} className="mt-1 size-3.5 shrink-0" />
      <div className="[overflow-wrap:anywhere]">
        <p>{SERIES[category].label}</p>
        {detail && <p className="text-label text-muted">{detail}</p>}
      </div>
    </div>
  );
}

const COLUMNS: ColumnDef<ReportException>[] = [
  { header: "When", cell: ({ row }) => <TimeCell {...row.original} /> },
  { header: "Service user", cell: ({ row }) => row.original.service_user_name },
  { header: "Worker", cell: ({ row }) => row.original.worker_name ?? "Unassigned" },
  { header: "What happened", cell: ({ row }) => <DetailCell {...row.original} /> },
];

export function ExceptionTable({ title, report }: { title: string; report: Report }) {
  const { exceptions, totals } = report;
  if (exceptions.length === 0) return null;
  return (
    <>
      <TabHeader title={title}>
        {totals.exception_count > exceptions.length && (
          <p className="text-label text-muted">
            The latest {exceptions.length} of {formatNumber(totals.exception_count)}. The CSV has
            them all.
          </p>
        )}
      </TabHeader>
      <DataTable
        label={title}
        columns={COLUMNS}
        rows={exceptions}
        getRowId={(row) => String(exceptions.indexOf(row))}
      />
    </>
  );
}
