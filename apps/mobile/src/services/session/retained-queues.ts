import { ApiError } from "@homeround/api-client";

import { submitQueuedActions } from "@/services/actions.service";
import type { DeviceServices } from "@/services/device-services";
import { type ActionQueue, loadActionQueue } from "@/services/queue/action-queue";

/** Keeps a request of the longest notes well below the API's body limit. */
const SUBMISSION_BATCH_SIZE = 50;

/**
 * The queues of workers whose session ended with actions pending. An active worker's queue is
 * sent at their next sign-in. A disabled worker has none, so the session's refresh token is kept
 * for the one route that accepts their actions. The API refuses it while the worker is active.
 */
export interface RetainedQueues {
  retain(workerId: string, refreshToken: string): Promise<void>;
  release(workerId: string): Promise<void>;
  countActions(): Promise<number>;
  submitForDisabledWorkers(): Promise<void>;
}

export function createRetainedQueues(device: DeviceServices): RetainedQueues {
  const tokens = device.deviceStorage.openCollection<string>({
    name: "retained-tokens",
    version: 1,
  });

  function loadQueue(workerId: string): Promise<ActionQueue> {
    return loadActionQueue(device.encryptedStore.openPartition(workerId));
  }

  async function submitQueue(workerId: string, refreshToken: string): Promise<void> {
    const queue = await loadQueue(workerId);
    try {
      while (queue.listPending().length > 0) {
        const actions = queue.listPending().slice(0, SUBMISSION_BATCH_SIZE);
        await submitQueuedActions(device.publicApi, refreshToken, actions);
        await queue.removeActions(actions);
      }
    } catch (error) {
      const isTokenInvalid = error instanceof ApiError && error.status === 401;
      if (!isTokenInvalid) return;
    }
    await tokens.remove(workerId);
  }

  return {
    async retain(workerId, refreshToken) {
      const queue = await loadQueue(workerId);
      if (queue.listPending().length > 0) await tokens.write(workerId, refreshToken);
    },
    release: (workerId) => tokens.remove(workerId),
    async countActions() {
      const queues = await Promise.all((await tokens.listIds()).map(loadQueue));
      return queues.reduce((count, queue) => count + queue.listPending().length, 0);
    },
    async submitForDisabledWorkers() {
      const { entries } = await tokens.readAll();
      for (const { id, value } of entries) await submitQueue(id, value);
    },
  };
}
