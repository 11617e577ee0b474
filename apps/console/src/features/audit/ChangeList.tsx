import { useState } from "react";
import { ArrowRight } from "react-feather";

import type { AuditEvent } from "./queries";

const COLLAPSED_CHANGE_COUNT = 3;

type Change = AuditEvent["changes"][number];

function ChangeValue({ old_value, new_value }: Change) {
  if (old_value === null) return new_value;
  return (
    <span className="flex flex-wrap items-start gap-x-2">
      <span className="text-muted">
        <span className="sr-only">was</span> {old_value}
      </span>{" "}
      <span className="flex gap-2 font-semibold">
        <ArrowRight aria-hidden size={14} className="mt-[3px] shrink-0 text-muted" />
        <span className="sr-only">now</span> {new_value}
      </span>
    </span>
  );
}

export function ChangeList({ changes }: { changes: Change[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one change, so it never hides only one.
  const isCollapsible = changes.length > COLLAPSED_CHANGE_COUNT + 1;
  const visibleChanges =
    isCollapsible && !isExpanded ? changes.slice(0, COLLAPSED_CHANGE_COUNT) : changes;

  return (
    <div className="min-w-0 text-label">
      <dl className="space-y-1">
        {visibleChanges.map((change) => (
          <div key={change.label} className="flex gap-3">
            <dt className="w-32 shrink-0 text-muted">{change.label}</dt>
            <dd className="min-w-0 whitespace-pre-line [overflow-wrap:anywhere]">
              <ChangeValue {...change} />
            </dd>
          </div>
        ))}
      </dl>
      {isCollapsible && (
        <button
          type="button"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
          className="text-link mt-0.5 min-h-6 coarse:min-h-touch"
        >
          {isExpanded
            ? "Show less"
            : `Show ${changes.length - COLLAPSED_CHANGE_COUNT} more details`}
        </button>
      )}
    </div>
  );
}
