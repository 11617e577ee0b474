import { useState } from "react";
import { Edit3, Repeat } from "react-feather";

import { Button, DialogFooter } from "@/components/ui";
import { getLateEntryLabel } from "@/features/late-entries/eligibility";
import { LateEntryDialog } from "@/features/late-entries/LateEntryDialog";
import { CancelVisitDialog } from "@/features/visits/CancelVisitDialog";
import { EditVisitDialog } from "@/features/visits/EditVisitDialog";
import type { VisitRecord } from "@/features/visits/queries";
import { getDisplayStatus } from "@/features/visits/status";
import { useCurrentTime } from "@/hooks/useCurrentTime";

export function VisitActions({ visit }: { visit: VisitRecord }) {
  const nowMs = useCurrentTime();
  const [openDialog, setOpenDialog] = useState<"edit" | "cancel" | "late_entry" | null>(null);
  const dialogProps = { visit, onClose: () => setOpenDialog(null) };
  const isEditable = !["completed", "cancelled", "no_access"].includes(
    getDisplayStatus(visit, nowMs),
  );
  const lateEntryLabel = getLateEntryLabel(visit, nowMs);

  return (
    <>
      <DialogFooter>
        {isEditable && (
          <Button variant="outline" className="mr-auto" onClick={() => setOpenDialog("cancel")}>
            Cancel visit
          </Button>
        )}
        {lateEntryLabel && (
          <Button variant="secondary" icon={Edit3} onClick={() => setOpenDialog("late_entry")}>
            {lateEntryLabel}
          </Button>
        )}
        {isEditable && (
          <Button icon={Repeat} onClick={() => setOpenDialog("edit")}>
            {visit.status === "in_progress" ? "Change tasks" : "Move or reassign"}
          </Button>
        )}
      </DialogFooter>
      {openDialog === "edit" && <EditVisitDialog {...dialogProps} />}
      {openDialog === "cancel" && <CancelVisitDialog {...dialogProps} />}
      {openDialog === "late_entry" && <LateEntryDialog {...dialogProps} />}
    </>
  );
}
