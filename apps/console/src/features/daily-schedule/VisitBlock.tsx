import { abbreviateName } from "@homeround/formatting";
import { clsx } from "clsx";
import type { DragEventHandler } from "react";
import { Edit3 } from "react-feather";
import { Link, type To } from "react-router";

import { TONE_CLASSES } from "@/components/ui";
import { getDisplayStatus, VISIT_CHIPS } from "@/features/visits/status";
import type { TimeFormat } from "@/lib/time-format";

import type { ScheduleVisit } from "./queries";
import { convertToOffset, getDrawnInterval, type TimeAxis } from "./time-axis";

const BLOCK_GAP = 2;

interface VisitBlockProps {
  visit: ScheduleVisit;
  axis: TimeAxis;
  timeFormat: TimeFormat;
  to: To;
  onDragStart: DragEventHandler;
}

export function VisitBlock({ visit, axis, timeFormat, to, onDragStart }: VisitBlockProps) {
  const status = getDisplayStatus(visit, timeFormat.nowMs);
  const chip = VISIT_CHIPS[status];
  const { startMs, endMs } = getDrawnInterval(visit, axis);
  const left = convertToOffset(axis, startMs);
  const timeRange = timeFormat.formatTimeRange(visit.planned_start, visit.planned_end);
  const label = `${visit.service_user_name}, ${timeRange}, ${chip.label}${visit.is_late_entry ? ", late entry" : ""}`;

  return (
    <Link
      to={to}
      aria-label={label}
      title={label}
      draggable={visit.status === "scheduled"}
      onDragStart={onDragStart}
      style={{ left, width: convertToOffset(axis, endMs) - left - BLOCK_GAP }}
      className={clsx(
        "absolute inset-y-2 flex scroll-ml-64 select-none items-center overflow-clip rounded-[10px] px-1.5 text-micro ring-inset ring-current hover:ring-1 active:opacity-70",
        status === "unassigned"
          ? "border border-dashed border-danger bg-surface text-danger"
          : TONE_CLASSES[chip.tone],
      )}
    >
      {/* Sticky, so that a long visit keeps its label in view. */}
      <span className="left-[254px] flex min-w-0 flex-col sm:sticky">
        <span className={clsx("truncate font-semibold", status === "cancelled" && "line-through")}>
          {abbreviateName(visit.service_user_name)}
        </span>
        {/* What does not fit wraps out of sight, so a time is never shown cut short. */}
        <span className="flex h-4 flex-wrap items-center gap-x-1 overflow-hidden">
          <chip.icon aria-hidden size={12} strokeWidth={2.5} className="h-4 shrink-0" />
          {visit.is_late_entry && <Edit3 aria-hidden size={12} strokeWidth={2.5} />}
          {timeFormat.formatTime(visit.planned_start)}
        </span>
      </span>
    </Link>
  );
}
