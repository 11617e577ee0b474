import { INACTIVITY_TIMEOUT_MS, REFRESH_INTERVAL_MS } from "@/services/session/active-session";

import { buildNoteInput } from "../../dev/action-inputs";
import {
  buildMe,
  createApiError,
  createId,
  defineFailingRoute,
  TEST_TIME,
} from "../../dev/in-memory-api";
import { createPendingPromise, type SimulatedDevice } from "../../dev/simulated-device";
import {
  countRequests,
  createSignedInDevice,
  flushPromises,
  HOUR_MS,
  listSentNotes,
} from "../support/data-layer";

function getSessionState(device: SimulatedDevice) {
  return device.runtime.session.store.getState();
}

async function countEntries(device: SimulatedDevice, collectionName: string) {
  const keys = await device.adapters.keyValueStore.getAllKeys();
  return keys.filter((key) => key.includes(`/${collectionName}/`)).length;
}

async function createDeviceWithUnsentNote() {
  const context = await createSignedInDevice();
  await context.setAirplaneMode(true);
  await context.enqueueAction(buildNoteInput(context.visit, "Unsent"));
  return context;
}

describe("refresh", () => {
  it("runs at launch", async () => {
    const { api, restartApp } = await createSignedInDevice();
    api.requests.length = 0;
    await restartApp();
    expect(countRequests(api, "/auth/refresh")).toBe(1);
  });

  it("runs periodically and reports the last touch, not its own time", async () => {
    const { api, advanceTime } = await createSignedInDevice();
    api.requests.length = 0;
    await advanceTime(REFRESH_INTERVAL_MS);
    const refresh = api.requests.find(({ path }) => path === "/auth/refresh");
    expect(refresh?.body).toMatchObject({ last_activity_at: TEST_TIME });
  });

  it("signs nobody out when the network or the server fails", async () => {
    const { api, device, restartApp, setAirplaneMode } = await createSignedInDevice();
    api.addRoutes(defineFailingRoute("post", "/auth/refresh"));
    await setAirplaneMode(true);
    await restartApp();
    await setAirplaneMode(false);
    expect(getSessionState(device).status).toBe("signed_in");
  });

  it("ends the session when the server refuses the refresh token", async () => {
    const { api, device, restartApp } = await createSignedInDevice();
    api.addRoutes(
      defineFailingRoute("post", "/auth/refresh", createApiError(401, "invalid_token")),
    );
    await restartApp();
    expect(getSessionState(device)).toMatchObject({ status: "signed_out", endReason: "expired" });
  });

  it("does not restore a session that ended while it was in flight", async () => {
    const { device, restartApp } = await createSignedInDevice();
    await Promise.all([device.scope.session.refreshTokens(), device.runtime.session.signOut()]);
    await restartApp();
    expect(getSessionState(device).status).toBe("signed_out");
  });
});

describe("inactivity", () => {
  it("erases the cache and keeps the queue after 12 hours, also offline", async () => {
    const { device, advanceTime, restartApp } = await createDeviceWithUnsentNote();
    device.killApp();
    await advanceTime(INACTIVITY_TIMEOUT_MS);
    await restartApp();

    expect(getSessionState(device)).toEqual({
      status: "signed_out",
      endReason: "expired",
      retainedActionCount: 1,
      retainedPhotoSetCount: 0,
    });
    expect(await countEntries(device, "cache")).toBe(0);
  });

  it("counts from the last touch", async () => {
    const { device, advanceTime, restartApp } = await createSignedInDevice();
    await advanceTime(11 * HOUR_MS);
    device.scope.session.recordActivity();
    await advanceTime(11 * HOUR_MS);
    await restartApp();
    expect(getSessionState(device).status).toBe("signed_in");

    await advanceTime(HOUR_MS);
    expect(getSessionState(device).endReason).toBe("expired");
  });
});

