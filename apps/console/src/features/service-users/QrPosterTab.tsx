import { unwrapResponse } from "@homeround/api-client";
import { QRCodeSVG } from "qrcode.react";
import { useState } from "react";
import { Printer, RefreshCw } from "react-feather";

import { api } from "@/api/client";
import { ConfirmDialog } from "@/components/form";
import { Button, Notice, Section } from "@/components/ui";
import { useOrganisation } from "@/session/current-worker";

import { createPathParams, type ServiceUserDialogProps, type ServiceUserProps } from "./queries";

const QR_PAYLOAD_PREFIX = "care:visit-checkin:";

/** Black on white in both themes, because it is a preview of the printed page. */
function Poster({ serviceUser }: ServiceUserProps) {
  const organisation = useOrganisation();
  return (
    <article
      aria-label="Poster"
      className="flex min-w-0 flex-col items-center gap-4 rounded-card border border-border bg-white p-8 text-center text-black shadow-card [overflow-wrap:anywhere] print:gap-8 print:border-0 print:pt-20 print:text-heading print:shadow-none"
    >
      <p className="font-semibold">{organisation.name}</p>
      <h2 className="text-title font-bold print:text-[44px] print:leading-tight">
        Care workers: scan here
      </h2>
      <QRCodeSVG
        value={QR_PAYLOAD_PREFIX + serviceUser.qr_token}
        level="Q"
        marginSize={4}
        title="Check-in code"
        className="size-64 print:size-[12cm]"
      />
      <p className="text-heading font-bold print:text-title">{serviceUser.full_name}</p>
      <p>
        Scan this with Homeround when you arrive and when you leave.
        {organisation.office_phone && (
          <span className="block">Office: {organisation.office_phone}</span>
        )}
      </p>
    </article>
  );
}

function RotateQrTokenDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const [body] = useState({ expected_version: serviceUser.version });
  const params = createPathParams(serviceUser.id);
  return (
    <ConfirmDialog
      title="Replace this code?"
      description="The poster in their home stops working at once. Print the new one, and get it there before the next visit."
      submitLabel="Replace code"
      successMessage="Code replaced. Print the new poster."
      isDestructive
      save={() =>
        unwrapResponse(
          api.POST("/admin/service-users/{service_user_id}/rotate-qr-token", { params, body }),
        )
      }
      onClose={onClose}
    />
  );
}

export function QrPosterTab({ serviceUser }: ServiceUserProps) {
  const organisation = useOrganisation();
  const [isRotating, setIsRotating] = useState(false);
  return (
    <div className="grid items-start gap-4 lg:grid-cols-2 print:block">
      <Poster serviceUser={serviceUser} />
      <div className="flex flex-col gap-4 print:hidden">
        <Section
          title="Print the poster"
          description="Keep it inside the home, such as in the care folder, where passers-by can't photograph it."
        >
          {organisation.checkin_method === "gps" && (
            <Notice tone="warning">
              Your check-in method is GPS only, so workers can&apos;t use this code. An
              administrator can change that in Settings.
            </Notice>
          )}
          <Button icon={Printer} className="self-start" onClick={() => window.print()}>
            Print
          </Button>
        </Section>
        <Section
          title="Lost or copied?"
          description="Replace the code, so that the old poster can't be used to check in."
        >
          <Button
            variant="outline"
            icon={RefreshCw}
            className="self-start"
            onClick={() => setIsRotating(true)}
          >
            Replace code
          </Button>
        </Section>
      </div>
      {isRotating && (
        <RotateQrTokenDialog serviceUser={serviceUser} onClose={() => setIsRotating(false)} />
      )}
    </div>
  );
}
