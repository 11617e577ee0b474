import { ApiError, type ApiPaths, type ErrorCode, type Schemas } from "@homeround/api-client";

export interface ApiRecords {
  me: Schemas["Me"];
  password: string;
  visits: Schemas["VisitResponse"][];
  profiles: Schemas["ServiceUserProfile"][];
  mars: Schemas["MarChart"][];
  alerts: Schemas["AlertPage"]["items"];
}

export type Method = "get" | "post" | "patch";

type RequestBody<Operation> = Operation extends {
  requestBody: { content: { "application/json": infer Body } };
}
  ? Body
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
      content: { "application/json": infer Body };
    }
    ? Body
    : void
  : never;

export interface HandlerContext<Body = unknown> {
  records: ApiRecords;
  request: Request;
  /** Path and query parameters. */
  params: Record<string, string>;
  body: Body;
  /** The server's time, as an ISO instant. */
  now: string;
}

export interface Route {
  method: Method;
  path: string;
  handleRequest(context: HandlerContext): unknown;
}

/** `handleRequest` returns the body that the generated types declare, or throws an `ApiError`. */
export function defineRoute<RouteMethod extends Method, Path extends keyof ApiPaths>(
  method: RouteMethod,
  path: Path,
  handleRequest: (
    context: HandlerContext<RequestBody<ApiPaths[Path][RouteMethod]>>,
  ) =>
    | ResponseBody<ApiPaths[Path][RouteMethod]>
    | Promise<ResponseBody<ApiPaths[Path][RouteMethod]>>
    | Response,
): Route {
  return { method, path, handleRequest };
}

export function createApiError(status: number, code: ErrorCode, details = {}): ApiError {
  return new ApiError(status, { code, message: `The in-memory API answered ${code}`, details });
}

/** A route that always answers with an error, by default a 500. */
export function defineFailingRoute(
  method: Method,
  path: keyof ApiPaths,
  error = createApiError(500, "internal_error"),
): Route {
  return { method, path, handleRequest: () => Promise.reject(error) };
}

export function getRecord<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw createApiError(404, "not_found");
  return row;
}
