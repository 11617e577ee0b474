/** A response as the cache holds it. */
export interface Snapshot<Data> {
  data: Data;
  /** The corrected time at which the response arrived, in epoch milliseconds. */
  fetchedAtMs: number;
  /** The action queue's revision when the request started. */
  revision: number;
}

/** What a screen draws for one query. */
export type QueryState<Data> = { refetch: () => Promise<void> } & (
  | { status: "loading" }
  | { status: "error" }
  /** Offline, with nothing cached. */
  | { status: "offline" }
  | { status: "denied" }
  | {
      status: "content";
      data: Data;
      updatedAt: Date;
      /** The device is offline or the last refetch failed. */
      isStale: boolean;
    }
);
