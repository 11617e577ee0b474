import { randomUUID } from "node:crypto";

import { expect, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";
import { createMedicationScenario } from "./medication-scenario";

const LONG_NAME = "Wilhelmina Featherstonehaugh-Cholmondeley";

test("Directory and service user profile", async ({ admin, phone, page }) => {
  const { worker, serviceUserId, createVisitToday } = await createMedicationScenario(admin);
  await createVisitToday(worker.id);
  await admin.client.POST("/admin/schedules", {
    body: {
      service_user_id: serviceUserId,
      description: "Lunch call",
      days_of_week: [1, 3],
      start_time: "12:30",
      duration_min: 45,
    },
  });
  for (const [full_name, address] of [
    ["Arthur Penhale", "3 Mill Lane, Otley"],
    ["Siobhán O’Brien", "82 Station Road, Burley"],
    [LONG_NAME, "Flat 12, The Old Corn Exchange, 148 Upper Wharfedale Crescent, Ilkley LS29 8AB"],
  ]) {
    const { id } = await admin.createServiceUser({ full_name, address });
    await admin.createVisit({ service_user_id: id, worker_id: worker.id });
  }
  await phone.signIn(worker);
  await phone.selectTab("Directory");
  await expect(phone.getText("4 people you visit")).toBeVisible();
  await capturePhoneScreen(page, "directory");

  await page.getByRole("searchbox").fill("zofia");
  await capturePhoneScreen(page, "directory-no-match");
  await phone.pressButton("Clear search");

  await phone.pressButton(new RegExp(`^${LONG_NAME}, Flat`));
  await expect(phone.getText("Allergies not recorded")).toBeVisible();
  await capturePhoneScreen(page, "service-user-sparse");
  await phone.pressButton("Back");

  await phone.pressButton(/^Margaret Ellis, 14/);
  await expect(phone.getText("Susan Ellis")).toBeVisible();
  await capturePhoneScreen(page, "service-user");
  await phone.setAirplaneMode(true);
  await capturePhoneScreen(page, "service-user-offline");
  await phone.getText("Recent notes").scrollIntoViewIfNeeded();
  await capturePhoneScreen(page, "service-user-medications");
});

test("MAR chart", async ({ admin, phone, page }) => {
  const { worker, serviceUserId, createVisitToday } = await createMedicationScenario(admin);
  await createVisitToday(worker.id);
  await phone.signIn(worker);
  await page.goto(`/service-users/${serviceUserId}/mar`);
  const refusedCell = phone.getButton(/14 January, Refused/);
  await expect(refusedCell).toBeVisible();
  await capturePhoneScreen(page, "mar");

  await refusedCell.click();
  await capturePhoneScreen(page, "mar-record");
  await phone.pressButton("Close");

  await phone.pressButton("Previous month");
  await expect(phone.getText("No medicines this month")).toBeVisible();
  await capturePhoneScreen(page, "mar-empty");

  await phone.setAirplaneMode(true);
  await phone.pressButton("Previous month");
  await expect(phone.getText("Not saved on this phone")).toBeVisible();
  await capturePhoneScreen(page, "mar-offline-uncached");
});

test("Directory, profile and MAR chart without content", async ({ admin, phone, page, server }) => {
  const profilePath = `/service-users/${randomUUID()}`;
  const apiPattern = `${server.url}/service-users{,/**}`;
  await phone.signIn(await admin.createWorker());
  await page.goto(profilePath);
  await expect(phone.getText("Access denied")).toBeVisible();
  await capturePhoneScreen(page, "service-user-denied");

  await page.goto("/directory");
  await expect(phone.getText("No one assigned yet")).toBeVisible();
  await capturePhoneScreen(page, "directory-empty");

  await page.route(apiPattern, () => {});
  await page.goto(`${profilePath}/mar`);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capturePhoneScreen(page, "mar-loading");

  await page.route(apiPattern, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500 }),
  );
  await page.goto(profilePath);
  await expect(phone.getText("This didn't load")).toBeVisible();
  await capturePhoneScreen(page, "service-user-error");
});
