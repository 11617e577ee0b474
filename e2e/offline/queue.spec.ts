import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { unwrapResponse } from "@homeround/api-client";
import { expect } from "@playwright/test";

import {
  buildCheckInInput,
  buildFullVisitInputs,
  buildNoteInput,
} from "../../apps/mobile/dev/action-inputs";
import { createPendingPromise } from "../../apps/mobile/dev/simulated-device";
import { findTextViolation } from "../../apps/mobile/src/lib/field-limits";
import type { Visit } from "../../apps/mobile/src/lib/records";
import type { TestWorker } from "../support/admin-api";
import { reconnectDevice, signIn, test as base } from "../support/device-fixtures";
import {
  disableWorker,
  getVisitRecord,
  listActionEvents,
  listRejectedActions,
} from "../support/admin-requests";

const HOUR_MS = 3_600_000;

const test = base.extend<{ worker: TestWorker; visit: Visit }>({
  worker: async ({ admin }, provide) => provide(await admin.createWorker()),

  /** A visit from 09:00 to 09:30 with one dose, cached on a device that is now offline. */
  visit: async ({ admin, device, worker }, provide) => {
    const { id: service_user_id } = await admin.createServiceUser();
    await admin.createMedication({ service_user_id });
    const { id } = await admin.createVisit({ service_user_id, worker_id: worker.id });
    await signIn(device, worker);
    device.adapters.connectivity.setAirplaneMode(true);
    await provide(device.getDisplayedVisit(id));
  },
});

function getClockTime(instant: string | null | undefined) {
  return instant && new Date(instant).toISOString().slice(11, 16);
}

test("four visits made offline and marked missed are completed at their true times", async ({
  admin,
  clock,
  device,
  server,
  worker,
}) => {
  const hours = ["09", "10", "11", "12"];
  const { id: service_user_id } = await admin.createServiceUser();
  await admin.createMedication({ service_user_id, times: hours.map((hour) => `${hour}:15`) });
  const visitIds: string[] = [];
  for (const hour of hours) {
    const fields = { planned_start: `2027-01-15T${hour}:00:00Z`, task_titles: ["Make a drink"] };
    visitIds.push(
      (await admin.createVisit({ service_user_id, worker_id: worker.id, ...fields })).id,
    );
  }
  const listRecords = () => Promise.all(visitIds.map((id) => getVisitRecord(admin, id)));
  await signIn(device, worker);
  device.adapters.connectivity.setAirplaneMode(true);

  for (const [visitIndex, visitId] of visitIds.entries()) {
    const visit = device.getDisplayedVisit(visitId);
    for (const [index, input] of buildFullVisitInputs(visit).entries()) {
      await clock.setTime(`2027-01-15T${hours[visitIndex]}:1${index}:20Z`);
      await device.scope.enqueueAction(visit, input);
    }
  }
  await clock.setTime("2027-01-15T14:00:00Z");
  await server.runPeriodicJobs();
  expect(await listRecords()).toMatchObject(hours.map(() => ({ status: "missed" })));

  await clock.setTime("2027-01-15T14:05:00Z");
  await reconnectDevice(device);

  const outcomes = (await listRecords()).map((record) => [
    record.status,
    getClockTime(record.check_in_at),
    getClockTime(record.check_out_at),
  ]);
  expect(outcomes).toEqual(hours.map((hour) => ["completed", `${hour}:10`, `${hour}:14`]));
  const params = { path: { service_user_id }, query: { month: "2027-01" } };
  const mar = await unwrapResponse(
    admin.client.GET("/service-users/{service_user_id}/mar", { params }),
  );
  const codes = mar.rows.flatMap((row) => row.cells.flatMap((cell) => cell.outcome_code ?? []));
  expect(codes).toEqual(["G", "G", "G", "G"]);
});

test("a write whose response was lost leaves one row", async ({ admin, device, visit }) => {
  await device.scope.enqueueAction(visit, buildNoteInput(visit));
  device.interceptor = async (_, forwardRequest) => {
    await forwardRequest();
    throw new TypeError("Network request failed");
  };
  await reconnectDevice(device);
  expect(device.scope.queue.listPending()).toHaveLength(1);

  device.interceptor = null;
  await device.runtime.synchronise();

  expect(device.scope.queue.listPending()).toEqual([]);
  expect((await getVisitRecord(admin, visit.id)).notes).toHaveLength(1);
});

