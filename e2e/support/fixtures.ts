import { test as base } from "@playwright/test";

import { AdminApi } from "./admin-api";
import { TestServer } from "./test-server";

/** A Friday in winter, when local time equals UTC. */
export const INITIAL_TIME = "2027-01-15T09:00:00Z";

interface TestFixtures {
  /** Sets the server's and the browser's clock together. Both keep running. */
  clock: { setTime(time: Date | string): Promise<void> };
  admin: AdminApi;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await TestServer.create();
      await provide(server);
      await server.dispose();
    },
    { scope: "worker" },
  ],

  clock: [
    async ({ server, context }, provide) => {
      await server.setTime(INITIAL_TIME);
      await context.clock.install({ time: INITIAL_TIME });
      await provide({
        async setTime(time) {
          await server.setTime(time);
          await context.clock.setSystemTime(time);
        },
      });
    },
    { auto: true },
  ],

  admin: async ({ server }, provide) => {
    await provide(await AdminApi.create(server));
  },
});

export { expect } from "@playwright/test";
