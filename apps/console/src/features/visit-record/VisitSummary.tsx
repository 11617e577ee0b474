import { joinDetails } from "@homeround/formatting";
import { Link } from "react-router";

import { Avatar, Card, Chip, DescriptionList, Notice } from "@/components/ui";
import { getAuditTrailPath } from "@/features/audit/paths";
import { LateEntryNotice } from "@/features/late-entries/LateEntryNotice";
import type { VisitRecord } from "@/features/visits/queries";
import { getVisitChip } from "@/features/visits/status";
import { useTimeFormat } from "@/hooks/useTimeFormat";

export function VisitSummary({ visit }: { visit: VisitRecord }) {
  const { nowMs, formatLastSync } = useTimeFormat();
  const { worker, service_user: serviceUser } = visit;
  const colleagueNames = visit.overlapping_visits.map((other) => other.worker_name ?? "Unassigned");

  return (
    <Card className="flex flex-col gap-4 p-5">
      <div className="flex flex-wrap items-center gap-3">
        <Avatar fullName={worker?.full_name ?? "?"} tone={worker ? "primary" : "danger"} />
        <div className="min-w-0 flex-1 basis-40">
          <p className="text-body font-semibold">{worker?.full_name ?? "No worker"}</p>
          {worker && (
            <p className="text-label text-muted">
              {joinDetails(worker.phone, formatLastSync(worker.last_synced_at))}
            </p>
          )}
        </div>
        <Chip {...getVisitChip(visit, nowMs)} />
      </div>
      {visit.cancel_reason && (
        <Notice tone="muted" title="Why it was cancelled">
          {visit.cancel_reason}
        </Notice>
      )}
      <LateEntryNotice mark={visit.late_entry} />
      <DescriptionList
        items={[
          {
            label: "Service user",
            value: (
              <Link to={`/service-users/${serviceUser.id}`} className="text-link">
                {serviceUser.full_name}
              </Link>
            ),
          },
          { label: "Address", value: serviceUser.address },
          { label: "Schedule", value: visit.schedule?.description ?? "One-off visit" },
          { label: "Double-up with", value: colleagueNames.join(", ") || null },
          {
            label: "History",
            value: (
              <Link className="text-link" to={getAuditTrailPath("visit_id", visit.id)}>
                Audit trail for this visit
              </Link>
            ),
          },
        ]}
      />
    </Card>
  );
}
