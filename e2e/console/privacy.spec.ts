import { readFile } from "node:fs/promises";

import { expectNoSeriousViolations } from "../support/accessibility";
import { type AdminConsole, expect, test } from "../support/console";
import { createFormerServiceUser } from "../support/privacy";

async function expectArchiveDownload(adminConsole: AdminConsole, expectedFileName: string) {
  const downloadEvent = adminConsole.page.waitForEvent("download");
  await adminConsole.pressButton("Download");
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(expectedFileName);
  // A ZIP archive stores its file names uncompressed.
  expect(await readFile(await download.path(), "latin1")).toContain("record.pdf");
}

test("an administrator exports a service user's record", async ({ admin, adminConsole }) => {
  const { id } = await admin.createServiceUser();
  await adminConsole.signIn(admin.credentials, `/service-users/${id}`);
  await adminConsole.pressButton("More actions");
  await adminConsole.page.getByRole("menuitem", { name: "Export their record" }).click();
  await expectNoSeriousViolations(adminConsole.page);

  await expectArchiveDownload(adminConsole, "Margaret Ellis 2027-01-15.zip");
});

test("an administrator exports a worker's record", async ({ admin, adminConsole }) => {
  await adminConsole.signIn(admin.credentials, "/workers");
  await adminConsole.selectMenuItem("Priya Shah", "Export their record");

  await expectArchiveDownload(adminConsole, "Priya Shah 2027-01-15.zip");
});

test("cancelling an export aborts its request", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/workers");
  await page.route("**/export", () => adminConsole.pressButton("Cancel"));
  await adminConsole.selectMenuItem("Priya Shah", "Export their record");
  const failedRequest = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("/export"),
  );

  await adminConsole.pressButton("Download");

  expect((await failedRequest).failure()?.errorText).toBe("net::ERR_ABORTED");
  await expect(adminConsole.getDialog()).toBeHidden();
});

test("an administrator erases a record past the retention period", async ({
  admin,
  adminConsole,
  server,
}) => {
  const { id } = await createFormerServiceUser(admin, server, {
    full_name: "Harold Price",
    endedAt: "2019-06-01T12:00:00Z",
    reason: "Moved to a care home",
  });
  await adminConsole.signIn(admin.credentials, "/privacy");
  await expect(adminConsole.getText("Nothing to erase")).toBeVisible();
  await adminConsole.pressButton("Change");
  await adminConsole.fillFields({ "Years after care ends": "7" });
  await adminConsole.submitDialog("Save");

  await adminConsole.pressButton("Erase Harold Price");
  await adminConsole.fillFields({ "Type their full name to confirm": "Harold Price" });
  await expectNoSeriousViolations(adminConsole.page);
  await adminConsole.submitDialog("Erase for good");

  await expect(adminConsole.getText("Nothing to erase")).toBeVisible();
  await adminConsole.openSection("Audit trail");
  await expect(adminConsole.getText("Erased a record after its retention period")).toBeVisible();
  await expect(adminConsole.page.getByRole("main")).not.toContainText(/Harold|care home/);
  await adminConsole.openPath(`/service-users/${id}`);
  await expect(adminConsole.getText("We can't find that")).toBeVisible();
});
