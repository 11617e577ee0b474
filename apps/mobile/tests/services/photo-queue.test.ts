import { findDraft, getFailureCause, isUnsent, type Verification } from "@/lib/pack-photos";
import { PHOTO_RETENTION_MS } from "@/services/session/retained-photos";

import { createApiError, defineFailingRoute, defineRoute } from "../../dev/in-memory-api";
import { createVerificationRoutes } from "../../dev/in-memory-api/handlers/verifications";
import {
  countRequests,
  createSignedInDevice,
  flushPromises,
  HOUR_MS,
  listSentNotes,
  MINUTE_MS,
} from "../support/data-layer";

const BEFORE_JPEG = new TextEncoder().encode("before photo");
const AFTER_JPEG = new TextEncoder().encode("after photo");

async function createDeviceWithDraft() {
  const context = await createSignedInDevice();
  const { api, device, visit } = context;
  const verifications: Verification[] = [];
  api.addRoutes(...createVerificationRoutes(verifications));
  const { medication_id, due_at } = visit.doses[0]!;
  const subject = { visitId: visit.id, medicationId: medication_id, dueAt: due_at, label: "Dose" };
  const listPhotoSets = () => device.scope.photoQueue.store.getState().photoSets;
  await device.scope.photoQueue.saveBeforePhoto(subject, BEFORE_JPEG);
  const draft = findDraft(listPhotoSets(), subject)!;

  async function submitPhotos() {
    const body = { visit_id: visit.id, medication_id, due_at, outcome: "given" as const };
    const action = await context.enqueueAction({ type: "administration", label: "Dose", body });
    await device.scope.photoQueue.enqueueAfterPhoto(draft, action!.id, AFTER_JPEG);
    await device.scope.processor.run();
    await flushPromises();
  }

  const listFileNames = () => device.adapters.fileStore.listFileNames();
  return { ...context, draft, verifications, listPhotoSets, listFileNames, submitPhotos };
}

it("stores a photo encrypted", async () => {
  const { device, listFileNames } = await createDeviceWithDraft();
  const content = await device.adapters.fileStore.readFile((await listFileNames())[0]!);
  expect(String.fromCharCode(...content)).not.toContain("before photo");
});

it("keeps the before photo across a restart", async () => {
  const { device, draft, restartApp } = await createDeviceWithDraft();
  await restartApp();
  expect([...(await device.scope.photoQueue.loadPhoto(draft.id, "before"))]).toEqual([
    ...BEFORE_JPEG,
  ]);
});

it("uploads queued photos after a restart and then deletes them", async () => {
  const context = await createDeviceWithDraft();
  await context.setAirplaneMode(true);
  await context.submitPhotos();
  await context.restartApp();
  expect(await context.listFileNames()).toHaveLength(2);

  await context.setAirplaneMode(false);
  expect(context.verifications).toMatchObject([{ id: context.draft.id }]);
  expect(await context.listFileNames()).toEqual([]);
});

it("waits for the administration", async () => {
  const { api, submitPhotos } = await createDeviceWithDraft();
  api.addRoutes(defineFailingRoute("post", "/administrations"));
  await submitPhotos();
  expect(countRequests(api, "/verifications")).toBe(0);
});

it("does not delay actions during a stalled upload", async () => {
  const { api, visit, enqueueAction, submitPhotos } = await createDeviceWithDraft();
  api.addRoutes(defineRoute("post", "/verifications", () => new Promise(() => {})));
  await submitPhotos();
  await enqueueAction({ type: "note", body: { visit_id: visit.id, body: "Ate well." } });
  expect(listSentNotes(api)).toEqual(["Ate well."]);
});

it("retries after a server error", async () => {
  const { api, verifications, advanceTime, submitPhotos } = await createDeviceWithDraft();
  const removeRoute = api.addRoutes(defineFailingRoute("post", "/verifications"));
  await submitPhotos();
  removeRoute();
  await advanceTime(MINUTE_MS);
  expect(verifications).toHaveLength(1);
});

it("keeps refused photos and sends them again only on the next launch", async () => {
  const { api, verifications, advanceTime, restartApp, submitPhotos } =
    await createDeviceWithDraft();
  const removeRoute = api.addRoutes(
    defineFailingRoute("post", "/verifications", createApiError(404, "not_found")),
  );
  await submitPhotos();
  removeRoute();
  await advanceTime(MINUTE_MS);
  expect(verifications).toHaveLength(0);

  await restartApp();
  expect(verifications).toHaveLength(1);
});

