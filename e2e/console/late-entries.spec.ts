import { expectNoSeriousViolations } from "../support/accessibility";
import { expect, test } from "../support/console";
import { createAssignedVisit } from "../support/visits";
import { buildInstant, createVisitActions } from "../support/worker-api";

test("a paper visit is entered with who did it, who entered it and why", async ({
  admin,
  adminConsole,
  clock,
}) => {
  const { serviceUser, fetchVisit } = await createAssignedVisit(admin, ["Make breakfast"]);
  await admin.createMedication({ service_user_id: serviceUser.id });
  await clock.setTime(buildInstant("14:00"));
  await adminConsole.signIn(admin.credentials, "/late-entries");

  await adminConsole.pressButton("Enter or close a visit");
  await adminConsole.pressButton(/Margaret Ellis/);
  await adminConsole.getField("Given").check();
  await adminConsole.getField("Done").check();
  await adminConsole.fillFields({
    "Time arrived": "09:05",
    "Time given": "09:20",
    "Time left": "09:40",
    "Why it is entered late": "Flat battery",
  });
  await expectNoSeriousViolations(adminConsole.page);
  await adminConsole.submitDialog("Save late entry");

  await expect(adminConsole.page.getByRole("row").last()).toHaveText(
    /Paper visit.*Grace Okafor.*Priya Shah.*Flat battery/,
  );
  const late_entry = { entered_by_name: "Priya Shah", reason: "Flat battery" };
  expect(await fetchVisit()).toMatchObject({
    status: "completed",
    check_in_at: buildInstant("09:05"),
    check_out_at: buildInstant("09:40"),
    tasks: [{ status: "done", late_entry }],
    doses: [
      { administration: { outcome: "given", occurred_at: buildInstant("09:20"), late_entry } },
    ],
  });
});

test("a dose given after midnight takes the next day's date", async ({
  admin,
  adminConsole,
  clock,
}) => {
  const { worker, serviceUser } = await createAssignedVisit(admin);
  await admin.createMedication({ service_user_id: serviceUser.id, times: ["23:30"] });
  const visit = await admin.createVisit({
    service_user_id: serviceUser.id,
    worker_id: worker.id,
    planned_start: buildInstant("23:20"),
  });
  await clock.setTime("2027-01-18T10:00:00Z");
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);

  await adminConsole.pressButton("Enter from paper");
  await adminConsole.getField("Given").check();
  await adminConsole.fillFields({
    "Time arrived": "23:45",
    "Time given": "00:10",
    "Why it is entered late": "Flat battery",
  });
  await adminConsole.submitDialog("Save late entry");

  await expect(adminConsole.page.getByRole("region", { name: "Medicines" })).toContainText(
    "Sat 16 Jan, 00:10",
  );
});

test("a time in the future is refused beside its field", async ({ admin, adminConsole }) => {
  const { visit } = await createAssignedVisit(admin);
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);

  await adminConsole.pressButton("Enter from paper");
  await adminConsole.fillFields({
    "Time arrived": "21:05",
    "Why it is entered late": "Flat battery",
  });
  await adminConsole.pressButton("Save late entry");

  await expect(adminConsole.getField("Time arrived")).toHaveAccessibleDescription(
    "That time hasn't happened yet",
  );
});

test("an open visit is closed without inventing a check-out time", async ({
  admin,
  adminConsole,
}) => {
  const { worker, visit, fetchVisit } = await createAssignedVisit(admin);
  await createVisitActions(worker, visit.id).checkIn("08:55");
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);

  await adminConsole.pressButton("Close visit");
  await adminConsole.fillFields({ "Why it is entered late": "Forgot to check out" });
  await adminConsole.submitDialog("Save late entry");

  await expect(adminConsole.getText("Time not known")).toBeVisible();
  expect(await fetchVisit()).toMatchObject({ status: "completed", check_out_at: null });
});

test("a partly typed time is not saved as an unknown one", async ({ admin, adminConsole }) => {
  const { worker, visit, fetchVisit } = await createAssignedVisit(admin);
  await createVisitActions(worker, visit.id).checkIn("08:55");
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);
  await adminConsole.pressButton("Close visit");
  await adminConsole.fillFields({ "Why it is entered late": "Forgot to check out" });

  await adminConsole.getField("Time left").pressSequentially("08");
  await adminConsole.pressButton("Save late entry");

  await expect(adminConsole.getField("Time left")).toBeFocused();
  expect((await fetchVisit()).status).toBe("in_progress");
});

test("a correction after 24 hours is marked and keeps the original", async ({
  admin,
  adminConsole,
  clock,
}) => {
  const { worker, serviceUser, visit } = await createAssignedVisit(admin);
  const medication = await admin.createMedication({ service_user_id: serviceUser.id });
  const actions = createVisitActions(worker, visit.id);
  await actions.checkIn("08:55");
  await actions.recordDose("08:58", {
    medication_id: medication.id,
    due_at: buildInstant("09:15"),
    outcome: "given",
  });
  await clock.setTime("2027-01-18T10:00:00Z");
  await adminConsole.signIn(admin.credentials, `/?visit=${visit.id}`);

  await adminConsole.pressButton("Correct Amlodipine 5 mg");
  await adminConsole.getField("Refused").check();
  await adminConsole.fillFields({ "Reason for the correction": "Tablet found in the pot" });
  await adminConsole.submitDialog("Save correction");

  await expect(adminConsole.page.getByRole("region", { name: "Medicines" })).toContainText(
    /Given, since corrected.*Refused.*Late entry by Priya Shah.*Tablet found in the pot/,
  );
  await expectNoSeriousViolations(adminConsole.page);
});
