import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { Archive, Check } from "react-feather";

import { EmptyState, LoadMoreButton, Page, QueryContent } from "@/components/page";
import { Button, Tabs } from "@/components/ui";
import { rejectedActionGroupsQuery } from "@/features/rejected-actions/queries";
import { RejectedActionsTab } from "@/features/rejected-actions/RejectedActionsTab";
import { SetupGate } from "@/features/setup/SetupGate";
import { useSearchParam } from "@/hooks/useSearchParam";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { FollowUpList } from "./FollowUpList";
import {
  createFollowUpsQuery,
  createUnallocatedDosesQuery,
  openFollowUpCountQuery,
  unreadChangesQuery,
} from "./queries";
import { UnallocatedDosesTab } from "./UnallocatedDosesTab";
import { UnreadChangesTab } from "./UnreadChangesTab";

const EMPTY_STATES = {
  open: (
    <EmptyState
      icon={Check}
      tone="success"
      title="No open follow-ups"
      message="Flagged medicines, concerns and late visits appear here as they happen."
    />
  ),
  resolved: (
    <EmptyState
      icon={Archive}
      title="Nothing resolved yet"
      message="Follow-ups move here, with their note, once they have been dealt with."
    />
  ),
};

function FollowUpsTab() {
  const [statusParam, setStatusParam] = useSearchParam("status");
  const status = statusParam === "resolved" ? "resolved" : "open";
  const query = useInfiniteQuery(createFollowUpsQuery({ status }));
  return (
    <div className="flex flex-col gap-3">
      <div className="-my-1 flex items-center justify-between pl-1">
        <p className="text-label text-muted">
          {status === "open" ? "Open, urgent first" : "Resolved"}
        </p>
        <Button
          variant="ghost"
          size="small"
          onClick={() => setStatusParam(status === "open" ? "resolved" : null)}
        >
          {status === "open" ? "Show resolved" : "Show open"}
        </Button>
      </div>
      <QueryContent query={query}>
        {(followUps) => <FollowUpList followUps={followUps} emptyState={EMPTY_STATES[status]} />}
      </QueryContent>
      <LoadMoreButton query={query} />
    </div>
  );
}

export default function FollowUpsPage() {
  const { today } = useTimeFormat();
  const openCount = useInfiniteQuery(openFollowUpCountQuery).data;
  const rejectedCount = useQuery(rejectedActionGroupsQuery).data?.length;
  const unallocatedCount = useQuery(createUnallocatedDosesQuery(today)).data?.length;
  const unreadCount = useInfiniteQuery(unreadChangesQuery).data?.length;

  return (
    <Page title="Needs attention">
      <SetupGate>
        <Tabs
          label="Lists"
          tabs={[
            {
              value: "open",
              label: "Follow-ups",
              count: openCount,
              content: <FollowUpsTab />,
            },
            {
              value: "rejected",
              label: "Rejected entries",
              count: rejectedCount,
              content: <RejectedActionsTab />,
            },
            {
              value: "doses",
              label: "Doses with no visit",
              count: unallocatedCount,
              content: <UnallocatedDosesTab />,
            },
            {
              value: "unread",
              label: "Unread changes",
              count: unreadCount,
              content: <UnreadChangesTab />,
            },
          ]}
        />
      </SetupGate>
    </Page>
  );
}
