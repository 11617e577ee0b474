import type { Route } from "@playwright/test";

import { cancelVisit, disableWorker } from "../support/admin-requests";
import { expect, test } from "../support/console";
import { giveDoseWithPhotos, startMedicationVisit, submitAfterPhoto } from "../support/pack-check";
import type { Phone } from "../support/phone";
import { captureConsolePage, capturePhoneScreen } from "../support/screenshots";
import { createAssignedVisit } from "../support/visits";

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
  await expect(phone.getText(/^The photos still weren't sent/)).toBeVisible();
  await capturePhoneScreen(page, "sync-photos-failed");

  await page.unroute(uploadUrl);
  await phone.pressButton("Send now");
  await expect(phone.getText("The office has all your entries.")).toBeVisible();
});

test("unsent photos of a rejected dose", async ({ admin, page, phone }) => {
  const { serviceUser, visit, worker } = await createAssignedVisit(admin);
  await admin.createMedication({ service_user_id: serviceUser.id, pockets_per_dose: 1 });
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.setAirplaneMode(true);
  await phone.checkIn();
  await giveDoseWithPhotos(phone);
  await phone.pressButton(/actions queued$/);
  await cancelVisit(admin, visit.id);
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^Your pack photos stay/)).toBeVisible();
  await capturePhoneScreen(page, "sync-photos-rejection");

  await phone.pressButton("OK");
  await expect(phone.getText(/can't find this dose/)).toBeVisible();
  await capturePhoneScreen(page, "sync-photos-dose-rejected");
  await phone.pressButton(/^Delete photos, /);
  await expect(phone.getText("Delete these photos?")).toBeVisible();
  await capturePhoneScreen(page, "sync-photos-delete");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete photos" }).click();
  await expect(phone.getText("Everything is sent")).toBeVisible();
});

test("unsent photos of a disabled worker", async ({ admin, page, phone }) => {
  const { worker } = await startMedicationVisit(admin, phone);
  await phone.setAirplaneMode(true);
  await giveDoseWithPhotos(phone);
  await phone.pressButton("Back to medications");
  await phone.pressButton("Back");
  await phone.selectTab("Profile");
  await phone.pressButton("Sign out");
  await expect(phone.getText(/^Unsent pack photos are deleted/)).toBeVisible();
  await capturePhoneScreen(page, "sign-out-unsent-photos");
  await phone.pressButton("Stay signed in");

  await disableWorker(admin, worker.id);
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^The pack photos of 1 dose/)).toBeVisible();
  await expect(phone.getText(/unsent entr/)).toBeHidden();
  await capturePhoneScreen(page, "session-disabled-photos");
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
