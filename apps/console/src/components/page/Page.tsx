import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ArrowLeft } from "react-feather";
import { Link } from "react-router";

import { useOrganisation } from "@/session/current-worker";

interface PageProps {
  title: string;
  /** The line above the title. Defaults to the organisation's name. */
  caption?: string;
  backLink?: { to: string; label: string };
  actions?: ReactNode;
  /** Fills the viewport, for content that scrolls by itself. */
  isFullSize?: boolean;
  children: ReactNode;
}

export function Page({ title, caption, backLink, actions, isFullSize, children }: PageProps) {
  const organisation = useOrganisation();
  return (
    <div
      className={clsx(
        "mx-auto flex flex-col gap-4 p-gutter lg:px-7 lg:py-6 print:p-0",
        isFullSize ? "min-h-full" : "max-w-7xl",
      )}
    >
      <header className="flex min-h-control flex-wrap items-center gap-3 print:hidden">
        {backLink && (
          <Link
            to={backLink.to}
            aria-label={backLink.label}
            className="grid size-touch shrink-0 place-items-center rounded-full border border-border bg-surface hover:bg-muted-tint active:opacity-70"
          >
            <ArrowLeft aria-hidden size={20} />
          </Link>
        )}
        <div className="min-w-0 flex-1 basis-64">
          <p className="text-caption text-muted">{caption ?? organisation.name}</p>
          <h1 className="text-title font-bold tracking-tight">{title}</h1>
        </div>
        {actions && <div className="flex flex-wrap items-center gap-3">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
