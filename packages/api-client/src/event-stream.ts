export type EntityType =
  "alert" | "visit" | "service_user" | "follow_up" | "worker" | "organisation" | "verification";

/** `resync` means that events may have been missed. It is the first event of every connection. */
export type ServerEvent =
  { type: "resync" } | { type: EntityType; id: string; service_user_id?: string };

/** The part of `WebSocket` that browsers and React Native have in common. */
export interface EventSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: "open", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: "close", listener: (event: { code?: number }) => void): void;
}

export interface EventStreamOptions {
  /** The API's http(s) address, without a trailing slash. */
  baseUrl: string;
  createSocket: (url: string) => EventSocket;
  getAccessToken: () => string | null;
  refreshTokens: () => Promise<unknown>;
  onEvent: (event: ServerEvent) => void;
  /** `failureCount` is the number of closes since the last accepted connection. */
  onDisconnect?: (failureCount: number) => void;
}

const INVALID_TOKEN_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** Jitter keeps clients from all reconnecting at once after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = INITIAL_RECONNECT_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a connection to `WS /events` until the returned function is called. */
export function openEventStream(options: EventStreamOptions): () => void {
  let socket: EventSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function connectSocket(): void {
    socket = options.createSocket(`${options.baseUrl.replace(/^http/, "ws")}/events`);
    socket.addEventListener("open", () => {
      socket.send(JSON.stringify({ access_token: options.getAccessToken() }));
    });
    socket.addEventListener("message", ({ data }) => {
      failureCount = 0;
      if (!isClosed) options.onEvent(JSON.parse(String(data)) as ServerEvent);
    });
    socket.addEventListener("close", ({ code }) => {
      if (!isClosed) void scheduleReconnect(code);
    });
  }

  async function scheduleReconnect(closeCode: number | undefined): Promise<void> {
    failureCount += 1;
    options.onDisconnect?.(failureCount);
    // If the refresh fails, the next connection is refused too and repeats it after a longer delay.
    if (closeCode === INVALID_TOKEN_CLOSE_CODE) await Promise.allSettled([options.refreshTokens()]);
    if (isClosed) return;
    reconnectTimer = setTimeout(connectSocket, calculateReconnectDelayMs(failureCount));
  }

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
