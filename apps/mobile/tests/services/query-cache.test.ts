import { createMarQuery } from "@/services/mar.service";
import { queryKeys } from "@/services/query-keys";
import { createDirectoryQuery, createServiceUserQuery } from "@/services/service-users.service";
import { createDayVisitsQuery, createVisitQuery } from "@/services/visits.service";

import { buildGivenInput, buildNoteInput } from "../../dev/action-inputs";
import {
  buildServiceUser,
  buildVisit,
  createId,
  defineFailingRoute,
  defineRoute,
  TEST_DATE,
  TEST_TIME,
} from "../../dev/in-memory-api";
import { createPendingPromise, type SimulatedDevice } from "../../dev/simulated-device";
import {
  countRequests,
  createSignedInDevice,
  flushPromises,
  HOUR_MS,
  MINUTE_MS,
} from "../support/data-layer";

function getDisplayedAdministration(device: SimulatedDevice, visitId: string) {
  return device.getDisplayedVisit(visitId).doses[0]?.administration;
}

function stallDownloads(device: SimulatedDevice) {
  device.interceptor = (request, forwardRequest) =>
    request.method === "GET" ? createPendingPromise() : forwardRequest();
}

describe("prefetch", () => {
  it("keeps three days, with their profiles and MAR charts, for an offline launch", async () => {
    const serviceUser = buildServiceUser({ id: createId() });
    const visits = [
      buildVisit({ planned_start: "2027-01-17T09:00:00Z", service_user: serviceUser }),
    ];
    const { device, restartApp, setAirplaneMode } = await createSignedInDevice({ visits });

    await setAirplaneMode(true);
    await restartApp();

    const { getSnapshot } = device.scope.cache;
    expect(getSnapshot(createDayVisitsQuery("2027-01-17"))?.data).toEqual(visits);
    expect(getSnapshot(createDayVisitsQuery("2027-01-18"))).toBeUndefined();
    expect(getSnapshot(createDirectoryQuery())?.data).toHaveLength(1);
    expect(getSnapshot(createServiceUserQuery(serviceUser.id))).toBeDefined();
    expect(getSnapshot(createMarQuery(serviceUser.id, "2027-01"))).toBeDefined();
  });

  it("does not request the profile of a cancelled visit", async () => {
    const { api, visit } = await createSignedInDevice({
      visits: [buildVisit({ status: "cancelled" })],
    });
    expect(countRequests(api, `/service-users/${visit.service_user.id}`)).toBe(0);
  });

  it("refetches a changed MAR chart at most once a minute", async () => {
    const { api, device, visit, advanceTime, enqueueAction } = await createSignedInDevice();
    const marPath = `/service-users/${visit.service_user.id}/mar`;

    await enqueueAction(buildGivenInput(visit));
    await device.scope.synchronise();
    expect(countRequests(api, marPath)).toBe(1);

    await advanceTime(MINUTE_MS);
    expect(countRequests(api, marPath)).toBe(2);
  });

  it("corrects the offset at the next synchronisation after the clock is set back", async () => {
    const { device, advanceTime } = await createSignedInDevice();
    device.clock.setTime(device.clock.now() - HOUR_MS);

    await advanceTime(MINUTE_MS);

    expect(device.runtime.serverClock.getOffsetMs()).toBe(HOUR_MS);
  });

  it("erases a person who is no longer assigned", async () => {
    const { api, device, visit, advanceTime } = await createSignedInDevice();
    const listKeys = async () => (await device.adapters.keyValueStore.getAllKeys()).join();
    expect(await listKeys()).toContain(visit.service_user.id);

    api.records.visits = [];
    await advanceTime(5 * MINUTE_MS);

    expect(await listKeys()).not.toContain(visit.service_user.id);
  });

  it("keeps today's list when the directory omits a person who is on it", async () => {
    const { api, device, advanceTime } = await createSignedInDevice();
    api.addRoutes(defineRoute("get", "/service-users", () => ({ items: [] })));
    await device.scope.queryClient.invalidateQueries({ queryKey: queryKeys.directory });

    await advanceTime(MINUTE_MS);

    expect(device.scope.cache.getSnapshot(createDayVisitsQuery(TEST_DATE))?.data).toHaveLength(1);
  });

  it("does not count a download as a sync while an action is unsent", async () => {
    const { api, device, visit, advanceTime, enqueueAction } = await createSignedInDevice();
    api.addRoutes(defineFailingRoute("post", "/notes"));
    await enqueueAction(buildNoteInput(visit));

    await advanceTime(5 * MINUTE_MS);

    const lastRequest = api.requests.findLast(({ path }) => path === "/visits");
    expect(lastRequest?.headers.get("X-Queued-Action-Count")).toBe("1");
    expect(device.scope.queryClient.getQueryData(queryKeys.lastSync)).toMatchObject({
      fetchedAtMs: Date.parse(TEST_TIME),
    });
  });
});

