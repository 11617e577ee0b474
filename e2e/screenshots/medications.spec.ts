import type { Locator } from "@playwright/test";

import { expect, Phone, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";
import { createAssignedVisit } from "../support/visits";
import { createMedicationScenario } from "./medication-scenario";

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("Medications tab", async ({ admin, phone, page }) => {
  const { worker, createVisitToday } = await createMedicationScenario(admin);
  await createVisitToday(worker.id);
  const selectChoice = (name: string) => page.getByRole("radio", { name, exact: true }).click();
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await capturePhoneScreen(page, "visit-last-note");
  await scrollToTop(page.getByRole("tab", { name: "Medications" }));
  await capturePhoneScreen(page, "medications-read-only");

  await phone.checkIn();
  await phone.pressButton(/^Given: Amlodipine/);
  await expect(phone.getText(/^Given \d\d:\d\d by you$/)).toBeVisible();
  await capturePhoneScreen(page, "medications");

  await phone.pressButton(/^Refused: Hypromellose/);
  await phone.pressButton("Save");
  await capturePhoneScreen(page, "medications-reason-required");
  await selectChoice("Didn't want it");
  await capturePhoneScreen(page, "medications-reason");
  await phone.setAirplaneMode(true);
  await phone.pressButton("Save");
  await expect(phone.getButton(/^Offer again/)).toBeVisible();
  await capturePhoneScreen(page, "medications-queued");

  await phone.pressButton(/^Change: Amlodipine/);
  await selectChoice("Entered in error");
  await capturePhoneScreen(page, "medications-change");
  await phone.pressButton("Close");

  await phone.pressButton(/^Record a dose: Paracetamol/);
  await selectChoice("2");
  await selectChoice("They asked for it");
  await capturePhoneScreen(page, "medications-when-required-entry");
  await phone.pressButton("Save");
  await expect(phone.getText(/^Too soon/)).toBeVisible();
  await scrollToTop(phone.getText("Not given yet"));
  await capturePhoneScreen(page, "medications-when-required");

  await phone.pressButton(/^Record a dose: Paracetamol/);
  await capturePhoneScreen(page, "medications-interval-warning");
});

test("Medications tab of the second worker", async ({ admin, browser, phone, page, server }) => {
  const { worker, colleague, createVisitToday } = await createMedicationScenario(admin);
  await createVisitToday(colleague.id);
  await createVisitToday(worker.id);
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  await phone.selectTab("Medications");
  await capturePhoneScreen(page, "medications-second-worker");

  await phone.pressButton(/^Record this dose: Amlodipine/);
  await expect(phone.getButton("Record it myself")).toBeVisible();
  await capturePhoneScreen(page, "medications-second-worker-confirmation");

  await phone.setAirplaneMode(true);
  await phone.pressButton("Record it myself");
  await page.getByRole("radio", { name: "Given" }).click();
  await phone.recordWithButton("Save");
  const colleaguePhone = await Phone.create(await browser.newPage(), server.url);
  await colleaguePhone.signIn(colleague);
  await colleaguePhone.openVisit("Margaret Ellis");
  await colleaguePhone.checkIn();
  await colleaguePhone.recordWithButton("Given: Amlodipine 5 mg");
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^This dose has more than one record/)).toBeVisible();
  await colleaguePhone.page.close();
  await capturePhoneScreen(page, "medications-conflict");
});

test("Medications tab after a reassignment", async ({ admin, phone, page }) => {
  const { worker, colleague, createVisitToday } = await createMedicationScenario(admin);
  const { id: visit_id } = await createVisitToday(colleague.id);
  await admin.client.PATCH("/admin/visits/{visit_id}", {
    params: { path: { visit_id } },
    body: { worker_id: worker.id },
  });
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();

  await expect(phone.getText(/^Tom may have given this/).first()).toBeVisible();
  await capturePhoneScreen(page, "medications-possibly-given");
});

test("a visit without medications or tasks", async ({ admin, phone, page }) => {
  const { worker } = await createAssignedVisit(admin);
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  await phone.selectTab("Medications");
  await capturePhoneScreen(page, "medications-empty");
  await phone.selectTab("Tasks");
  await capturePhoneScreen(page, "tasks-empty");
});
