import { ApiError, isTransientError } from "@homeround/api-client";

import { coalesceCalls } from "@/lib/coalesce-calls";
import type { QueuedAction } from "@/lib/queued-action";
import type { DeviceServices } from "@/services/device-services";

import type { ActionQueue } from "./action-queue";
import { calculateRetryDelayMs } from "./backoff";

/** From this many responses with status 500, an action blocks only its own visit. */
export const ISOLATION_ERROR_COUNT = 5;

export interface QueueProcessor {
  /** Uploads the pending actions in order, one request at a time. Never rejects. */
  run(): Promise<void>;
  /** Runs now if the connectivity flag allows it, and otherwise on the retry timer. */
  runIfConnected(): void;
  clearRetryTimer(): void;
  /** Ends the processor for good. */
  stop(): void;
}

interface ProcessorOptions {
  queue: ActionQueue;
  sendAction: (action: QueuedAction) => Promise<unknown>;
  /** Receives the actions that the pass got acknowledged or rejected. */
  onPassFinished: (settledActions: QueuedAction[]) => void;
}

type AttemptResult = "settled" | "visit_blocked" | "queue_blocked";

function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    error.status !== 401 &&
    error.code !== "account_disabled"
  );
}

export function createQueueProcessor(
  { adapters, networkStore, serverClock }: DeviceServices,
  options: ProcessorOptions,
): QueueProcessor {
  const { queue } = options;
  let failedPassCount = 0;
  let cancelRetry: (() => void) | null = null;
  let isStopped = false;

  async function handleFailure(action: QueuedAction, error: unknown): Promise<AttemptResult> {
    if (isRejection(error)) {
      await queue.markRejected(action, error.code);
      return "settled";
    }
    if (!(error instanceof ApiError) || error.status !== 500) return "queue_blocked";
    const serverErrorCount = (action.serverErrorCount ?? 0) + 1;
    await queue.setServerErrorCount(action, serverErrorCount);
    return serverErrorCount >= ISOLATION_ERROR_COUNT ? "visit_blocked" : "queue_blocked";
  }

  // A result that arrives after stop() is ignored, since a newer session may own the stored queue.
  async function attemptAction(action: QueuedAction): Promise<AttemptResult> {
    try {
      await options.sendAction(action);
    } catch (error) {
      return isStopped ? "queue_blocked" : handleFailure(action, error);
    }
    if (isStopped) return "queue_blocked";
    await queue.markAcknowledged(action, serverClock.getCurrentTime().toISOString());
    return "settled";
  }

  async function sendPendingActions(): Promise<QueuedAction[]> {
    const settledActions: QueuedAction[] = [];
    const blockedVisitIds = new Set<string>();
    while (!isStopped) {
      const action = queue.listPending().find(({ visitId }) => !blockedVisitIds.has(visitId));
      if (!action) break;
      const result = await attemptAction(action);
      if (result === "queue_blocked") break;
      if (result === "visit_blocked") blockedVisitIds.add(action.visitId);
      else settledActions.push(action);
    }
    return settledActions;
  }

  function clearRetryTimer(): void {
    cancelRetry?.();
    cancelRetry = null;
  }

  function scheduleRetry(): void {
    if (isStopped || queue.listPending().length === 0) return;
    const delayMs = calculateRetryDelayMs(failedPassCount, Math.random());
    cancelRetry ??= adapters.clock.schedule(() => void runPass(), delayMs);
  }

  const runPass = coalesceCalls(async () => {
    clearRetryTimer();
    queue.store.setState({ isSending: queue.listPending().length > 0 });
    const settledActions = await sendPendingActions();
    queue.store.setState({ isSending: false });

    const hasFailed = settledActions.length === 0 && queue.listPending().length > 0;
    failedPassCount = hasFailed ? failedPassCount + 1 : 0;
    scheduleRetry();
    if (!isStopped) options.onPassFinished(settledActions);
  });

  return {
    run: runPass,
    runIfConnected() {
      const { isConnected, isOffline } = networkStore.getState();
      if (isConnected || !isOffline) void runPass();
      else scheduleRetry();
    },
    clearRetryTimer,
    stop() {
      isStopped = true;
      clearRetryTimer();
    },
  };
}