describe("an acknowledged dose", () => {
  it("stays given before any refetch, also after a restart", async () => {
    const { device, visit, enqueueAction, restartApp } = await createSignedInDevice();
    stallDownloads(device);

    await enqueueAction(buildGivenInput(visit));
    await restartApp();

    expect(getDisplayedAdministration(device, visit.id)).toMatchObject({
      outcome: "given",
      is_queued: false,
    });
  });

  it("stays given when an older response arrives after the acknowledgement", async () => {
    const { device, visit, enqueueAction } = await createSignedInDevice();
    let releaseResponse = () => {};
    device.interceptor = async (_, forwardRequest) => {
      const response = await forwardRequest();
      return new Promise((resolve) => (releaseResponse = () => resolve(response)));
    };
    const refetch = device.scope.queryClient.refetchQueries({
      queryKey: queryKeys.dayVisits(TEST_DATE),
    });
    await flushPromises();
    stallDownloads(device);

    await enqueueAction(buildGivenInput(visit));
    releaseResponse();
    await refetch;
    device.interceptor = null;
    await device.scope.synchronise();

    expect(getDisplayedAdministration(device, visit.id)?.outcome).toBe("given");
  });

  it("leaves the queue once the stored cache contains it", async () => {
    const { device, visit, advanceTime, enqueueAction, restartApp } = await createSignedInDevice();
    await enqueueAction(buildGivenInput(visit));

    await advanceTime(MINUTE_MS);
    stallDownloads(device);
    await restartApp();

    expect(device.scope.queue.store.getState().actions).toEqual([]);
    expect(getDisplayedAdministration(device, visit.id)?.outcome).toBe("given");
  });

  it("stays withdrawn after a restart once the office has withdrawn it", async () => {
    const { api, device, visit, advanceTime, enqueueAction, restartApp } =
      await createSignedInDevice();
    // A visit that was opened earlier keeps a snapshot without the dose, so the action stays too.
    const { cache, queryClient } = device.scope;
    await queryClient.fetchQuery(cache.getQueryOptions(createVisitQuery(visit.id)));
    const unrecordedVisit = structuredClone(visit);
    await enqueueAction(buildGivenInput(visit));

    api.records.visits = [unrecordedVisit];
    await advanceTime(MINUTE_MS);
    stallDownloads(device);
    await restartApp();

    expect(getDisplayedAdministration(device, visit.id)).toBeNull();
  });

  it("stays given over a cache from a launch that acknowledged more actions", async () => {
    const { device, visit, advanceTime, enqueueAction, restartApp } = await createSignedInDevice();
    await enqueueAction(buildNoteInput(visit, "First"));
    await enqueueAction(buildNoteInput(visit, "Second"));
    await advanceTime(MINUTE_MS);
    stallDownloads(device);
    await restartApp();

    await enqueueAction(buildGivenInput(visit));
    expect(getDisplayedAdministration(device, visit.id)?.outcome).toBe("given");

    await restartApp();
    expect(getDisplayedAdministration(device, visit.id)?.outcome).toBe("given");
  });
});

it("shows a note once when the server has it but its response was lost", async () => {
  const { device, visit, enqueueAction } = await createSignedInDevice();
  device.interceptor = async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.method === "POST") throw new TypeError("Network request failed");
    return response;
  };

  await enqueueAction(buildNoteInput(visit));
  await device.runtime.synchronise();

  expect(device.scope.queue.listPending()).toHaveLength(1);
  expect(device.getDisplayedVisit(visit.id).notes).toHaveLength(1);
});
