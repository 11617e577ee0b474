import type { Schemas } from "@homeround/api-client";
import { useState } from "react";
import { Check, X } from "react-feather";

import { Button, Chip, Section } from "@/components/ui";
import { LateEntryNotice } from "@/features/late-entries/LateEntryNotice";
import type { VisitRecord } from "@/features/visits/queries";

import { Attribution } from "./Attribution";
import { CorrectTaskDialog } from "./correction-dialogs";
import { UnrecordedChip } from "./MedicationsSection";

const TASK_CHIPS = {
  done: { label: "Done", icon: Check, tone: "success" },
  not_done: { label: "Not done", icon: X, tone: "warning" },
} as const;

export function TasksSection({ visit }: { visit: VisitRecord }) {
  const [correctedTask, setCorrectedTask] = useState<Schemas["TaskResponse"] | null>(null);
  return (
    <Section title="Tasks" description={visit.tasks.length === 0 && "None for this visit."}>
      <ul className="divide-y divide-border empty:hidden">
        {visit.tasks.map((task) => (
          <li key={task.id} className="flex flex-col gap-2 py-3 first:pt-0 last:pb-0">
            <div className="flex flex-wrap items-center gap-2">
              <div className="min-w-0 flex-1 basis-40">
                <p className="font-semibold">{task.title}</p>
                {task.reason && <p className="whitespace-pre-line">{task.reason}</p>}
                {task.completed_at && (
                  <Attribution occurredAt={task.completed_at} recordedAt={task.recorded_at} />
                )}
              </div>
              {task.status === "open" ? (
                <UnrecordedChip visit={visit} />
              ) : (
                <Chip {...TASK_CHIPS[task.status]} />
              )}
              {visit.status === "completed" && task.status !== "open" && (
                <Button
                  variant="ghost"
                  size="small"
                  aria-label={`Correct ${task.title}`}
                  onClick={() => setCorrectedTask(task)}
                >
                  Correct
                </Button>
              )}
            </div>
            <LateEntryNotice mark={task.late_entry} />
          </li>
        ))}
      </ul>
      {correctedTask && (
        <CorrectTaskDialog
          visit={visit}
          task={correctedTask}
          onClose={() => setCorrectedTask(null)}
        />
      )}
    </Section>
  );
}
