import { joinDetails } from "@homeround/formatting";
import { clsx } from "clsx";
import { AlertTriangle, Smartphone } from "react-feather";

import { Button, ButtonLink, CARD_CLASSES, Chip, IconTile, Notice } from "@/components/ui";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { CallLink } from "@/features/workers/CallLink";
import { useSearchParam } from "@/hooks/useSearchParam";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { CAUSE_APPEARANCES } from "./causes";
import type { FollowUp } from "./queries";

interface FollowUpCardProps {
  followUp: FollowUp;
  isCompact?: boolean;
  onResolve: () => void;
  onReassign: () => void;
}

function FollowUpActions({ followUp, onResolve, onReassign }: FollowUpCardProps) {
  const getVisitLink = useVisitLink();
  const [openVisitId] = useSearchParam("visit");
  const visitLink = followUp.visit_id && followUp.visit_id !== openVisitId && (
    <ButtonLink
      to={getVisitLink(followUp.visit_id)}
      variant="ghost"
      size="small"
      aria-label="Open visit"
    >
      Open
    </ButtonLink>
  );

  if (followUp.resolved_at) return visitLink;
  const { cause, visit_status: visitStatus } = followUp;
  // Resolving would hide the warning while nobody is going, so assigning is the main action.
  const needsWorker = cause === "unassigned_visit" && visitStatus === "scheduled";
  const canRearrange =
    visitStatus === "scheduled" || (cause === "missed_visit" && visitStatus === "missed");
  return (
    <>
      {needsWorker && (
        <Button variant="secondary" size="small" onClick={onReassign}>
          Assign
        </Button>
      )}
      {cause === "rejected_actions" ? (
        <ButtonLink to="/needs-attention?tab=rejected" variant="secondary" size="small">
          Review
        </ButtonLink>
      ) : (
        <Button variant={needsWorker ? "ghost" : "secondary"} size="small" onClick={onResolve}>
          Resolve
        </Button>
      )}
      {visitLink}
      {canRearrange && !needsWorker && (
        <Button variant="ghost" size="small" onClick={onReassign}>
          {visitStatus === "missed" ? "Rearrange" : "Reassign"}
        </Button>
      )}
      {cause === "no_access" && followUp.service_user_id && (
        <ButtonLink to={`/service-users/${followUp.service_user_id}`} variant="ghost" size="small">
          Contacts
        </ButtonLink>
      )}
      {(followUp.is_urgent || CAUSE_APPEARANCES[followUp.cause].isLateness) && (
        <CallLink worker={followUp.worker} />
      )}
    </>
  );
}

export function FollowUpCard(props: FollowUpCardProps) {
  const { followUp, isCompact } = props;
  const { worker, service_user_name, resolved_at, resolved_by_name } = followUp;
  const { formatRecentTime, formatLastSync } = useTimeFormat();
  const { icon, tone, isLateness } = CAUSE_APPEARANCES[followUp.cause];
  const unmentionedNames = [service_user_name, worker?.full_name].filter(
    (name) => name && !followUp.summary.includes(name),
  );
  const indentClasses = !isCompact && "sm:pl-14";

  return (
    <article aria-label={followUp.title} className={clsx(CARD_CLASSES, "flex flex-col gap-2 p-4")}>
      <div className="flex items-center gap-3">
        <IconTile icon={icon} tone={resolved_at ? "muted" : tone} />
        <div className="flex min-w-0 flex-1 flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <div className="min-w-0">
            <p className="font-semibold">{followUp.title}</p>
            <p className="text-label text-muted">
              {joinDetails(...unmentionedNames, `Raised ${formatRecentTime(followUp.created_at)}`)}
            </p>
          </div>
          {followUp.is_urgent && !resolved_at && (
            <Chip label="Urgent" icon={AlertTriangle} tone="danger" />
          )}
        </div>
      </div>
      <div className={clsx("flex flex-col gap-2", indentClasses)}>
        <p className={clsx("whitespace-pre-line", isCompact && "line-clamp-4 text-label")}>
          {followUp.summary}
        </p>
        {worker && isLateness && !resolved_at && (
          <p className="flex items-center gap-1.5 text-caption text-muted">
            <Smartphone aria-hidden size={14} />
            {formatLastSync(worker.last_synced_at)}
          </p>
        )}
        {resolved_at && (
          <Notice
            tone="success"
            title={`Resolved ${resolved_by_name ? `by ${resolved_by_name}` : "automatically"}, ${formatRecentTime(resolved_at)}`}
          >
            <p className="whitespace-pre-line">{followUp.resolution_note}</p>
          </Notice>
        )}
      </div>
      <div className={clsx("flex flex-wrap gap-1 empty:hidden", indentClasses)}>
        <FollowUpActions {...props} />
      </div>
    </article>
  );
}
