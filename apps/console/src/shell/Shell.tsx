import { joinDetails } from "@homeround/formatting";
import { useInfiniteQuery } from "@tanstack/react-query";
import { lazy, Suspense } from "react";
import { WifiOff } from "react-feather";
import { Outlet, useLocation } from "react-router";

import { ListSkeleton } from "@/components/page";
import { openFollowUpCountQuery } from "@/features/follow-ups/queries";
import { useSearchParam } from "@/hooks/useSearchParam";
import { formatBadgeCount } from "@/lib/text";

import { NAVIGATION_ITEMS } from "./navigation";
import { Sidebar } from "./Sidebar";
import { useLiveUpdates } from "./useLiveUpdates";

const VisitDrawer = lazy(() => import("@/features/visit-record/VisitDrawer"));

/** Names only the section, so that no service user's name reaches the browser's history. */
function DocumentTitle({ pathname }: { pathname: string }) {
  const { data: openCount } = useInfiniteQuery(openFollowUpCountQuery);
  const item = NAVIGATION_ITEMS.find(({ path }) => `${pathname}/`.startsWith(`${path}/`));
  const prefix = openCount ? `(${formatBadgeCount(openCount)}) ` : "";
  return <title>{prefix + joinDetails(item?.label, "Homeround")}</title>;
}

export function Shell() {
  const { pathname } = useLocation();
  const { isInterrupted } = useLiveUpdates();
  const [visitId, setVisitId] = useSearchParam("visit");

  return (
    <div className="flex h-dvh flex-col md:flex-row print:block print:h-auto">
      <DocumentTitle pathname={pathname} />
      <a
        href="#main"
        className="fixed left-3 top-3 z-50 -translate-y-24 rounded-control bg-primary px-4 py-3 font-semibold text-on-primary focus:translate-y-0 print:hidden"
      >
        Skip to content
      </a>
      <Sidebar />
      <main id="main" tabIndex={-1} className="flex min-h-0 min-w-0 flex-1 flex-col">
        {isInterrupted && (
          <p
            role="status"
            className="flex items-center justify-center gap-2 bg-warning-tint px-4 py-2.5 text-label font-semibold text-warning print:hidden"
          >
            <WifiOff aria-hidden size={16} className="shrink-0" />
            Not connected, so this page may be out of date. Trying again…
          </p>
        )}
        {/* The key resets the scroll position and shows the fallback while the next page loads. */}
        <div
          key={pathname}
          className="relative min-h-0 flex-1 overflow-y-auto print:overflow-visible"
        >
          <Suspense
            fallback={
              <div className="p-gutter pt-24 lg:px-7">
                <ListSkeleton />
              </div>
            }
          >
            <Outlet />
          </Suspense>
        </div>
      </main>
      <Suspense>
        {visitId && (
          <VisitDrawer key={visitId} visitId={visitId} onClose={() => setVisitId(null)} />
        )}
      </Suspense>
    </div>
  );
}
