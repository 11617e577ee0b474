import { useMutation } from "@tanstack/react-query";
import { QRCodeSVG } from "qrcode.react";
import { Check, Copy } from "react-feather";

import { Button, Card, Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { formatCount } from "@/lib/text";

import type { Invitation } from "./queries";

function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { formatDateTime } = useTimeFormat();
  const copy = useMutation({
    mutationFn: async () => navigator.clipboard.writeText(invitation.url),
  });
  return (
    <Card className="flex h-full items-center gap-4 p-4 print:border-dashed print:border-black print:bg-white print:shadow-none">
      <QRCodeSVG
        value={invitation.url}
        size={148}
        marginSize={4}
        title={`QR code for ${invitation.full_name}`}
        className="shrink-0 rounded-control"
      />
      <div className="min-w-0 space-y-1.5 text-label">
        <h2 className="text-body font-semibold">{invitation.full_name}</h2>
        <p>
          Scan this with your phone to choose a password. Then sign in to the Homeround app as{" "}
          <span className="font-semibold">{invitation.email}</span>.
        </p>
        <p className="text-caption text-muted print:text-black">
          It works once, until {formatDateTime(invitation.expires_at)}.
        </p>
        <Button
          variant="secondary"
          size="small"
          icon={copy.isSuccess ? Check : Copy}
          onClick={() => copy.mutate()}
          className="print:hidden"
        >
          {copy.isSuccess ? "Copied" : "Copy link"}
        </Button>
        {copy.isError && (
          <p role="alert" className="print:hidden">
            Copy it from here instead: <span className="select-all">{invitation.url}</span>
          </p>
        )}
      </div>
    </Card>
  );
}

export function InvitationCards({ invitations }: { invitations: Invitation[] }) {
  const invitationCount = formatCount(invitations.length, "invitation");
  return (
    <>
      <div className="print:hidden">
        {invitations.every((invitation) => invitation.is_emailed) ? (
          <Notice role="status" tone="success" title={`We're emailing ${invitationCount}`}>
            You can also print them or copy a link while this page is open.
          </Notice>
        ) : (
          <Notice role="status" tone="warning" title={`${invitationCount} to hand over`}>
            No email was sent. Print these or copy the links before you leave this page, and give
            each only to the person it names.
          </Notice>
        )}
      </div>
      <ul className="grid gap-3 xl:grid-cols-2">
        {invitations.map((invitation) => (
          <li key={invitation.id} className="min-w-0 break-inside-avoid">
            <InvitationCard invitation={invitation} />
          </li>
        ))}
      </ul>
    </>
  );
}
