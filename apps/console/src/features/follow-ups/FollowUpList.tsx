import { type ReactNode, useState } from "react";

import { EditVisitDialog } from "@/features/visits/EditVisitDialog";
import { VisitLoader } from "@/features/visits/VisitLoader";

import { FollowUpCard } from "./FollowUpCard";
import type { FollowUp } from "./queries";
import { ResolveFollowUpDialog } from "./ResolveFollowUpDialog";

interface FollowUpListProps {
  followUps: FollowUp[];
  isCompact?: boolean;
  emptyState?: ReactNode;
}

/** Owns the dialogs, so that a live update which removes a card does not discard typed text. */
export function FollowUpList({ followUps, isCompact, emptyState }: FollowUpListProps) {
  const [resolvingFollowUp, setResolvingFollowUp] = useState<FollowUp | null>(null);
  const [editedVisitId, setEditedVisitId] = useState<string | null>(null);
  const closeEditDialog = () => setEditedVisitId(null);

  return (
    <>
      {followUps.length === 0 ? (
        emptyState
      ) : (
        <div className="flex flex-col gap-3">
          {followUps.map((followUp) => (
            <FollowUpCard
              key={followUp.id}
              followUp={followUp}
              isCompact={isCompact}
              onResolve={() => setResolvingFollowUp(followUp)}
              onReassign={() => setEditedVisitId(followUp.visit_id)}
            />
          ))}
        </div>
      )}
      {resolvingFollowUp && (
        <ResolveFollowUpDialog
          followUp={resolvingFollowUp}
          onClose={() => setResolvingFollowUp(null)}
        />
      )}
      {editedVisitId && (
        <VisitLoader visitId={editedVisitId} onClose={closeEditDialog}>
          {(visit) => <EditVisitDialog visit={visit} onClose={closeEditDialog} />}
        </VisitLoader>
      )}
    </>
  );
}
