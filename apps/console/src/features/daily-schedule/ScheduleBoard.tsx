import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { ZoomIn, ZoomOut } from "react-feather";

import { Button, Card, IconButton, SearchInput } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useOrganisation } from "@/session/current-worker";

import { FollowUpPanel } from "./FollowUpPanel";
import type { DailySchedule } from "./queries";
import { buildTimelineRows } from "./rows";
import { StatusSummary } from "./StatusSummary";
import { createTimeAxis } from "./time-axis";
import { Timeline } from "./Timeline";
import { type DialogRequest, TimelineDialog } from "./TimelineDialog";
import { type BoardView, DEFAULT_FILTERS, HOUR_WIDTH } from "./useBoardView";

export function ScheduleBoard({
  schedule,
  view: { filters, setFilters, hourWidth, setHourWidth },
  emptyState,
}: {
  schedule: DailySchedule;
  view: BoardView;
  emptyState: ReactNode;
}) {
  const { timezone } = useOrganisation();
  const nowMs = useCurrentTime();
  const [dialogRequest, setDialogRequest] = useState<DialogRequest | null>(null);

  const appliedFilters = useDeferredValue(filters);
  const axis = useMemo(
    () => createTimeAxis(schedule.date, timezone, hourWidth),
    [schedule.date, timezone, hourWidth],
  );
  const rows = useMemo(
    () => buildTimelineRows(schedule, appliedFilters, axis, nowMs),
    [schedule, appliedFilters, axis, nowMs],
  );
  const cancelledCount = schedule.visits.filter((visit) => visit.status === "cancelled").length;
  const scrollKey = [
    schedule.date,
    hourWidth,
    appliedFilters.search,
    appliedFilters.statusGroup?.label,
  ].join();

  return (
    <div className="flex flex-1 flex-col gap-3">
      <StatusSummary
        visits={schedule.visits}
        selectedGroup={filters.statusGroup}
        onSelect={(statusGroup) => setFilters({ ...filters, statusGroup })}
      />
      <div className="grid flex-1 grid-cols-1 gap-3 xl:grid-cols-[minmax(0,1fr)_18rem]">
        {schedule.visits.length === 0 ? (
          emptyState
        ) : (
          <Card className="flex min-h-[26rem] flex-col overflow-hidden">
            <div className="flex flex-wrap items-center gap-2 border-b border-border p-3">
              <SearchInput
                label="Find a worker or service user"
                value={filters.search}
                onChange={(search) => setFilters({ ...filters, search })}
                className="mr-auto w-[19rem]"
              />
              {cancelledCount > 0 && (
                <Button
                  variant="ghost"
                  size="small"
                  onClick={() =>
                    setFilters({ ...filters, includesCancelled: !filters.includesCancelled })
                  }
                >
                  {filters.includesCancelled ? "Hide" : "Show"} {cancelledCount} cancelled
                </Button>
              )}
              <IconButton
                icon={ZoomOut}
                label="Zoom out"
                isPlain
                disabled={hourWidth <= HOUR_WIDTH.min}
                onClick={() => setHourWidth(hourWidth - HOUR_WIDTH.step)}
              />
              <IconButton
                icon={ZoomIn}
                label="Zoom in"
                isPlain
                disabled={hourWidth >= HOUR_WIDTH.max}
                onClick={() => setHourWidth(hourWidth + HOUR_WIDTH.step)}
              />
            </div>
            <div className="relative flex flex-1 flex-col items-center justify-center gap-3">
              {rows.length > 0 ? (
                <Timeline
                  scrollKey={scrollKey}
                  rows={rows}
                  axis={axis}
                  onOpenDialog={setDialogRequest}
                />
              ) : (
                <>
                  <p className="text-body font-semibold">No visits match</p>
                  <Button variant="secondary" onClick={() => setFilters(DEFAULT_FILTERS)}>
                    Show all visits
                  </Button>
                </>
              )}
            </div>
          </Card>
        )}
        <FollowUpPanel />
      </div>
      {dialogRequest && (
        <TimelineDialog
          request={dialogRequest}
          schedule={schedule}
          onClose={() => setDialogRequest(null)}
        />
      )}
    </div>
  );
}
