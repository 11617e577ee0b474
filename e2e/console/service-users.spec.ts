import { expectNoSeriousViolations } from "../support/accessibility";
import { expect, test } from "../support/console";
import { createAssignedVisit } from "../support/visits";
import { buildInstant, createVisitActions } from "../support/worker-api";

test("the office sets up a service user whose dose is then due at a visit", async ({
  admin,
  adminConsole,
}) => {
  const { page } = adminConsole;
  await admin.createWorker();
  await adminConsole.signIn(admin.credentials, "/service-users");

  await adminConsole.pressButton("Add service user");
  await adminConsole.fillFields({
    "Full name": "Arthur Penhale",
    Address: "3 Mill Lane, Otley",
    Coordinates: `53°54'18.0"N 1°41'34.8"W`,
  });
  await adminConsole.submitDialog("Add service user");
  await expect(page.getByText("53.905000, -1.693000")).toBeVisible();
  await adminConsole.pressButton("Edit contacts");
  await adminConsole.fillFields({
    Name: "Ruth Penhale",
    Relationship: "Daughter",
    Phone: "07700 900412",
  });
  await adminConsole.submitDialog("Save");
  await expect(page.getByRole("region", { name: "Contacts" })).toContainText("Ruth Penhale");
  await expectNoSeriousViolations(page);

  await adminConsole.selectTab("Medicines");
  await adminConsole.pressButton("Add medicine");
  await adminConsole.getField("Every day").check();
  await adminConsole.fillFields({
    Medicine: "Ramipril",
    Dose: "5 mg",
    Route: "by mouth",
    "Time 1": "12:00",
  });
  await adminConsole.submitDialog("Add medicine");
  await expect(page.getByText("Ramipril at 12:00: Fri 15 Jan and 6 more days")).toBeVisible();

  await adminConsole.selectTab("Schedules");
  await adminConsole.pressButton("Add schedule");
  await adminConsole.fillFields({
    Name: "Lunch call",
    "Start time": "12:00",
    Tasks: "Prepare lunch",
  });
  await adminConsole.getField("Usual worker").selectOption("Grace Okafor");
  await adminConsole.submitDialog("Add schedule");
  await expect(page.getByRole("region", { name: "Lunch call" })).toContainText("Grace Okafor");
  await expect(page.getByText("Doses with no visit")).toBeHidden();

  await adminConsole.selectTab("MAR chart");
  await expect(
    adminConsole.getButton("Ramipril, 12:00, Friday 15 January, Not recorded yet"),
  ).toBeVisible();
  await expectNoSeriousViolations(page);
});

test("a dose appears on the open MAR, and the office corrects it by keyboard", async ({
  admin,
  adminConsole,
}) => {
  const { page } = adminConsole;
  const { worker, serviceUser, visit } = await createAssignedVisit(admin);
  const medication = await admin.createMedication({ service_user_id: serviceUser.id });
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUser.id}?tab=mar`);
  await expect(adminConsole.getButton(/15 January, Not recorded yet/)).toBeVisible();

  const actions = createVisitActions(worker, visit.id);
  await actions.checkIn("09:00");
  await actions.recordDose("09:00", {
    medication_id: medication.id,
    due_at: buildInstant("09:15"),
    outcome: "given",
  });
  await expect(adminConsole.getButton(/15 January, Given/)).toBeVisible();

  await adminConsole.getButton(/16 January/).press("ArrowLeft");
  await page.keyboard.press("Enter");
  await adminConsole.pressButton("Correct Amlodipine 5 mg");
  await page.getByRole("radio", { name: "Refused" }).check();
  await adminConsole.getDialog().getByRole("textbox").fill("Tablet found on the table");
  await adminConsole.submitDialog(/^Save/);
  await expect(page.getByText("Given, since corrected")).toBeVisible();
  await adminConsole.pressButton("Close");
  await expect(adminConsole.getButton(/15 January, Refused, Corrected, Late entry/)).toBeFocused();
});

test("an urgent change replaces the dose at today's visit", async ({ admin, adminConsole }) => {
  const { serviceUser, fetchVisit } = await createAssignedVisit(admin);
  await admin.createMedication({ service_user_id: serviceUser.id });
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUser.id}?tab=medications`);

  await adminConsole.pressButton("Change Amlodipine 5 mg");
  await adminConsole.fillFields({ Dose: "2 tablets", Reason: "Dr Rao by phone" });
  await adminConsole.getField("Urgent: now").check();
  await adminConsole.getField("09:15").check();
  await adminConsole.submitDialog("Save change");

  await expect(adminConsole.page.getByRole("list", { name: "Past medicines" })).toContainText(
    "1 tablet",
  );
  expect((await fetchVisit()).medications.map(({ dose }) => dose)).toEqual(["2 tablets"]);
});

test("an absence cancels the visit, and removing it restores the visit", async ({
  admin,
  adminConsole,
}) => {
  const { serviceUser, fetchVisit } = await createAssignedVisit(admin);
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUser.id}`);

  await adminConsole.pressButton("Record an absence");
  await adminConsole.fillFields({ Reason: "In hospital" });
  await adminConsole.submitDialog("Record absence");
  await expect(adminConsole.getText(/^Away since .*In hospital$/)).toBeVisible();
  expect(await fetchVisit()).toMatchObject({ status: "cancelled", cancel_reason: "In hospital" });

  await adminConsole.pressButton("Remove absence");
  await adminConsole.submitDialog("Remove absence");
  expect((await fetchVisit()).status).toBe("scheduled");
});

test("a concurrent edit is reported and not overwritten", async ({ admin, adminConsole }) => {
  const serviceUser = await admin.createServiceUser();
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUser.id}`);
  await adminConsole.pressButton("Edit details");
  await adminConsole.fillFields({ Allergies: "No known allergies" });

  await admin.client.PATCH("/admin/service-users/{service_user_id}", {
    params: { path: { service_user_id: serviceUser.id } },
    body: { allergies: "Penicillin" },
  });
  await adminConsole.pressButton("Save");

  await expect(adminConsole.getText("Someone else has just changed this")).toBeVisible();
  await expect(adminConsole.getText("Allergies: Penicillin")).toBeVisible();
});

test("the poster prints alone, and replacing the code redraws it", async ({
  admin,
  adminConsole,
}) => {
  const { page } = adminConsole;
  const serviceUser = await admin.createServiceUser({ allergies: "Penicillin" });
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUser.id}?tab=qr-poster`);
  const poster = page.getByRole("article", { name: "Poster" });
  const oldMarkup = await poster.innerHTML();

  await adminConsole.pressButton("Replace code");
  await adminConsole.submitDialog("Replace code");
  await page.emulateMedia({ media: "print" });

  expect(await poster.innerHTML()).not.toBe(oldMarkup);
  await expect(page.locator("#root")).toHaveText(await poster.innerText(), { useInnerText: true });
});

test("ending care moves the person to the ended list", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  const serviceUser = await admin.createServiceUser();
  await adminConsole.signIn(admin.credentials, `/service-users/${serviceUser.id}`);

  await adminConsole.pressButton("More actions");
  await page.getByRole("menuitem", { name: "End care" }).click();
  await adminConsole.fillFields({ Reason: "Moved to a care home" });
  await adminConsole.submitDialog("End care");
  await adminConsole.openSection("Service users");
  await adminConsole.getField("Status").selectOption("Care ended");

  await expect(page.getByRole("row", { name: /Margaret Ellis.*Care ended/ })).toBeVisible();
});
