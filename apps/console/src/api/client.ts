import { createApiClient, createAuthenticatedFetch } from "@homeround/api-client";

import { getAccessToken, refreshTokens } from "./session";
import { API_BASE_URL, fetchFromApi } from "./transport";

export const api = createApiClient({
  baseUrl: API_BASE_URL,
  fetch: createAuthenticatedFetch({ fetch: fetchFromApi, getAccessToken, refreshTokens }),
});
