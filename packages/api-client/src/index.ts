export { createAuthenticatedFetch } from "./authenticated-fetch";
export { createApiClient, unwrapResponse } from "./client";
export type { ApiClient, FetchFunction, Schemas } from "./client";
export {
  ApiError,
  hasErrorCode,
  isTransientError,
  NetworkError,
  TokenRefreshError,
} from "./errors";
export type { ErrorCode } from "./errors";
export { openEventStream } from "./event-stream";
export type { EntityType, EventSocket, ServerEvent } from "./event-stream";
export type { paths as ApiPaths } from "./schema";
export { shareConcurrentCalls } from "./share-concurrent-calls";
export { createVerifiedFetch, SERVER_TIME_HEADER } from "./verified-fetch";
