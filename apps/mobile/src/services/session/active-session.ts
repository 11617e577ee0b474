import {
  ApiError,
  createAuthenticatedFetch,
  type FetchFunction,
  hasErrorCode,
  shareConcurrentCalls,
  unwrapResponse,
} from "@homeround/api-client";

import type { DeviceServices } from "@/services/device-services";
import { logFailure } from "@/services/log-failure";
import type { SessionEndReason } from "@/stores/session.store";

import type { Credentials } from "./credentials";

export const INACTIVITY_TIMEOUT_MS = 12 * 60 * 60_000;
export const REFRESH_INTERVAL_MS = 10 * 60_000;
/** Touches within this interval count as one, to limit writes to the secure store. */
const ACTIVITY_RESOLUTION_MS = 60_000;

/** One sign-in: its tokens and the worker's activity. */
export interface ActiveSession {
  getCredentials(): Credentials;
  /** Sends a request with this session's token. Rejects once the session has ended. */
  fetch: FetchFunction;
  refreshTokens(): Promise<void>;
  /** Refreshes on the first call and then periodically. Never rejects. */
  refreshTokensIfDue(): Promise<void>;
  /** Ends the session after `INACTIVITY_TIMEOUT_MS` with no touch. Returns whether it has ended. */
  expireIfInactive(): boolean;
  recordActivity(): void;
  end(reason: SessionEndReason): void;
  hasEnded(): boolean;
}

export function createActiveSession(
  device: DeviceServices,
  initialCredentials: Credentials,
  onEnded: (reason: SessionEndReason) => void,
): ActiveSession {
  const getTimeMs = () => device.serverClock.getCurrentTime().getTime();
  let credentials = initialCredentials;
  let refreshedAtMs = 0;
  let hasEnded = false;

  function end(reason: SessionEndReason): void {
    if (hasEnded) return;
    hasEnded = true;
    onEnded(reason);
  }

  function assertActive(): void {
    if (hasEnded) throw new Error(`The session of worker ${credentials.workerId} has ended`);
  }

  async function updateCredentials(changes: Partial<Credentials>): Promise<void> {
    if (hasEnded) return;
    credentials = { ...credentials, ...changes };
    await device.credentialStorage.write(credentials).catch(logFailure("Storing the session"));
  }

  const refreshTokens = shareConcurrentCalls(async () => {
    assertActive();
    const body = {
      refresh_token: credentials.refreshToken,
      last_activity_at: new Date(credentials.lastActivityAtMs).toISOString(),
    };
    try {
      const tokens = await unwrapResponse(device.publicApi.POST("/auth/refresh", { body }));
      refreshedAtMs = getTimeMs();
      await updateCredentials({
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
      });
    } catch (error) {
      if (hasErrorCode(error, "account_disabled")) end("disabled");
      else if (error instanceof ApiError && error.status === 401) end("expired");
      throw error;
    }
  });

  const fetchWithToken = createAuthenticatedFetch({
    getAccessToken: () => credentials.accessToken,
    refreshTokens,
    async fetch(request) {
      assertActive();
      const response = await device.transport(request);
      if (response.status === 403) {
        const { code } = (await response.clone().json()) as Pick<ApiError, "code">;
        if (code === "account_disabled") end("disabled");
      }
      return response;
    },
  });

  function expireIfInactive(): boolean {
    if (getTimeMs() - credentials.lastActivityAtMs >= INACTIVITY_TIMEOUT_MS) end("expired");
    return hasEnded;
  }

  return {
    getCredentials: () => credentials,
    fetch: fetchWithToken,
    refreshTokens,
    async refreshTokensIfDue() {
      if (getTimeMs() - refreshedAtMs < REFRESH_INTERVAL_MS) return;
      // A failure has either ended the session or is retried by the next call.
      await refreshTokens().catch(() => undefined);
    },
    expireIfInactive,
    recordActivity() {
      if (expireIfInactive()) return;
      if (Math.abs(getTimeMs() - credentials.lastActivityAtMs) < ACTIVITY_RESOLUTION_MS) return;
      void updateCredentials({ lastActivityAtMs: getTimeMs() });
    },
    end,
    hasEnded: () => hasEnded,
  };
}
