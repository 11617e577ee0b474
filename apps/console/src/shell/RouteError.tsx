import { useRouteError } from "react-router";

import { ErrorState } from "@/components/page";

/** A reload also recovers from a page chunk that an upgrade of the server has replaced. */
export function RouteError() {
  return (
    <div className="mx-auto max-w-xl p-gutter pt-24">
      <ErrorState error={useRouteError()} onRetry={() => window.location.reload()} />
    </div>
  );
}
