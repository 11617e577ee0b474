import type { components } from "./schema";

export type ErrorCode = components["schemas"]["ErrorCode"];

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown> | null;
}

/** An error response of the API itself. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

/** No response of the API arrived: the request failed, timed out or was answered by a proxy. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

/** The token refresh failed, so the API has not decided on the request that needed it. */
export class TokenRefreshError extends Error {
  override readonly name = "TokenRefreshError";
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status >= 500 || error.status === 408 || error.status === 429;
  }
  return error instanceof NetworkError;
}
