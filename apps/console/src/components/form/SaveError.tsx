import { hasErrorCode } from "@homeround/api-client";
import { Users } from "react-feather";

import { Notice } from "@/components/ui";
import { describeError } from "@/lib/error-messages";

export function SaveError({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <div className="w-full">
      {hasErrorCode(error, "edit_conflict") ? (
        <Notice role="alert" tone="warning" icon={Users} title="Someone else has just changed this">
          Yours has not been saved, so theirs is not overwritten. Cancel to see the latest details,
          then make your change again.
        </Notice>
      ) : (
        <Notice role="alert" tone="danger">
          {describeError(error)}
        </Notice>
      )}
    </div>
  );
}
