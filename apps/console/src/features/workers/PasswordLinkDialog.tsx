import type { Schemas } from "@homeround/api-client";
import { getFirstName } from "@homeround/formatting";
import { useMutation } from "@tanstack/react-query";
import { QRCodeSVG } from "qrcode.react";
import { Check, Copy } from "react-feather";

import { Button, Dialog, DialogBody, DialogFooter, INPUT_CLASSES, Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import type { WorkerAccount } from "./queries";

interface PasswordLinkDialogProps {
  worker: WorkerAccount;
  link: Schemas["PasswordLink"];
  onClose: () => void;
}

export function PasswordLinkDialog({ worker, link, onClose }: PasswordLinkDialogProps) {
  const { formatDateTime } = useTimeFormat();
  const copyMutation = useMutation({
    mutationFn: async () => navigator.clipboard.writeText(link.url),
  });
  const firstName = getFirstName(worker.full_name);

  return (
    <Dialog
      title={`Password link for ${firstName}`}
      description={`It works once, until ${formatDateTime(link.expires_at)}.`}
      onClose={onClose}
    >
      <DialogBody>
        <Notice tone={link.is_emailed ? "success" : "warning"}>
          {link.is_emailed
            ? `We're emailing it to ${worker.email}. You can also hand it over here.`
            : `No email was sent. Give this link to ${firstName} yourself, and to nobody else.`}
        </Notice>
        <figure className="flex flex-col items-center gap-2">
          <QRCodeSVG
            value={link.url}
            size={184}
            marginSize={4}
            title="QR code of the link"
            className="rounded-control border border-border"
          />
          <figcaption className="text-label text-muted">
            If {firstName} is with you, they can scan this with their phone.
          </figcaption>
        </figure>
        <div className="flex gap-2">
          <input
            readOnly
            aria-label="Password link"
            value={link.url}
            onFocus={(event) => event.target.select()}
            className={INPUT_CLASSES}
          />
          <Button
            variant="secondary"
            icon={copyMutation.isSuccess ? Check : Copy}
            onClick={() => copyMutation.mutate()}
          >
            {copyMutation.isSuccess ? "Copied" : "Copy"}
          </Button>
        </div>
        {copyMutation.isError && (
          <Notice role="alert" tone="danger">
            Your browser didn't allow that. Select the link and copy it yourself.
          </Notice>
        )}
      </DialogBody>
      <DialogFooter>
        <Button onClick={onClose}>Done</Button>
      </DialogFooter>
    </Dialog>
  );
}
