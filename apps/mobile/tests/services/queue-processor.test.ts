import { REQUEST_TIMEOUT_MS } from "@/services/http/transport";
import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from "@/services/queue/backoff";
import { ISOLATION_ERROR_COUNT } from "@/services/queue/queue-processor";
import { selectRejections } from "@/stores/queue.store";

import { buildNoteInput } from "../../dev/action-inputs";
import { createApiError, defineFailingRoute } from "../../dev/in-memory-api";
import { createPendingPromise } from "../../dev/simulated-device";
import {
  buildStartedVisit,
  createSignedInDevice,
  flushPromises,
  listSentNotes,
} from "../support/data-layer";

describe("order", () => {
  it("sends offline actions in order after a restart", async () => {
    const { api, visit, enqueueAction, restartApp, setAirplaneMode } = await createSignedInDevice();
    const texts = Array.from({ length: 12 }, (_, index) => `Note ${index}`);
    await setAirplaneMode(true);
    for (const text of texts) await enqueueAction(buildNoteInput(visit, text));

    await restartApp();
    await setAirplaneMode(false);

    expect(listSentNotes(api)).toEqual(texts);
  });

  it("sends one request at a time", async () => {
    const { api, device, visit, enqueueAction } = await createSignedInDevice();
    device.interceptor = (_, forwardRequest) => forwardRequest().then(createPendingPromise);

    await enqueueAction(buildNoteInput(visit, "First"));
    await enqueueAction(buildNoteInput(visit, "Second"));

    expect(listSentNotes(api)).toEqual(["First"]);
  });

  it("lets other visits pass an action only after its fifth 500", async () => {
    const otherVisit = buildStartedVisit();
    const { api, device, visit, enqueueAction } = await createSignedInDevice({
      visits: [buildStartedVisit(), otherVisit],
    });
    api.addRoutes(defineFailingRoute("post", "/visits/{visit_id}/no-access"));
    device.adapters.connectivity.setConnected(false);
    await enqueueAction({ type: "no_access", body: { reason: "No reply" } });
    await enqueueAction(buildNoteInput(visit, "Same visit"));
    await enqueueAction(buildNoteInput(otherVisit, "Other visit"), otherVisit);

    for (let count = 1; count < ISOLATION_ERROR_COUNT; count++) await device.scope.processor.run();
    expect(listSentNotes(api)).toEqual([]);

    await device.scope.processor.run();
    expect(listSentNotes(api)).toEqual(["Other visit"]);
    expect(device.scope.queue.listPending()).toHaveLength(2);
  });
});