it("keeps refused photos for as long as their author keeps signing in", async () => {
  const { api, device, advanceTime, listFileNames, signIn, submitPhotos } =
    await createDeviceWithDraft();
  api.addRoutes(defineFailingRoute("post", "/verifications", createApiError(404, "not_found")));
  await submitPhotos();
  await device.runtime.session.signOut();
  await advanceTime(PHOTO_RETENTION_MS - HOUR_MS);
  await signIn();

  await advanceTime(2 * HOUR_MS);
  await device.restartApp();
  await flushPromises();

  expect(await listFileNames()).toHaveLength(2);
});

it("does not attribute an unreadable photo to the server", async () => {
  const { device, listFileNames, listPhotoSets, submitPhotos } = await createDeviceWithDraft();
  await device.adapters.fileStore.removeFile((await listFileNames())[0]!);
  await submitPhotos();
  const [submission] = listPhotoSets().filter(isUnsent);
  expect([submission!.status, getFailureCause(submission!)]).toEqual(["failed", "unreadable"]);
});

it("keeps only the before photo when the queue entry cannot be stored", async () => {
  const { device, draft, listFileNames, listPhotoSets } = await createDeviceWithDraft();
  device.adapters.keyValueStore.setWritesFailing(true);
  await expect(
    device.scope.photoQueue.enqueueAfterPhoto(draft, "id", AFTER_JPEG),
  ).rejects.toThrow();
  expect(listPhotoSets()).toEqual([draft]);
  expect(await listFileNames()).toHaveLength(1);
});

it("deletes a before photo that was abandoned for a day", async () => {
  const { advanceTime, listFileNames, signIn } = await createDeviceWithDraft();
  await advanceTime(25 * HOUR_MS);
  await signIn();
  expect(await listFileNames()).toEqual([]);
});

describe("a disabled account", () => {
  async function disableWorkerWithQueuedPhotos() {
    const context = await createDeviceWithDraft();
    await context.setAirplaneMode(true);
    await context.submitPhotos();
    context.api.records.me.active = false;
    await context.setAirplaneMode(false);
    return context;
  }

  it("has its photos deleted when the retention period ends", async () => {
    const { advanceTime, listFileNames } = await disableWorkerWithQueuedPhotos();
    await advanceTime(PHOTO_RETENTION_MS - HOUR_MS);
    expect(await listFileNames()).toHaveLength(2);

    await advanceTime(2 * HOUR_MS);
    expect(await listFileNames()).toEqual([]);
  });

  it.each([false, true])(
    "keeps its photos when the device clock jumps ahead (offline: %s)",
    async (isOffline) => {
      const { device, listFileNames, setAirplaneMode } = await disableWorkerWithQueuedPhotos();
      await setAirplaneMode(isOffline);
      device.clock.setTime(device.clock.now() + 2 * PHOTO_RETENTION_MS);
      await device.runtime.synchronise();
      expect(await listFileNames()).toHaveLength(2);
    },
  );

  it("has its photos counted until they are deleted", async () => {
    const { device, advanceTime } = await disableWorkerWithQueuedPhotos();
    const { store } = device.runtime.session;
    expect(store.getState()).toMatchObject({ retainedActionCount: 0, retainedPhotoSetCount: 1 });

    await advanceTime(PHOTO_RETENTION_MS + HOUR_MS);
    expect(store.getState().retainedPhotoSetCount).toBe(0);
  });

  it("uploads its photos once it is enabled and signs in", async () => {
    const { api, verifications, signIn } = await disableWorkerWithQueuedPhotos();
    api.records.me.active = true;
    await signIn();
    expect(verifications).toHaveLength(1);
  });

  it("does not have its photos marked as refused", async () => {
    const { api, device, submitPhotos } = await createDeviceWithDraft();
    const { store } = device.scope.photoQueue;
    const error = createApiError(403, "account_disabled");
    api.addRoutes(defineFailingRoute("post", "/verifications", error));
    await submitPhotos();
    expect(store.getState().photoSets).toMatchObject([{ status: "queued" }]);
  });
});