test("an action stays queued when a proxy redirects it to the API", async ({ device, visit }) => {
  await device.scope.enqueueAction(visit, buildNoteInput(visit));
  const { http } = device.adapters;
  const proxy = createServer((request, response) => {
    response.writeHead(301, { Location: http.baseUrl + request.url, Connection: "close" }).end();
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const proxyUrl = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  http.fetch = ({ url, method }, init) =>
    fetch(url.replace(http.baseUrl, proxyUrl), { ...init, method });

  await device.runtime.synchronise();
  proxy.close();

  expect(device.scope.queue.listPending()).toHaveLength(1);
});

test("an action is sent once when the app is killed right after the tap", async ({
  admin,
  device,
  visit,
}) => {
  await device.scope.enqueueAction(visit, buildNoteInput(visit));

  await device.restartApp();
  await reconnectDevice(device);

  expect(await listActionEvents(admin, visit.id)).toHaveLength(1);
});

test("an action is stored once when the app is killed in mid-upload", async ({
  admin,
  device,
  visit,
}) => {
  await device.scope.enqueueAction(visit, buildNoteInput(visit));
  await new Promise((resolve) => {
    device.interceptor = (request, forwardRequest) =>
      request.url.endsWith("/notes")
        ? forwardRequest().then(resolve).then(createPendingPromise)
        : forwardRequest();
    device.adapters.connectivity.setAirplaneMode(false);
  });

  device.interceptor = null;
  await device.restartApp();
  await device.runtime.synchronise();

  expect(device.scope.queue.listPending()).toEqual([]);
  expect(await listActionEvents(admin, visit.id)).toHaveLength(1);
});

test("a note waits for its author while another worker uses the phone", async ({
  admin,
  device,
  visit,
  worker,
}) => {
  await device.scope.enqueueAction(visit, buildNoteInput(visit));
  await device.runtime.session.signOut();
  await reconnectDevice(device);

  await signIn(device, await admin.createWorker({ full_name: "Tom Reid" }));
  expect(device.scope.queue.listPending()).toEqual([]);
  expect((await getVisitRecord(admin, visit.id)).notes).toEqual([]);
  expect(await listRejectedActions(admin)).toEqual([]);

  await device.runtime.session.signOut();
  await signIn(device, worker);
  expect((await getVisitRecord(admin, visit.id)).notes).toMatchObject([{ author_id: worker.id }]);
});

test("the office holds every entry of a worker who was disabled while offline", async ({
  admin,
  device,
  visit,
  worker,
}) => {
  const actionIds = [];
  for (const input of buildFullVisitInputs(visit))
    actionIds.push((await device.scope.enqueueAction(visit, input))?.id);
  await disableWorker(admin, worker.id);

  await reconnectDevice(device);

  expect(device.runtime.session.store.getState()).toEqual({
    status: "signed_out",
    endReason: "disabled",
    retainedActionCount: 0,
    retainedPhotoSetCount: 0,
  });
  expect((await listRejectedActions(admin)).map((action) => action.client_id)).toEqual(actionIds);
});

test("the office holds the entries of a worker who was disabled after the session expired", async ({
  admin,
  clock,
  device,
  visit,
  worker,
}) => {
  await device.scope.enqueueAction(visit, buildNoteInput(visit));
  await clock.setTime("2027-01-17T09:00:00Z");
  await disableWorker(admin, worker.id);

  await device.restartApp();
  await reconnectDevice(device);

  expect(await listRejectedActions(admin)).toMatchObject([
    { action_type: "note", worker_id: worker.id },
  ]);
});

test("a check-in is accepted as unverified when a fast clock is corrected before the upload", async ({
  admin,
  clock,
  device,
  visit,
}) => {
  await clock.setTime("2027-01-15T09:05:20Z");
  device.clock.setTime(device.clock.now() + HOUR_MS);
  await device.scope.enqueueAction(visit, buildCheckInInput(visit));
  device.clock.setTime(device.clock.now() - HOUR_MS);

  await clock.setTime("2027-01-15T09:20:00Z");
  await reconnectDevice(device);

  expect((await getVisitRecord(admin, visit.id)).status).toBe("in_progress");
  expect((await listActionEvents(admin, visit.id))[0]?.time_marks).toContain("time_unverified");
});

test("a known clock error that is corrected before the upload keeps the true time", async ({
  admin,
  clock,
  device,
  visit,
}) => {
  await clock.setTime("2027-01-15T09:05:20Z");
  device.clock.setTime(device.clock.now() + HOUR_MS);
  await reconnectDevice(device);
  device.adapters.connectivity.setAirplaneMode(true);
  await device.scope.enqueueAction(visit, buildCheckInInput(visit));
  device.clock.setTime(device.clock.now() - HOUR_MS);

  await clock.setTime("2027-01-15T14:00:00Z");
  await reconnectDevice(device);

  const [event] = await listActionEvents(admin, visit.id);
  expect(getClockTime(event?.occurred_at)).toBe("09:05");
  expect(event?.time_marks).toContain("time_unverified");
});

test("a clock that is 3 hours fast gives the true time, marked clock_skew", async ({
  admin,
  clock,
  device,
  visit,
}) => {
  await clock.setTime("2027-01-15T09:05:20Z");
  device.clock.setTime(device.clock.now() + 3 * HOUR_MS);
  await reconnectDevice(device);

  await device.scope.enqueueAction(visit, buildCheckInInput(visit));
  await device.runtime.synchronise();

  const [event] = await listActionEvents(admin, visit.id);
  expect([event?.device_at, event?.occurred_at].map(getClockTime)).toEqual(["12:05", "09:05"]);
  expect(event?.time_marks).toEqual(["clock_skew"]);
});

test("the phone and the server count a note with emoji alike", async ({ admin, device, visit }) => {
  const longestText = "👍🏽 a".repeat(500);
  const texts = [longestText, `${longestText}🙂`];
  for (const text of texts) await device.scope.enqueueAction(visit, buildNoteInput(visit, text));

  await device.restartApp();
  await reconnectDevice(device);

  expect(texts.filter((text) => !findTextViolation("note_body", text))).toEqual([longestText]);
  expect((await getVisitRecord(admin, visit.id)).notes).toMatchObject([{ body: longestText }]);
});
