import { DOUBLE_TAP_INTERVAL_MS } from "@/services/queue/enqueue-action";

import { buildGivenInput, buildNoteInput } from "../../dev/action-inputs";
import { createPendingPromise } from "../../dev/simulated-device";
import { countRequests, createSignedInDevice, HOUR_MS, listSentNotes } from "../support/data-layer";

it("saves and shows an action while the network is stalled", async () => {
  const { device, visit } = await createSignedInDevice();
  device.interceptor = createPendingPromise;

  await device.scope.enqueueAction(visit, buildGivenInput(visit));

  expect(device.getDisplayedVisit(visit.id).doses[0]?.administration).toMatchObject({
    outcome: "given",
    is_queued: true,
  });
});

it("makes one action of two taps 200 ms apart", async () => {
  const { api, visit, advanceTime, enqueueAction } = await createSignedInDevice();

  const firstAction = await enqueueAction(buildGivenInput(visit));
  await advanceTime(200);
  const secondAction = await enqueueAction(buildGivenInput(visit));

  expect(secondAction).toBe(firstAction);
  expect(countRequests(api, "/administrations")).toBe(1);
});

it("makes one action of a second tap during the write to storage", async () => {
  const { api, visit, enqueueAction } = await createSignedInDevice();

  await Promise.all([enqueueAction(buildGivenInput(visit)), enqueueAction(buildGivenInput(visit))]);

  expect(countRequests(api, "/administrations")).toBe(1);
});

it("keeps an identical entry made after the double tap interval", async () => {
  const { api, visit, advanceTime, enqueueAction } = await createSignedInDevice();

  await enqueueAction(buildNoteInput(visit, "Drank water"));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await enqueueAction(buildNoteInput(visit, "Drank water"));

  expect(listSentNotes(api)).toEqual(["Drank water", "Drank water"]);
});

it("neither shows nor sends an action that storage refused", async () => {
  const { api, device, visit, enqueueAction } = await createSignedInDevice();
  device.adapters.keyValueStore.setWritesFailing(true);

  const action = await enqueueAction(buildNoteInput(visit));

  expect(action).toBeNull();
  expect(device.getDisplayedVisit(visit.id).notes).toEqual([]);
  expect(listSentNotes(api)).toEqual([]);
});

it("does not send a refused action that storage kept regardless", async () => {
  const { api, device, visit, enqueueAction, restartApp } = await createSignedInDevice();
  const { keyValueStore } = device.adapters;
  const { setItem } = keyValueStore;
  keyValueStore.setItem = async (key, value) => {
    await setItem(key, value);
    throw new Error("Failed to write manifest file.");
  };

  await enqueueAction(buildNoteInput(visit));
  await restartApp();

  expect(listSentNotes(api)).toEqual([]);
});

it("saves an immediate second attempt after a failed save", async () => {
  const { device, visit, enqueueAction } = await createSignedInDevice();
  device.adapters.keyValueStore.setWritesFailing(true);
  await enqueueAction(buildNoteInput(visit));
  device.adapters.keyValueStore.setWritesFailing(false);

  expect(await enqueueAction(buildNoteInput(visit))).not.toBeNull();
});

it("stamps an offline action with the clock offset learned before a restart", async () => {
  const { device, visit, enqueueAction, restartApp, setAirplaneMode } =
    await createSignedInDevice();
  device.clock.setTime(device.clock.now() + 3 * HOUR_MS);
  await device.runtime.synchronise();
  await setAirplaneMode(true);
  await restartApp();

  expect(await enqueueAction(buildNoteInput(visit))).toMatchObject({
    deviceAt: "2027-01-15T12:00:00.000Z",
    clockOffsetMs: -3 * HOUR_MS,
    occurredAt: "2027-01-15T09:00:00.000Z",
  });
});
