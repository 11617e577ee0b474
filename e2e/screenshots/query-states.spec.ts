import { randomUUID } from "node:crypto";

import { expect, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";

const UNKNOWN_ID = randomUUID();
const RECORD_PATHS = {
  visit: `/visits/${UNKNOWN_ID}`,
  "verify-pack": `/visits/${UNKNOWN_ID}/verify-pack?medicationId=${UNKNOWN_ID}`,
  "service-user": `/service-users/${UNKNOWN_ID}`,
  mar: `/service-users/${UNKNOWN_ID}/mar`,
};
const SCREEN_PATHS = { directory: "/directory", ...RECORD_PATHS };

test("loading, error and offline with an empty cache", async ({ admin, page, phone, server }) => {
  const apiPattern = new RegExp(`^${server.url}/(service-users|visits/)`);
  await page.route(apiPattern, () => {});
  // The socket's `resync` event refetches a failed query, which would show the skeleton again.
  await page.routeWebSocket(/\/events$/, () => {});
  await phone.signIn(await admin.createWorker());
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await page.goto(path);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await capturePhoneScreen(page, `${name}-loading`);
  }

  await page.route(apiPattern, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500 }),
  );
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await phone.setAirplaneMode(false);
    await page.goto(path);
    await expect(phone.getText("This didn't load")).toBeVisible();
    await capturePhoneScreen(page, `${name}-error`);

    await phone.setAirplaneMode(true);
    await expect(phone.getText("Not saved on this phone")).toBeVisible();
    await capturePhoneScreen(page, `${name}-offline-uncached`);
  }
});

test("access denied", async ({ admin, page, phone }) => {
  await phone.signIn(await admin.createWorker());
  for (const [name, path] of Object.entries(RECORD_PATHS)) {
    await page.goto(path);
    await expect(phone.getText("Access denied")).toBeVisible();
    await capturePhoneScreen(page, `${name}-denied`);
  }
});
