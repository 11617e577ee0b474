import { useState } from "react";
import { Mail, Send } from "react-feather";

import { SaveError } from "@/components/form/SaveError";
import { Avatar, Button, Chip, Notice, Section } from "@/components/ui";
import type { WorkerAccount } from "@/features/workers/queries";
import { useSaveMutation } from "@/hooks/useSaveMutation";
import { formatCount } from "@/lib/text";

import { createInvitations, type Invitation, MAX_INVITATION_COUNT } from "./queries";

interface InviteeSelectionProps {
  workers: WorkerAccount[];
  onInvited: (invitations: Invitation[]) => void;
}

function listFirstIds(workers: WorkerAccount[]): string[] {
  return workers.slice(0, MAX_INVITATION_COUNT).map((worker) => worker.id);
}

export function InviteeSelection({ workers, onInvited }: InviteeSelectionProps) {
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const selectedIds = editedIds ?? listFirstIds(workers.filter((item) => !item.has_password_link));
  const isAtLimit = selectedIds.length >= MAX_INVITATION_COUNT;
  const invite = useSaveMutation({ save: createInvitations, onSaved: onInvited });

  function sendInvitations() {
    // The refetch that follows would otherwise empty the default selection.
    setEditedIds(selectedIds);
    invite.mutate(selectedIds);
  }

  return (
    <Section
      title={`${formatCount(workers.length, "worker has", "workers have")} no password yet`}
      description="Each gets their own link, which works for 7 days and replaces any earlier one."
      actions={
        <>
          <Button
            variant="ghost"
            onClick={() => setEditedIds(selectedIds.length > 0 ? [] : listFirstIds(workers))}
          >
            {selectedIds.length > 0 ? "Select none" : "Select all"}
          </Button>
          <Button
            icon={Send}
            disabled={selectedIds.length === 0}
            isLoading={invite.isPending}
            onClick={sendInvitations}
          >
            Invite {formatCount(selectedIds.length, "worker")}
          </Button>
        </>
      }
    >
      <SaveError error={invite.error} />
      {isAtLimit && (
        <Notice tone="primary">
          You can invite {MAX_INVITATION_COUNT} at a time. Come back here for the rest.
        </Notice>
      )}
      <ul className="-mx-5 -mb-5 overflow-hidden rounded-b-card">
        {workers.map(({ id, full_name, email, has_password_link }) => {
          const isSelected = selectedIds.includes(id);
          const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
          return (
            <li key={id} className="border-t border-border">
              <label className="flex cursor-pointer items-center gap-3.5 px-5 py-3 hover:bg-muted-tint/50 active:opacity-70">
                <input
                  type="checkbox"
                  checked={isSelected}
                  disabled={isAtLimit && !isSelected}
                  onChange={() => setEditedIds(isSelected ? otherIds : [...otherIds, id])}
                  className="size-[18px] shrink-0 accent-primary"
                />
                <Avatar fullName={full_name} />
                <span className="min-w-0 flex-1">
                  <span className="block font-semibold">{full_name}</span>{" "}
                  <span className="block text-caption text-muted">{email}</span>
                </span>
                {has_password_link && <Chip label="Invited" icon={Mail} tone="warning" />}
              </label>
            </li>
          );
        })}
      </ul>
    </Section>
  );
}
