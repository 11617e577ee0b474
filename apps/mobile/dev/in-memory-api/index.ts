/** The worker routes in memory, for Jest. They store and return; the server's rules are absent. */
import { ApiError, SERVER_TIME_HEADER } from "@homeround/api-client";

import { buildMe } from "./factories";
import { accountRoutes } from "./handlers/accounts";
import { serviceUserRoutes } from "./handlers/service-users";
import { visitRoutes } from "./handlers/visits";
import { type ApiRecords, createApiError, type Route } from "./route";

export * from "./factories";
export * from "./route";

export interface RecordedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  headers: Headers;
  body: Record<string, unknown> | undefined;
}

export interface InMemoryApi {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Mutable, so that a test can act as the office. */
  records: ApiRecords;
  requests: RecordedRequest[];
  /** Adds routes that take precedence over the others. Returns a function that removes them. */
  addRoutes(...routes: Route[]): () => void;
}

function matchPath(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(path);
  return match && { ...match.groups };
}

function buildResponse(body: unknown, status = 200): Response {
  if (body instanceof Response) return body;
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

function buildErrorResponse(error: unknown): Response {
  if (!(error instanceof ApiError)) throw error;
  const { code, message, details, status } = error;
  return buildResponse({ code, message, details }, status);
}

export function createInMemoryApi(
  initialRecords: Partial<ApiRecords> = {},
  getEpochMs = () => Date.now(),
): InMemoryApi {
  const records: ApiRecords = {
    me: buildMe(),
    password: "correct horse battery staple",
    visits: [],
    profiles: [],
    mars: [],
    alerts: [],
    ...initialRecords,
  };
  const requests: RecordedRequest[] = [];
  let routes = [...accountRoutes, ...serviceUserRoutes, ...visitRoutes];

  async function dispatchRequest(request: Request): Promise<unknown> {
    const { method, headers } = request;
    const { pathname: path, searchParams } = new URL(request.url);
    const body =
      headers.get("Content-Type") === "application/json" ? await request.json() : undefined;
    requests.push({ method, path, headers, body });

    if (headers.has("Authorization") && !records.me.active)
      throw createApiError(403, "account_disabled");
    for (const route of routes) {
      const pathParams = route.method === method.toLowerCase() && matchPath(route.path, path);
      if (!pathParams) continue;
      const params = { ...Object.fromEntries(searchParams), ...pathParams };
      const now = new Date(getEpochMs()).toISOString();
      return route.handleRequest({ records, request, params, body, now });
    }
    throw createApiError(404, "not_found");
  }

  return {
    baseUrl: "https://api.homeround.test",
    async fetch(request) {
      const response = await dispatchRequest(request).then(buildResponse, buildErrorResponse);
      response.headers.set(SERVER_TIME_HEADER, new Date(getEpochMs()).toISOString());
      return response;
    },
    records,
    requests,
    addRoutes(...addedRoutes) {
      routes = [...addedRoutes, ...routes];
      return () => {
        routes = routes.filter((route) => !addedRoutes.includes(route));
      };
    },
  };
}
