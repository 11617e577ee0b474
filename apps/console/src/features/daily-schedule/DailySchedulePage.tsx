import { addDays } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Calendar, ChevronLeft, ChevronRight, Plus } from "react-feather";

import { dateSchema } from "@/components/form";
import { EmptyState, ListSkeleton, Page, QueryContent, Skeleton } from "@/components/page";
import { Button, Card, DatePickerButton, IconButton } from "@/components/ui";
import { SetupGate } from "@/features/setup/SetupGate";
import { AddVisitDialog } from "@/features/visits/AddVisitDialog";
import { useSearchParam } from "@/hooks/useSearchParam";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { createDailyScheduleQuery } from "./queries";
import { ScheduleBoard } from "./ScheduleBoard";
import { STATUS_GROUPS } from "./status-groups";
import { SUMMARY_GRID_CLASSES } from "./StatusSummary";
import { useBoardView } from "./useBoardView";

const SKELETON = (
  <div className="space-y-3">
    <div className={SUMMARY_GRID_CLASSES}>
      {STATUS_GROUPS.map(({ label }) => (
        <Card key={label} className="p-3.5">
          <Skeleton className="h-12" />
        </Card>
      ))}
    </div>
    <ListSkeleton rowCount={6} />
  </div>
);

export default function DailySchedulePage() {
  const { today, formatLongDate } = useTimeFormat();
  const [dateParam, setDateParam] = useSearchParam("date");
  const date = dateSchema.safeParse(dateParam).data ?? today;
  const query = useQuery(createDailyScheduleQuery(date));
  const [isAddingVisit, setIsAddingVisit] = useState(false);
  const view = useBoardView();

  // Today has no parameter, so a board left open overnight moves on to the new day.
  const setDate = (nextDate: string) =>
    setDateParam(nextDate === today ? null : nextDate, { replace: true });

  return (
    <Page
      title={formatLongDate(date)}
      isFullSize
      actions={
        <>
          {date !== today && (
            <Button variant="outline" onClick={() => setDate(today)}>
              Today
            </Button>
          )}
          <IconButton
            icon={ChevronLeft}
            label="Previous day"
            onClick={() => setDate(addDays(date, -1))}
          />
          <DatePickerButton label="Go to date" value={date} onChange={setDate} />
          <IconButton
            icon={ChevronRight}
            label="Next day"
            onClick={() => setDate(addDays(date, 1))}
          />
          <Button icon={Plus} onClick={() => setIsAddingVisit(true)}>
            Add visit
          </Button>
        </>
      }
    >
      <SetupGate skeleton={SKELETON}>
        <QueryContent query={query} skeleton={SKELETON}>
          {(schedule) => (
            <ScheduleBoard
              schedule={schedule}
              view={view}
              emptyState={
                <EmptyState
                  icon={Calendar}
                  title="No visits on this day"
                  message="Schedules fill the next 28 days. Use Add visit for a one-off."
                />
              }
            />
          )}
        </QueryContent>
      </SetupGate>
      {isAddingVisit && (
        <AddVisitDialog initialValues={{ date }} onClose={() => setIsAddingVisit(false)} />
      )}
    </Page>
  );
}
