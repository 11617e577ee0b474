import { useQuery } from "@tanstack/react-query";
import { Mail } from "react-feather";
import { Link } from "react-router";

import { Notice } from "@/components/ui";
import { workersQuery } from "@/features/workers/queries";
import { formatCount } from "@/lib/text";

import { isInvitable } from "./queries";

export function InvitationsNotice() {
  const workerCount = useQuery(workersQuery).data?.filter(isInvitable).length;
  if (!workerCount) return null;
  return (
    <Notice tone="primary" icon={Mail}>
      {formatCount(workerCount, "worker has", "workers have")} no password yet.{" "}
      <Link to="/workers/invitations" className="text-link underline">
        Send invitations
      </Link>
    </Notice>
  );
}
