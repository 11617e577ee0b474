import { unwrapResponse } from "@homeround/api-client";

import { api } from "@/api/client";
import { ConfirmDialog, ReasonDialog } from "@/components/form";
import { Notice } from "@/components/ui";

import { createPathParams, type ServiceUserDialogProps } from "./queries";

export function EndCareDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const params = createPathParams(serviceUser.id);
  return (
    <ReasonDialog
      title={`End care for ${serviceUser.full_name}?`}
      description="For a hospital stay or a holiday, record an absence instead."
      hint="Only the office sees this. Workers are told that care has ended."
      submitLabel="End care"
      successMessage="Care ended"
      isDestructive
      save={(reason) =>
        unwrapResponse(
          api.POST("/admin/service-users/{service_user_id}/end-care", { params, body: { reason } }),
        )
      }
      onClose={onClose}
    >
      <Notice tone="warning">
        Their future visits are cancelled, and all their schedules and medicines stop now. Their
        record is kept.
      </Notice>
    </ReasonDialog>
  );
}

export function ResumeCareDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const params = createPathParams(serviceUser.id);
  return (
    <ConfirmDialog
      title={`Restart care for ${serviceUser.full_name}?`}
      description="Their old schedules and medicines stay stopped, as they may be out of date. Add the current ones next."
      submitLabel="Restart care"
      successMessage="Care restarted"
      save={() =>
        unwrapResponse(
          api.POST("/admin/service-users/{service_user_id}/resume-care", { params, body: {} }),
        )
      }
      onClose={onClose}
    />
  );
}
