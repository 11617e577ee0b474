import { createStore, type StoreApi } from "zustand/vanilla";

import {
  groupActionsByVisit,
  isPending,
  type QueuedAction,
  type VisitActions,
} from "@/lib/queued-action";

export interface QueueState {
  /** Every stored action, in the order of creation. */
  actions: readonly QueuedAction[];
  isSending: boolean;
  /** An action could not be written to storage, and the worker has not yet been told. */
  hasSaveFailed: boolean;
  /** Stored actions that could not be read, of which the worker has not yet been told. */
  unreadableIds: readonly string[];
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(state: Pick<QueueState, "actions" | "unreadableIds">): QueueStore {
  return createStore<QueueState>(() => ({ ...state, isSending: false, hasSaveFailed: false }));
}

/** Omits a visit whose actions are still being sent, so that one message lists them all. */
export function selectRejections({ actions, isSending }: QueueState): VisitActions[] {
  const sendingActions = isSending ? actions.filter(isPending) : [];
  return groupActionsByVisit(actions.filter(({ status }) => status === "rejected")).filter(
    ({ visitId }) => !sendingActions.some((action) => action.visitId === visitId),
  );
}
