import { unwrapResponse } from "@homeround/api-client";
import { joinDetails } from "@homeround/formatting";

import { api } from "@/api/client";
import { ReasonDialog } from "@/components/form";
import { Notice } from "@/components/ui";

import { CAUSE_APPEARANCES } from "./causes";
import type { FollowUp } from "./queries";

export function ResolveFollowUpDialog({
  followUp,
  onClose,
}: {
  followUp: FollowUp;
  onClose: () => void;
}) {
  function resolveFollowUp(note: string) {
    const params = { path: { follow_up_id: followUp.id } };
    const body = { note, expected_version: followUp.version };
    return unwrapResponse(api.POST("/admin/follow-ups/{follow_up_id}/resolve", { params, body }));
  }

  return (
    <ReasonDialog
      title="Resolve follow-up"
      label="What was done"
      hint="This stays on the record. If a worker raised it, they are sent your note."
      submitLabel="Resolve"
      successMessage="Follow-up resolved"
      save={resolveFollowUp}
      onClose={onClose}
    >
      <Notice
        tone="muted"
        icon={CAUSE_APPEARANCES[followUp.cause].icon}
        title={joinDetails(followUp.title, followUp.service_user_name)}
      >
        <p className="whitespace-pre-line">{followUp.summary}</p>
      </Notice>
    </ReasonDialog>
  );
}
