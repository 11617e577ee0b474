import { useState } from "react";
import { Archive, Download, Edit2, List, Pause, RotateCcw } from "react-feather";

import { Button, ButtonLink, Menu, type MenuItem } from "@/components/ui";
import { getAuditTrailPath } from "@/features/audit/paths";
import { ExportServiceUserDialog } from "@/features/privacy/export-dialogs";
import { useIsAdministrator } from "@/session/current-worker";

import { AddAbsenceDialog } from "./absence-dialogs";
import { EndCareDialog, ResumeCareDialog } from "./care-status-dialogs";
import { EditDetailsDialog } from "./details-dialogs";
import type { ServiceUserProps } from "./queries";

type DialogName = "edit" | "absence" | "end" | "resume" | "export";

export function ServiceUserActions({ serviceUser }: ServiceUserProps) {
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const isAdministrator = useIsAdministrator();
  const dialogProps = { serviceUser, onClose: () => setOpenDialog(null) };
  const exportItem: MenuItem = {
    label: "Export their record",
    icon: Download,
    onSelect: () => setOpenDialog("export"),
  };
  const careItems: MenuItem[] = serviceUser.active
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
      <Menu label="More actions" items={isAdministrator ? [exportItem, ...careItems] : careItems} />
      {openDialog === "edit" && <EditDetailsDialog {...dialogProps} />}
      {openDialog === "absence" && <AddAbsenceDialog {...dialogProps} />}
      {openDialog === "end" && <EndCareDialog {...dialogProps} />}
      {openDialog === "resume" && <ResumeCareDialog {...dialogProps} />}
      {openDialog === "export" && <ExportServiceUserDialog {...dialogProps} />}
    </>
  );
}
