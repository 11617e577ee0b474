import { clsx } from "clsx";
import { memo } from "react";

import { useVisitLink } from "@/features/visits/useVisitLink";
import type { TimeFormat } from "@/lib/time-format";

import { RowHeader } from "./RowHeader";
import type { TimelineRow } from "./rows";
import { overlapsHour, type TimeAxis } from "./time-axis";
import type { DialogRequest } from "./TimelineDialog";
import type { VisitDrag } from "./useVisitDrag";
import { VisitBlock } from "./VisitBlock";

export const LANE_HEIGHT = 65;
export const ROW_HEADER_WIDTH = 248;

interface TimelineLaneProps {
  row: TimelineRow;
  top: number;
  axis: TimeAxis;
  firstVisibleHourIndex: number;
  timeFormat: TimeFormat;
  drag: VisitDrag;
  onOpenDialog: (request: DialogRequest) => void;
}

/** Memoised, so that scrolling renders only the lanes that come into view. */
export const TimelineLane = memo(function TimelineLane({
  row,
  top,
  axis,
  firstVisibleHourIndex,
  timeFormat,
  drag,
  onOpenDialog,
}: TimelineLaneProps) {
  const getVisitLink = useVisitLink();
  return (
    <div
      role="group"
      aria-label={row.worker?.full_name ?? "Unassigned"}
      onDragOver={(event) => drag.allowDrop(row.worker, event)}
      onDrop={(event) => drag.dropVisit(row.worker, event)}
      onDragEnd={drag.endDrag}
      style={{ top, height: LANE_HEIGHT }}
      className={clsx(
        "absolute inset-x-0 flex border-border",
        row.isFirstLane && top > 0 && "border-t",
      )}
    >
      <div
        style={{ width: ROW_HEADER_WIDTH }}
        className="left-0 z-10 flex items-center border-r border-border bg-surface pl-4 sm:sticky"
      >
        {row.isFirstLane && (
          <RowHeader row={row} timeFormat={timeFormat} onOpenDialog={onOpenDialog} />
        )}
      </div>
      <div className="relative flex-1">
        {row.visits.map((visit) => (
          <VisitBlock
            key={visit.id}
            visit={visit}
            axis={axis}
            timeFormat={timeFormat}
            to={getVisitLink(visit.id)}
            drag={drag}
            hasStickyLabel={overlapsHour(visit, axis, firstVisibleHourIndex)}
          />
        ))}
      </div>
    </div>
  );
});
