import { useState } from "react";
import { Key, LogOut } from "react-feather";

import { signOut } from "@/api/session";
import { ConfirmDialog } from "@/components/form";
import { IconButton } from "@/components/ui";
import { ChangePasswordDialog } from "@/features/sign-in/ChangePasswordDialog";
import { ROLE_LABELS } from "@/features/workers/roles";
import { useCurrentWorker } from "@/session/current-worker";

export function AccountControls() {
  const worker = useCurrentWorker();
  const [openDialog, setOpenDialog] = useState<"password" | "sign_out" | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <div className="flex items-center border-border md:max-xl:flex-col xl:border-t xl:pl-3 xl:pt-4">
      <p className="min-w-0 flex-1 max-xl:hidden">
        <span className="block truncate text-label font-semibold">{worker.full_name}</span>
        <span className="block text-caption text-muted">{ROLE_LABELS[worker.role]}</span>
      </p>
      <IconButton
        icon={Key}
        label="Change password"
        isPlain
        onClick={() => setOpenDialog("password")}
      />
      <IconButton
        icon={LogOut}
        label="Sign out"
        isPlain
        onClick={() => setOpenDialog("sign_out")}
      />
      {openDialog === "password" && <ChangePasswordDialog onClose={closeDialog} />}
      {openDialog === "sign_out" && (
        <ConfirmDialog
          title="Sign out?"
          description={`You are signed in as ${worker.full_name}.`}
          submitLabel="Sign out"
          save={signOut}
          onClose={closeDialog}
        />
      )}
    </div>
  );
}
