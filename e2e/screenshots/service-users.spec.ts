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

  await phone.pressButton("Back");
  await expect(phone.getText("4 people you visit")).toBeVisible();
  await capturePhoneScreen(page, "directory-offline");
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
  await capturePhoneScreen(page, "mar-offline-uncached-month");

  await phone.pressButton("Next month");
  await expect(phone.getText("December 2026")).toBeVisible();
  await phone.pressButton("Next month");
  await expect(refusedCell).toBeVisible();
  await capturePhoneScreen(page, "mar-offline");
});

test("MAR chart with 60 rows", async ({ admin, phone, page }) => {
  const worker = await admin.createWorker();
  const { id: service_user_id } = await admin.createServiceUser({ full_name: LONG_NAME });
  const times = ["06:00", "09:15", "12:00", "15:00", "18:00", "22:00"];
  for (const name of [
    "Baclofen",
    "Co-beneldopa",
    "Co-careldopa",
    "Domperidone",
    "Entacapone",
    "Gabapentin",
    "Hydroxycarbamide",
    "Midodrine",
    "Pyridostigmine",
    "Ropinirole",
  ]) {
    await admin.createMedication({ service_user_id, name, times, start_date: "2027-01-01" });
  }
  await admin.createVisit({ service_user_id, worker_id: worker.id });
  await phone.signIn(worker);
  await page.goto(`/service-users/${service_user_id}/mar`);
  await phone.getButton(/^Baclofen 5 mg, 09:15, Friday 15 January/).hover();

  const lastCell = page.getByLabel("Ropinirole 5 mg, 22:00, Sunday 31 January");
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await page.mouse.wheel(2000, 0);
    await expect(lastCell).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });

  await expect(phone.getText("Ropinirole 5 mg").last()).toBeInViewport();
  await expect(phone.getText("31")).toBeInViewport();
  await capturePhoneScreen(page, "mar-long");
});

test("Directory without service users", async ({ admin, phone, page }) => {
  await phone.signIn(await admin.createWorker());
  await phone.selectTab("Directory");
  await expect(phone.getText("No one assigned yet")).toBeVisible();
  await capturePhoneScreen(page, "directory-empty");
});
