import { createSerialExecutor } from "./serial-executor";

/**
 * Wraps `operation` so that runs never overlap and each call is served by a run that starts after
 * it. All calls made during one run share the next.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  const runSerially = createSerialExecutor();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return operation();
    });
    return nextRun;
  };
}
