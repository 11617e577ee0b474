import { expectNoSeriousViolations } from "../support/accessibility";
import type { AdminApi } from "../support/admin-api";
import { expect, test } from "../support/console";
import { createAssignedVisit } from "../support/visits";
import { buildInstant, createVisitActions } from "../support/worker-api";

/** The office cancels a visit while its worker, with no signal, checks in and gives a dose. */
async function createRejectedActions(admin: AdminApi) {
  const { worker, serviceUser, visit, fetchVisit } = await createAssignedVisit(admin);
  const medication = await admin.createMedication({ service_user_id: serviceUser.id });
  await admin.client.POST("/admin/visits/{visit_id}/cancel", {
    params: { path: { visit_id: visit.id } },
    body: { reason: "Not needed" },
  });
  const actions = createVisitActions(worker, visit.id);
  await expect(actions.checkIn("08:50")).rejects.toThrow();
  await expect(
    actions.recordDose("08:55", {
      medication_id: medication.id,
      due_at: buildInstant("09:15"),
      outcome: "given",
    }),
  ).rejects.toThrow();
  return fetchVisit;
}

test("rejected entries are accepted under their author and their own time", async ({
  admin,
  adminConsole,
}) => {
  const fetchVisit = await createRejectedActions(admin);
  await adminConsole.signIn(admin.credentials, "/needs-attention");
  await adminConsole.page.getByRole("link", { name: "Review" }).click();
  await expect(adminConsole.getText(/Amlodipine.*: Given/)).toBeVisible();
  await expectNoSeriousViolations(adminConsole.page);

  await adminConsole.pressButton("Accept");
  await adminConsole.submitDialog("Accept into the record");

  await expect(adminConsole.getText("No rejected entries")).toBeVisible();
  expect((await fetchVisit()).doses).toMatchObject([
    {
      administration: {
        outcome: "given",
        recorded_by_name: "Grace Okafor",
        occurred_at: buildInstant("08:55"),
      },
    },
  ]);
});

test("dismissing a reported dose warns that it may be repeated", async ({
  admin,
  adminConsole,
}) => {
  const fetchVisit = await createRejectedActions(admin);
  await adminConsole.signIn(admin.credentials, "/needs-attention?tab=rejected");

  await adminConsole.pressButton("Dismiss");
  await expect(adminConsole.getText("A medicine was reported given")).toBeVisible();
  await adminConsole.fillFields({ Reason: "Recorded on the wrong visit" });
  await adminConsole.submitDialog("Dismiss");

  await expect(adminConsole.getText("No rejected entries")).toBeVisible();
  expect((await fetchVisit()).status).toBe("cancelled");
});

test("a dose that was reported given is not listed as overdue", async ({
  admin,
  adminConsole,
  clock,
}) => {
  await createRejectedActions(admin);
  await clock.setTime(buildInstant("11:00"));

  await adminConsole.signIn(admin.credentials, "/needs-attention?tab=doses");

  await expect(adminConsole.getText("Reported given, awaiting review")).toBeVisible();
  await expect(adminConsole.getText("Overdue")).toBeHidden();
});

test("a dose leaves the no-visit list once a visit is added for it", async ({
  admin,
  adminConsole,
}) => {
  const { serviceUser } = await createAssignedVisit(admin);
  await admin.createMedication({
    service_user_id: serviceUser.id,
    times: ["22:00"],
    end_date: "2027-01-15",
  });
  await adminConsole.signIn(admin.credentials, "/needs-attention?tab=doses");

  await adminConsole.pressButton("Add visit");
  await adminConsole.submitDialog("Add visit");

  await expect(adminConsole.getText("Every dose has a visit")).toBeVisible();
});

test("an unread change leaves the list when the worker reads it", async ({
  admin,
  adminConsole,
}) => {
  const { worker } = await createAssignedVisit(admin);
  await adminConsole.signIn(admin.credentials, "/needs-attention?tab=unread");
  await expect(adminConsole.page.getByRole("region", { name: "Grace Okafor" })).toContainText(
    "Margaret Ellis",
  );

  await worker.client.POST("/alerts/read-all");

  await expect(adminConsole.getText("Everyone is up to date")).toBeVisible();
});
