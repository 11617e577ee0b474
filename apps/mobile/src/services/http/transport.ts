import {
  createVerifiedFetch,
  type FetchFunction,
  NetworkError,
  SERVER_TIME_HEADER,
} from "@homeround/api-client";

import type { DataAdapters } from "@/adapters/data-adapters";
import type { NetworkStore } from "@/stores/network.store";

import type { ServerClock } from "./server-clock";

export const REQUEST_TIMEOUT_MS = 20_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

function hasJsonBody(message: Request | Response): boolean {
  return message.headers.get("Content-Type")?.startsWith("application/json") ?? false;
}

function getTimeoutMs(request: Request): number {
  const isFileUpload = request.method === "POST" && !hasJsonBody(request);
  const isFileDownload = request.headers.get("Accept") === "image/jpeg";
  return isFileUpload || isFileDownload ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/** Reads the body at once, so that the timeout also covers a body that stalls. */
async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) return response;
  const body = await (hasJsonBody(response) ? response.text() : response.arrayBuffer());
  // On Android, expo/fetch resolves with whatever arrived before the connection broke. Partial
  // JSON fails to parse, but the API client would return an empty body as `undefined` data.
  if (body === "") throw new NetworkError(`Response with status ${status} has an empty JSON body`);
  return new Response(body, { status, headers });
}

/**
 * The fetch function under every request. It exchanges clock readings with the server, keeps the
 * offline state current, and throws `NetworkError` unless the API answers within the timeout.
 */
export function createTransport(
  { clock, http }: DataAdapters,
  serverClock: ServerClock,
  networkStore: NetworkStore,
): FetchFunction {
  async function sendRequest(request: Request, signal: AbortSignal): Promise<Response> {
    const sentAtMs = clock.now();
    request.headers.set("X-Device-Time", new Date(sentAtMs).toISOString());
    // A 301 or 302 turns a POST into a GET, and the API's 405 for that would count as a rejection.
    const init = { signal, redirect: "error" } as const;
    const response = await createVerifiedFetch((input) => http.fetch(input, init))(request);

    // A response that waited while the app was suspended carries an outdated server time.
    if (clock.now() - sentAtMs < REQUEST_TIMEOUT_MS) {
      serverClock.recordServerTime(Date.parse(response.headers.get(SERVER_TIME_HEADER) ?? ""));
    }
    return bufferResponse(response);
  }

  function sendWithTimeout(request: Request): Promise<Response> {
    const timeoutMs = getTimeoutMs(request);
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.schedule(() => {
        reject(new NetworkError(`${request.url} timed out after ${timeoutMs} ms`));
        controller.abort();
      }, timeoutMs);
      sendRequest(request, controller.signal).finally(cancelTimeout).then(resolve, reject);
    });
  }

  return async (request) => {
    try {
      const response = await sendWithTimeout(request);
      networkStore.setState({ isOffline: false });
      return response;
    } catch (cause) {
      networkStore.setState({ isOffline: true });
      if (cause instanceof NetworkError) throw cause;
      throw new NetworkError(`The response body of ${request.url} is incomplete`, { cause });
    }
  };
}
