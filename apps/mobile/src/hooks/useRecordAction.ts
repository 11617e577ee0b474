import { useCallback } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { ActionInput, ActionTarget } from "@/lib/queued-action";

import { useEnqueueAction } from "./useEnqueueAction";

/** Queues an action and confirms it with a haptic. The function resolves to whether it was stored. */
export function useRecordAction(): (visit: ActionTarget, input: ActionInput) => Promise<boolean> {
  const { haptics } = useAdapters();
  const enqueueAction = useEnqueueAction();
  return useCallback(
    async (visit, input) => {
      const isStored = (await enqueueAction(visit, input)) !== null;
      if (isStored) haptics.playConfirmation();
      return isStored;
    },
    [enqueueAction, haptics],
  );
}
