import type { Schemas } from "@homeround/api-client";
import { formatDuration } from "@homeround/formatting";
import { useState } from "react";
import { LogIn, LogOut } from "react-feather";

import { Button, Chip, IconTile, Section } from "@/components/ui";
import { TIME_MARK_CHIPS } from "@/features/audit/time-marks";
import type { VisitRecord } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { CorrectTimesDialog } from "./correction-dialogs";

const DIRECTIONS = {
  check_in: { label: "Checked in", icon: LogIn },
  check_out: { label: "Checked out", icon: LogOut },
};

const METHOD_LABELS: Record<Schemas["CheckMethod"], string> = {
  gps: "Location",
  qr: "QR code",
  manual: "Manual",
};

function Evidence({
  visit,
  direction,
}: {
  visit: VisitRecord;
  direction: keyof typeof DIRECTIONS;
}) {
  const { formatRecentTime, getLocalDate } = useTimeFormat();
  const formatVisitTime = (instant: string | null) =>
    instant && formatRecentTime(instant, getLocalDate(visit.planned_start));
  const formatMetres = (metres: number | null) =>
    metres === null ? null : `${Math.round(metres).toLocaleString("en-GB")} m`;
  const { label, icon } = DIRECTIONS[direction];
  const time = formatVisitTime(visit[`${direction}_at`]);
  const method = visit[`${direction}_method`];
  const lat = visit[`${direction}_lat`];
  const lng = visit[`${direction}_lng`];
  const details = {
    Method: method ? METHOD_LABELS[method] : time && "Late entry",
    Reason: visit[`${direction}_reason`],
    "From home": formatMetres(visit[`${direction}_distance_m`]),
    "Accurate to": formatMetres(visit[`${direction}_accuracy_m`]),
    Position: lat !== null && lng !== null && `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    "Phone's clock": formatVisitTime(visit[`${direction}_device_at`]),
    Received: formatVisitTime(visit[`${direction}_recorded_at`]),
  };

  return (
    <div role="group" aria-label={label} className="flex min-w-0 flex-col items-start gap-2.5">
      <div className="flex items-center gap-3">
        <IconTile icon={icon} tone={time ? "success" : "muted"} />
        <div>
          <p className="text-caption text-muted">{label}</p>
          <p className="text-body font-semibold">
            {time ?? (visit.status === "in_progress" ? "Not yet" : "Time not known")}
          </p>
        </div>
      </div>
      <dl className="w-full space-y-1 text-label empty:hidden">
        {Object.entries(details)
          .filter(([, value]) => value)
          .map(([term, value]) => (
            <div key={term} className="flex gap-2">
              <dt className="w-24 shrink-0 text-muted">{term}</dt>
              <dd className="min-w-0">{value}</dd>
            </div>
          ))}
      </dl>
      {visit[`${direction}_time_marks`]?.map((mark) => (
        <Chip key={mark} {...TIME_MARK_CHIPS[mark]} />
      ))}
    </div>
  );
}

function formatElapsedTime(start: string, end: string): string {
  return formatDuration(Math.max(0, Math.round((Date.parse(end) - Date.parse(start)) / 60_000)));
}

export function AttendanceSection({ visit }: { visit: VisitRecord }) {
  const { check_in_at, check_out_at, planned_start, planned_end } = visit;
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <Section
      title="Attendance"
      description={
        check_in_at &&
        check_out_at &&
        `Stayed ${formatElapsedTime(check_in_at, check_out_at)}, planned ${formatElapsedTime(planned_start, planned_end)}`
      }
      actions={
        visit.status === "completed" && (
          <Button variant="ghost" size="small" onClick={() => setIsCorrecting(true)}>
            Correct times
          </Button>
        )
      }
    >
      <div className="grid gap-6 sm:grid-cols-2">
        <Evidence visit={visit} direction="check_in" />
        <Evidence visit={visit} direction="check_out" />
      </div>
      {isCorrecting && <CorrectTimesDialog visit={visit} onClose={() => setIsCorrecting(false)} />}
    </Section>
  );
}
