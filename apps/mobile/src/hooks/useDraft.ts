import { useCallback } from "react";
import { useStore } from "zustand";

import { useWorkerScope } from "@/contexts/RuntimeContext";

/** Like `useState` for a JSON value that is stored under `key` until it is cleared. */
export function useDraft<Value>(
  key: string,
  initialValue: Value,
): [draft: Value, setDraft: (value: Value) => void, clearDraft: () => void] {
  const { drafts } = useWorkerScope();
  const draft = useStore(drafts.store, (contents) => contents[key] as Value | undefined);
  const setDraft = useCallback((value: Value) => drafts.setDraft(key, value), [drafts, key]);
  const clearDraft = useCallback(() => drafts.clearDraft(key), [drafts, key]);
  return [draft === undefined ? initialValue : draft, setDraft, clearDraft];
}
