import { useVirtualizer } from "@tanstack/react-virtual";
import { memo, useLayoutEffect, useRef, useState } from "react";

import { useTimeFormat } from "@/hooks/useTimeFormat";

import type { TimelineRow } from "./rows";
import { convertToOffset, findScrollTargetMs, type TimeAxis } from "./time-axis";
import type { DialogRequest } from "./TimelineDialog";
import { LANE_HEIGHT, ROW_HEADER_WIDTH, TimelineLane } from "./TimelineLane";
import { useVisitDrag } from "./useVisitDrag";

const HOUR_HEADER_HEIGHT = 36;

interface TimelineProps {
  rows: TimelineRow[];
  axis: TimeAxis;
  /** A new value scrolls to the visits nearest the current time. Live updates never scroll. */
  scrollKey: string;
  onOpenDialog: (request: DialogRequest) => void;
}

/** Workers against time. Only the rows in view are rendered. */
export const Timeline = memo(function Timeline({
  rows,
  axis,
  scrollKey,
  onOpenDialog,
}: TimelineProps) {
  const timeFormat = useTimeFormat();
  const { nowMs } = timeFormat;
  const drag = useVisitDrag(axis, timeFormat, onOpenDialog);
  const scrollRef = useRef<HTMLDivElement>(null);
  const appliedScrollKey = useRef<string>(null);
  const [firstVisibleHourIndex, setFirstVisibleHourIndex] = useState(0);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => LANE_HEIGHT,
    overscan: 2,
  });

  useLayoutEffect(() => {
    const element = scrollRef.current;
    if (!element || appliedScrollKey.current === scrollKey) return;
    appliedScrollKey.current = scrollKey;
    element.scrollTop = 0;
    const targetMs = findScrollTargetMs(
      rows.flatMap((row) => row.visits),
      axis,
      nowMs,
    );
    element.scrollLeft =
      convertToOffset(axis, targetMs) - (element.clientWidth - ROW_HEADER_WIDTH) * 0.4;
  }, [rows, axis, nowMs, scrollKey]);

  return (
    <div
      ref={scrollRef}
      role="region"
      aria-label="Timeline"
      tabIndex={0}
      onScroll={({ currentTarget }) =>
        setFirstVisibleHourIndex(Math.floor(currentTarget.scrollLeft / axis.hourWidth))
      }
      style={{ scrollPaddingTop: HOUR_HEADER_HEIGHT }}
      className="absolute inset-0 isolate overflow-auto focus-visible:-outline-offset-2"
    >
      <div
        style={{ width: ROW_HEADER_WIDTH + convertToOffset(axis, axis.endMs) }}
        className="flex min-h-full flex-col"
      >
        <div
          aria-hidden
          style={{ height: HOUR_HEADER_HEIGHT }}
          className="sticky top-0 z-20 flex border-b border-border bg-surface text-caption text-muted"
        >
          <div
            style={{ width: ROW_HEADER_WIDTH }}
            className="left-0 flex items-center border-r border-border bg-surface pl-4 sm:sticky"
          >
            Worker
          </div>
          {axis.hourLabels.map((label, index) => (
            <div
              key={index}
              style={{ width: axis.hourWidth }}
              className="flex items-center border-r border-border/60 pl-2 tabular-nums"
            >
              {label}
            </div>
          ))}
        </div>
        <div style={{ minHeight: virtualizer.getTotalSize() }} className="relative flex flex-1">
          <div
            style={{ width: ROW_HEADER_WIDTH }}
            className="left-0 z-[1] border-r border-border bg-surface sm:sticky"
          />
          {axis.hourLabels.map((_, index) => (
            <div
              key={index}
              style={{ width: axis.hourWidth }}
              className="border-r border-border/60"
            />
          ))}
          {axis.startMs <= nowMs && nowMs < axis.endMs && (
            <div
              style={{ left: ROW_HEADER_WIDTH + convertToOffset(axis, nowMs) - 1 }}
              className="absolute inset-y-0 w-0.5 bg-primary/70"
            />
          )}
          <div className="absolute inset-0 z-10">
            {virtualizer.getVirtualItems().map(({ index, start }) => {
              const row = rows[index];
              return (
                row && (
                  <TimelineLane
                    key={row.key}
                    row={row}
                    top={start}
                    axis={axis}
                    firstVisibleHourIndex={firstVisibleHourIndex}
                    timeFormat={timeFormat}
                    drag={drag}
                    onOpenDialog={onOpenDialog}
                  />
                )
              );
            })}
          </div>
        </div>
      </div>
    </div>
  );
});
