import { randomBytes } from "node:crypto";

import { MAX_CACHE_SIZE_BYTES } from "@/services/cache/snapshot-storage";

import { buildFullVisitInputs, buildNoteInput } from "../../dev/action-inputs";
import { buildProfile, buildServiceUser, createId } from "../../dev/in-memory-api";
import type { SimulatedDevice } from "../../dev/simulated-device";
import {
  buildStartedVisit,
  createSignedInDevice,
  flushPromises,
  listSentNotes,
} from "../support/data-layer";

async function measureStoredSize({ adapters: { keyValueStore } }: SimulatedDevice, keyPart = "") {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.includes(keyPart));
  return (await Promise.all(keys.map(keyValueStore.getItem))).join("").length;
}

it("cannot read an entry without the key in the secure store", async () => {
  const { device, restartApp } = await createSignedInDevice();
  const openCollection = () =>
    device.runtime.deviceStorage.openCollection({ name: "test", version: 1 });
  await openCollection().write("entry", "Key safe 4821");
  await device.runtime.session.signOut();
  await restartApp();
  expect(await openCollection().read("entry")).toMatchObject({ value: "Key safe 4821" });

  await device.adapters.secureStore.removeItem("homeround.encryption-key.v1");
  await restartApp();
  expect(await openCollection().read("entry")).toBeNull();
});

it("does not read an entry of another format version", async () => {
  const { storage } = (await createSignedInDevice()).device.scope;
  await storage.openCollection({ name: "test", version: 2 }).write("entry", "value");

  const result = await storage.openCollection({ name: "test", version: 1 }).readAll();

  expect(result).toEqual({ entries: [], unreadableIds: ["entry"] });
});

it("sends the other actions when one is unreadable, and reports that one once", async () => {
  const { api, device, visit, enqueueAction, restartApp, setAirplaneMode } =
    await createSignedInDevice();
  await setAirplaneMode(true);
  await enqueueAction(buildNoteInput(visit, "First"));
  const action = await enqueueAction(buildNoteInput(visit, "Second"));
  await enqueueAction(buildNoteInput(visit, "Third"));
  await device.adapters.keyValueStore.setItem(
    `homeround/${api.records.me.id}/queue/${action?.id}`,
    "1:AAAA",
  );

  await restartApp();
  await setAirplaneMode(false);
  expect(listSentNotes(api)).toEqual(["First", "Third"]);
  expect(device.scope.queue.store.getState().unreadableIds).toEqual([action?.id]);

  await device.scope.queue.markUnreadableReported();
  await restartApp();
  expect(device.scope.queue.store.getState().unreadableIds).toEqual([]);
});

it("keeps the queue and the visits of a 40-visit day whose records exceed 6 MB", async () => {
  const visits = Array.from({ length: 40 }, () =>
    buildStartedVisit({ service_user: buildServiceUser({ id: createId() }) }),
  );
  // Random text does not compress. The first profile alone exceeds the 2 MB limit of an entry.
  const profiles = visits.map(({ service_user }, index) =>
    buildProfile({
      ...service_user,
      care_needs: randomBytes(index === 0 ? 1_700_000 : 130_000).toString("base64"),
    }),
  );
  const { device, restartApp, setAirplaneMode } = await createSignedInDevice({ visits, profiles });
  await setAirplaneMode(true);

  const actions = [];
  for (const visit of visits) {
    for (const input of buildFullVisitInputs(visit))
      actions.push(await device.scope.enqueueAction(visit, input));
  }
  await restartApp();

  expect(device.scope.queue.listPending()).toEqual(actions);
  expect(visits.map(({ id }) => device.getDisplayedVisit(id).status)).toEqual(
    visits.map(() => "completed"),
  );
  expect(await measureStoredSize(device, "/cache/")).toBeLessThanOrEqual(MAX_CACHE_SIZE_BYTES);
});

it("evicts cached records to save an action in full storage, and still launches offline", async () => {
  const { device, visit, enqueueAction, restartApp, setAirplaneMode } =
    await createSignedInDevice();
  await setAirplaneMode(true);
  const fillerSize = Math.floor((6 * 1024 * 1024 - (await measureStoredSize(device))) / 3);
  for (const key of ["a", "b", "c"])
    await device.adapters.keyValueStore.setItem(key, "x".repeat(fillerSize));

  await enqueueAction(buildNoteInput(visit));
  await restartApp();

  expect(device.getDisplayedVisit(visit.id).notes).toHaveLength(1);
});

it("keeps a draft across a restart until it is cleared", async () => {
  const { device, restartApp } = await createSignedInDevice();
  device.scope.drafts.setDraft("note:1", { body: "Half a sentence 🙂" });
  device.scope.drafts.setDraft("note:2", { body: "Saved since" });
  device.scope.drafts.clearDraft("note:2");
  await flushPromises();

  await restartApp();

  expect(device.scope.drafts.store.getState()).toEqual({
    "note:1": { body: "Half a sentence 🙂" },
  });
});
