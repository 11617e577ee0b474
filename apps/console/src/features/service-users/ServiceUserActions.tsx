import { useState } from "react";
import { Archive, Edit2, List, Pause, RotateCcw } from "react-feather";

import { Button, ButtonLink, Menu, type MenuItem } from "@/components/ui";
import { getAuditTrailPath } from "@/features/audit/paths";

import { AddAbsenceDialog } from "./absence-dialogs";
import { EndCareDialog, ResumeCareDialog } from "./care-status-dialogs";
import { EditDetailsDialog } from "./details-dialogs";
import type { ServiceUserProps } from "./queries";

export function ServiceUserActions({ serviceUser }: ServiceUserProps) {
  const [openDialog, setOpenDialog] = useState<"edit" | "absence" | "end" | "resume" | null>(null);
  const dialogProps = { serviceUser, onClose: () => setOpenDialog(null) };
  const menuItems: MenuItem[] = serviceUser.active
    ? [
        { label: "Record an absence", icon: Pause, onSelect: () => setOpenDialog("absence") },
        {
          label: "End care",
          icon: Archive,
          isDestructive: true,
          onSelect: () => setOpenDialog("end"),
        },
      ]
    : [{ label: "Restart care", icon: RotateCcw, onSelect: () => setOpenDialog("resume") }];

  return (
    <>
      <ButtonLink
        variant="outline"
        icon={List}
        to={getAuditTrailPath("service_user_id", serviceUser.id)}
      >
        Audit trail
      </ButtonLink>
      <Button variant="outline" icon={Edit2} onClick={() => setOpenDialog("edit")}>
        Edit details
      </Button>
      <Menu label="More actions" items={menuItems} />
      {openDialog === "edit" && <EditDetailsDialog {...dialogProps} />}
      {openDialog === "absence" && <AddAbsenceDialog {...dialogProps} />}
      {openDialog === "end" && <EndCareDialog {...dialogProps} />}
      {openDialog === "resume" && <ResumeCareDialog {...dialogProps} />}
    </>
  );
}
