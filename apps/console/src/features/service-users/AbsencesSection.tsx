import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Home, Pause, Plus, Trash2 } from "react-feather";

import { QueryContent, Skeleton } from "@/components/page";
import { Button, IconButton, IconTile, Section } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { AddAbsenceDialog, EndAbsenceDialog, WithdrawAbsenceDialog } from "./absence-dialogs";
import { type Absence, createAbsencesQuery, type ServiceUserProps } from "./queries";

type OpenDialog = { type: "add" } | { type: "end" | "withdraw"; absence: Absence };

interface AbsenceItemProps {
  absence: Absence;
  isEditable: boolean;
  onOpenDialog: (dialog: OpenDialog) => void;
}

function AbsenceItem({ absence, isEditable, onOpenDialog }: AbsenceItemProps) {
  const { formatDateTime, nowMs } = useTimeFormat();
  const hasEnded = absence.ends_at !== null && Date.parse(absence.ends_at) <= nowMs;
  return (
    <li className="flex flex-wrap items-center gap-3">
      <IconTile icon={Pause} tone={hasEnded ? "muted" : "warning"} />
      <div className="min-w-0 flex-1 basis-40">
        <p className="font-semibold">{absence.reason}</p>
        <p className="text-caption text-muted">
          From {formatDateTime(absence.starts_at)}{" "}
          {absence.ends_at ? `to ${formatDateTime(absence.ends_at)}` : "with no return date"}
        </p>
      </div>
      {isEditable && !hasEnded && (
        <div className="flex items-center">
          <Button
            variant="ghost"
            size="small"
            icon={Home}
            onClick={() => onOpenDialog({ type: "end", absence })}
          >
            Set return
          </Button>
          <IconButton
            icon={Trash2}
            label="Remove absence"
            isPlain
            onClick={() => onOpenDialog({ type: "withdraw", absence })}
          />
        </div>
      )}
    </li>
  );
}

export function AbsencesSection({ serviceUser }: ServiceUserProps) {
  const query = useQuery(createAbsencesQuery(serviceUser.id));
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <Section
      title="Absences"
      actions={
        serviceUser.active && (
          <Button
            variant="secondary"
            size="small"
            icon={Plus}
            onClick={() => setDialog({ type: "add" })}
          >
            Record an absence
          </Button>
        )
      }
    >
      <QueryContent query={query} skeleton={<Skeleton className="h-11" />}>
        {({ items }) =>
          items.length === 0 ? (
            <p className="text-muted">
              None recorded. An absence, such as a hospital stay, pauses visits and medicines.
            </p>
          ) : (
            <ul className="space-y-3">
              {items.map((absence) => (
                <AbsenceItem
                  key={absence.id}
                  absence={absence}
                  isEditable={serviceUser.active}
                  onOpenDialog={setDialog}
                />
              ))}
            </ul>
          )
        }
      </QueryContent>
      {dialog?.type === "add" && (
        <AddAbsenceDialog serviceUser={serviceUser} onClose={closeDialog} />
      )}
      {dialog?.type === "end" && (
        <EndAbsenceDialog absence={dialog.absence} onClose={closeDialog} />
      )}
      {dialog?.type === "withdraw" && (
        <WithdrawAbsenceDialog absence={dialog.absence} onClose={closeDialog} />
      )}
    </Section>
  );
}
