import { setImmediate } from "node:timers/promises";

import type { ActionInput } from "@/lib/queued-action";
import type { Visit } from "@/lib/records";

import {
  type ApiRecords,
  buildDose,
  buildMedication,
  buildTask,
  buildVisit,
  createInMemoryApi,
  type InMemoryApi,
  TEST_TIME,
} from "../../dev/in-memory-api";
import { SimulatedDevice } from "../../dev/simulated-device";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The fakes use no I/O, so all their work is done by the next turn of the event loop. */
export function flushPromises() {
  return setImmediate();
}

export function buildStartedVisit(fields: Partial<Visit> = {}) {
  const medication = buildMedication();
  return buildVisit({
    status: "in_progress",
    medications: [medication],
    doses: [buildDose(medication)],
    tasks: [buildTask()],
    ...fields,
  });
}

export function listSentNotes(api: InMemoryApi) {
  return api.requests.filter(({ path }) => path === "/notes").map(({ body }) => body?.body);
}

export function countRequests(api: InMemoryApi, path: string) {
  return api.requests.filter((request) => request.path === path).length;
}

/** A synchronised device with a signed-in worker and, by default, one visit in progress. */
export async function createSignedInDevice(records: Partial<ApiRecords> = {}) {
  const visit = records.visits?.[0] ?? buildStartedVisit();
  let serverEpochMs = Date.parse(TEST_TIME);
  const api = createInMemoryApi({ visits: [visit], ...records }, () => serverEpochMs);
  const device = new SimulatedDevice(api, serverEpochMs);

  async function signIn() {
    await device.runtime.session.signIn(api.records.me.email, api.records.password);
    await flushPromises();
  }

  async function advanceTime(durationMs: number) {
    serverEpochMs += durationMs;
    device.clock.advance(durationMs);
    await flushPromises();
  }

  async function enqueueAction(input: ActionInput, target = visit) {
    const action = await device.scope.enqueueAction(target, input);
    await flushPromises();
    return action;
  }

  async function setAirplaneMode(isEnabled: boolean) {
    device.adapters.connectivity.setAirplaneMode(isEnabled);
    await flushPromises();
  }

  async function restartApp() {
    await device.restartApp();
    await flushPromises();
  }

  await flushPromises();
  await signIn();
  return { api, device, visit, signIn, advanceTime, enqueueAction, setAirplaneMode, restartApp };
}
