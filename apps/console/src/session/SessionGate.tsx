import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";

import { createQueryClient } from "@/api/query-client";
import { getSessionStatus, recordActivity, subscribeToSession } from "@/api/session";
import { ErrorState } from "@/components/page";
import { Logo, ToastProvider } from "@/components/ui";
import { SignInPage } from "@/features/sign-in/SignInPage";

import { CurrentWorkerContext, currentWorkerQuery } from "./current-worker";

const ACTIVITY_EVENT_TYPES = ["pointerdown", "keydown", "wheel"];

function QueryScope({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider>{children}</ToastProvider>
    </QueryClientProvider>
  );
}

function ActiveSession({ children }: { children: ReactNode }) {
  const { data: worker, error, refetch } = useQuery(currentWorkerQuery);

  useEffect(() => {
    ACTIVITY_EVENT_TYPES.forEach((type) => window.addEventListener(type, recordActivity));
    return () =>
      ACTIVITY_EVENT_TYPES.forEach((type) => window.removeEventListener(type, recordActivity));
  }, []);

  if (worker) return <CurrentWorkerContext value={worker}>{children}</CurrentWorkerContext>;
  return (
    <main className="grid min-h-dvh place-items-center p-gutter">
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <div role="status" aria-label="Loading" className="motion-safe:animate-pulse">
          <Logo />
        </div>
      )}
    </main>
  );
}

/** Shows the sign-in page at the current URL while there is no session. */
export function SessionGate({ children }: { children: ReactNode }) {
  const status = useSyncExternalStore(subscribeToSession, getSessionStatus);
  return (
    // The key discards the query cache whenever a session starts or ends.
    <QueryScope key={status}>
      {status === "active" ? (
        <ActiveSession>{children}</ActiveSession>
      ) : (
        <SignInPage status={status} />
      )}
    </QueryScope>
  );
}
