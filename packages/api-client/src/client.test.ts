import { describe, expect, it, vi } from "vitest";

import { createAuthenticatedFetch } from "./authenticated-fetch";
import { createApiClient, type FetchFunction, unwrapResponse } from "./client";
import { ApiError, NetworkError, TokenRefreshError } from "./errors";
import { createVerifiedFetch } from "./verified-fetch";

const baseUrl = "https://api.homeround.test";

function getMe(fetch: FetchFunction) {
  return unwrapResponse(createApiClient({ baseUrl, fetch }).GET("/me"));
}

describe("unwrapResponse", () => {
  it("throws ApiError with the status, code and details", async () => {
    const body = { code: "outside_geofence", message: "Too far", details: { distance_m: 400 } };
    const error = await getMe(async () => Response.json(body, { status: 422 })).catch((e) => e);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 422, ...body });
  });

  it("throws NetworkError for an error without the API's body", async () => {
    await expect(getMe(async () => new Response("Bad gateway", { status: 502 }))).rejects.toThrow(
      NetworkError,
    );
  });
});

describe("createVerifiedFetch", () => {
  it.each<[string, FetchFunction]>([
    ["a failed connection", () => Promise.reject(new TypeError("fetch failed"))],
    ["a 200 without X-Server-Time", async () => Response.json({})],
  ])("throws NetworkError for %s", async (_, fetch) => {
    await expect(getMe(createVerifiedFetch(fetch))).rejects.toThrow(NetworkError);
  });
});

describe("createAuthenticatedFetch", () => {
  /** The server echoes the request's body to the holder of the token "new". */
  function createExpiredSession() {
    let accessToken = "expired";
    const refreshTokens = vi.fn(async () => void (accessToken = "new"));
    const fetch = createAuthenticatedFetch({
      getAccessToken: () => accessToken,
      refreshTokens,
      async fetch(request) {
        const body = await request.text();
        return request.headers.get("Authorization") === "Bearer new"
          ? new Response(body)
          : Response.json({ code: "invalid_token", message: "Expired" }, { status: 401 });
      },
    });
    return { fetch, refreshTokens };
  }

  it("repeats a request with its body after a 401", async () => {
    const response = await createExpiredSession().fetch(
      new Request(baseUrl, { method: "POST", body: "note" }),
    );
    expect(await response.text()).toBe("note");
  });

  it("shares one refresh between concurrent requests", async () => {
    const { fetch, refreshTokens } = createExpiredSession();
    await Promise.all([getMe(fetch), getMe(fetch), getMe(fetch)]);
    expect(refreshTokens).toHaveBeenCalledOnce();
  });

  it("returns a second 401 without refreshing again", async () => {
    const { fetch, refreshTokens } = createExpiredSession();
    refreshTokens.mockResolvedValue(undefined);
    await expect(getMe(fetch)).rejects.toMatchObject({ status: 401 });
    expect(refreshTokens).toHaveBeenCalledOnce();
  });

  it("throws TokenRefreshError when the API refuses the refresh", async () => {
    const { fetch, refreshTokens } = createExpiredSession();
    refreshTokens.mockRejectedValue(new ApiError(422, { code: "validation_failed", message: "" }));
    await expect(getMe(fetch)).rejects.toThrow(TokenRefreshError);
  });
});
