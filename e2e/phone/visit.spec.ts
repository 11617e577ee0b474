import { unwrapResponse } from "@homeround/api-client";

import { expect, test } from "../support/phone";
import { createAssignedVisit } from "../support/visits";

test("a routine visit of 3 doses and 4 tasks takes at most 12 taps from Today", async ({
  admin,
  page,
  phone,
}) => {
  const medicationNames = ["Amlodipine", "Bisoprolol", "Ramipril"];
  const taskTitles = ["Wash", "Dress", "Prepare breakfast", "Check pendant alarm"];
  const { worker, serviceUser, fetchVisit } = await createAssignedVisit(admin, taskTitles);
  for (const name of medicationNames) {
    await admin.createMedication({ service_user_id: serviceUser.id, name });
  }
  await phone.signIn(worker);
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  for (const name of medicationNames) await phone.recordWithButton(`Given: ${name} 5 mg`);
  await phone.selectTab("Tasks");
  for (const title of taskTitles) await phone.recordWithButton(`Done: ${title}`);
  await phone.checkOut();

  await expect.poll(fetchVisit).toMatchObject({ status: "completed" });
  expect((await tapCounter.jsonValue()).tapCount).toBeLessThanOrEqual(12);
});

test("every entry of a visit reaches the audit trail under its author", async ({
  admin,
  phone,
}) => {
  const { worker, serviceUser, visit, fetchVisit } = await createAssignedVisit(admin, ["Wash"]);
  await admin.createMedication({ service_user_id: serviceUser.id });
  await phone.signIn(worker);

  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  await phone.recordWithButton("Given: Amlodipine 5 mg");
  await phone.selectTab("Tasks");
  await phone.recordWithButton("Done: Wash");
  await phone.addNote("Ate a good breakfast.");
  await phone.checkOut();

  await expect(phone.getVisitCard("Margaret Ellis")).toContainText("Completed");
  await expect.poll(fetchVisit).toMatchObject({
    status: "completed",
    doses: [{ administration: { outcome: "given" } }],
    tasks: [{ status: "done" }],
    notes: [{ body: "Ate a good breakfast." }],
  });
  const query = { visit_id: visit.id, actor_id: worker.id };
  const { items } = await unwrapResponse(
    admin.client.GET("/admin/audit-events", { params: { query } }),
  );
  expect(items.map(({ entity, action }) => `${entity} ${action}`).reverse()).toEqual([
    "visit check_in",
    "med_administration create",
    "task update",
    "note create",
    "visit check_out",
  ]);
});

test("the home's QR code checks in and out with no signal", async ({ admin, phone }) => {
  await admin.updateOrganisation({ checkin_method: "qr" });
  const { worker, serviceUser, fetchVisit } = await createAssignedVisit(admin);
  const payload = `care:visit-checkin:${serviceUser.qr_token}`;
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.setAirplaneMode(true);

  await phone.pressButton("Check in");
  await phone.scanCode(payload);
  await phone.pressButton("Check out");
  await phone.pressButton("Confirm check-out");
  await phone.scanCode(payload);
  await expect(phone.getVisitCard("Margaret Ellis")).toContainText("Completed");
  await phone.setAirplaneMode(false);

  await expect.poll(fetchVisit).toMatchObject({ check_in_method: "qr", check_out_method: "qr" });
});

test("no answer opens a follow-up for the office", async ({ admin, page, phone }) => {
  const { worker } = await createAssignedVisit(admin);
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");

  await phone.pressButton("I can't check in");
  await phone.pressButton(/^No answer/);
  await page.getByRole("radio", { name: "Knocked and phoned" }).click();
  await phone.pressButton("Report no answer");

  await expect(phone.getText("The office has been told.")).toBeVisible();
  const { items } = await unwrapResponse(admin.client.GET("/admin/follow-ups"));
  expect(items).toMatchObject([{ cause: "no_access" }]);
});

test("saving a dose from its sheet does not warn about that same dose", async ({
  admin,
  page,
  phone,
}) => {
  const { worker, serviceUser } = await createAssignedVisit(admin);
  await admin.createMedication({ service_user_id: serviceUser.id });
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  await phone.pressButton(/^Add reason or flag/);
  await page.getByRole("radio", { name: "Given" }).click();
  // A screen reader announces an alert even if it is mounted for a single render.
  const alertTexts = await page.evaluateHandle(() => {
    const texts: unknown[] = [];
    new MutationObserver(() =>
      document.querySelectorAll('[role="alert"]').forEach((alert) => texts.push(alert.textContent)),
    ).observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  await phone.pressButton("Save");

  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await alertTexts.jsonValue()).toEqual([]);
});
