/** The access token is held in memory only. The refresh token is an HttpOnly cookie. */
import {
  ApiError,
  type Schemas,
  shareConcurrentCalls,
  unwrapResponse,
} from "@homeround/api-client";

import { getServerTimeMs } from "./server-clock";
import { publicApi } from "./transport";

/** A page load starts as "active": the first token refresh finds out whether a session exists. */
export type SessionStatus = "active" | "signed_out" | "expired" | "disabled";

const MAX_REFRESH_AGE_MS = 60 * 60_000;

let status: SessionStatus = "active";
let accessToken: string | null = null;
let lastRefreshMs = 0;
let lastActivityAt: string | null = null;
const listeners = new Set<() => void>();

// Tabs share the cookie, so signing out of one must clear the records shown in the others.
const signOutChannel = new BroadcastChannel("sign-out");
signOutChannel.onmessage = () => setSession("signed_out", null);

function setSession(nextStatus: SessionStatus, nextAccessToken: string | null): void {
  status = nextStatus;
  accessToken = nextAccessToken;
  lastRefreshMs = Date.now();
  listeners.forEach((listener) => listener());
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getSessionStatus(): SessionStatus {
  return status;
}

export function getAccessToken(): string | null {
  return accessToken;
}

export function recordActivity(): void {
  // The click that wakes a suspended computer must not revive a session that expired meanwhile.
  if (Date.now() - lastRefreshMs > MAX_REFRESH_AGE_MS) return;
  lastActivityAt = new Date(getServerTimeMs()).toISOString();
}

export const refreshTokens = shareConcurrentCalls(async () => {
  try {
    const body = { last_activity_at: lastActivityAt };
    const tokens = await unwrapResponse(publicApi.POST("/auth/console/refresh", { body }));
    if (status === "active") setSession("active", tokens.access_token);
  } catch (error) {
    if (status === "active" && error instanceof ApiError && [401, 403].includes(error.status)) {
      if (error.code === "account_disabled") setSession("disabled", null);
      else setSession(accessToken ? "expired" : "signed_out", null);
    }
    throw error;
  }
});

export async function signIn(body: Schemas["SignInRequest"]): Promise<void> {
  const tokens = await unwrapResponse(publicApi.POST("/auth/console/sign-in", { body }));
  setSession("active", tokens.access_token);
}

/** Rejects if the server is unreachable, because only the server can clear the cookie. */
export async function signOut(): Promise<void> {
  await unwrapResponse(publicApi.POST("/auth/console/sign-out"));
  setSession("signed_out", null);
  signOutChannel.postMessage(null);
}
