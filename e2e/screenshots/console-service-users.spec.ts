import { type AdminConsole, expect, test } from "../support/console";
import { captureConsolePage } from "../support/screenshots";
import { createCareRecordScenario } from "./console-service-user-scenario";

const LONG_NAME = "Wilhelmina Featherstonehaugh-Cholmondeley de la Warr-Przybyszewska";

async function captureState({ page }: AdminConsole, name: string, expectedText: string) {
  await page.getByText(expectedText).last().scrollIntoViewIfNeeded();
  await captureConsolePage(page, `service-user-${name}`);
}

test("a care record", async ({ admin, adminConsole }) => {
  const serviceUserId = await createCareRecordScenario(admin);
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUserId}`);
  await captureState(adminConsole, "details", "None recorded");
  await adminConsole.pressButton("Edit contacts");
  await captureState(adminConsole, "contacts-form", "Add a contact");
  await adminConsole.pressButton("Cancel");
  await adminConsole.pressButton("Use a check-in position");
  await captureState(adminConsole, "check-in-positions", "Recent check-ins");
  await adminConsole.pressButton("Cancel");

  await adminConsole.selectTab("Schedules");
  await captureState(adminConsole, "schedules", "Doses with no visit");
  await adminConsole.getButton("Edit").first().click();
  await adminConsole.getField("Sun").uncheck();
  await captureState(adminConsole, "schedule-form", "Before you save");
  await adminConsole.pressButton("Cancel");
  await adminConsole.pressButton("Discard");

  await adminConsole.selectTab("Notes");
  await captureState(adminConsole, "notes", "Much brighter");
  await adminConsole.selectTab("QR poster");
  await captureState(adminConsole, "qr-poster", "scan here");
  await adminConsole.selectTab("MAR chart");
  await captureState(adminConsole, "mar", "Alendronic acid");
  await adminConsole.pressButton(/13 January, Refused/);
  await captureState(adminConsole, "mar-record", "Feeling sick");
  await adminConsole.pressButton("Close");

  await adminConsole.selectTab("Medicines");
  await captureState(adminConsole, "medications", "Blood pressure");
  await adminConsole.pressButton("Stop Amlodipine 5 mg");
  await captureState(adminConsole, "stop-medication", "still shows it");
  await adminConsole.pressButton("Cancel");
  await adminConsole.pressButton("Change Metformin 500 mg");
  await captureState(adminConsole, "change-medication", "How often");
  await adminConsole.getField("Urgent: now").check();
  await adminConsole.getField("08:00").check();
  await captureState(adminConsole, "urgent-change", "Choose a later dose");
});

test("empty states, form errors, an absence and long names", async ({ admin, adminConsole }) => {
  await adminConsole.signIn(admin.credentials, "/service-users");
  await captureState(adminConsole, "list-empty", "No service users yet");
  await adminConsole.pressButton("Add service user");
  await adminConsole.fillFields({ "Full name": LONG_NAME, Coordinates: "LS21 2AB" });
  await adminConsole.pressButton("Add service user");
  await captureState(adminConsole, "form-errors", "Enter their address");
  await adminConsole.fillFields({
    Address:
      "Flat 12, The Old Corn Mill, 221 Burley Woodhead Road, Burley in Wharfedale, Ilkley LS29 7AS",
    Coordinates: "",
  });
  await adminConsole.submitDialog("Add service user");

  await adminConsole.pressButton("Record an absence");
  await adminConsole.fillFields({ Reason: "In hospital" });
  await captureState(adminConsole, "absence-form", "Leaving date");
  await adminConsole.submitDialog("Record absence");
  await captureState(adminConsole, "away", "Away since");
  await adminConsole.selectTab("Medicines");
  await captureState(adminConsole, "medications-empty", "No current medicines");

  await admin.createServiceUser({ allergies: "Penicillin, latex" });
  await admin.createServiceUser({
    full_name: "Arthur Penhale",
    address: "3 Mill Lane, Otley",
    allergies: "No known allergies",
  });
  await adminConsole.openSection("Service users");
  await captureState(adminConsole, "list", "Arthur Penhale");
});

test("loading, error and not found", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  const { id } = await admin.createServiceUser();
  await page.route("**/mar?month=2027-01", () => undefined);
  await page.route("**/mar?month=2027-02", (route) => route.abort());
  await adminConsole.signIn(admin.credentials, `/service-users/${id}?tab=mar`);
  await expect(page.getByRole("status", { name: "Loading" })).toBeVisible();
  await captureState(adminConsole, "mar-loading", "January 2027");
  await adminConsole.pressButton("Next month");
  await captureState(adminConsole, "mar-error", "This didn't load");
  await adminConsole.openPath(`/service-users/${crypto.randomUUID()}`);
  await captureState(adminConsole, "not-found", "We can't find that");
});
