import { unwrapResponse } from "@homeround/api-client";

import { expect, test, type Phone } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";

const TASK_TITLES = ["Wash and dress", "Change bed linen", "Prepare breakfast"];
/** Equals `CONFIRMATION_DURATION_MS` of the app's RecordedStep.tsx. */
const CONFIRMATION_DURATION_MS = 1800;

async function captureWhenVisible(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text).first()).toBeVisible();
  await capturePhoneScreen(phone.page, name);
}

/** Drops the timer that dismisses the confirmation. Pausing the clock would also pause axe. */
async function captureConfirmation(phone: Phone, buttonName: string, name: string) {
  await phone.page.evaluate((durationMs) => {
    const setTimeout = window.setTimeout.bind(window);
    Reflect.set(window, "setTimeout", (...values: Parameters<Window["setTimeout"]>) =>
      values[1] === durationMs ? 0 : setTimeout(...values),
    );
  }, CONFIRMATION_DURATION_MS);
  await phone.pressButton(buttonName);
  await captureWhenVisible(phone, "80 m from the address", name);
}

test.beforeEach(async ({ admin, phone }) => {
  await admin.updateOrganisation({ allow_manual_checkin: true, office_phone: "01632 960100" });
  const worker = await admin.createWorker();
  const { id: service_user_id } = await admin.createServiceUser({
    allergies: "penicillin, latex",
    care_needs: "Walks with a frame. Hard of hearing.",
    access_notes: "Key safe by the side door, code 4821.",
  });
  await admin.createMedication({ service_user_id });
  const body = {
    service_user_id,
    default_worker_id: worker.id,
    description: "Morning call",
    notes: "Help with washing and dressing, then breakfast and tablets.",
    days_of_week: [5],
    start_time: "09:15",
    duration_min: 45,
    task_titles: TASK_TITLES,
  };
  await unwrapResponse(admin.client.POST("/admin/schedules", { body }));
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
});

test("Check-in", async ({ phone }) => {
  await captureWhenVisible(phone, "Directions", "visit");
  await phone.setPosition({ distanceM: 400 });
  await phone.pressButton("Check in");
  await captureWhenVisible(phone, "400 m", "check-in-too-far");

  for (const [position, text, name] of [
    [{ distanceM: 60, accuracyM: 250 }, "60 m", "poor-accuracy"],
    ["permission_denied", "Homeround needs your location", "location-denied"],
    ["approximate_only", "Turn on precise location", "location-approximate"],
    ["services_off", "Location is switched off", "location-off"],
    ["timeout", "We couldn't find you in time", "timeout"],
    ["pending", "Finding your location", "reading"],
  ] as const) {
    await phone.setPosition(position);
    await phone.pressButton("Try again");
    await captureWhenVisible(phone, text, `check-in-${name}`);
  }

  await phone.callAdapter("camera", "setPermission", false);
  await phone.pressButton("Scan QR code instead");
  await captureWhenVisible(phone, "Homeround needs the camera", "check-in-camera-denied");
  await phone.callAdapter("camera", "setPermission", true);
  await phone.callAdapter("appState", "setActive", true);
  await phone.scanCode("care:visit-checkin:another-home");
  await captureWhenVisible(phone, "This code is not for this visit", "check-in-wrong-code");
  await phone.callAdapter("camera", "failToStart");
  await captureWhenVisible(phone, "The camera didn't start", "check-in-camera-error");

  await phone.pressButton("I can't check in");
  await captureWhenVisible(phone, "Call the office", "check-in-help");
  await phone.pressButton(/^Check in manually/);
  await captureWhenVisible(phone, "Running late", "check-in-manual");
});

test("Check-in and check-out confirmations", async ({ page, phone }) => {
  await phone.setPosition({ distanceM: 80 });
  await captureConfirmation(phone, "Check in", "check-in-confirmed");
  await phone.pressButton("Start the visit");
  await phone.recordWithButton("Given: Amlodipine 5 mg");
  await phone.selectTab("Tasks");
  for (const title of TASK_TITLES) await phone.recordWithButton(`Done: ${title}`);
  await phone.getText("80 m from the address").scrollIntoViewIfNeeded();
  await capturePhoneScreen(page, "visit-in-progress-details");
  await phone.pressButton("Check out");
  await captureConfirmation(phone, "Confirm check-out", "check-out-confirmed");
});

