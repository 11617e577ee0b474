import type { Clock } from "@/adapters/data-adapters";

export const systemClock: Clock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
