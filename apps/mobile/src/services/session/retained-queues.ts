import { ApiError, unwrapResponse } from "@homeround/api-client";

import { submitQueuedActions } from "@/services/actions.service";
import type { DeviceServices } from "@/services/device-services";
import { type ActionQueue, loadActionQueue } from "@/services/queue/action-queue";

/** Keeps a request of the longest notes well below the API's body limit. */
const SUBMISSION_BATCH_SIZE = 50;

/**
 * The refresh tokens of ended sessions, and their workers' queues. A token is kept until the API
 * has ended its session and the queue is empty. An active worker's queue is sent at their next
 * sign-in. A disabled worker has none, so theirs goes to the one route that accepts the token.
 */
export interface RetainedQueues {
  retainToken(workerId: string, refreshToken: string): Promise<void>;
  hasToken(workerId: string, refreshToken: string): Promise<boolean>;
  /** Discards the token of a worker who has a new session. */
  releaseToken(workerId: string): Promise<void>;
  countActions(): Promise<number>;
  /** Ends each session on the server, and submits the queues of disabled workers. */
  submitQueues(): Promise<void>;
}

export function createRetainedQueues(device: DeviceServices): RetainedQueues {
  // Null replaces a token that the API no longer knows, so that its queue is still counted.
  const tokens = device.deviceStorage.openCollection<string | null>({
    name: "retained-tokens",
    version: 1,
  });

  function loadQueue(workerId: string): Promise<ActionQueue> {
    return loadActionQueue(device.encryptedStore.openPartition(workerId));
  }

  async function hasToken(workerId: string, refreshToken: string): Promise<boolean> {
    return (await tokens.read(workerId))?.value === refreshToken;
  }

  /** Resolves to whether the API confirmed the end of the session. */
  function revokeToken(refreshToken: string): Promise<boolean> {
    const body = { refresh_token: refreshToken };
    return unwrapResponse(device.publicApi.POST("/auth/sign-out", { body })).then(
      () => true,
      () => false,
    );
  }

  async function submitQueue(workerId: string, refreshToken: string): Promise<void> {
    const isRevoked = await revokeToken(refreshToken);
    const queue = await loadQueue(workerId);
    let isTokenInvalid = false;
    try {
      while (queue.listPending().length > 0) {
        const actions = queue.listPending().slice(0, SUBMISSION_BATCH_SIZE);
        await submitQueuedActions(device.publicApi, refreshToken, actions);
        await queue.removeActions(actions);
      }
    } catch (error) {
      isTokenInvalid = error instanceof ApiError && error.status === 401;
      if (!isTokenInvalid) return;
    }
    // The worker may have signed in during the requests.
    if (!(await hasToken(workerId, refreshToken))) return;
    if (isTokenInvalid) await tokens.write(workerId, null);
    else if (isRevoked) await tokens.remove(workerId);
  }

  return {
    async retainToken(workerId, refreshToken) {
      await tokens.write(workerId, refreshToken).catch(() => void revokeToken(refreshToken));
    },
    hasToken,
    async releaseToken(workerId) {
      const refreshToken = (await tokens.read(workerId))?.value;
      if (refreshToken) void revokeToken(refreshToken);
      await tokens.remove(workerId);
    },
    async countActions() {
      const queues = await Promise.all((await tokens.listIds()).map(loadQueue));
      return queues.reduce((count, queue) => count + queue.listPending().length, 0);
    },
    async submitQueues() {
      const { entries } = await tokens.readAll();
      for (const { id, value } of entries) if (value !== null) await submitQueue(id, value);
    },
  };
}
