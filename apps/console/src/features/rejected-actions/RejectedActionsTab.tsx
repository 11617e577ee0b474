import { joinDetails } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Check } from "react-feather";

import { EmptyState, QueryContent } from "@/components/page";
import { Button, ButtonLink, Notice, Section } from "@/components/ui";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { ActionList } from "./ActionList";
import { AcceptActionsDialog, DismissActionsDialog } from "./decision-dialogs";
import { describeRejection } from "./descriptions";
import { type ActionGroup, rejectedActionGroupsQuery } from "./queries";

interface ActionGroupCardProps {
  group: ActionGroup;
  onAccept: () => void;
  onDismiss: () => void;
}

function ActionGroupCard({ group, onAccept, onDismiss }: ActionGroupCardProps) {
  const { formatDateTime } = useTimeFormat();
  const getVisitLink = useVisitLink();
  const [{ service_user_name, planned_start, worker_name, visit_id }] = group;
  return (
    <Section
      title={service_user_name ?? "Unknown visit"}
      description={joinDetails(
        planned_start && formatDateTime(planned_start),
        `From ${worker_name}'s phone`,
      )}
      actions={
        <>
          {visit_id && (
            <ButtonLink to={getVisitLink(visit_id)} variant="ghost" size="small">
              Open visit
            </ButtonLink>
          )}
          <Button variant="outline" size="small" onClick={onDismiss}>
            Dismiss
          </Button>
          {group.some((action) => action.can_accept) && (
            <Button size="small" onClick={onAccept}>
              Accept
            </Button>
          )}
        </>
      }
    >
      <Notice tone="warning" title="Not in the record yet">
        {describeRejection(group)}
      </Notice>
      <ActionList actions={group} />
    </Section>
  );
}

export function RejectedActionsTab() {
  const query = useQuery(rejectedActionGroupsQuery);
  const [acceptedGroup, setAcceptedGroup] = useState<ActionGroup | null>(null);
  const [dismissedGroup, setDismissedGroup] = useState<ActionGroup | null>(null);
  return (
    <div className="flex flex-col gap-3">
      <QueryContent query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState
              icon={Check}
              tone="success"
              title="No rejected entries"
              message="If a phone sends something that no longer fits its visit, it waits here for you to accept or dismiss."
            />
          ) : (
            groups.map((group) => (
              <ActionGroupCard
                key={group[0].id}
                group={group}
                onAccept={() => setAcceptedGroup(group)}
                onDismiss={() => setDismissedGroup(group)}
              />
            ))
          )
        }
      </QueryContent>
      {acceptedGroup && (
        <AcceptActionsDialog group={acceptedGroup} onClose={() => setAcceptedGroup(null)} />
      )}
      {dismissedGroup && (
        <DismissActionsDialog group={dismissedGroup} onClose={() => setDismissedGroup(null)} />
      )}
    </div>
  );
}