test("Check-in after the visit's end", async ({ clock, phone }) => {
  await clock.setTime("2027-01-15T10:10:00Z");
  await phone.restartApp();
  await captureWhenVisible(phone, "Check-in was open until 10:00.", "visit-too-late");
});

test("Render error", async ({ page, phone }) => {
  await page.evaluate(() => {
    Reflect.get(window, "preview").adapters.camera.QrScanner = () => {
      throw new Error("QrScanner failed to render");
    };
  });
  await phone.setPosition("pending");
  await phone.pressButton("Check in");
  await phone.pressButton("Scan QR code instead");
  await captureWhenVisible(phone, "This screen stopped working", "render-error");
});

test("No answer while offline", async ({ page, phone }) => {
  await phone.setAirplaneMode(true);
  await captureWhenVisible(phone, /^Last updated/, "visit-offline");
  await phone.pressButton("I can't check in");
  await phone.pressButton(/^No answer/);
  await page.getByRole("radio", { name: "Knocked and phoned" }).click();
  await captureWhenVisible(phone, "Report no answer", "no-answer");
  await phone.pressButton("Report no answer");
  await captureWhenVisible(phone, "The office has not been told yet.", "visit-no-answer-queued");

  await phone.setAirplaneMode(false);
  await expect(phone.getText("The office has not been told yet.")).toBeHidden();
  await capturePhoneScreen(page, "visit-no-answer-sent");
});

test("Tasks, Notes and Check-out", async ({ clock, page, phone }) => {
  await phone.selectTab("Tasks");
  await phone.getText("Prepare breakfast").scrollIntoViewIfNeeded();
  await capturePhoneScreen(page, "tasks-read-only");
  await phone.setPosition({ distanceM: 80 });
  await phone.checkIn();

  await phone.setAirplaneMode(true);
  await phone.selectTab("Tasks");
  await phone.recordWithButton("Done: Wash and dress");
  await phone.pressButton("Not done: Change bed linen");
  await phone.getField("Add more detail").fill("Daughter did it last night");
  await captureWhenVisible(phone, "Save", "tasks-not-done");
  await phone.recordWithButton("Save");
  await captureWhenVisible(phone, "Tasks 2/3", "tasks-queued");

  await phone.setAirplaneMode(false);
  await phone.selectTab("Notes");
  await captureWhenVisible(phone, "No notes yet", "notes-empty");
  await phone.addNote("In good spirits. Ate all her porridge and had two cups of tea.");
  await expect(phone.getText(/^Sent /)).toBeVisible();
  await phone.pressButton("Add a note");
  await phone.getField("Note").fill("Left ankle is more swollen than yesterday.");
  await page.getByRole("switch", { name: "Mark as a concern" }).click();
  await captureWhenVisible(phone, "Save note", "notes-new");
  await phone.setAirplaneMode(true);
  await phone.recordWithButton("Save note");
  await captureWhenVisible(phone, "Queued", "notes");

  await clock.setTime("2027-01-15T09:42:00Z");
  await phone.setAirplaneMode(false);
  await phone.pressButton("Check out");
  await captureWhenVisible(phone, "You can't check out yet.", "check-out-blocked");
  await phone.pressButton("Go to medications");
  await phone.recordWithButton("Given: Amlodipine 5 mg");
  await phone.selectTab("Tasks");
  await phone.recordWithButton("Done: Prepare breakfast");
  await phone.pressButton("Check out");
  await captureWhenVisible(phone, "Ready to leave?", "check-out-review");
  await phone.pressButton("Confirm check-out");
  await phone.openVisit("Margaret Ellis");
  await captureWhenVisible(phone, "Completed", "visit-completed");
});
