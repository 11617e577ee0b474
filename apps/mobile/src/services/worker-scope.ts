import { type ApiClient, createApiClient, type FetchFunction } from "@homeround/api-client";
import { partialMatchKey, type QueryClient } from "@tanstack/react-query";

import type { Me } from "@/lib/records";

import { loadWorkerCache, type WorkerCache } from "./cache/query-cache";
import { createSnapshotStorage } from "./cache/snapshot-storage";
import type { DeviceServices } from "./device-services";
import { type Drafts, loadDrafts } from "./drafts";
import { createMeQuery } from "./me.service";
import { loadPhotoQueue, type PhotoQueue } from "./photos/photo-queue";
import { queryKeys } from "./query-keys";
import { type ActionQueue, loadActionQueue } from "./queue/action-queue";
import { createEnqueueAction, type EnqueueAction } from "./queue/enqueue-action";
import type { ActiveSession } from "./session/active-session";
import type { Partition } from "./storage/encrypted-store";
import { createSynchroniser, type Synchroniser } from "./synchroniser";

/** The signed-in worker's data, bound to their session: it can use no other worker's token. */
export interface WorkerScope extends Synchroniser {
  workerId: string;
  /** `GET /me` as it was when the scope opened. */
  initialWorker: Me;
  session: ActiveSession;
  api: ApiClient;
  storage: Partition;
  cache: WorkerCache;
  queryClient: QueryClient;
  queue: ActionQueue;
  photoQueue: PhotoQueue;
  drafts: Drafts;
  enqueueAction: EnqueueAction;
  close(): Promise<void>;
}

/** As on the server, a device is in sync when it fetches a day list with nothing left to send. */
function trackLastSync(cache: WorkerCache, queue: ActionQueue): void {
  cache.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    const isDayList = partialMatchKey(event.query.queryKey, queryKeys.allDayVisits);
    if (isDayList && queue.listPending().length === 0) cache.setData(queryKeys.lastSync, null);
  });
}

/** `worker` is the response to `GET /me` of a new sign-in. A restored session has it cached. */
export async function openWorkerScope(
  device: DeviceServices,
  session: ActiveSession,
  worker?: Me,
): Promise<WorkerScope> {
  const { adapters, serverClock } = device;
  const { workerId } = session.getCredentials();
  const storage = device.encryptedStore.openPartition(workerId);
  const [queue, drafts] = await Promise.all([
    loadActionQueue(storage),
    loadDrafts(storage, serverClock),
  ]);

  const fetch: FetchFunction = (request) => {
    request.headers.set("X-Queued-Action-Count", String(queue.listPending().length));
    return session.fetch(request);
  };
  const api = createApiClient({ baseUrl: adapters.http.baseUrl, fetch });

  const cache = await loadWorkerCache({ api, queue, serverClock, storage });
  const { queryClient } = cache;
  trackLastSync(cache, queue);
  const meQuery = createMeQuery();
  if (worker) cache.setData(meQuery.queryKey, worker);
  const { data: initialWorker } = await queryClient.ensureQueryData(cache.getQueryOptions(meQuery));

  const getTimeZone = () =>
    (cache.getSnapshot(meQuery)?.data ?? initialWorker).organisation.timezone;
  const synchroniser = createSynchroniser(device, { api, cache, queue, getTimeZone });
  const enqueueAction = createEnqueueAction({
    adapters,
    serverClock,
    queue,
    freeStorage: cache.snapshotStorage.freeSpace,
    onEnqueued() {
      // TalkBack activates a button without a touch event.
      session.recordActivity();
      synchroniser.processor.runIfConnected();
    },
  });
  const photoQueue = await loadPhotoQueue(device, { api, cache, queue, session, storage });
  synchroniser.registerUploader(photoQueue);

  return {
    ...synchroniser,
    workerId,
    initialWorker,
    session,
    api,
    storage,
    cache,
    queryClient,
    queue,
    photoQueue,
    drafts,
    enqueueAction,
    async close() {
      synchroniser.processor.stop();
      await cache.close();
    },
  };
}

/** Erases all that the server can supply again. Pending and rejected actions and drafts stay. */
export async function eraseWorkerCache(device: DeviceServices, workerId: string): Promise<void> {
  const storage = device.encryptedStore.openPartition(workerId);
  await createSnapshotStorage(storage).removeAll();
  const queue = await loadActionQueue(storage);
  const { actions } = queue.store.getState();
  await queue.removeActions(actions.filter((action) => action.status === "acknowledged"));
}
