import { screen } from "@testing-library/react";
import { expect, it } from "vitest";

import { buildCurrentWorker, buildWorker } from "./support/factories";
import { buildErrorResponse, renderConsole } from "./support/render";

async function renderWorkersPage() {
  const view = await renderConsole("/workers", {
    "GET /admin/workers": { items: [buildWorker()] },
  });
  await screen.findByText("Grace Okafor");
  return view;
}

it.each([
  [401, "session_expired", /You have been signed out/],
  [403, "account_disabled", /Your account has been disabled/],
] as const)(
  "ends the session when a refresh answers %i %s",
  async (status, code, expectedMessage) => {
    const { responses, emitEvent } = await renderWorkersPage();
    responses["GET /admin/workers"] = buildErrorResponse(401, "invalid_token");
    responses["POST /auth/console/refresh"] = buildErrorResponse(status, code);

    emitEvent({ type: "resync" });

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.queryByText("Grace Okafor")).not.toBeInTheDocument();
  },
);

it("keeps the session and marks the data as stale when a refresh fails on the network", async () => {
  const { responses, emitEvent } = await renderWorkersPage();
  responses["GET /admin/workers"] = buildErrorResponse(401, "invalid_token");
  responses["POST /auth/console/refresh"] = () => {
    throw new TypeError("Failed to fetch");
  };

  emitEvent({ type: "resync" });

  expect(await screen.findByText(/This may be out of date/)).toBeVisible();
  expect(screen.getByText("Grace Okafor")).toBeVisible();
});

it("shows none of the previous user's data to the next one", async () => {
  const { user, responses } = await renderWorkersPage();
  responses["POST /auth/console/sign-out"] = {};
  await user.click(screen.getByRole("button", { name: "Sign out" }));
  await user.click(screen.getByRole("button", { name: "Sign out" }));
  await user.type(await screen.findByLabelText("Email address"), "other@example.test");
  responses["GET /admin/workers"] = buildErrorResponse(500, "internal_error");

  await user.type(screen.getByLabelText("Password"), "password{Enter}");

  expect(await screen.findByText("This didn't load")).toBeVisible();
  expect(screen.queryByText("Grace Okafor")).not.toBeInTheDocument();
});

it("denies a coordinator the settings and omits their link", async () => {
  await renderConsole("/settings", { "GET /me": buildCurrentWorker("coordinator") });

  expect(await screen.findByText("You don't have access to this")).toBeVisible();
  expect(screen.queryByRole("link", { name: "Settings" })).not.toBeInTheDocument();
});