describe("retry", () => {
  it.each([500, 503, 408, 429, 401])("keeps an action after the API's %i", async (status) => {
    const { api, device, visit, enqueueAction } = await createSignedInDevice();
    api.addRoutes(defineFailingRoute("post", "/notes", createApiError(status, "internal_error")));

    await enqueueAction(buildNoteInput(visit));

    expect(device.scope.queue.listPending()).toHaveLength(1);
  });

  it.each([
    ["a Wi-Fi sign-in page", 200, "<html>Accept the terms</html>"],
    ["a proxy", 403, '{"code": "account_disabled", "message": "Blocked"}'],
  ])("keeps an action that %s answered with %i", async (_, status, body) => {
    const { device, visit, enqueueAction } = await createSignedInDevice();
    device.interceptor = async () => new Response(body, { status });

    await enqueueAction(buildNoteInput(visit));

    expect(device.scope.queue.listPending()).toHaveLength(1);
    expect(device.runtime.networkStore.getState().isOffline).toBe(true);
  });

  it("does not take a refused token refresh for a rejection", async () => {
    const { api, device, visit, enqueueAction } = await createSignedInDevice();
    api.addRoutes(
      defineFailingRoute("post", "/notes", createApiError(401, "invalid_token")),
      defineFailingRoute("post", "/auth/refresh", createApiError(422, "validation_failed")),
    );

    await enqueueAction(buildNoteInput(visit));

    expect(device.scope.queue.listPending()).toHaveLength(1);
  });

  it("repeats the same request after a timeout", async () => {
    const { api, device, visit, advanceTime, enqueueAction } = await createSignedInDevice();
    device.interceptor = (_, forwardRequest) => forwardRequest().then(createPendingPromise);
    await enqueueAction(buildNoteInput(visit));
    device.interceptor = null;

    await advanceTime(REQUEST_TIMEOUT_MS);
    await advanceTime(MAX_RETRY_DELAY_MS);

    const [first, second] = api.requests.filter(({ path }) => path === "/notes");
    expect(second?.body).toEqual(first?.body);
    expect(second?.headers.get("X-Device-Time")).toBe("2027-01-15T09:01:20.000Z");
    expect(device.scope.queue.listPending()).toEqual([]);
  });

  it("has no attempt limit", async () => {
    const { api, visit, advanceTime, enqueueAction } = await createSignedInDevice();
    const removeFailure = api.addRoutes(defineFailingRoute("post", "/notes"));
    await enqueueAction(buildNoteInput(visit));
    for (let count = 0; count < 100; count++) await advanceTime(MAX_RETRY_DELAY_MS);

    removeFailure();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(api.records.visits[0]?.notes).toHaveLength(1);
  });

  it.each([
    [0, 1000, 2000],
    [3, 8000, 16_000],
    [5000, 30_000, 60_000],
  ])("after %i failures waits from %i to %i ms", (failureCount, minDelayMs, maxDelayMs) => {
    expect(calculateRetryDelayMs(failureCount, 0)).toBe(minDelayMs);
    expect(calculateRetryDelayMs(failureCount, 1)).toBe(maxDelayMs);
  });
});

describe("while the connectivity flag is wrongly false", () => {
  async function enqueueNoteWhileDisconnected() {
    const context = await createSignedInDevice();
    context.device.adapters.connectivity.setConnected(false);
    await context.enqueueAction(buildNoteInput(context.visit));
    expect(listSentNotes(context.api)).toEqual([]);
    return context;
  }

  it("sends on the timer", async () => {
    const { api, device, advanceTime } = await enqueueNoteWhileDisconnected();
    await advanceTime(calculateRetryDelayMs(0, 1));
    expect(listSentNotes(api)).toHaveLength(1);
    expect(device.runtime.networkStore.getState().isOffline).toBe(false);
  });

  it("sends when the app enters the foreground", async () => {
    const { api, device } = await enqueueNoteWhileDisconnected();
    device.adapters.appState.setActive(true);
    await flushPromises();
    expect(listSentNotes(api)).toHaveLength(1);
  });
});

describe("rejection", () => {
  async function enqueueRejectedNotes() {
    const context = await createSignedInDevice();
    context.api.addRoutes(
      defineFailingRoute("post", "/notes", createApiError(409, "visit_cancelled")),
    );
    await context.enqueueAction(buildNoteInput(context.visit, "First"));
    await context.enqueueAction(buildNoteInput(context.visit, "Second"));
    return context;
  }

  it("neither resends nor shows a rejected action", async () => {
    const { api, device, visit, restartApp } = await enqueueRejectedNotes();
    await restartApp();
    expect(listSentNotes(api)).toEqual(["First", "Second"]);
    expect(device.getDisplayedVisit(visit.id).notes).toEqual([]);
  });

  it("keeps one message for the visit across a restart", async () => {
    const { device, visit, restartApp } = await enqueueRejectedNotes();
    await restartApp();
    expect(selectRejections(device.scope.queue.store.getState())).toMatchObject([
      {
        visitId: visit.id,
        actions: [{ rejectionCode: "visit_cancelled" }, { rejectionCode: "visit_cancelled" }],
      },
    ]);
  });
});

it("sends actions while an uploader is stalled", async () => {
  const { api, device, visit, enqueueAction } = await createSignedInDevice();
  device.scope.registerUploader({ upload: createPendingPromise });

  await enqueueAction(buildNoteInput(visit, "First"));
  await enqueueAction(buildNoteInput(visit, "Second"));

  expect(listSentNotes(api)).toEqual(["First", "Second"]);
});
