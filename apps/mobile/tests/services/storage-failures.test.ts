import { SYNC_INTERVAL_MS } from "@/services/runtime";

import { buildGivenInput } from "../../dev/action-inputs";
import { createSignedInDevice } from "../support/data-layer";

const ENCRYPTION_KEY_NAME = "homeround.encryption-key.v1";

beforeEach(() => jest.spyOn(console, "warn").mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe("after a launch that could not read the encryption key", () => {
  async function launchWithoutKey() {
    const context = await createSignedInDevice();
    await context.setAirplaneMode(true);
    await context.enqueueAction(buildGivenInput(context.visit));
    context.device.adapters.secureStore.setUnreadableKey(ENCRYPTION_KEY_NAME);
    await context.restartApp();
    context.device.adapters.secureStore.setUnreadableKey(null);
    return context;
  }

  it("still has the cache and the queue", async () => {
    const { device, visit, restartApp } = await launchWithoutKey();

    await restartApp();

    expect(device.getDisplayedVisit(visit.id).doses[0]?.administration?.outcome).toBe("given");
  });

  it("opens the session on the timer", async () => {
    const { device, advanceTime } = await launchWithoutKey();

    await advanceTime(SYNC_INTERVAL_MS);

    expect(device.scope.queue.listPending()).toHaveLength(1);
  });
});

describe("after storage refused every write", () => {
  it("still has the visits for a second attempt offline", async () => {
    const { device, visit, enqueueAction, restartApp, setAirplaneMode } =
      await createSignedInDevice();
    await setAirplaneMode(true);
    device.adapters.keyValueStore.setWritesFailing(true);
    await enqueueAction(buildGivenInput(visit));

    await restartApp();

    expect(device.getDisplayedVisit(visit.id)).toEqual(visit);
  });

  it("still opens the session offline", async () => {
    const { device, restartApp, setAirplaneMode } = await createSignedInDevice();
    device.adapters.keyValueStore.setWritesFailing(true);
    await device.runtime.synchronise();
    await setAirplaneMode(true);

    await restartApp();

    expect(device.runtime.session.store.getState().status).toBe("signed_in");
  });
});
