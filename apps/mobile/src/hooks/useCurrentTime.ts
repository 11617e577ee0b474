import { useEffect, useState } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";

const UPDATE_INTERVAL_MS = 15_000;

/** The device's time corrected to the server's. At a tap, read `serverClock` instead. */
export function useCurrentTime(): Date {
  const { adapters, serverClock } = useRuntime();
  const [currentTime, setCurrentTime] = useState(serverClock.getCurrentTime);

  useEffect(() => {
    const updateTime = () => setCurrentTime(serverClock.getCurrentTime());
    const subscriptions = [
      adapters.clock.schedule(updateTime, UPDATE_INTERVAL_MS),
      adapters.appState.subscribe(updateTime),
      serverClock.subscribeToOffset(updateTime),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [adapters, serverClock, currentTime]);

  return currentTime;
}
