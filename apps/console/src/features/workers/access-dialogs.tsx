import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { useState } from "react";
import { Smartphone } from "react-feather";

import { api } from "@/api/client";
import { ConfirmDialog } from "@/components/form";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { PasswordLinkDialog } from "./PasswordLinkDialog";
import { updateWorker, type WorkerAccount } from "./queries";
import type { WorkerDialogProps } from "./worker-dialogs";

function LastSyncNotice({ worker, children }: { worker: WorkerAccount; children: string }) {
  const { formatLastSync } = useTimeFormat();
  return (
    <Notice tone="warning" icon={Smartphone} title={formatLastSync(worker.last_synced_at)}>
      {children}
    </Notice>
  );
}

export function DisableWorkerDialog({ worker, onClose }: WorkerDialogProps) {
  return (
    <ConfirmDialog
      title={`Disable ${worker.full_name}?`}
      description="They are signed out and can't sign in again. Their schedules, and visits they haven't started, become unassigned. Their records stay."
      submitLabel="Disable account"
      successMessage="Account disabled"
      isDestructive
      save={() => updateWorker(worker.id, { active: false })}
      onClose={onClose}
    >
      <LastSyncNotice worker={worker}>
        Any entries still on their phone come to Needs attention for you to accept when it next
        connects.
      </LastSyncNotice>
    </ConfirmDialog>
  );
}

export function EnableWorkerDialog({ worker, onClose }: WorkerDialogProps) {
  return (
    <ConfirmDialog
      title={`Enable ${worker.full_name}?`}
      description="They can sign in again. Their old visits and schedules are not given back."
      submitLabel="Enable account"
      successMessage="Account enabled"
      save={() => updateWorker(worker.id, { active: true })}
      onClose={onClose}
    />
  );
}

export function RevokeSessionsDialog({ worker, onClose }: WorkerDialogProps) {
  const params = { path: { worker_id: worker.id } };
  return (
    <ConfirmDialog
      title={`Sign ${worker.full_name} out everywhere?`}
      description="A lost phone is signed out, and its copy of people's records is erased, when it next connects. They can sign in on another phone straight away."
      submitLabel="Sign out everywhere"
      successMessage={`${worker.full_name} is signed out`}
      isDestructive
      save={() => unwrapResponse(api.POST("/admin/workers/{worker_id}/sign-out", { params }))}
      onClose={onClose}
    >
      <LastSyncNotice worker={worker}>
        Anything the phone had not sent will need entering under Late entries.
      </LastSyncNotice>
    </ConfirmDialog>
  );
}

export function NewPasswordLinkDialog({ worker, onClose }: WorkerDialogProps) {
  const [link, setLink] = useState<Schemas["PasswordLink"]>();
  const params = { path: { worker_id: worker.id } };

  if (link) return <PasswordLinkDialog worker={worker} link={link} onClose={onClose} />;
  return (
    <ConfirmDialog
      title={`New password link for ${worker.full_name}?`}
      description="They use it to choose their own password. Any earlier link stops working."
      submitLabel="Make link"
      save={() => unwrapResponse(api.POST("/admin/workers/{worker_id}/password-link", { params }))}
      onSaved={setLink}
      onClose={onClose}
    />
  );
}
