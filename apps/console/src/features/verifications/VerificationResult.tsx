import { useQuery } from "@tanstack/react-query";
import { AlertTriangle, Clock, HelpCircle, Shield } from "react-feather";

import { QueryContent, Skeleton } from "@/components/page";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { PackPhoto } from "./PackPhoto";
import { createVerificationQuery } from "./queries";

const STATUS_NOTICES = {
  pending: { title: "Pack check: Checking", icon: Clock, tone: "primary" },
  verified: { title: "Pack check: Verified", icon: Shield, tone: "success" },
  mismatch: { title: "Pack check: Mismatch", icon: AlertTriangle, tone: "danger" },
  unable: { title: "Pack check: Unable to check", icon: HelpCircle, tone: "warning" },
} as const;

export function VerificationResult({ verificationId }: { verificationId: string }) {
  const query = useQuery(createVerificationQuery(verificationId));
  const { formatDateTime } = useTimeFormat();
  return (
    <QueryContent query={query} skeleton={<Skeleton className="h-16" />}>
      {({ status, ai_summary, checked_at, emptied_pockets }) => (
        <div className="flex flex-col gap-3">
          <Notice {...STATUS_NOTICES[status]}>
            {ai_summary || "The two photos are being compared."}
          </Notice>
          <div className="grid grid-cols-2 gap-3">
            {(["before", "after"] as const).map((kind) => (
              <PackPhoto
                key={kind}
                verificationId={verificationId}
                kind={kind}
                emptiedPockets={emptied_pockets}
              />
            ))}
          </div>
          <p className="text-caption text-muted">
            {checked_at && `Checked ${formatDateTime(checked_at)}. `}
            The check counts emptied pockets. It cannot tell which medicine it was, or that it was
            swallowed.
          </p>
        </div>
      )}
    </QueryContent>
  );
}
