import { unwrapResponse } from "@homeround/api-client";

import type { AdminApi } from "../support/admin-api";
import { expect, test } from "../support/phone";
import { createAssignedVisit } from "../support/visits";
import { cancelVisit, listRejectedActions } from "../support/admin-requests";

async function createVisitWithDose(admin: AdminApi) {
  const scenario = await createAssignedVisit(admin);
  await admin.createMedication({ service_user_id: scenario.serviceUser.id });
  return scenario;
}

async function reassignVisit(admin: AdminApi, visitId: string) {
  const body = { worker_id: (await admin.createWorker({ full_name: "Tom Reid" })).id };
  const params = { path: { visit_id: visitId } };
  await unwrapResponse(admin.client.PATCH("/admin/visits/{visit_id}", { params, body }));
}

for (const [change, changeVisit] of Object.entries({
  cancels: cancelVisit,
  reassigns: reassignVisit,
})) {
  test(`the office holds a dose given offline when it ${change} the visit`, async ({
    admin,
    clock,
    page,
    phone,
  }) => {
    const { visit, worker } = await createVisitWithDose(admin);
    await phone.signIn(worker);
    await phone.openVisit("Margaret Ellis");
    await phone.setAirplaneMode(true);
    await phone.checkIn();
    await phone.pressButton(/^Given: Amlodipine/);
    await expect(phone.getButton(/2 actions queued$/)).toBeVisible();

    await clock.setTime("2027-01-15T09:20:00Z");
    await changeVisit(admin, visit.id);
    await phone.setAirplaneMode(false);

    await expect(page.getByRole("alertdialog")).toContainText(/Check-in.*Amlodipine 5\smg.*Given/);
    await phone.pressButton("OK");
    await expect(page.getByRole("alertdialog")).toBeHidden();
    await page.goto("/sync");
    await expect(page.getByRole("heading", { name: "Everything is sent" })).toBeVisible();
    expect(await listRejectedActions(admin)).toMatchObject([
      { action_type: "check_in" },
      { action_type: "administration", worker_id: worker.id, payload: { outcome: "given" } },
    ]);
  });
}

test("a tap shows as saved while the network is stalled", async ({
  admin,
  page,
  phone,
  server,
}) => {
  const { worker } = await createVisitWithDose(admin);
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await page.route(`${server.url}/**`, () => undefined);

  await phone.checkIn();
  await phone.pressButton(/^Given: Amlodipine/);

  await expect(phone.getText(/^Given .*Queued$/)).toBeVisible();
  await expect(phone.getButton(/2 actions queued$/)).toBeVisible();
});

test("the Directory, a profile and its MAR chart open offline after a restart", async ({
  admin,
  page,
  phone,
}) => {
  const { worker } = await createVisitWithDose(admin);
  await phone.signIn(worker);
  await expect
    .poll(() => phone.callAdapter("keyValueStore", "getAllKeys"))
    .toContainEqual(expect.stringContaining('"mar"'));

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.selectTab("Directory");
  await phone.pressButton(/^Margaret Ellis/);
  await phone.pressButton(/MAR chart/);

  await expect(page.getByRole("button", { name: /Amlodipine.*15 January/ })).toBeVisible();
});

test("check-in is open on a phone whose clock is 3 hours fast", async ({
  admin,
  context,
  phone,
}) => {
  const { worker, fetchVisit } = await createAssignedVisit(admin);
  await context.clock.setSystemTime("2027-01-15T12:00:00Z");
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");

  await phone.checkIn();

  await expect.poll(fetchVisit).toMatchObject({ check_in_at: expect.stringContaining("T09:0") });
});
