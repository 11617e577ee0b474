import { readFile } from "node:fs/promises";

import { expectNoSeriousViolations } from "../support/accessibility";
import { type AdminConsole, expect, test } from "../support/console";
import { buildInstant, createVisitActions } from "../support/worker-api";

async function downloadFile(adminConsole: AdminConsole, buttonName: string) {
  const downloadEvent = adminConsole.page.waitForEvent("download");
  await adminConsole.getButton(buttonName).press("Enter");
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

test.beforeEach(async ({ admin }) => {
  const worker = await admin.createWorker();
  const { id: service_user_id } = await admin.createServiceUser();
  await admin.createServiceUser({ full_name: "Arthur Penhale" });
  const medication = await admin.createMedication({ service_user_id, times: ["08:00"] });
  const due_at = buildInstant("08:00");
  const visit = await admin.createVisit({
    service_user_id,
    worker_id: worker.id,
    planned_start: due_at,
  });
  const actions = createVisitActions(worker, visit.id);
  await actions.checkIn("08:20");
  await actions.recordDose("08:25", {
    medication_id: medication.id,
    due_at,
    outcome: "refused",
    reason: "=felt sick",
  });
  await actions.checkOut("08:50");
});

test("a report is read and exported by keyboard", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/reports?tab=missed-visits");

  await page.getByRole("tab", { name: "Missed visits" }).press("ArrowRight");
  const chart = page.getByRole("slider", { name: "Scheduled doses by day" });
  await expect(chart).toHaveAttribute("aria-valuetext", /^Fri 15 Jan: Given 0.*Refused 1/);
  await chart.press("ArrowLeft");
  await expect(page.getByRole("group", { name: "Legend" })).toContainText(/Thu 14 Jan.*Refused 0/);
  await expectNoSeriousViolations(page);

  const { text } = await downloadFile(adminConsole, "Download CSV");
  expect(text).toMatch(
    /"Margaret Ellis","Grace Okafor","Amlodipine 5 mg".*"Refused".*"'=felt sick"/,
  );
  await adminConsole.openSection("Audit trail");
  await expect(adminConsole.getText("Downloaded a report")).toBeVisible();
});

test("a late arrival leads to its visit's audit trail on a tablet", async ({
  admin,
  adminConsole,
}) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/reports?tab=punctuality");
  await page.setViewportSize({ width: 820, height: 1180 });

  await page.getByRole("link", { name: "Fri 15 Jan, 08:00" }).click();
  await adminConsole.getDialog().getByRole("link", { name: "Audit trail" }).click();

  await expect(page.getByRole("heading", { level: 3 })).toHaveText([
    "Checked out",
    "Recorded a dose: Amlodipine 5 mg",
    "Checked in",
    "Added a visit",
  ]);
  await expect(page.getByRole("listitem").filter({ hasText: "Recorded a dose" })).toContainText(
    /Sent later.*Happened 08:25/,
  );
  await expectNoSeriousViolations(page);
});

test("the audit trail is filtered by keyboard, and the filter survives a reload", async ({
  admin,
  adminConsole,
}) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/audit-trail");

  await adminConsole.getField("Service user").pressSequentially("arth");
  await expect(page.getByRole("listbox").getByRole("option")).toHaveCount(1);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(/service_user_id/);
  await page.reload();

  await expect(adminConsole.getField("Service user")).toHaveValue("Arthur Penhale");
  await expect(adminConsole.getText("Added a service user")).toHaveCount(1);
  await expect(adminConsole.getText("Added a visit")).toBeHidden();
});

test("both MAR charts download, and appear in the service user's audit trail", async ({
  admin,
  adminConsole,
}) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/service-users");
  await page.getByRole("link", { name: "Margaret Ellis" }).click();
  await adminConsole.selectTab("MAR");

  const files = [
    await downloadFile(adminConsole, "Download PDF"),
    await downloadFile(adminConsole, "Blank chart"),
  ];

  expect(files.map(({ fileName, text }) => [fileName, text.slice(0, 4)])).toEqual([
    ["MAR 2027-01 Margaret Ellis.pdf", "%PDF"],
    ["Blank MAR 2027-01 Margaret Ellis.pdf", "%PDF"],
  ]);
  await page.getByRole("main").getByRole("link", { name: "Audit trail" }).click();
  await expect(page.getByRole("heading", { name: "Downloaded" })).toHaveText([
    "Downloaded a blank MAR chart",
    "Downloaded the MAR chart",
  ]);
});
