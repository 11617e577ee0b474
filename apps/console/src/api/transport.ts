import { createApiClient, createVerifiedFetch } from "@homeround/api-client";

import { updateClockOffset } from "./server-clock";

/** The API serves the console, so both have one origin. */
export const API_BASE_URL = window.location.origin;

export const fetchFromApi = createVerifiedFetch(async (request) => {
  const response = await fetch(request);
  updateClockOffset(response);
  return response;
});

/** The client for routes that need no access token. */
export const publicApi = createApiClient({ baseUrl: API_BASE_URL, fetch: fetchFromApi });
