import type { Schemas } from "@homeround/api-client";
import { type ReactNode, useState } from "react";
import { Calendar, Check, type Icon, Phone, UserPlus, Users } from "react-feather";
import { Link } from "react-router";

import { Button, ButtonLink, Card, Chip, IconTile } from "@/components/ui";
import { InviteWorkerDialog } from "@/features/workers/worker-dialogs";
import { useIsAdministrator } from "@/session/current-worker";

import { OfficeSetupDialog } from "./OfficeSetupDialog";

interface SetupStep {
  title: string;
  description: string;
  icon: Icon;
  isDone: boolean;
  action: ReactNode;
  isAdministratorOnly?: boolean;
}

function StepAction({ step }: { step: SetupStep }) {
  const isAdministrator = useIsAdministrator();
  if (step.isDone) return <Chip label="Done" icon={Check} tone="success" />;
  if (step.isAdministratorOnly && !isAdministrator)
    return <p className="text-label text-muted">An administrator does this</p>;
  return step.action;
}

export default function SetupChecklist({ checklist }: { checklist: Schemas["SetupChecklist"] }) {
  const [openDialog, setOpenDialog] = useState<"office" | "invite" | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const steps: SetupStep[] = [
    {
      title: "Set up your office",
      description: "The number workers ring, and whether they may check in manually.",
      icon: Phone,
      isDone: checklist.has_office_phone && checklist.has_decided_manual_checkin,
      isAdministratorOnly: true,
      action: (
        <Button variant="secondary" onClick={() => setOpenDialog("office")}>
          Set up office
        </Button>
      ),
    },
    {
      title: "Invite a care worker",
      description: "They choose their own password, then sign in on their phone.",
      icon: UserPlus,
      isDone: checklist.has_workers,
      isAdministratorOnly: true,
      action: (
        <Button variant="secondary" onClick={() => setOpenDialog("invite")}>
          Invite worker
        </Button>
      ),
    },
    {
      title: "Add someone you care for",
      description: "Their address, care needs, allergies and medicines.",
      icon: Users,
      isDone: checklist.has_service_users,
      action: (
        <ButtonLink variant="secondary" to="/service-users">
          Add service user
        </ButtonLink>
      ),
    },
    {
      title: "Give them a schedule",
      description: "Visits then appear on the day board and on the worker's phone.",
      icon: Calendar,
      isDone: checklist.has_visits,
      action: checklist.has_service_users && (
        <ButtonLink variant="secondary" to="/service-users">
          Add schedule
        </ButtonLink>
      ),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <div className="mx-auto flex w-full max-w-3xl flex-col gap-3">
      <div className="rounded-sheet bg-solid p-7 text-on-solid">
        <h2 className="text-title font-bold tracking-tight">Get ready for your first visit</h2>
        <p className="mt-1">
          {doneCount} of {steps.length} steps done
        </p>
        <div aria-hidden className="mt-5 h-2 rounded-full bg-on-solid/25">
          <div
            className="h-full rounded-full bg-on-solid transition-[width]"
            style={{ width: `${(doneCount / steps.length) * 100}%` }}
          />
        </div>
      </div>
      <Card>
        <ol className="divide-y divide-border">
          {steps.map((step) => (
            <li key={step.title} className="flex min-h-20 flex-wrap items-center gap-3 px-5 py-4">
              <IconTile icon={step.icon} tone={step.isDone ? "success" : "primary"} />
              <div className="flex-1 basis-56">
                <h3 className="text-body font-semibold">{step.title}</h3>
                <p className="text-label text-muted">{step.description}</p>
              </div>
              <StepAction step={step} />
            </li>
          ))}
        </ol>
      </Card>
      <p className="text-center text-muted">
        Already have these in spreadsheets?{" "}
        <Link to="/import" className="text-link">
          Import them
        </Link>
      </p>
      {openDialog === "office" && <OfficeSetupDialog onClose={closeDialog} />}
      {openDialog === "invite" && <InviteWorkerDialog onClose={closeDialog} />}
    </div>
  );
}
