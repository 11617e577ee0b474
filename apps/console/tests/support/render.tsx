import type { ErrorCode, ServerEvent } from "@homeround/api-client";
import { act, render } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { createMemoryRouter, RouterProvider } from "react-router";
import { vi } from "vitest";

import { signIn } from "@/api/session";
import { routes } from "@/routes";

import { buildCurrentWorker, COMPLETE_CHECKLIST, CURRENT_TIME } from "./factories";

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
}

/** By "METHOD /path": a JSON body, a Response, or a function of the request that returns either. */
type Responses = Record<string, object | ((request: RecordedRequest) => object)>;

const DEFAULT_RESPONSES: Responses = {
  "POST /auth/console/sign-in": { access_token: "access-token" },
  "GET /me": buildCurrentWorker(),
  "GET /admin/follow-ups": { items: [], next_cursor: null, open_count: 0 },
  "GET /admin/organisation/setup-checklist": COMPLETE_CHECKLIST,
};

export function buildErrorResponse(status: number, code: ErrorCode, details = {}): Response {
  return Response.json({ code, message: code, details }, { status });
}

function stubFetch(responses: Responses): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  vi.stubGlobal("fetch", async (request: Request) => {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const isJson = request.headers.get("Content-Type") === "application/json";
    const recordedRequest = {
      route,
      query: Object.fromEntries(searchParams),
      body: await (isJson ? request.json() : request.text()),
    };
    requests.push(recordedRequest);

    const handler =
      responses[route] ?? DEFAULT_RESPONSES[route] ?? buildErrorResponse(404, "not_found");
    const result: unknown = typeof handler === "function" ? handler(recordedRequest) : handler;
    const response = result instanceof Response ? result.clone() : Response.json(result);
    response.headers.set("X-Server-Time", CURRENT_TIME);
    return response;
  });
  return requests;
}

function stubWebSocket(): EventTarget[] {
  const sockets: EventTarget[] = [];
  vi.stubGlobal(
    "WebSocket",
    class extends EventTarget {
      send = vi.fn();
      close = vi.fn();
      constructor() {
        super();
        sockets.push(this);
      }
    },
  );
  return sockets;
}

/** Renders the whole console at `path`, signed in. Tests may change `responses` afterwards. */
export async function renderConsole(path: string, responses: Responses = {}) {
  const requests = stubFetch(responses);
  const sockets = stubWebSocket();
  await signIn({ email: "priya@example.test", password: "password" });
  render(<RouterProvider router={createMemoryRouter(routes, { initialEntries: [path] })} />);

  return {
    user: userEvent.setup({ delay: null }),
    responses,
    listRequests: (route: string) => requests.filter((request) => request.route === route),
    emitEvent: (event: ServerEvent) =>
      act(
        () =>
          void sockets
            .at(-1)
            ?.dispatchEvent(new MessageEvent("message", { data: JSON.stringify(event) })),
      ),
  };
}
