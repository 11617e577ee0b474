import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { Verification } from "@/lib/pack-photos";
import type { QueryState } from "@/lib/query-state";
import { createVerificationQuery } from "@/services/verifications.service";

import { useCachedQuery } from "./useCachedQuery";

export const POLL_INTERVAL_MS = 1500;

/** Polls for as long as the result is pending. */
export function useVerification(verificationId: string): QueryState<Verification> {
  const { clock } = useAdapters();
  const query = useCachedQuery(createVerificationQuery(verificationId));
  const isPending = query.status === "content" && query.data.status === "pending";
  const { refetch } = query;

  useEffect(() => {
    if (!isPending) return undefined;
    let isCancelled = false;
    let cancelTimer = clock.schedule(pollResult, POLL_INTERVAL_MS);
    function pollResult(): void {
      void refetch().then(() => {
        if (!isCancelled) cancelTimer = clock.schedule(pollResult, POLL_INTERVAL_MS);
      });
    }
    return () => {
      isCancelled = true;
      cancelTimer();
    };
  }, [clock, isPending, refetch]);

  return query;
}
