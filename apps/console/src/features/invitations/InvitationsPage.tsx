import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Check, Printer } from "react-feather";

import { EmptyState, Page, QueryContent } from "@/components/page";
import { Button } from "@/components/ui";
import { workersQuery } from "@/features/workers/queries";

import { InvitationCards } from "./InvitationCards";
import { InviteeSelection } from "./InviteeSelection";
import { type Invitation, isInvitable } from "./queries";

export default function InvitationsPage() {
  const query = useQuery({ ...workersQuery, select: (workers) => workers.filter(isInvitable) });
  const [invitations, setInvitations] = useState<Invitation[]>([]);
  const hasInvitations = invitations.length > 0;
  return (
    <Page
      title="Invite workers"
      backLink={{ to: "/workers", label: "Back to workers" }}
      actions={
        hasInvitations && (
          <Button icon={Printer} onClick={() => window.print()}>
            Print invitations
          </Button>
        )
      }
    >
      {hasInvitations ? (
        <InvitationCards invitations={invitations} />
      ) : (
        <QueryContent query={query}>
          {(workers) =>
            workers.length > 0 ? (
              <InviteeSelection workers={workers} onInvited={setInvitations} />
            ) : (
              <EmptyState
                icon={Check}
                tone="success"
                title="Everyone has a password"
                message="Workers you import will be listed here until they choose theirs."
              />
            )
          }
        </QueryContent>
      )}
    </Page>
  );
}
