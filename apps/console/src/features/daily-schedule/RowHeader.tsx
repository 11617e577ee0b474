import { Plus, Repeat, Send } from "react-feather";

import { Avatar, Menu, type MenuItem } from "@/components/ui";
import { formatCount } from "@/lib/text";
import type { TimeFormat } from "@/lib/time-format";

import type { TimelineRow } from "./rows";
import type { DialogRequest } from "./TimelineDialog";

interface RowHeaderProps {
  row: TimelineRow;
  timeFormat: TimeFormat;
  onOpenDialog: (request: DialogRequest) => void;
}

export function RowHeader({
  row: { worker, visitCount },
  timeFormat,
  onOpenDialog,
}: RowHeaderProps) {
  const name = worker?.full_name ?? "Unassigned";
  const caption = worker
    ? timeFormat.formatLastSync(worker.last_synced_at)
    : formatCount(visitCount, "visit");
  const items: MenuItem[] = [
    {
      label: worker ? "Reassign their day" : "Assign visits",
      icon: Repeat,
      onSelect: () => onOpenDialog({ type: "reassign_day", worker }),
    },
  ];
  if (worker?.active) {
    items.push(
      {
        label: "Add a visit",
        icon: Plus,
        onSelect: () => onOpenDialog({ type: "add_visit", worker }),
      },
      {
        label: "Send an alert",
        icon: Send,
        onSelect: () => onOpenDialog({ type: "send_alert", worker }),
      },
    );
  }

  return (
    <>
      <Avatar fullName={worker?.full_name ?? "?"} tone={worker ? "primary" : "danger"} />
      <div className="min-w-0 flex-1 pl-2.5">
        <p title={name} className="truncate font-semibold">
          {name}
        </p>
        <p className="line-clamp-2 text-caption leading-4 text-muted">{caption}</p>
      </div>
      <Menu label={`Actions for ${name}`} items={items} />
    </>
  );
}
