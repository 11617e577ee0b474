import type { Schemas } from "@homeround/api-client";
import { useInfiniteQuery } from "@tanstack/react-query";
import { Check } from "react-feather";

import { EmptyState, LoadMoreButton, QueryContent } from "@/components/page";
import { ButtonLink, Section } from "@/components/ui";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { CallLink } from "@/features/workers/CallLink";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { type Group, groupBy } from "@/lib/group-by";

import { unreadChangesQuery } from "./queries";

function WorkerChanges({ changes }: { changes: Group<Schemas["UnreadChange"]> }) {
  const { formatLastSync, formatRecentTime } = useTimeFormat();
  const getVisitLink = useVisitLink();
  const [{ worker }] = changes;
  return (
    <Section
      title={worker.full_name}
      description={formatLastSync(worker.last_synced_at)}
      actions={<CallLink worker={worker} />}
    >
      <ul>
        {changes.map((change) => (
          <li
            key={change.id}
            className="flex items-center gap-4 border-t border-border py-3 last:pb-0"
          >
            <div className="min-w-0 flex-1">
              <p>
                <span className="mr-1 font-semibold">{change.title}</span>{" "}
                <span className="text-caption text-muted">
                  Sent {formatRecentTime(change.created_at)}
                </span>
              </p>
              <p className="whitespace-pre-line">{change.body}</p>
            </div>
            {change.visit_id && (
              <ButtonLink to={getVisitLink(change.visit_id)} variant="ghost" size="small">
                Open visit
              </ButtonLink>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function UnreadChangesTab() {
  const query = useInfiniteQuery(unreadChangesQuery);
  return (
    <div className="flex flex-col gap-3">
      <QueryContent query={query}>
        {(changes) =>
          changes.length === 0 ? (
            <EmptyState
              icon={Check}
              tone="success"
              title="Everyone is up to date"
              message="A change to a visit or a medicine stays here until the worker has read it."
            />
          ) : (
            [...groupBy(changes, (change) => change.worker_id)].map(([workerId, group]) => (
              <WorkerChanges key={workerId} changes={group} />
            ))
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </div>
  );
}
