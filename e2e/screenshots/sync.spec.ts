import { cancelVisit, disableWorker } from "../support/admin-requests";
import type { AdminApi } from "../support/admin-api";
import { expect, type Phone, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";
import { createAssignedVisit } from "../support/visits";

const TASK_TITLE = "Check that the pendant alarm is worn and the back door is locked";

async function recordEntriesOffline(admin: AdminApi, phone: Phone) {
  const scenario = await createAssignedVisit(admin, [TASK_TITLE, "Prepare breakfast"]);
  await admin.createMedication({ service_user_id: scenario.serviceUser.id });
  await phone.signIn(scenario.worker);
  await phone.openVisit("Margaret Ellis");
  await phone.setAirplaneMode(true);
  await phone.checkIn();
  await phone.pressButton(/^Given: Amlodipine/);
  await phone.selectTab("Tasks");
  await phone.pressButton(`Done: ${TASK_TITLE}`);
  await expect(phone.getButton(/3 actions queued$/)).toBeVisible();
  return scenario;
}

async function captureWhenShown(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text)).toBeVisible();
  await capturePhoneScreen(phone.page, name);
}

test("the queue and its messages", async ({ admin, phone }) => {
  const { visit } = await recordEntriesOffline(admin, phone);
  await capturePhoneScreen(phone.page, "sync-banner");

  await phone.callAdapter("keyValueStore", "setWritesFailing", true);
  await phone.pressButton("Done: Prepare breakfast");
  await captureWhenShown(phone, "Not saved", "sync-not-saved");
  await phone.callAdapter("keyValueStore", "setWritesFailing", false);
  await phone.pressButton("OK");

  await phone.pressButton(/queued$/);
  await captureWhenShown(phone, "3 entries waiting", "sync-queued");
  await phone.pressButton("Send now");
  await captureWhenShown(phone, /^Still no connection/, "sync-send-failed");

  await cancelVisit(admin, visit.id);
  await phone.setAirplaneMode(false);
  await captureWhenShown(phone, /^Not added to/, "sync-rejection");
  await phone.pressButton("OK");
  await captureWhenShown(phone, "Everything is sent", "sync-sent");
});

test("the end of a session", async ({ admin, clock, phone }) => {
  const { worker } = await recordEntriesOffline(admin, phone);
  await phone.pressButton("Back");
  await phone.selectTab("Profile");
  await phone.pressButton("Sign out");
  await captureWhenShown(phone, "3 entries haven't been sent", "sign-out-unsent");
  await phone.pressButton("Stay signed in");

  await clock.setTime("2027-01-16T09:00:00Z");
  await phone.callAdapter("appState", "setActive", true);
  await captureWhenShown(phone, /^3 unsent entries/, "session-expired");

  await phone.setAirplaneMode(false);
  await phone.submitCredentials(worker);
  await expect(phone.page.getByRole("tab", { name: "Today" })).toBeVisible();
  await disableWorker(admin, worker.id);
  await phone.callAdapter("appState", "setActive", true);
  await captureWhenShown(phone, /^Your account has been disabled/, "session-disabled");
});
