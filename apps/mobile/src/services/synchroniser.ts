import type { ApiClient } from "@homeround/api-client";
import { getLocalDate } from "@homeround/formatting";

import type { Unsubscribe } from "@/adapters/data-adapters";
import { coalesceCalls } from "@/lib/coalesce-calls";
import type { QueuedAction } from "@/lib/queued-action";

import { sendAction } from "./actions.service";
import { isAffectedByAction } from "./cache/affected-queries";
import { prefetchOfflineData } from "./cache/prefetch";
import { pruneAcknowledgedActions, pruneSnapshots } from "./cache/prune";
import type { WorkerCache } from "./cache/query-cache";
import type { DeviceServices } from "./device-services";
import { logFailure } from "./log-failure";
import type { ActionQueue } from "./queue/action-queue";
import { createQueueProcessor, type QueueProcessor } from "./queue/queue-processor";

/** Sends data that depends on queued actions. It runs after each pass and never delays the next. */
export interface Uploader {
  upload(): Promise<void>;
}

export interface Synchroniser {
  processor: QueueProcessor;
  registerUploader(uploader: Uploader): Unsubscribe;
  /** Uploads, then downloads, whatever the connectivity flag says. Never rejects. */
  synchronise(): Promise<void>;
}

interface SynchroniserOptions {
  api: ApiClient;
  cache: WorkerCache;
  queue: ActionQueue;
  getTimeZone: () => string;
}

export function createSynchroniser(
  device: DeviceServices,
  { api, cache, queue, getTimeZone }: SynchroniserOptions,
): Synchroniser {
  const uploaders = new Set<() => Promise<void>>();
  let uploads: Promise<unknown> = Promise.resolve();

  function handlePassFinished(settledActions: QueuedAction[]): void {
    void cache.queryClient.invalidateQueries({
      predicate: (query) => settledActions.some((action) => isAffectedByAction(query, action)),
    });
    uploads = Promise.all([...uploaders].map((upload) => upload().catch(logFailure("An upload"))));
  }

  const processor = createQueueProcessor(device, {
    queue,
    sendAction: (action) => sendAction(api, action),
    onPassFinished: handlePassFinished,
  });

  const downloadData = coalesceCalls(async () => {
    await cache.restoration;
    await cache.queryClient.refetchQueries(
      { type: "active", predicate: ({ state }) => state.isInvalidated || state.status === "error" },
      { cancelRefetch: false },
    );
    const currentTime = device.serverClock.getCurrentTime();
    const today = getLocalDate(currentTime, getTimeZone());
    try {
      await prefetchOfflineData(cache, today, currentTime);
    } catch {
      // The server is unreachable, so nothing is pruned. The next synchronisation continues.
      return;
    }
    await pruneSnapshots(cache, today, currentTime);
    await pruneAcknowledgedActions(cache, queue);
  });

  return {
    processor,
    registerUploader(uploader) {
      const upload = coalesceCalls(() => uploader.upload());
      uploaders.add(upload);
      return () => void uploaders.delete(upload);
    },
    async synchronise() {
      await processor.run();
      await Promise.all([uploads, downloadData()]);
    },
  };
}
