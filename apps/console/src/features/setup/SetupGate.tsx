import { unwrapResponse } from "@homeround/api-client";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { lazy, type ReactNode } from "react";
import { Phone } from "react-feather";
import { Link } from "react-router";

import { api } from "@/api/client";
import { ListSkeleton } from "@/components/page";
import { Notice } from "@/components/ui";
import { useIsAdministrator, useOrganisation } from "@/session/current-worker";

const SetupChecklist = lazy(() => import("./SetupChecklist"));

const setupChecklistQuery = queryOptions({
  queryKey: ["setup-checklist"],
  queryFn: () => unwrapResponse(api.GET("/admin/organisation/setup-checklist")),
  enabled: (query) => !query.state.data?.has_visits,
  meta: { refetchOn: ["organisation", "worker", "service_user", "visit"] },
});

/** Shows the first-run checklist in place of `children` until the organisation has a visit. */
export function SetupGate({
  skeleton = <ListSkeleton />,
  children,
}: {
  skeleton?: ReactNode;
  children: ReactNode;
}) {
  const { data: checklist, isFetched } = useQuery(setupChecklistQuery);
  const organisation = useOrganisation();
  const isAdministrator = useIsAdministrator();

  if (!isFetched) return skeleton;
  if (checklist && !checklist.has_visits) return <SetupChecklist checklist={checklist} />;
  return (
    <>
      {isAdministrator && !organisation.office_phone && (
        <Notice tone="warning" icon={Phone}>
          Workers have no office number to ring when something goes wrong.{" "}
          <Link to="/settings" className="font-semibold underline">
            Add it in Settings
          </Link>
        </Notice>
      )}
      {children}
    </>
  );
}
