import { formatDuration, formatWeekdays, joinDetails } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { CheckSquare, Package, Slash, User, UserX } from "react-feather";

import { Chip, Section } from "@/components/ui";
import { workersQuery } from "@/features/workers/queries";

import type { Schedule } from "./queries";

function WorkerChip({ workerId }: { workerId: string | null }) {
  const { data: workers } = useQuery(workersQuery);
  if (!workerId) return <Chip label="No usual worker" icon={UserX} tone="warning" />;
  return (
    <Chip
      label={workers?.find(({ id }) => id === workerId)?.full_name ?? "Assigned"}
      icon={User}
      tone="primary"
    />
  );
}

export function ScheduleCard({ schedule, actions }: { schedule: Schedule; actions: ReactNode }) {
  return (
    <Section
      title={schedule.description}
      description={joinDetails(
        formatWeekdays(schedule.days_of_week),
        schedule.start_time,
        formatDuration(schedule.duration_min),
      )}
      actions={actions}
    >
      <div className="flex flex-wrap gap-2">
        {schedule.active ? (
          <WorkerChip workerId={schedule.default_worker_id} />
        ) : (
          <Chip label="Stopped" icon={Slash} tone="muted" />
        )}
        {schedule.is_primary_medication_visit && (
          <Chip label="Gives the medicines" icon={Package} tone="muted" />
        )}
      </div>
      {schedule.task_titles.length > 0 && (
        <ul aria-label="Tasks" className="space-y-1.5">
          {schedule.task_titles.map((title, index) => (
            <li key={index} className="flex gap-2">
              <CheckSquare aria-hidden size={16} className="mt-[3px] shrink-0 text-muted" />
              <span className="min-w-0">{title}</span>
            </li>
          ))}
        </ul>
      )}
      {schedule.notes && (
        <p className="whitespace-pre-line text-label text-muted">{schedule.notes}</p>
      )}
    </Section>
  );
}
