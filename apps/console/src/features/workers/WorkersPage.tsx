import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Plus, Send } from "react-feather";

import { Page, QueryContent } from "@/components/page";
import { Button } from "@/components/ui";
import { InvitationsNotice } from "@/features/invitations/InvitationsNotice";
import { useIsAdministrator } from "@/session/current-worker";

import { GeneralAlertDialog } from "./GeneralAlertDialog";
import { workersQuery } from "./queries";
import { InviteWorkerDialog } from "./worker-dialogs";
import { WorkerTable } from "./WorkerTable";

export default function WorkersPage() {
  const query = useQuery(workersQuery);
  const isAdministrator = useIsAdministrator();
  const [openDialog, setOpenDialog] = useState<"alert" | "invite" | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Page
      title="Workers"
      actions={
        <>
          <Button variant="outline" icon={Send} onClick={() => setOpenDialog("alert")}>
            Alert everyone
          </Button>
          {isAdministrator && (
            <Button icon={Plus} onClick={() => setOpenDialog("invite")}>
              Invite worker
            </Button>
          )}
        </>
      }
    >
      {isAdministrator && <InvitationsNotice />}
      <QueryContent query={query}>{(workers) => <WorkerTable workers={workers} />}</QueryContent>
      {openDialog === "alert" && <GeneralAlertDialog onClose={closeDialog} />}
      {openDialog === "invite" && <InviteWorkerDialog onClose={closeDialog} />}
    </Page>
  );
}
