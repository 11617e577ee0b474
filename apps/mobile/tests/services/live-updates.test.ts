import { runBackgroundSync } from "@/services/live/background-sync";
import { ALERT_POLL_INTERVAL_MS, startLiveUpdates } from "@/services/live/live-updates";
import { getRuntime } from "@/services/runtime";
import { createDayVisitsQuery } from "@/services/visits.service";

import { createFakeAdapters } from "../../dev/fakes";
import { createMemoryStorage } from "../../dev/fakes/storage";
import {
  buildVisit,
  createInMemoryApi,
  defineRoute,
  TEST_DATE,
  TEST_TIME,
} from "../../dev/in-memory-api";
import { buildAlert } from "../../dev/in-memory-api/factories/alerts";

const HOUR_MS = 3_600_000;
const visit = buildVisit({ planned_start: "2027-01-15T12:00:00Z" });
const movedVisit = { ...visit, planned_start: "2027-01-15T13:00:00Z" };

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function startDevice(clockOffsetMs = 0) {
  jest.useFakeTimers({ now: Date.parse(TEST_TIME) - clockOffsetMs });
  const api = createInMemoryApi(
    { visits: [structuredClone(visit)] },
    () => Date.now() + clockOffsetMs,
  );
  const options = { ...api, storage: createMemoryStorage(), getOrigin: () => ({ lat: 1, lng: 1 }) };
  const createAdapters = () => createFakeAdapters(options);
  const adapters = createAdapters();
  const runtime = getRuntime(adapters);
  const stopUpdates = startLiveUpdates(adapters);
  await runtime.session.signIn(api.records.me.email, api.records.password);
  await Promise.all([runtime.synchronise(), flushTasks()]);
  const scope = runtime.session.getScope()!;
  const getNotifications = adapters.notifications.store.getState;

  function correctClock() {
    jest.setSystemTime(Date.now() + clockOffsetMs);
    clockOffsetMs = 0;
  }

  return {
    api,
    adapters,
    runtime,
    scope,
    correctClock,
    createAdapters,
    getNotifications,
    stopUpdates,
  };
}

afterEach(() => jest.clearAllTimers());

test("schedules a reminder by the device's clock, with no personal data", async () => {
  const { getNotifications } = await startDevice(-3 * HOUR_MS);

  expect(getNotifications().scheduled).toEqual([
    {
      visitId: visit.id,
      title: "Visit due soon",
      body: "You have a visit at 12:00.",
      triggerAtMs: Date.parse("2027-01-15T14:45:00Z"),
    },
  ]);
});

test("reschedules a reminder when the device's clock is corrected", async () => {
  const { runtime, getNotifications, correctClock } = await startDevice(-3 * HOUR_MS);

  correctClock();
  await Promise.all([runtime.synchronise(), flushTasks()]);

  expect(getNotifications().scheduled).toMatchObject([
    { triggerAtMs: Date.parse("2027-01-15T11:45:00Z") },
  ]);
});

test.each([{ type: "visit", id: visit.id }, { type: "resync" }] as const)(
  "reschedules a moved visit's reminder after a $type event",
  async (event) => {
    const { api, adapters, getNotifications } = await startDevice();
    api.records.visits = [movedVisit];

    adapters.pushChannel.emitEvent(event);
    await flushTasks();

    expect(getNotifications().scheduled).toMatchObject([{ body: "You have a visit at 13:00." }]);
  },
);

test("refetches when an event arrives during an older request", async () => {
  const { api, adapters, scope } = await startDevice();
  const query = createDayVisitsQuery(TEST_DATE);
  const removeRoute = api.addRoutes(
    defineRoute("get", "/visits", async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return { items: [visit] };
    }),
  );
  void scope.queryClient.refetchQueries({ queryKey: query.queryKey });
  await flushTasks();
  removeRoute();

  api.records.visits = [movedVisit];
  adapters.pushChannel.emitEvent({ type: "visit", id: visit.id });
  await jest.advanceTimersByTimeAsync(1000);

  expect(scope.cache.getSnapshot(query)?.data).toEqual([movedVisit]);
});

test("notifies of a new alert once, without its content", async () => {
  const { api, adapters, getNotifications } = await startDevice();
  api.records.alerts = [buildAlert(), buildAlert({ type: "visit_due" })];

  for (const { id } of api.records.alerts) {
    adapters.pushChannel.emitEvent({ type: "alert", id });
    await flushTasks();
  }

  expect(getNotifications().shown).toEqual([
    { title: "Your visits have changed", body: "Open Homeround to read it." },
  ]);
});

test("polls for alerts when the channel is silent", async () => {
  const { api, getNotifications } = await startDevice();
  api.records.alerts = [buildAlert()];

  await jest.advanceTimersByTimeAsync(ALERT_POLL_INTERVAL_MS);

  expect(getNotifications().shown).toHaveLength(1);
});

test("holds one registration after a return to the foreground", async () => {
  const { adapters } = await startDevice();

  adapters.appState.setActive(true);

  expect(adapters.pushChannel.countRegistrations()).toBe(1);
});

test.each([
  ["signed_out", 0],
  ["disabled", 0],
  ["expired", 1],
] as const)("a session that is %s unregisters and keeps %d reminders", async (reason, count) => {
  const { adapters, scope, getNotifications } = await startDevice();

  scope.session.end(reason);
  await flushTasks();

  expect(adapters.pushChannel.countRegistrations()).toBe(0);
  expect(getNotifications().scheduled).toHaveLength(count);
});

test("a background task in a new process sends the queue and notifies of changes", async () => {
  const { api, adapters, scope, createAdapters, stopUpdates } = await startDevice();
  adapters.connectivity.setAirplaneMode(true);
  await scope.enqueueAction(visit, { type: "note", body: { visit_id: visit.id, body: "Slept." } });
  await flushTasks();
  stopUpdates();
  await scope.close();
  Object.assign(api.records, { visits: [structuredClone(movedVisit)], alerts: [buildAlert()] });
  const backgroundAdapters = createAdapters();
  backgroundAdapters.connectivity.setAirplaneMode(false);

  await Promise.all([runBackgroundSync(backgroundAdapters), flushTasks()]);

  expect(api.records.visits[0]?.notes).toMatchObject([{ body: "Slept." }]);
  expect(backgroundAdapters.notifications.store.getState()).toMatchObject({
    shown: [{ title: "Your visits have changed" }],
    scheduled: [{ body: "You have a visit at 13:00." }],
  });
});
