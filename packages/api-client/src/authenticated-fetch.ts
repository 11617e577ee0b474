import type { FetchFunction } from "./client";
import { NetworkError, TokenRefreshError } from "./errors";
import { shareConcurrentCalls } from "./share-concurrent-calls";

interface AuthenticatedFetchOptions {
  fetch: FetchFunction;
  getAccessToken: () => string | null;
  /** Resolves once `getAccessToken` returns the new token. */
  refreshTokens: () => Promise<unknown>;
}

/** Adds the access token. After a 401 it retries once; concurrent requests share one refresh. */
export function createAuthenticatedFetch(options: AuthenticatedFetchOptions): FetchFunction {
  const { fetch, getAccessToken } = options;
  const refreshTokens = shareConcurrentCalls(async () => {
    try {
      await options.refreshTokens();
    } catch (cause) {
      // An ApiError of the refresh must not be mistaken for the API's answer to the request.
      if (cause instanceof NetworkError) throw cause;
      throw new TokenRefreshError("The access token could not be refreshed", { cause });
    }
  });

  function sendRequest(request: Request, accessToken: string | null): Promise<Response> {
    if (accessToken !== null) request.headers.set("Authorization", `Bearer ${accessToken}`);
    return fetch(request);
  }

  return async (request) => {
    const accessToken = getAccessToken();
    const response = await sendRequest(request.clone(), accessToken);
    if (response.status !== 401) return response;

    if (getAccessToken() === accessToken) await refreshTokens();
    return sendRequest(request, getAccessToken());
  };
}
