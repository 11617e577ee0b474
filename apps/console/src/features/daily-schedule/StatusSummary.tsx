import { clsx } from "clsx";
import { useMemo } from "react";

import { CARD_CLASSES, IconTile } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";

import type { ScheduleVisit } from "./queries";
import { isInGroup, STATUS_GROUPS, type StatusGroup } from "./status-groups";

export const SUMMARY_GRID_CLASSES = "grid grid-cols-2 gap-3 sm:grid-cols-3 lg:grid-cols-6";

interface StatusSummaryProps {
  visits: ScheduleVisit[];
  selectedGroup: StatusGroup | null;
  onSelect: (group: StatusGroup | null) => void;
}

/** The day's counts. Pressing one filters the timeline to those visits. */
export function StatusSummary({ visits, selectedGroup, onSelect }: StatusSummaryProps) {
  const nowMs = useCurrentTime();
  const visitCounts = useMemo(
    () =>
      STATUS_GROUPS.map((group) => ({
        group,
        visitCount: visits.filter((visit) => isInGroup(visit, group, nowMs)).length,
      })),
    [visits, nowMs],
  );
  return (
    <div role="group" aria-label="Filter by status" className={SUMMARY_GRID_CLASSES}>
      {visitCounts.map(({ group, visitCount }) => (
        <button
          key={group.label}
          type="button"
          aria-pressed={group === selectedGroup}
          onClick={() => onSelect(group === selectedGroup ? null : group)}
          className={clsx(
            CARD_CLASSES,
            "flex items-center gap-2.5 py-3.5 pl-3.5 text-left ring-primary transition hover:border-control active:opacity-70 aria-pressed:border-primary aria-pressed:ring-1 lg:max-[1360px]:gap-1.5 lg:max-[1360px]:pl-2",
          )}
        >
          <IconTile icon={group.icon} tone={visitCount > 0 ? group.tone : "muted"} />
          <span>
            <span className="block text-title font-bold tabular-nums">{visitCount}</span>{" "}
            <span className="block whitespace-nowrap text-caption text-muted lg:max-[1360px]:text-micro">
              {group.label}
            </span>
          </span>
        </button>
      ))}
    </div>
  );
}
