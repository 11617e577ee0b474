import type { Clock } from "@/adapters/data-adapters";

export interface FakeClock extends Clock {
  /** Lets `durationMs` elapse, then runs the callbacks that became due. */
  advance(durationMs: number): void;
  /** Changes the wall clock, as a user or the network can. Timers are not affected. */
  setTime(epochMs: number): void;
}

export function createFakeClock(startEpochMs: number): FakeClock {
  const timers = new Set<{ dueElapsedMs: number; callback: () => void }>();
  let epochMs = startEpochMs;
  let elapsedMs = 0;

  return {
    now: () => epochMs,
    schedule(callback, delayMs) {
      const timer = { dueElapsedMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs) {
      epochMs += durationMs;
      elapsedMs += durationMs;
      for (const timer of [...timers].sort((a, b) => a.dueElapsedMs - b.dueElapsedMs)) {
        if (timer.dueElapsedMs <= elapsedMs && timers.delete(timer)) timer.callback();
      }
    },
    setTime(value) {
      epochMs = value;
    },
  };
}
