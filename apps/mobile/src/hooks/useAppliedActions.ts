import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";
import { useStore } from "zustand";

import { useWorkerScope } from "@/contexts/RuntimeContext";
import type { Snapshot } from "@/lib/query-state";
import { isMissingAtRevision, type QueuedAction } from "@/lib/queued-action";
import type { Me } from "@/lib/records";

import { useCurrentWorker } from "./useCurrentWorker";

/**
 * Returns the snapshot's data with the actions that it lacks applied by `applyActions`, which must
 * be a stable function. Parts equal to the previous result keep their identity, so a memoised card
 * renders only when its own record changes.
 */
export function useAppliedActions<Data, Result>(
  snapshot: Snapshot<Data> | undefined,
  applyActions: (data: Data, actions: readonly QueuedAction[], worker: Me) => Result,
): Result | undefined {
  const actions = useStore(useWorkerScope().queue.store, (state) => state.actions);
  const worker = useCurrentWorker();
  const previousResult = useRef<Result>(undefined);

  const result = useMemo(() => {
    if (!snapshot) return undefined;
    const missingActions = actions.filter((action) =>
      isMissingAtRevision(action, snapshot.revision),
    );
    return replaceEqualDeep(
      previousResult.current,
      applyActions(snapshot.data, missingActions, worker),
    );
  }, [actions, applyActions, snapshot, worker]);

  useEffect(() => {
    previousResult.current = result;
  }, [result]);

  return result;
}
