import { createStore, type StoreApi } from "zustand/vanilla";

export type SessionEndReason = "signed_out" | "expired" | "disabled";

export interface SessionState {
  status: "loading" | "signed_out" | "signed_in";
  /** Why the last session on this device ended. */
  endReason: SessionEndReason | null;
  /** The pending actions of workers who are not signed in. */
  retainedActionCount: number;
  /** The unsent sets of pack photos of those workers. */
  retainedPhotoSetCount: number;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    status: "loading",
    endReason: null,
    retainedActionCount: 0,
    retainedPhotoSetCount: 0,
  }));
}
