import { ApiError, NetworkError } from "@homeround/api-client";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AlertCircle, HelpCircle, type Icon, Lock, RefreshCw, WifiOff } from "react-feather";

import { Button, ButtonLink, Card, IconTile, type Tone } from "@/components/ui";
import { describeError } from "@/lib/error-messages";

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Card className="flex flex-col items-center justify-center px-6 py-14 text-center">
      <IconTile icon={icon} tone={tone} />
      <h2 className="mt-4 text-heading font-bold">{title}</h2>
      <p className="mt-1.5 max-w-md text-balance text-muted">{message}</p>
      {action && <div className="mt-5">{action}</div>}
    </Card>
  );
}

const HOME_LINK = (
  <ButtonLink to="/" variant="secondary">
    Go to the day board
  </ButtonLink>
);

export function DeniedState() {
  return (
    <EmptyState
      icon={Lock}
      tone="muted"
      title="You don't have access to this"
      message="Ask an administrator in your office if you need it."
      action={HOME_LINK}
    />
  );
}

export function NotFoundState() {
  return (
    <EmptyState
      icon={HelpCircle}
      tone="muted"
      title="We can't find that"
      message="It may have been removed, or the link may be wrong."
      action={HOME_LINK}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (error instanceof ApiError && error.status === 403) return <DeniedState />;
  if (error instanceof ApiError && error.status === 404) return <NotFoundState />;
  return (
    <div role="alert">
      <EmptyState
        icon={error instanceof NetworkError ? WifiOff : AlertCircle}
        tone="danger"
        title="This didn't load"
        message={describeError(error)}
        action={
          <Button icon={RefreshCw} onClick={onRetry}>
            Try again
          </Button>
        }
      />
    </div>
  );
}

export function Skeleton({ className }: { className: string }) {
  return (
    <div className={clsx("rounded-control bg-muted-tint motion-safe:animate-pulse", className)} />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Card role="status" aria-label="Loading" className="divide-y divide-border">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex items-center gap-3 px-5 py-3.5">
          <Skeleton className="size-11" />
          <div className="flex-1 space-y-2">
            <Skeleton className="h-4 w-1/3" />
            <Skeleton className="h-3 w-1/2" />
          </div>
          <Skeleton className="h-7 w-24" />
        </div>
      ))}
    </Card>
  );
}
