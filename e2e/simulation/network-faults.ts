import { SERVER_TIME_HEADER } from "@homeround/api-client";

import type { NetworkInterceptor } from "../../apps/mobile/dev/simulated-device";
import type { TestServer } from "../support/test-server";

const FAULT_PROBABILITY = 0.2;

/** Gives one request in five a fault, and counts each fault and each expired token it sees. */
export function createFaultInterceptor(
  server: TestServer,
  drawRandom: () => number,
  countFault: (name: string) => void,
): NetworkInterceptor {
  function buildApiError(status: number): Response {
    const headers = { [SERVER_TIME_HEADER]: server.getTime().toISOString() };
    return Response.json(
      { code: "internal_error", message: "Injected fault" },
      { status, headers },
    );
  }

  function dropConnection(): Promise<Response> {
    return Promise.reject(new TypeError("Network request failed"));
  }

  const faults = Object.entries<NetworkInterceptor>({
    droppedRequest: dropConnection,
    droppedResponse: (_, forwardRequest) => forwardRequest().then(dropConnection),
    errorBeforeCommit: async () => buildApiError(drawRandom() < 0.5 ? 500 : 503),
    errorAfterCommit: (_, forwardRequest) => forwardRequest().then(() => buildApiError(500)),
    captivePortal: async () => new Response("<html>Accept the terms</html>"),
  });

  return async (request, forwardRequest) => {
    const fault = faults[Math.floor((drawRandom() / FAULT_PROBABILITY) * faults.length)];
    if (fault) {
      const [name, injectFault] = fault;
      countFault(name);
      return injectFault(request, forwardRequest);
    }
    const response = await forwardRequest();
    if (response.status === 401) countFault("expiredToken");
    return response;
  };
}
