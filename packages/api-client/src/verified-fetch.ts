import type { FetchFunction } from "./client";
import { NetworkError } from "./errors";

export const SERVER_TIME_HEADER = "X-Server-Time";

/**
 * Resolves only with responses of the API itself, which all carry `X-Server-Time`.
 * A captive portal's 200 or a proxy's 403 throws `NetworkError`, as a failed connection does.
 */
export function createVerifiedFetch(fetch: FetchFunction): FetchFunction {
  return async (request) => {
    const response = await fetch(request).catch((cause: unknown) => {
      throw new NetworkError(`${request.method} ${request.url} got no response`, { cause });
    });
    if (!response.headers.has(SERVER_TIME_HEADER)) {
      throw new NetworkError(
        `Response with status ${response.status} has no ${SERVER_TIME_HEADER} header`,
      );
    }
    return response;
  };
}
