import { unwrapResponse } from "@homeround/api-client";

import { SimulatedDevice } from "../../apps/mobile/dev/simulated-device";
import type { AdminApi, Credentials } from "../support/admin-api";
import { INITIAL_TIME, test as base } from "../support/fixtures";

/** Runs the app's data layer in this process against the real server, with no browser. */
export const test = base.extend<{ device: SimulatedDevice }>({
  device: async ({ server }, provide) => {
    await server.setTime(INITIAL_TIME);
    const device = new SimulatedDevice({ baseUrl: server.url, fetch }, Date.parse(INITIAL_TIME));
    await provide(device);
    device.killApp();
  },

  // The device's clock moves only here, by the same duration as the server's.
  clock: async ({ server, device }, provide) => {
    let currentMs = Date.parse(INITIAL_TIME);
    await provide({
      async setTime(time) {
        const durationMs = new Date(time).getTime() - currentMs;
        currentMs += durationMs;
        await server.setTime(time);
        device.clock.advance(durationMs);
      },
    });
  },
});

export async function signIn(device: SimulatedDevice, { email, password }: Credentials) {
  await device.runtime.session.signIn(email, password);
  await device.runtime.synchronise();
}

export async function reconnectDevice(device: SimulatedDevice) {
  device.adapters.connectivity.setAirplaneMode(false);
  await device.runtime.synchronise();
}

export function getVisitRecord(admin: AdminApi, visitId: string) {
  const params = { path: { visit_id: visitId } };
  return unwrapResponse(admin.client.GET("/admin/visits/{visit_id}", { params }));
}

const CARE_ENTITIES = ["visit", "med_administration", "task", "note"];

/** The audit events of the visit's queued actions, in the order in which the server stored them. */
export async function listActionEvents(admin: AdminApi, visitId: string) {
  const params = { query: { visit_id: visitId, limit: 100 } };
  const { items } = await unwrapResponse(admin.client.GET("/admin/audit-events", { params }));
  return items
    .filter(({ entity, device_at }) => device_at && CARE_ENTITIES.includes(entity))
    .reverse();
}

export async function listRejectedActions(admin: AdminApi) {
  return (await unwrapResponse(admin.client.GET("/admin/rejected-actions"))).items;
}

export async function disableWorker(admin: AdminApi, workerId: string) {
  const params = { path: { worker_id: workerId } };
  await unwrapResponse(
    admin.client.PATCH("/admin/workers/{worker_id}", { params, body: { active: false } }),
  );
}
