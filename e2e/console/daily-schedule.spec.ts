import { expectNoSeriousViolations } from "../support/accessibility";
import { expect, test } from "../support/console";
import { createAssignedVisit } from "../support/visits";
import { buildInstant } from "../support/worker-api";

test("a visit is added by keyboard", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  await createAssignedVisit(admin);
  await admin.createServiceUser({ full_name: "Harjit Sandhu" });
  await adminConsole.signIn(admin.credentials);

  await adminConsole.getButton("Add visit").press("Enter");
  await page.keyboard.type("harj");
  await expect(page.getByRole("listbox").getByRole("option")).toHaveText([/Harjit Sandhu/]);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await adminConsole.fillFields({ "Start time": "10:00" });
  await expect(adminConsole.getButton("Add visit")).toBeEnabled();
  await page.keyboard.press("Enter");

  await expect(
    adminConsole.getVisitBlock("Unassigned", "Harjit Sandhu, 10:00 to 10:30"),
  ).toBeVisible();
  await expect(adminConsole.getButton("Add visit")).toBeFocused();
  await expectNoSeriousViolations(page);
});

test("a move warns of a dose with no visit and an unsynced phone before it saves", async ({
  admin,
  adminConsole,
}) => {
  const { serviceUser } = await createAssignedVisit(admin);
  await admin.createMedication({ service_user_id: serviceUser.id });
  await adminConsole.signIn(admin.credentials);
  await adminConsole.getVisitBlock("Grace Okafor", "Margaret Ellis").click();

  await adminConsole.pressButton("Move or reassign");
  await adminConsole.fillFields({ "Start time": "13:00" });

  await expect(
    adminConsole.getText(/Amlodipine, due at 09:15 .* would have no visit/),
  ).toBeVisible();
  await expect(adminConsole.getText(/Grace Okafor's phone may not hear of this/)).toBeVisible();
  await expectNoSeriousViolations(adminConsole.page);
  await adminConsole.submitDialog("Save changes");
  await expect(adminConsole.getDialog()).toContainText("13:00 to 13:30");
});

test("a worker's day is reassigned in one step, with its overlap pointed out", async ({
  admin,
  adminConsole,
}) => {
  const { worker, serviceUser } = await createAssignedVisit(admin);
  const coverWorker = await admin.createWorker({ full_name: "Tom Bright" });
  const otherServiceUser = await admin.createServiceUser({ full_name: "Harjit Sandhu" });
  await admin.createVisit({
    service_user_id: serviceUser.id,
    worker_id: worker.id,
    planned_start: buildInstant("10:00"),
  });
  await admin.createVisit({
    service_user_id: otherServiceUser.id,
    worker_id: coverWorker.id,
    planned_start: buildInstant("10:15"),
  });
  await adminConsole.signIn(admin.credentials);

  await adminConsole.selectMenuItem("Grace Okafor", "Reassign their day");
  await adminConsole.getField("Give them all to").selectOption("Tom Bright (1 overlap)");
  await expect(
    adminConsole.getText(/overlap: Margaret Ellis \(10:00 to 10:30\) and Harjit Sandhu/),
  ).toBeVisible();
  await adminConsole.submitDialog("Reassign 2 visits");

  await expect(adminConsole.getVisitBlock("Tom Bright", "Margaret Ellis")).toHaveCount(2);
});

test("dragging a visit to another worker proposes that worker and the new time", async ({
  admin,
  adminConsole,
}) => {
  const { mouse } = adminConsole.page;
  await createAssignedVisit(admin);
  await admin.createWorker({ full_name: "Tom Bright" });
  await adminConsole.signIn(admin.credentials);
  const { x, y, width, height } = (await adminConsole
    .getVisitBlock("Grace Okafor", "Margaret Ellis")
    .boundingBox())!;

  await mouse.move(x + 10, y + 10);
  await mouse.down();
  await mouse.move(x + 10 + width, y + 2 * height, { steps: 4 });
  await mouse.up();
  await adminConsole.submitDialog("Save changes");

  await expect(
    adminConsole.getVisitBlock("Tom Bright", "Margaret Ellis, 09:30 to 10:00"),
  ).toBeVisible();
});

test("a visit is cancelled with a reason that the worker receives", async ({
  admin,
  adminConsole,
}) => {
  const { visit, fetchVisit } = await createAssignedVisit(admin);
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);

  await adminConsole.pressButton("Cancel visit");
  await adminConsole.fillFields({ Reason: "Daughter is visiting" });
  await adminConsole.submitDialog("Cancel visit");

  expect(await fetchVisit()).toMatchObject({
    status: "cancelled",
    cancel_reason: "Daughter is visiting",
  });
});

test("the board reports an outage and catches up after it", async ({
  admin,
  adminConsole,
  server,
}) => {
  const { serviceUser } = await createAssignedVisit(admin);
  await adminConsole.signIn(admin.credentials);
  await expect(adminConsole.getVisitBlock("Grace Okafor", "Margaret Ellis")).toBeVisible();

  await server.killApi();
  await expect(adminConsole.getText(/Not connected/)).toBeVisible();
  await server.startApi();
  await admin.createVisit({ service_user_id: serviceUser.id });

  await expect(adminConsole.getVisitBlock("Unassigned", "Margaret Ellis")).toBeVisible();
  await expect(adminConsole.getText(/Not connected/)).toBeHidden();
});

test("a second editor of a visit gets a conflict message and overwrites nothing", async ({
  admin,
  adminConsole,
}) => {
  const { visit, fetchVisit } = await createAssignedVisit(admin);
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);
  await adminConsole.pressButton("Move or reassign");
  await adminConsole.fillFields({ "Start time": "11:00" });
  const body = { planned_end: buildInstant("09:45") };
  await admin.client.PATCH("/admin/visits/{visit_id}", {
    params: { path: { visit_id: visit.id } },
    body,
  });
  await expect(adminConsole.getText(/09:00 to 09:45/)).toBeVisible();

  await adminConsole.pressButton("Save changes");

  await expect(adminConsole.getText("Someone else has just changed this")).toBeVisible();
  expect(await fetchVisit()).toMatchObject(body);
});
