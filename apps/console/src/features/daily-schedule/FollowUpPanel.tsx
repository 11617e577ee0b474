import { useInfiniteQuery } from "@tanstack/react-query";
import { memo } from "react";
import { Check } from "react-feather";
import { Link } from "react-router";

import { ListSkeleton, QueryContent } from "@/components/page";
import { Card, IconTile } from "@/components/ui";
import { FollowUpList } from "@/features/follow-ups/FollowUpList";
import { openFollowUpsQuery } from "@/features/follow-ups/queries";

const MAX_FOLLOW_UP_COUNT = 10;

export const FollowUpPanel = memo(function FollowUpPanel() {
  const query = useInfiniteQuery(openFollowUpsQuery);
  return (
    <section aria-label="Needs attention" className="relative max-xl:hidden">
      <div className="absolute inset-0 flex flex-col gap-2">
        <div className="flex items-baseline justify-between px-1">
          <h2 className="text-body font-semibold">Needs attention</h2>
          <Link to="/needs-attention" className="text-link text-label">
            See all
          </Link>
        </div>
        <div className="relative overflow-y-auto">
          <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
            {(followUps) => (
              <FollowUpList
                followUps={followUps.slice(0, MAX_FOLLOW_UP_COUNT)}
                isCompact
                emptyState={
                  <Card className="flex items-center gap-3 p-4">
                    <IconTile icon={Check} tone="success" />
                    <p className="font-semibold">No open follow-ups</p>
                  </Card>
                }
              />
            )}
          </QueryContent>
        </div>
      </div>
    </section>
  );
});
