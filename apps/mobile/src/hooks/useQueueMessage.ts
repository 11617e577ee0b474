import { useStore } from "zustand";

import { useWorkerScope } from "@/contexts/RuntimeContext";
import type { VisitActions } from "@/lib/queued-action";
import { selectRejections } from "@/stores/queue.store";

export type QueueMessage = { acknowledge: () => unknown } & (
  | { type: "save_failed" }
  | { type: "rejection"; rejection: VisitActions }
  | { type: "unreadable"; count: number }
);

/** The most urgent blocking message that the worker has not yet acknowledged. */
export function useQueueMessage(): QueueMessage | null {
  const { queue } = useWorkerScope();
  const state = useStore(queue.store);

  if (state.hasSaveFailed) {
    return {
      type: "save_failed",
      acknowledge: () => queue.store.setState({ hasSaveFailed: false }),
    };
  }
  const [rejection] = selectRejections(state);
  if (rejection) {
    return {
      type: "rejection",
      rejection,
      acknowledge: () => queue.removeActions(rejection.actions),
    };
  }
  const count = state.unreadableIds.length;
  return count > 0
    ? { type: "unreadable", count, acknowledge: queue.markUnreadableReported }
    : null;
}
