import { lazy } from "react";
import { Outlet, type RouteObject } from "react-router";

import { DeniedState, NotFoundState, Page } from "@/components/page";
import { useIsAdministrator } from "@/session/current-worker";
import { SessionGate } from "@/session/SessionGate";
import { RouteError } from "@/shell/RouteError";
import { Shell } from "@/shell/Shell";

function AdministratorOutlet() {
  if (useIsAdministrator()) return <Outlet />;
  return (
    <Page title="Administrators only">
      <DeniedState />
    </Page>
  );
}

const coordinatorRoutes: RouteObject[] = [
  { index: true, Component: lazy(() => import("@/features/daily-schedule/DailySchedulePage")) },
  { path: "needs-attention", Component: lazy(() => import("@/features/follow-ups/FollowUpsPage")) },
  {
    path: "late-entries",
    Component: lazy(() => import("@/features/late-entries/LateEntriesPage")),
  },
  {
    path: "service-users",
    Component: lazy(() => import("@/features/service-users/ServiceUsersPage")),
  },
  {
    path: "service-users/:serviceUserId",
    Component: lazy(() => import("@/features/service-users/ServiceUserPage")),
  },
  { path: "reports", Component: lazy(() => import("@/features/reports/ReportsPage")) },
  { path: "audit-trail", Component: lazy(() => import("@/features/audit/AuditTrailPage")) },
  { path: "workers", Component: lazy(() => import("@/features/workers/WorkersPage")) },
  { path: "import", Component: lazy(() => import("@/features/imports/ImportPage")) },
];

const administratorRoutes: RouteObject[] = [
  {
    path: "workers/invitations",
    Component: lazy(() => import("@/features/invitations/InvitationsPage")),
  },
  { path: "privacy", Component: lazy(() => import("@/features/privacy/PrivacyPage")) },
  { path: "settings", Component: lazy(() => import("@/features/settings/SettingsPage")) },
];

export const routes: RouteObject[] = [
  {
    element: (
      <SessionGate>
        <Shell />
      </SessionGate>
    ),
    ErrorBoundary: RouteError,
    children: [
      {
        ErrorBoundary: RouteError,
        children: [
          ...coordinatorRoutes,
          { Component: AdministratorOutlet, children: administratorRoutes },
          {
            path: "*",
            element: (
              <Page title="Page not found">
                <NotFoundState />
              </Page>
            ),
          },
        ],
      },
    ],
  },
];
