import { unwrapResponse } from "@homeround/api-client";
import { useState } from "react";

import { api } from "@/api/client";
import { useZodForm } from "@/components/form";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { ChangeDialog } from "./ChangeDialog";
import {
  createProposal,
  createVisitPreviewRequest,
  type ProposedVisit,
  type VisitRecord,
} from "./queries";
import {
  createPlannedWindow,
  VisitFields,
  type VisitFormValues,
  visitSchema,
  type VisitValues,
} from "./visit-form";

interface EditVisitDialogProps {
  visit: VisitRecord;
  initialValues?: Partial<VisitFormValues>;
  onClose: () => void;
}

function CheckInWindowNotice({ proposal }: { proposal: ProposedVisit }) {
  const { nowMs, formatRecentTime } = useTimeFormat();
  if (Date.parse(proposal.planned_start) >= nowMs) return null;
  const endTime = formatRecentTime(proposal.planned_end);
  return Date.parse(proposal.planned_end) <= nowMs ? (
    <Notice tone="warning" title={`Check-in closed at ${endTime}`}>
      If someone is still going, give the visit a new start time so that they can check in.
    </Notice>
  ) : (
    <Notice tone="primary" title={`Check-in closes at ${endTime}`}>
      If the worker will arrive after that, give the visit a new start time.
    </Notice>
  );
}

export function EditVisitDialog({
  visit: liveVisit,
  initialValues,
  onClose,
}: EditVisitDialogProps) {
  // The edit is based on the version that the form was opened with.
  const [visit] = useState(liveVisit);
  const { getLocalDate, formatTime, formatDateTime, convertToInstant } = useTimeFormat();
  const date = getLocalDate(visit.planned_start);
  const startTime = formatTime(visit.planned_start);
  const durationMinutes = Math.ceil(
    (Date.parse(visit.planned_end) - Date.parse(visit.planned_start)) / 60_000,
  );
  const form = useZodForm(visitSchema, {
    service_user: visit.service_user,
    worker_id: visit.worker_id ?? "",
    date,
    start_time: startTime,
    duration_min: String(durationMinutes),
    task_titles: visit.tasks.map((task) => task.title).join("\n"),
    is_primary_medication_visit: visit.is_primary_medication_visit,
    ...initialValues,
  });
  const validValues = visitSchema.safeParse(form.watch()).data;

  /** Leaves out an unchanged window, since a clock time can stand for two instants. */
  function createChanges(values: VisitValues) {
    const isMoved = values.date !== date || values.start_time !== startTime;
    const plannedStart = isMoved
      ? convertToInstant(values.date, values.start_time)
      : visit.planned_start;
    const isWindowChanged = isMoved || values.duration_min !== durationMinutes;
    return {
      worker_id: values.worker_id,
      ...(isWindowChanged && createPlannedWindow(plannedStart, values.duration_min)),
    };
  }

  function updateVisit(values: VisitValues) {
    const { task_titles, is_primary_medication_visit } = values;
    const body = {
      ...createChanges(values),
      task_titles,
      is_primary_medication_visit,
      expected_version: visit.version,
    };
    return unwrapResponse(
      api.PATCH("/admin/visits/{visit_id}", { params: { path: { visit_id: visit.id } }, body }),
    );
  }

  const proposal = validValues && createProposal(visit, createChanges(validValues));
  return (
    <ChangeDialog
      title={`Change ${visit.service_user.full_name}'s visit`}
      description={`Now ${formatDateTime(visit.planned_start)}, ${visit.worker ? `with ${visit.worker.full_name}` : "unassigned"}.`}
      variant="wide"
      submitLabel="Save changes"
      successMessage="Visit changed"
      form={form}
      previewRequest={proposal && createVisitPreviewRequest([proposal])}
      save={updateVisit}
      onClose={onClose}
    >
      {proposal && !visit.check_in_at && <CheckInWindowNotice proposal={proposal} />}
      <VisitFields
        control={form.control}
        visitId={visit.id}
        isStarted={visit.check_in_at !== null}
      />
    </ChangeDialog>
  );
}
