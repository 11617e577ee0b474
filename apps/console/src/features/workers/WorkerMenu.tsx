import { type ComponentType, useState } from "react";
import { Download, Edit2, Key, Send, Smartphone, Sun, UserCheck, UserX } from "react-feather";

import { Menu, type MenuItem } from "@/components/ui";
import { ExportWorkerDialog } from "@/features/privacy/export-dialogs";
import { useIsAdministrator } from "@/session/current-worker";

import {
  DisableWorkerDialog,
  EnableWorkerDialog,
  NewPasswordLinkDialog,
  RevokeSessionsDialog,
} from "./access-dialogs";
import { GeneralAlertDialog } from "./GeneralAlertDialog";
import { LeaveBalanceDialog } from "./LeaveBalanceDialog";
import type { WorkerAccount } from "./queries";
import { EditWorkerDialog, type WorkerDialogProps } from "./worker-dialogs";

interface WorkerAction extends Omit<MenuItem, "onSelect"> {
  Dialog: ComponentType<WorkerDialogProps>;
}

const ALERT_ACTION: WorkerAction = {
  label: "Send an alert",
  icon: Send,
  Dialog: GeneralAlertDialog,
};
const EDIT_ACTION: WorkerAction = {
  label: "Edit details and role",
  icon: Edit2,
  Dialog: EditWorkerDialog,
};
const EXPORT_ACTION: WorkerAction = {
  label: "Export their record",
  icon: Download,
  Dialog: ExportWorkerDialog,
};

function listActions(worker: WorkerAccount, isAdministrator: boolean): WorkerAction[] {
  if (!isAdministrator) return worker.active ? [ALERT_ACTION] : [];
  if (!worker.active)
    return [
      EDIT_ACTION,
      EXPORT_ACTION,
      { label: "Enable account", icon: UserCheck, Dialog: EnableWorkerDialog },
    ];
  return [
    EDIT_ACTION,
    { label: "Annual leave", icon: Sun, Dialog: LeaveBalanceDialog },
    ALERT_ACTION,
    { label: "New password link", icon: Key, Dialog: NewPasswordLinkDialog },
    { label: "Sign out a lost phone", icon: Smartphone, Dialog: RevokeSessionsDialog },
    EXPORT_ACTION,
    { label: "Disable account", icon: UserX, isDestructive: true, Dialog: DisableWorkerDialog },
  ];
}

export function WorkerMenu({ worker }: { worker: WorkerAccount }) {
  const actions = listActions(worker, useIsAdministrator());
  const [selectedAction, setSelectedAction] = useState<WorkerAction | null>(null);
  if (actions.length === 0) return null;
  return (
    <>
      <Menu
        label={`Actions for ${worker.full_name}`}
        items={actions.map((action) => ({ ...action, onSelect: () => setSelectedAction(action) }))}
      />
      {selectedAction && (
        <selectedAction.Dialog worker={worker} onClose={() => setSelectedAction(null)} />
      )}
    </>
  );
}