describe("sign-out", () => {
  it("reaches the server after a restart and a reconnection", async () => {
    const { api, device, restartApp, setAirplaneMode } = await createSignedInDevice();
    const { refreshToken } = device.scope.session.getCredentials();
    await setAirplaneMode(true);
    await device.runtime.session.signOut();

    await restartApp();
    await setAirplaneMode(false);

    const request = api.requests.find(({ path }) => path === "/auth/sign-out");
    expect(request?.body).toEqual({ refresh_token: refreshToken });
    expect(await countEntries(device, "retained-tokens")).toBe(0);
  });

  it("is completed by the next launch after a kill", async () => {
    const { device, restartApp, setAirplaneMode } = await createSignedInDevice();
    await setAirplaneMode(true);
    device.adapters.keyValueStore.removeItem = createPendingPromise;
    void device.runtime.session.signOut();
    await flushPromises();

    await restartApp();

    expect(getSessionState(device).status).toBe("signed_out");
    expect(await countEntries(device, "cache")).toBe(0);
  });

  it("still counts unsent actions after a password reset invalidates the token", async () => {
    const { api, device, setAirplaneMode } = await createDeviceWithUnsentNote();
    const error = createApiError(401, "invalid_token");
    api.addRoutes(defineFailingRoute("post", "/auth/submit-queued-actions", error));
    await device.runtime.session.signOut();

    await setAirplaneMode(false);

    expect(getSessionState(device).retainedActionCount).toBe(1);
  });
});

describe("a shared phone", () => {
  it("erases the cache of a session that could not be opened when another worker signs in", async () => {
    const { api, device, restartApp, signIn } = await createSignedInDevice();
    const cachePrefix = `${api.records.me.id}/cache/`;
    const warn = jest.spyOn(console, "warn").mockImplementation();
    device.adapters.secureStore.setUnreadableKey("homeround.session.v1");
    await restartApp();
    device.adapters.secureStore.setUnreadableKey(null);
    warn.mockRestore();

    api.records.me = buildMe({ id: createId() });
    await signIn();

    expect((await device.adapters.keyValueStore.getAllKeys()).join()).not.toContain(cachePrefix);
  });

  it("keeps only pending actions and drafts after sign-out", async () => {
    const { device, visit, enqueueAction, setAirplaneMode } = await createSignedInDevice();
    await enqueueAction(buildNoteInput(visit, "Sent"));
    await setAirplaneMode(true);
    await enqueueAction(buildNoteInput(visit, "Unsent"));
    device.scope.drafts.setDraft("note", "Half a sentence");

    await device.runtime.session.signOut();

    expect(await countEntries(device, "cache")).toBe(0);
    expect(await countEntries(device, "queue")).toBe(1);
    expect(await countEntries(device, "drafts")).toBe(1);
  });

  it("hides one worker's actions and drafts from the next", async () => {
    const { api, device, setAirplaneMode, signIn } = await createDeviceWithUnsentNote();
    device.scope.drafts.setDraft("note", "Half a sentence");
    await device.runtime.session.signOut();

    api.records.me = buildMe({ id: createId() });
    await setAirplaneMode(false);
    await signIn();

    expect(device.scope.queue.store.getState().actions).toEqual([]);
    expect(device.scope.drafts.store.getState()).toEqual({});
    expect(listSentNotes(api)).toEqual([]);
  });

  it("sends no request through the scope of an ended session", async () => {
    const { device } = await createSignedInDevice();
    const { api } = device.scope;
    await device.runtime.session.signOut();
    await expect(api.GET("/me")).rejects.toThrow("has ended");
  });
});

describe("a disabled account", () => {
  it("submits the queue and signs out", async () => {
    const { api, device, setAirplaneMode } = await createDeviceWithUnsentNote();
    api.records.me.active = false;

    await setAirplaneMode(false);

    const submissions = api.requests.filter(({ path }) => path === "/auth/submit-queued-actions");
    expect(submissions).toMatchObject([
      { body: { actions: [{ type: "note", body: { body: "Unsent" } }] } },
    ]);
    expect(getSessionState(device)).toEqual({
      status: "signed_out",
      endReason: "disabled",
      retainedActionCount: 0,
      retainedPhotoSetCount: 0,
    });
  });

  it("submits the queue later when the first attempt fails", async () => {
    const { api, device, restartApp, setAirplaneMode } = await createDeviceWithUnsentNote();
    api.records.me.active = false;
    const removeFailure = api.addRoutes(defineFailingRoute("post", "/auth/submit-queued-actions"));
    await setAirplaneMode(false);
    expect(await countEntries(device, "queue")).toBe(1);

    removeFailure();
    await restartApp();
    expect(await countEntries(device, "queue")).toBe(0);
  });

  it("submits the queue when a worker disabled since sign-out tries to sign in", async () => {
    const { api, device, setAirplaneMode, signIn } = await createDeviceWithUnsentNote();
    await device.runtime.session.signOut();
    await setAirplaneMode(false);
    api.records.me.active = false;

    await expect(signIn()).rejects.toMatchObject({ code: "account_disabled" });
    await flushPromises();

    expect(await countEntries(device, "queue")).toBe(0);
  });
});
