import { readFile } from "node:fs/promises";

import { expectNoSeriousViolations } from "../support/accessibility";
import { expect, test } from "../support/console";
import { getSamplePath, selectCsvFile, selectSample } from "../support/spreadsheets";

test("an agency imports its four spreadsheets and invites its workers", async ({
  adminConsole,
  admin,
  server,
}) => {
  await adminConsole.signIn(admin.credentials, "/import");

  for (const [tabName, entityType, expectedCount] of [
    ["Service users", "service-users", "3 service users"],
    ["Workers", "workers", "3 workers"],
    ["Schedules", "schedules", "4 schedules"],
    ["Medicines", "medications", "4 medicines"],
  ] as const) {
    await adminConsole.selectTab(tabName);
    await expect(adminConsole.page.getByRole("tabpanel", { name: tabName })).toBeVisible();
    await selectSample(adminConsole, entityType);
    await adminConsole.pressButton(`Import ${expectedCount}`);
    await expect(adminConsole.getText(`${expectedCount} imported`)).toBeVisible();
  }
  await adminConsole.openSection("Day board");
  await expect(adminConsole.getVisitBlock("Renée D’Souza", "Margaret Ellis")).toBeVisible();

  await adminConsole.openSection("Workers");
  await adminConsole.page.getByRole("link", { name: "Send invitations" }).click();
  await adminConsole.pressButton("Invite 3 workers");
  await expect(adminConsole.getText("We're emailing 3 invitations")).toBeVisible();
  await server.runPeriodicJobs();
  const recipients = (await server.listMailMessages()).map((message) => message.recipient);
  expect(recipients).toContain("renee.dsouza@example.com");
});

test("a template is filled in, corrected and imported once", async ({ adminConsole, admin }) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/import");
  const download = page.waitForEvent("download");
  await adminConsole.pressButton("CSV template");
  const header = (await readFile(await (await download).path(), "utf8")).trimEnd();

  await selectCsvFile(adminConsole, "clients.csv", [header, "Edith Cole,3/25/1941,1 High Street"]);
  await expect(page.getByRole("row", { name: /^2 B Date of birth .* month first/ })).toBeVisible();
  await expectNoSeriousViolations(page);

  const correctedLines = [header, "Edith Cole,25/3/1941,1 High Street"];
  await selectCsvFile(adminConsole, "clients.csv", correctedLines);
  await adminConsole.pressButton("Import 1 service user");
  await selectCsvFile(adminConsole, "clients.csv", correctedLines);
  await expect(adminConsole.getText("Nothing new to import")).toBeVisible();
});

test("a file is imported by keyboard at tablet size", async ({ adminConsole, admin }) => {
  const { page } = adminConsole;
  await page.setViewportSize({ width: 820, height: 1180 });
  await adminConsole.signIn(admin.credentials, "/import");
  await page.getByRole("tab", { name: "Service users" }).focus();
  await expectNoSeriousViolations(page);

  const fileChooser = page.waitForEvent("filechooser");
  for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key);
  await (await fileChooser).setFiles(getSamplePath("service-users"));
  await expect(adminConsole.getText("3 service users ready to import")).toBeFocused();
  await expect(adminConsole.getButton("Import 3 service users")).toBeInViewport({ ratio: 1 });
  await expectNoSeriousViolations(page);

  for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key);
  await expect(adminConsole.getText("3 service users imported")).toBeFocused();
});
