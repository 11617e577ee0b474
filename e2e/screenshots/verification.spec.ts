import type { Route } from "@playwright/test";

import { expect, test } from "../support/console";
import { giveDoseWithPhotos, startMedicationVisit, submitAfterPhoto } from "../support/pack-check";
import type { Phone } from "../support/phone";
import { captureConsolePage, capturePhoneScreen } from "../support/screenshots";

async function captureState(phone: Phone, name: string, expectedText: string | RegExp) {
  await expect(phone.getText(expectedText)).toBeVisible();
  await capturePhoneScreen(phone.page, `verify-pack-${name}`);
}

test.beforeEach(({ server }) => server.setAnalyzer("real"));

test("verify pack, from the before photo to Verified", async ({ admin, phone, server }) => {
  const { serviceUser } = await startMedicationVisit(admin, phone);
  await phone.pressButton(/^Verify pack/);
  await captureState(phone, "before", "Take before photo");
  await phone.pressButton("Take before photo");
  await captureState(phone, "record", "Before photo saved");
  await phone.pressButton(/^Given/);
  await captureState(phone, "after", "Take after photo");
  await phone.pressButton("Take after photo");
  await captureState(phone, "review", "Check pack");
  await phone.setAirplaneMode(true);
  await phone.pressButton("Check pack");
  await captureState(phone, "queued", "Queued");
  await phone.setAirplaneMode(false);
  await expect(phone.getText("Checking")).toBeVisible();
  await server.runPeriodicJobs();
  await captureState(phone, "verified", "Verified");
  await phone.pressButton("Back to medications");
  await captureState(phone, "dose-card", "Pack check: Verified");
  await phone.page.goto(`/service-users/${serviceUser.id}/mar`);
  await phone.pressButton(/Friday 15 January, Given/);
  await captureState(phone, "mar-record", "After");
});

test("verify pack, from Unable to check to Mismatch", async ({
  admin,
  adminConsole,
  phone,
  server,
}) => {
  const { visit } = await startMedicationVisit(admin, phone);
  await giveDoseWithPhotos(phone, "table");
  await captureState(phone, "pending", "Checking");
  await server.runPeriodicJobs();
  await captureState(phone, "unable", "Unable to check");
  await phone.pressButton("Retake after photo");
  await submitAfterPhoto(phone, "emptied-2");
  await expect(phone.getText("Checking")).toBeVisible();
  await server.runPeriodicJobs();
  await captureState(phone, "mismatch", "Mismatch");

  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);
  await adminConsole.page
    .getByRole("img", { name: "The pack after the dose" })
    .scrollIntoViewIfNeeded();
  await captureConsolePage(adminConsole.page, "pack-check");
});

test("verify pack with a failed upload", async ({ admin, page, phone, server }) => {
  const uploadUrl = `${server.url}/verifications`;
  await startMedicationVisit(admin, phone);
  // The server answers a body without the multipart fields with a permanent error.
  await page.route(uploadUrl, async (route) =>
    route.fulfill({ response: await route.fetch({ postData: "invalid" }) }),
  );
  await giveDoseWithPhotos(phone);
  await captureState(phone, "upload-failed", "Not sent");

  await phone.pressButton("Back to medications");
  await phone.pressButton("Back");
  await phone.selectTab("Profile");
  await phone.pressButton(/^Sync/);
  await phone.pressButton("Send now");
  await expect(phone.getText(/^The office's system isn't answering/)).toBeVisible();
  await capturePhoneScreen(page, "sync-photos-failed");

  await page.unroute(uploadUrl);
  await phone.pressButton("Send now");
  await expect(phone.getText("The office has all your entries.")).toBeVisible();
});

test("verify pack with an uncached result", async ({ admin, page, phone, server }) => {
  // The socket's `resync` event refetches a failed query, which would show the skeleton again.
  await page.routeWebSocket(/\/events$/, () => {});
  const { worker } = await startMedicationVisit(admin, phone);
  await giveDoseWithPhotos(phone);
  await expect(phone.getText("Checking")).toBeVisible();
  await page.goto("/profile");
  await phone.pressButton("Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  const resultPattern = `${server.url}/verifications/*`;
  const heldRoutes: Route[] = [];
  await page.route(resultPattern, (route) => void heldRoutes.push(route));
  await phone.submitCredentials(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.pressButton(/^Pack check/);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capturePhoneScreen(page, "verify-pack-result-loading");

  const failRoute = async (route: Route) =>
    route.fulfill({ response: await route.fetch(), status: 500 });
  await page.route(resultPattern, failRoute);
  await Promise.all(heldRoutes.map(failRoute));
  await captureState(phone, "result-error", "This didn't load");
});

test("verify pack without a camera or storage", async ({ admin, phone }) => {
  await startMedicationVisit(admin, phone);
  await phone.callAdapter("camera", "setPermission", false);
  await phone.pressButton(/^Verify pack/);
  await captureState(phone, "permission-denied", "Camera access is off");
  await phone.callAdapter("camera", "setPermission", true);
  await phone.callAdapter("photoCamera", "setFailure", "start");
  await phone.callAdapter("appState", "setActive", true);
  await captureState(phone, "camera-error", "The camera did not start");
  await phone.callAdapter("photoCamera", "setFailure", null);
  await phone.callAdapter("fileStore", "setWritesFailing", true);
  await phone.pressButton("Try again");
  await phone.pressButton("Take before photo");
  await captureState(phone, "not-saved", /^The photo was not saved/);
});
