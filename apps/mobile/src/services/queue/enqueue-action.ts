import type { DataAdapters } from "@/adapters/data-adapters";
import type { ActionInput, ActionTarget, QueuedAction } from "@/lib/queued-action";
import { createSerialExecutor } from "@/lib/serial-executor";
import type { ServerClock } from "@/services/http/server-clock";

import type { ActionQueue } from "./action-queue";

export const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Resolves once the action is stored, or with null when it could not be. */
export type EnqueueAction = (
  visit: ActionTarget,
  input: ActionInput,
) => Promise<QueuedAction | null>;

interface EnqueueOptions {
  adapters: DataAdapters;
  serverClock: ServerClock;
  queue: ActionQueue;
  /** Erases some data that the server can supply again. Returns whether there was any. */
  freeStorage: () => Promise<boolean>;
  onEnqueued: () => void;
}

function getDeduplicationKey(visit: ActionTarget, input: ActionInput): string {
  // Two taps on Check in can read two slightly different positions.
  const hasPosition = input.type === "check_in" || input.type === "check_out";
  return JSON.stringify([visit.id, hasPosition ? [input.type, input.body.method] : input]);
}

export function createEnqueueAction(options: EnqueueOptions): EnqueueAction {
  const { adapters, serverClock, queue } = options;
  const runSerially = createSerialExecutor();
  let lastTap: { key: string; result: ReturnType<EnqueueAction>; savedAtMs?: number } | null = null;

  function buildAction(visit: ActionTarget, input: ActionInput): QueuedAction {
    const deviceEpochMs = adapters.clock.now();
    const clockOffsetMs = serverClock.getOffsetMs();
    return {
      ...input,
      id: adapters.cipher.createUuid(),
      sequence: queue.allocateSequence(),
      visitId: visit.id,
      serviceUserId: visit.service_user.id,
      serviceUserName: visit.service_user.full_name,
      deviceAt: new Date(deviceEpochMs).toISOString(),
      clockOffsetMs,
      occurredAt: new Date(deviceEpochMs + clockOffsetMs).toISOString(),
      status: "pending",
    };
  }

  async function saveAction(action: QueuedAction): Promise<QueuedAction | null> {
    try {
      await queue.append(action);
    } catch {
      if (await options.freeStorage()) return saveAction(action);
      queue.store.setState({ hasSaveFailed: true });
      return null;
    }
    options.onEnqueued();
    return action;
  }

  function isWithinDoubleTapInterval(savedAtMs: number | undefined): boolean {
    if (savedAtMs === undefined) return true;
    return Math.abs(adapters.clock.now() - savedAtMs) < DOUBLE_TAP_INTERVAL_MS;
  }

  return async (visit, input) => {
    const key = getDeduplicationKey(visit, input);
    if (lastTap?.key === key && isWithinDoubleTapInterval(lastTap.savedAtMs)) return lastTap.result;

    const action = buildAction(visit, input);
    const result = runSerially(() => saveAction(action));
    lastTap = { key, result };
    const savedAction = await result;
    if (lastTap?.result === result) {
      lastTap = savedAction ? { key, result, savedAtMs: adapters.clock.now() } : null;
    }
    return savedAction;
  };
}
