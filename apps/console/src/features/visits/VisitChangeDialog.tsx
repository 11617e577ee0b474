import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { useQuery } from "@tanstack/react-query";
import type { FieldValues } from "react-hook-form";

import { api } from "@/api/client";
import { FormDialog, type FormDialogProps } from "@/components/form";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { TimeFormat } from "@/lib/time-format";

import type { ProposedVisit } from "./queries";

function listWarnings(preview: Schemas["ChangePreview"], timeFormat: TimeFormat): string[] {
  const { formatTime, formatTimeRange, formatLastSync } = timeFormat;
  const describeSlot = (slot: Schemas["VisitSlot"]) =>
    `${slot.service_user_name} (${formatTimeRange(slot.planned_start, slot.planned_end)})`;
  return [
    ...preview.unallocated_doses.map(
      (dose) =>
        `${dose.name}, due at ${formatTime(dose.due_at)} for ${dose.service_user_name}, would have no visit.`,
    ),
    ...preview.unsynced_workers.map(
      (worker) =>
        `${worker.full_name}'s phone may not hear of this. ${formatLastSync(worker.last_synced_at)}. Ring them${worker.phone ? ` on ${worker.phone}` : ""}.`,
    ),
    ...preview.overlaps.map(
      (overlap) =>
        `${overlap.worker_name} would have an overlap: ${describeSlot(overlap.visit)} and ${describeSlot(overlap.other_visit)}.`,
    ),
  ];
}

/** A FormDialog that shows the consequences of `proposals`, and cannot save until it has checked. */
export function VisitChangeDialog<Input extends FieldValues, Output, Result>({
  proposals,
  ...props
}: FormDialogProps<Input, Output, Result> & { proposals: ProposedVisit[] }) {
  const timeFormat = useTimeFormat();
  const {
    data: preview,
    isLoading,
    isError,
  } = useQuery({
    queryKey: ["change-preview", proposals],
    queryFn: () =>
      unwrapResponse(api.POST("/admin/daily-schedule/preview", { body: { visits: proposals } })),
    enabled: proposals.length > 0,
    // A refetch after saving would report that a new visit overlaps itself.
    staleTime: "static",
    gcTime: 0,
  });
  const warnings = preview ? listWarnings(preview, timeFormat) : [];
  if (isError)
    warnings.push(
      "We couldn't check for overlaps, doses left with no visit or phones out of signal.",
    );

  const notice = warnings.length > 0 && (
    <Notice role="alert" tone="warning" title="Before you save">
      <ul tabIndex={0} className="mt-1 max-h-[22dvh] list-disc space-y-1 overflow-y-auto pl-5">
        {warnings.map((warning, index) => (
          <li key={index}>{warning}</li>
        ))}
      </ul>
    </Notice>
  );
  return (
    <FormDialog {...props} notice={notice} isSubmitDisabled={isLoading || props.isSubmitDisabled} />
  );
}
