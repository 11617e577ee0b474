const INITIAL_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Doubles with each consecutive failure up to the cap. `jitter`, from 0 to 1, selects a delay in
 * the upper half of that range, so that devices do not all retry together after an outage.
 */
export function calculateRetryDelayMs(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return Math.round((maxDelayMs * (1 + jitter)) / 2);
}
