import { createStore, type StoreApi } from "zustand/vanilla";

import type { ServerClock } from "@/services/http/server-clock";
import { logFailure } from "@/services/log-failure";
import type { Partition } from "@/services/storage/encrypted-store";

const MAX_DRAFT_AGE_MS = 30 * 24 * 60 * 60 * 1000;

interface StoredDraft {
  content: unknown;
  savedAtMs: number;
}

/** One worker's unsaved form values, by key. */
export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  setDraft(key: string, content: unknown): void;
  clearDraft(key: string): void;
}

export async function loadDrafts(storage: Partition, serverClock: ServerClock): Promise<Drafts> {
  const collection = storage.openCollection<StoredDraft>({ name: "drafts", version: 1 });
  const store = createStore<Record<string, unknown>>(() => ({}));

  function setDraft(key: string, content: unknown): void {
    store.setState({ [key]: content });
    const savedAtMs = serverClock.getCurrentTime().getTime();
    collection.write(key, { content, savedAtMs }).catch(logFailure("Storing a draft"));
  }

  function clearDraft(key: string): void {
    store.setState({ [key]: undefined });
    collection.remove(key).catch(logFailure("Removing a draft"));
  }

  const { entries } = await collection.readAll();
  for (const { id, value } of entries) {
    const ageMs = serverClock.getCurrentTime().getTime() - value.savedAtMs;
    if (ageMs > MAX_DRAFT_AGE_MS) clearDraft(id);
    else store.setState({ [id]: value.content });
  }

  return { store, setDraft, clearDraft };
}
