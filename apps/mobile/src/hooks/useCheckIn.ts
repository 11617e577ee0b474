import { max } from "date-fns/max";
import { useState } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import { classifyCheckInTime, type CheckInWindow } from "@/lib/check-in-window";
import type { Evidence, SubmitEvidence } from "@/lib/evidence";
import type { Visit } from "@/lib/records";

import { useCurrentTime } from "./useCurrentTime";
import { useRecordAction } from "./useRecordAction";

export interface CheckIn {
  /** The window of the GPS and QR methods. */
  standardWindow: CheckInWindow;
  /** The window of a manual check-in and of a no-access report. */
  manualWindow: CheckInWindow;
  submitCheckIn: SubmitEvidence;
  submitNoAccess: (reason: string) => Promise<boolean>;
}

export function useCheckIn(visit: Visit): CheckIn {
  const { serverClock } = useRuntime();
  const recordAction = useRecordAction();
  const [lastAttemptTime, setLastAttemptTime] = useState<Date | number>(0);
  const currentTime = max([useCurrentTime(), lastAttemptTime]);

  /** The window can close between two updates of `useCurrentTime`, or during a position read. */
  function verifyWindow(method: Evidence["method"]): boolean {
    const attemptTime = serverClock.getCurrentTime();
    const isOpen = classifyCheckInTime(visit, method, attemptTime) === "open";
    if (!isOpen) setLastAttemptTime(attemptTime);
    return isOpen;
  }

  return {
    standardWindow: classifyCheckInTime(visit, "gps", currentTime),
    manualWindow: classifyCheckInTime(visit, "manual", currentTime),
    submitCheckIn: async (evidence) =>
      verifyWindow(evidence.method) && recordAction(visit, { type: "check_in", body: evidence }),
    submitNoAccess: async (reason) =>
      verifyWindow("manual") && recordAction(visit, { type: "no_access", body: { reason } }),
  };
}
