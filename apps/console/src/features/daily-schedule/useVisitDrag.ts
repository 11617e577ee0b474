import { type DragEvent, useMemo, useRef } from "react";

import type { TimeFormat } from "@/lib/time-format";

import type { ScheduleVisit, ScheduleWorker } from "./queries";
import { convertToDurationMs, type TimeAxis } from "./time-axis";
import type { DialogRequest } from "./TimelineDialog";

// Coarse enough that a drag to another worker does not move the time by accident.
const DRAG_STEP_MS = 15 * 60_000;

export interface VisitDrag {
  startDrag: (visit: ScheduleVisit, event: DragEvent) => void;
  endDrag: () => void;
  allowDrop: (worker: ScheduleWorker | null, event: DragEvent) => void;
  dropVisit: (worker: ScheduleWorker | null, event: DragEvent) => void;
}

/** A drop saves nothing: it opens the edit dialog with the new worker and time filled in. */
export function useVisitDrag(
  axis: TimeAxis,
  timeFormat: TimeFormat,
  onOpenDialog: (request: DialogRequest) => void,
): VisitDrag {
  const dragRef = useRef<{ visit: ScheduleVisit; pointerOffset: number } | null>(null);

  return useMemo(() => {
    // Measured from the row's left edge, which scrolling during the drag does not affect.
    function getPointerOffset(event: DragEvent): number {
      const row = event.currentTarget.closest("[role=group]");
      return event.clientX - (row?.getBoundingClientRect().left ?? 0);
    }

    return {
      startDrag: (visit, event) => {
        dragRef.current = { visit, pointerOffset: getPointerOffset(event) };
      },
      endDrag: () => {
        dragRef.current = null;
      },
      allowDrop: (worker, event) => {
        if (dragRef.current && worker?.active !== false) event.preventDefault();
      },
      dropVisit: (worker, event) => {
        if (!dragRef.current) return;
        event.preventDefault();
        const { visit, pointerOffset } = dragRef.current;
        const shiftMs = convertToDurationMs(axis, getPointerOffset(event) - pointerOffset);
        const startMs =
          Date.parse(visit.planned_start) + Math.round(shiftMs / DRAG_STEP_MS) * DRAG_STEP_MS;
        const initialValues = {
          worker_id: worker?.id ?? "",
          date: timeFormat.getLocalDate(startMs),
          start_time: timeFormat.formatTime(startMs),
        };
        onOpenDialog({ type: "edit_visit", visitId: visit.id, initialValues });
      },
    };
  }, [axis, timeFormat, onOpenDialog]);
}
