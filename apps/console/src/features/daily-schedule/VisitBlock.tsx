import { abbreviateName, getInitials } from "@homeround/formatting";
import { clsx } from "clsx";
import { memo } from "react";
import { Edit3 } from "react-feather";
import { Link } from "react-router";

import { TONE_CLASSES } from "@/components/ui";
import { getDisplayStatus, VISIT_CHIPS } from "@/features/visits/status";
import type { TimeFormat } from "@/lib/time-format";

import type { ScheduleVisit } from "./queries";
import { convertToOffset, getDrawnInterval, type TimeAxis } from "./time-axis";
import type { VisitDrag } from "./useVisitDrag";

const BLOCK_GAP = 2;
const MIN_NAME_WIDTH = 56;

interface VisitBlockProps {
  visit: ScheduleVisit;
  axis: TimeAxis;
  timeFormat: TimeFormat;
  to: string;
  drag: VisitDrag;
  /** Sticky elements are slow to render, so only blocks near the left edge have one. */
  hasStickyLabel: boolean;
}

/** Memoised, so that a live update renders only the visits that changed. */
export const VisitBlock = memo(function VisitBlock({
  visit,
  axis,
  timeFormat,
  to,
  drag,
  hasStickyLabel,
}: VisitBlockProps) {
  const status = getDisplayStatus(visit, timeFormat.nowMs);
  const chip = VISIT_CHIPS[status];
  const { startMs, endMs } = getDrawnInterval(visit, axis);
  const left = convertToOffset(axis, startMs);
  const width = convertToOffset(axis, endMs) - left - BLOCK_GAP;
  const startTime = timeFormat.formatTime(visit.planned_start);
  const timeRange = `${startTime} to ${timeFormat.formatTime(visit.planned_end)}`;
  const label = `${visit.service_user_name}, ${timeRange}, ${chip.label}${visit.is_late_entry ? ", late entry" : ""}`;

  return (
    <Link
      to={to}
      aria-label={label}
      title={label}
      draggable={visit.status === "scheduled"}
      onDragStart={(event) => drag.startDrag(visit, event)}
      style={{ left, width }}
      className={clsx(
        "absolute inset-y-2 flex scroll-ml-64 select-none items-center overflow-clip rounded-[10px] px-1.5 text-micro ring-inset ring-current hover:ring-1 active:opacity-70",
        status === "unassigned"
          ? "border border-dashed border-danger bg-surface text-danger"
          : TONE_CLASSES[chip.tone],
      )}
    >
      {/* The negative margin keeps the label sticky when the block's visible part is narrower. */}
      <span
        className={clsx(
          "left-[254px] -mr-[100%] flex min-w-0 max-w-full flex-col",
          hasStickyLabel && "sm:sticky",
        )}
      >
        <span className={clsx("truncate font-semibold", status === "cancelled" && "line-through")}>
          {(width < MIN_NAME_WIDTH ? getInitials : abbreviateName)(visit.service_user_name)}
        </span>
        {/* What does not fit wraps out of sight, so a time is never shown cut short. */}
        <span className="flex h-4 flex-wrap items-center gap-x-1 overflow-hidden">
          <chip.icon aria-hidden size={12} strokeWidth={2.5} className="h-4 shrink-0" />
          {visit.is_late_entry && <Edit3 aria-hidden size={12} strokeWidth={2.5} />}
          {startTime}
        </span>
      </span>
    </Link>
  );
});
