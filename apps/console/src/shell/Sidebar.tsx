import { useInfiniteQuery } from "@tanstack/react-query";
import { clsx } from "clsx";
import { NavLink } from "react-router";

import { Logo } from "@/components/ui";
import { openFollowUpCountQuery } from "@/features/follow-ups/queries";
import { formatBadgeCount } from "@/lib/text";
import { useIsAdministrator } from "@/session/current-worker";

import { AccountControls } from "./AccountControls";
import { NAVIGATION_ITEMS, type NavigationItem } from "./navigation";

function FollowUpCount() {
  const { data: count } = useInfiniteQuery(openFollowUpCountQuery);
  if (!count) return null;
  return (
    <span className="right-3 top-1 min-w-5 rounded-full bg-danger px-1.5 py-0.5 text-center text-micro text-on-primary md:max-xl:absolute xl:-ml-1">
      {formatBadgeCount(count)}
      <span className="sr-only"> open</span>
    </span>
  );
}

function SidebarLink({ item }: { item: NavigationItem }) {
  return (
    <NavLink
      to={item.path}
      className={({ isActive }) =>
        clsx(
          "relative flex min-h-11 shrink-0 items-center gap-3 rounded-control px-3 font-semibold transition-colors focus-visible:-outline-offset-2 active:opacity-70 coarse:min-h-touch xl:whitespace-nowrap",
          "md:max-xl:flex-col md:max-xl:gap-1 md:max-xl:px-1 md:max-xl:py-2 md:max-xl:text-center md:max-xl:text-micro",
          isActive ? "bg-primary-tint text-primary" : "text-muted hover:bg-muted-tint",
        )
      }
    >
      <item.icon aria-hidden size={20} className="shrink-0" />
      {item.label} {item.hasFollowUpCount && <FollowUpCount />}
    </NavLink>
  );
}

/** A full sidebar on a desktop, a rail on a tablet and a top bar on anything narrower. */
export function Sidebar() {
  const isAdministrator = useIsAdministrator();
  const items = NAVIGATION_ITEMS.filter((item) => isAdministrator || !item.isAdministratorOnly);

  return (
    <header className="flex shrink-0 items-center gap-3 bg-surface p-2 md:w-24 md:flex-col md:gap-6 md:pb-4 md:pt-6 xl:w-64 xl:items-stretch xl:px-4 print:hidden">
      <Logo nameClassName="max-xl:sr-only" />
      <nav aria-label="Main" className="flex flex-1 gap-1 self-stretch overflow-auto md:flex-col">
        {items.map((item) => (
          <SidebarLink key={item.path} item={item} />
        ))}
      </nav>
      <AccountControls />
    </header>
  );
}
