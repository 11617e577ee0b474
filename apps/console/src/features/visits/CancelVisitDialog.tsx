import { unwrapResponse } from "@homeround/api-client";
import { z } from "zod";

import { api } from "@/api/client";
import { reasonSchema, TextAreaField, useZodForm } from "@/components/form";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { ChangeDialog } from "./ChangeDialog";
import { createProposal, createVisitPreviewRequest, type VisitRecord } from "./queries";

const cancellationSchema = z.object({ reason: reasonSchema, expected_version: z.number() });

export function CancelVisitDialog({ visit, onClose }: { visit: VisitRecord; onClose: () => void }) {
  const { formatDateTime } = useTimeFormat();
  const form = useZodForm(cancellationSchema, { reason: "", expected_version: visit.version });
  const params = { path: { visit_id: visit.id } };
  return (
    <ChangeDialog
      title={`Cancel ${visit.service_user.full_name}'s visit?`}
      description={`${formatDateTime(visit.planned_start)}. This can't be undone.`}
      submitLabel="Cancel visit"
      cancelLabel="Keep visit"
      successMessage="Visit cancelled"
      isDestructive
      form={form}
      previewRequest={createVisitPreviewRequest([createProposal(visit, { is_cancelled: true })])}
      save={(body) => unwrapResponse(api.POST("/admin/visits/{visit_id}/cancel", { params, body }))}
      onClose={onClose}
    >
      {visit.status === "in_progress" && (
        <Notice tone="danger" title={`${visit.worker?.full_name} has already checked in`}>
          Cancelling stops them recording anything more. If care was given, use Close visit instead.
        </Notice>
      )}
      <TextAreaField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The worker sees this."
      />
    </ChangeDialog>
  );
}
