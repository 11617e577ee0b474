import createClient, { type Client } from "openapi-fetch";

import { ApiError, type ErrorBody, NetworkError } from "./errors";
import type { components, paths } from "./schema";

export type Schemas = components["schemas"];
export type ApiClient = Client<paths>;
export type FetchFunction = (request: Request) => Promise<Response>;

export function createApiClient(options: { baseUrl: string; fetch: FetchFunction }): ApiClient {
  return createClient<paths>(options);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

/** Returns the body of a successful response, and throws `ApiError` for an error response. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;
  if (isErrorBody(error)) throw new ApiError(response.status, error);
  throw new NetworkError(`Response with status ${response.status} has no API error body`);
}
