import { expect, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";

const DAY_PLAN = [
  { time: "08:00", full_name: "Arthur Penhale", address: "3 Mill Lane, Otley" },
  {
    time: "09:00",
    full_name: "Margaret Ellis",
    address: "14 Orchard Close, Otley LS21 2AB",
    medicationNames: ["Amlodipine", "Bisoprolol", "Ramipril"],
  },
  { time: "10:15", full_name: "Harjit Sandhu", address: "Flat 6, Elm Court, Menston" },
  { time: "11:00", full_name: "Doreen Whitlock", address: "82 Station Road, Burley" },
  { time: "11:45", full_name: "Joan Amos", address: "27 Bridge Street, Otley" },
  {
    time: "12:30",
    full_name: "Wilhelmina Featherstonehaugh-Cholmondeley",
    address: "The Old Coach House, Upper Wharfedale Road, Burley in Wharfedale LS29 7AB",
  },
];

test("Today with visits", async ({ admin, clock, page, phone }) => {
  await clock.setTime("2027-01-15T08:20:00Z");
  const worker = await admin.createWorker();
  for (const { time, medicationNames = ["Amlodipine"], ...fields } of DAY_PLAN) {
    const { id: service_user_id } = await admin.createServiceUser(fields);
    for (const name of medicationNames) {
      await admin.createMedication({ service_user_id, name, times: [time] });
    }
    const visit = await admin.createVisit({
      service_user_id,
      worker_id: worker.id,
      planned_start: `2027-01-15T${time}:00Z`,
      task_titles: ["Wash and dress", "Prepare a meal"],
    });
    if (fields.full_name !== "Doreen Whitlock") continue;
    await admin.client.POST("/admin/visits/{visit_id}/cancel", {
      params: { path: { visit_id: visit.id } },
      body: { reason: "In hospital" },
    });
  }
  await worker.client.POST("/alerts/read-all");
  await phone.signIn(worker);
  await phone.openVisit("Arthur Penhale");
  await phone.checkIn();
  await phone.recordWithButton("Given: Amlodipine 5 mg");
  await phone.selectTab("Tasks");
  await phone.recordWithButton("Done: Wash and dress");
  await phone.recordWithButton("Done: Prepare a meal");
  await phone.checkOut();
  await capturePhoneScreen(page, "today");

  await phone.setAirplaneMode(true);
  await expect(phone.getText(/^Last updated/)).toBeVisible();
  await capturePhoneScreen(page, "today-offline");
  await phone.setAirplaneMode(false);

  await phone.openVisit("Doreen Whitlock");
  await capturePhoneScreen(page, "visit-cancelled");
  await phone.pressButton("Back");
  await phone.openVisit("Wilhelmina Featherstonehaugh-Cholmondeley");
  await capturePhoneScreen(page, "visit-too-early-long-name");
  await phone.pressButton("Back");
  await capturePhoneScreen(page, "today-long-list");

  await phone.setAirplaneMode(true);
  await phone.selectTab("Monday 11 January");
  await expect(phone.getText("Not saved on this phone")).toBeVisible();
  await capturePhoneScreen(page, "today-offline-uncached");
});

test("Today without visits", async ({ admin, page, phone }) => {
  await phone.signIn(await admin.createWorker());
  await expect(phone.getText("No visits scheduled")).toBeVisible();
  await capturePhoneScreen(page, "today-empty");

  await page.route("**/visits?date=2027-01-11", async (route) => {
    const json = { code: "internal_error", message: "", details: {} };
    await route.fulfill({ response: await route.fetch(), status: 500, json });
  });
  await phone.selectTab("Monday 11 January");
  await expect(phone.getText("This didn't load")).toBeVisible();
  await capturePhoneScreen(page, "today-error");

  await page.route("**/visits?date=2027-01-12", () => {});
  await phone.selectTab("Tuesday 12 January");
  await capturePhoneScreen(page, "today-loading");
});
