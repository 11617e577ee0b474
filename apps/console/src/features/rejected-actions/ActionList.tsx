import { useTimeFormat } from "@/hooks/useTimeFormat";

import { getActionDetails, getActionTitle } from "./descriptions";
import type { RejectedAction } from "./queries";

export function ActionList({ actions }: { actions: RejectedAction[] }) {
  const timeFormat = useTimeFormat();
  return (
    <ol className="divide-y divide-border rounded-control border border-border">
      {actions.map((action) => (
        <li key={action.id} className="flex items-baseline gap-4 px-4 py-2.5">
          <span className="shrink-0 text-label tabular-nums text-muted">
            {timeFormat.formatRecentTime(action.occurred_at)}
          </span>
          <div className="min-w-0">
            <p className="font-semibold">{getActionTitle(action)}</p>
            <p className="whitespace-pre-line text-label">{getActionDetails(action, timeFormat)}</p>
            {!action.can_accept && (
              <p className="text-label text-danger">
                This one is incomplete. Add it as a late entry if it is needed, then dismiss it.
              </p>
            )}
          </div>
        </li>
      ))}
    </ol>
  );
}
