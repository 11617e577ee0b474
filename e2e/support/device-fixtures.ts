import { SimulatedDevice } from "../../apps/mobile/dev/simulated-device";
import type { Credentials } from "./admin-api";
import { INITIAL_TIME, test as base } from "./fixtures";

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
