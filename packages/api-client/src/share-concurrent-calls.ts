/** Wraps `operation` so that calls made while it is running share its result. */
export function shareConcurrentCalls<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let pendingResult: Promise<Result> | null = null;
  return () => {
    pendingResult ??= operation().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
}
