import { matchesSearch, joinDetails } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ChevronRight, Plus, Search } from "react-feather";

import { EmptyState, QueryContent } from "@/components/page";
import {
  Button,
  Chip,
  DateInput,
  Dialog,
  DialogBody,
  DialogFooter,
  SearchInput,
} from "@/components/ui";
import {
  createDailyScheduleQuery,
  type DailySchedule,
  type ScheduleVisit,
} from "@/features/daily-schedule/queries";
import { getVisitChip } from "@/features/visits/status";
import { useTimeFormat } from "@/hooks/useTimeFormat";

const MAX_RESULT_COUNT = 50;

interface SelectionProps {
  isEligible: (visit: ScheduleVisit) => boolean;
  onSelect: (visitId: string) => void;
}

function VisitResults({
  schedule,
  search,
  isEligible,
  onSelect,
}: SelectionProps & { schedule: DailySchedule; search: string }) {
  const { nowMs, formatTimeRange } = useTimeFormat();
  const workerNames = new Map<string | null, string>(
    schedule.workers.map((worker) => [worker.id, worker.full_name]),
  );
  const results = schedule.visits
    .filter(isEligible)
    .map((visit) => ({ visit, workerName: workerNames.get(visit.worker_id) ?? "Unassigned" }))
    .filter(({ visit, workerName }) =>
      matchesSearch(`${visit.service_user_name} ${workerName}`, search),
    );

  if (results.length === 0)
    return (
      <EmptyState
        icon={Search}
        title="No visits to choose from"
        message="Check the date and the name."
      />
    );
  return (
    <>
      <ul className="-mx-3">
        {results.slice(0, MAX_RESULT_COUNT).map(({ visit, workerName }) => (
          <li key={visit.id}>
            <button
              type="button"
              onClick={() => onSelect(visit.id)}
              className="flex w-full items-center gap-3 rounded-control px-3 py-2.5 text-left hover:bg-muted-tint active:opacity-70"
            >
              <span className="min-w-0 flex-1">
                <span className="block font-semibold">{visit.service_user_name}</span>
                <span className="block text-label text-muted">
                  {joinDetails(formatTimeRange(visit.planned_start, visit.planned_end), workerName)}
                </span>
              </span>
              <Chip {...getVisitChip(visit, nowMs)} />
              <ChevronRight aria-hidden size={20} className="shrink-0 text-muted" />
            </button>
          </li>
        ))}
      </ul>
      {results.length > MAX_RESULT_COUNT && (
        <p className="text-center text-label text-muted">
          These are the first {MAX_RESULT_COUNT}. Search by name to find the others.
        </p>
      )}
    </>
  );
}

interface VisitPickerDialogProps extends SelectionProps {
  title: string;
  onAddVisit?: (date: string) => void;
  onClose: () => void;
}

export function VisitPickerDialog({
  title,
  onAddVisit,
  onClose,
  ...selectionProps
}: VisitPickerDialogProps) {
  const { today, formatLongDate } = useTimeFormat();
  const [date, setDate] = useState(today);
  const [search, setSearch] = useState("");
  const query = useQuery(createDailyScheduleQuery(date));
  return (
    <Dialog title={title} description={formatLongDate(date)} variant="drawer" onClose={onClose}>
      <DialogBody>
        <div className="flex flex-wrap gap-3">
          <DateInput label="Date of the visit" value={date} onChange={setDate} />
          <SearchInput
            label="Find a service user or worker"
            value={search}
            onChange={setSearch}
            className="flex-1 basis-56"
          />
        </div>
        <QueryContent query={query}>
          {(schedule) => <VisitResults schedule={schedule} search={search} {...selectionProps} />}
        </QueryContent>
      </DialogBody>
      <DialogFooter>
        {onAddVisit && (
          <Button variant="secondary" icon={Plus} onClick={() => onAddVisit(date)}>
            The visit isn't listed
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
}
