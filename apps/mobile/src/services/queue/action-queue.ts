import type { ErrorCode } from "@homeround/api-client";

import {
  type ActionProgress,
  getHighestRevision,
  isPending,
  type QueuedAction,
} from "@/lib/queued-action";
import { logFailure } from "@/services/log-failure";
import type { Partition } from "@/services/storage/encrypted-store";
import { createQueueStore, type QueueStore } from "@/stores/queue.store";

/** One worker's actions, in memory and in encrypted storage. It sends nothing itself. */
export interface ActionQueue {
  store: QueueStore;
  listPending(): QueuedAction[];
  /** Starts above every stored action's revision, and increases with each acknowledgement. */
  getRevision(): number;
  allocateSequence(): number;
  /** Publishes `action` only once it is stored. Rejects when the write fails. */
  append(action: QueuedAction): Promise<void>;
  markAcknowledged(action: QueuedAction, acknowledgedAt: string): Promise<void>;
  markRejected(action: QueuedAction, code: ErrorCode): Promise<void>;
  setServerErrorCount(action: QueuedAction, serverErrorCount: number): Promise<void>;
  removeActions(actions: readonly QueuedAction[]): Promise<void>;
  markUnreadableReported(): Promise<void>;
}

export async function loadActionQueue(storage: Partition): Promise<ActionQueue> {
  const collection = storage.openCollection<QueuedAction>({ name: "queue", version: 1 });
  // An unreadable action is never deleted, since the next launch may be able to read it.
  const reports = storage.openCollection<true>({ name: "reported-unreadable", version: 1 });

  const { entries, unreadableIds } = await collection.readAll();
  const reportedIds = await reports.listIds();
  const actions = entries.map(({ value }) => value).sort((a, b) => a.sequence - b.sequence);
  const store = createQueueStore({
    actions,
    unreadableIds: unreadableIds.filter((id) => !reportedIds.includes(id)),
  });
  let revision = getHighestRevision(actions) + 1;
  let sequence = Math.max(0, ...actions.map((action) => action.sequence));

  async function updateAction(action: QueuedAction, progress: ActionProgress): Promise<void> {
    const updatedAction = { ...action, ...progress };
    store.setState((state) => ({
      actions: state.actions.map((other) => (other.id === action.id ? updatedAction : other)),
    }));
    // If this write is lost, the next launch repeats the request and gets the same outcome.
    await collection.write(action.id, updatedAction).catch(logFailure("Updating a queued action"));
  }

  return {
    store,
    listPending: () => store.getState().actions.filter(isPending),
    getRevision: () => revision,
    allocateSequence: () => ++sequence,
    async append(action) {
      try {
        await collection.write(action.id, action);
      } catch (error) {
        // AsyncStorage on iOS keeps a refused value in memory, and stores it with the next write.
        await Promise.allSettled([collection.remove(action.id)]);
        throw error;
      }
      store.setState((state) => ({ actions: [...state.actions, action] }));
    },
    markAcknowledged: (action, acknowledgedAt) =>
      updateAction(action, { status: "acknowledged", acknowledgedAt, revision: ++revision }),
    markRejected: (action, rejectionCode) =>
      updateAction(action, { status: "rejected", rejectionCode }),
    setServerErrorCount: (action, serverErrorCount) =>
      updateAction(action, { status: "pending", serverErrorCount }),
    async removeActions(removedActions) {
      if (removedActions.length === 0) return;
      const ids = new Set(removedActions.map((action) => action.id));
      store.setState((state) => ({ actions: state.actions.filter(({ id }) => !ids.has(id)) }));
      await Promise.all([...ids].map((id) => collection.remove(id))).catch(
        logFailure("Removing queued actions"),
      );
    },
    async markUnreadableReported() {
      const ids = store.getState().unreadableIds;
      store.setState({ unreadableIds: [] });
      await Promise.all(ids.map((id) => reports.write(id, true))).catch(
        logFailure("Storing the report of unreadable actions"),
      );
    },
  };
}
