import { unwrapResponse } from "@homeround/api-client";

import { api } from "@/api/client";
import { ConfirmDialog, ReasonDialog } from "@/components/form";
import { Notice } from "@/components/ui";
import { formatCount } from "@/lib/text";

import { ActionList } from "./ActionList";
import type { ActionGroup } from "./queries";

interface DecisionDialogProps {
  group: ActionGroup;
  onClose: () => void;
}

export function AcceptActionsDialog({ group, onClose }: DecisionDialogProps) {
  const actions = group.filter((action) => action.can_accept);
  const body = { ids: actions.map((action) => action.id) };
  return (
    <ConfirmDialog
      title={`Accept ${formatCount(actions.length, "entry", "entries")}?`}
      description={`Each goes into the care record under ${group[0].worker_name}'s name, at the time it was made.`}
      submitLabel="Accept into the record"
      successMessage="Accepted into the record"
      save={() => unwrapResponse(api.POST("/admin/rejected-actions/accept", { body }))}
      onClose={onClose}
    >
      <ActionList actions={actions} />
    </ConfirmDialog>
  );
}

export function DismissActionsDialog({ group, onClose }: DecisionDialogProps) {
  const ids = group.map((action) => action.id);
  return (
    <ReasonDialog
      title={`Dismiss ${formatCount(group.length, "entry", "entries")}?`}
      description={`Nothing goes into the care record, and ${group[0].worker_name} is told.`}
      submitLabel="Dismiss"
      successMessage="Dismissed"
      isDestructive
      save={(reason) =>
        unwrapResponse(api.POST("/admin/rejected-actions/dismiss", { body: { ids, reason } }))
      }
      onClose={onClose}
    >
      {group.some((action) => action.payload.outcome === "given") && (
        <Notice tone="danger" title="A medicine was reported given">
          Once you dismiss this, the next worker may give it again.
        </Notice>
      )}
    </ReasonDialog>
  );
}
