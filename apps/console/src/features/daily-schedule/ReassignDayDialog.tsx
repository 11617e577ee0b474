import { unwrapResponse } from "@homeround/api-client";
import { getFirstName } from "@homeround/formatting";
import { useId, useState } from "react";
import { z } from "zod";

import { api } from "@/api/client";
import { Field, SelectField, useZodForm } from "@/components/form";
import { Button, Dialog, DialogFooter, Select } from "@/components/ui";
import { ChangeDialog } from "@/features/visits/ChangeDialog";
import { createProposal, createVisitPreviewRequest } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { formatCount } from "@/lib/text";

import { listCoverOptions } from "./cover-options";
import type { DailySchedule, ScheduleVisit, ScheduleWorker } from "./queries";

const MAX_ASSIGNMENT_COUNT = 100;
const UNASSIGNED_VALUE = "unassigned";

/** By visit id: a worker's id, UNASSIGNED_VALUE, or the empty string for no change. */
const selectionsSchema = z.record(z.string(), z.string());

function createChoices(schedule: DailySchedule, worker: ScheduleWorker | null) {
  const listOptions = (visits: ScheduleVisit[]) => [
    ...(worker ? [{ value: UNASSIGNED_VALUE, label: "Unassigned" }] : []),
    ...listCoverOptions(schedule, visits),
  ];
  const openVisits = schedule.visits.filter(
    (visit) => visit.worker_id === (worker?.id ?? null) && visit.status === "scheduled",
  );
  const visits = openVisits.slice(0, MAX_ASSIGNMENT_COUNT);
  return {
    openVisitCount: openVisits.length,
    bulkOptions: listOptions(visits),
    rows: visits.map((visit) => ({ visit, options: listOptions([visit]) })),
  };
}

interface ReassignDayDialogProps {
  schedule: DailySchedule;
  /** Null assigns the unassigned visits. */
  worker: ScheduleWorker | null;
  onClose: () => void;
}

export function ReassignDayDialog({ schedule, worker, onClose }: ReassignDayDialogProps) {
  const { formatLongDate, formatTimeRange } = useTimeFormat();
  // The visits and their versions are fixed when the dialog opens.
  const [{ openVisitCount, bulkOptions, rows }] = useState(() => createChoices(schedule, worker));
  const form = useZodForm(
    selectionsSchema,
    Object.fromEntries(rows.map(({ visit }) => [visit.id, ""])),
  );
  const bulkSelectId = useId();

  const selections = form.watch();
  const distinctSelections = [...new Set(Object.values(selections))];
  const changes = rows.flatMap(({ visit }) => {
    const selection = selections[visit.id];
    return selection
      ? [{ visit, worker_id: selection === UNASSIGNED_VALUE ? null : selection }]
      : [];
  });
  const proposals = changes.map(({ visit, worker_id }) => createProposal(visit, { worker_id }));

  function selectForAllVisits(selection: string) {
    rows.forEach(({ visit }) => form.setValue(visit.id, selection, { shouldDirty: true }));
  }

  function reassignVisits() {
    const assignments = changes.map(({ visit, worker_id }) => ({
      visit_id: visit.id,
      worker_id,
      expected_version: visit.version,
    }));
    return unwrapResponse(api.POST("/admin/visits/reassign", { body: { assignments } }));
  }

  if (rows.length === 0) {
    return (
      <Dialog
        title="Nothing to reassign"
        description="Only visits that are still to start can be given to someone else."
        onClose={onClose}
      >
        <DialogFooter>
          <Button onClick={onClose}>OK</Button>
        </DialogFooter>
      </Dialog>
    );
  }
  return (
    <ChangeDialog
      title={worker ? `Reassign ${worker.full_name}'s day` : "Assign visits"}
      description={`${formatLongDate(schedule.date)}: ${formatCount(openVisitCount, "visit")} still to start.${openVisitCount > rows.length ? ` These are the first ${rows.length}.` : ""}`}
      variant="wide"
      submitLabel={`${worker ? "Reassign" : "Assign"} ${changes.length > 0 ? formatCount(changes.length, "visit") : "visits"}`}
      successMessage="Visits reassigned"
      isSubmitDisabled={changes.length === 0}
      form={form}
      previewRequest={proposals.length > 0 ? createVisitPreviewRequest(proposals) : undefined}
      save={reassignVisits}
      onClose={onClose}
    >
      <Field id={bulkSelectId} label="Give them all to" hint="Or share them out below.">
        <Select
          id={bulkSelectId}
          emptyLabel="Choose a worker"
          options={bulkOptions}
          value={distinctSelections.length === 1 ? distinctSelections[0] : ""}
          onChange={(event) => selectForAllVisits(event.target.value)}
        />
      </Field>
      <div className="grid items-end gap-4 border-t border-border pt-4 sm:grid-cols-2">
        {rows.map(({ visit, options }) => (
          <SelectField
            key={visit.id}
            control={form.control}
            name={visit.id}
            label={`${formatTimeRange(visit.planned_start, visit.planned_end)}, ${visit.service_user_name}`}
            emptyLabel={worker ? `Keep with ${getFirstName(worker.full_name)}` : "Leave unassigned"}
            options={options}
          />
        ))}
      </div>
    </ChangeDialog>
  );
}
