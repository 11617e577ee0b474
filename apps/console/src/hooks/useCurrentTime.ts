import { useSyncExternalStore } from "react";

import { getServerTimeMs } from "@/api/server-clock";

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinuteMs(): number {
  return Math.floor(getServerTimeMs() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the server's current minute, in epoch milliseconds. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
}
