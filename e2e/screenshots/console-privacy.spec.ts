import { expect, test } from "../support/console";
import { createFormerServiceUser } from "../support/privacy";
import { captureConsolePage } from "../support/screenshots";

const LIST_URL = "**/admin/expired-records";
const FORMER_SERVICE_USERS = [
  {
    full_name: "Harold Price",
    date_of_birth: "1929-11-02",
    endedAt: "2017-04-20T12:00:00Z",
    reason: "Moved to a care home",
  },
  {
    full_name: "Bronisława Wiśniewska-Featherstonehaugh",
    date_of_birth: null,
    endedAt: "2018-02-06T12:00:00Z",
    reason:
      "Went to live with her daughter in Edinburgh, where another agency has taken over her morning and evening calls",
  },
  {
    full_name: "Edith Marsh",
    date_of_birth: "1926-07-19",
    endedAt: "2018-10-30T12:00:00Z",
    reason: "Died in hospital",
  },
];

test("privacy with records to erase", async ({ admin, adminConsole, server }) => {
  const { page } = adminConsole;
  for (const fields of FORMER_SERVICE_USERS) await createFormerServiceUser(admin, server, fields);
  await adminConsole.signIn(admin.credentials, "/privacy");
  await expect(adminConsole.getText("Edith Marsh")).toBeVisible();
  await captureConsolePage(page, "privacy");

  await adminConsole.pressButton("Erase Harold Price");
  await adminConsole.pressButton("Erase for good");
  await captureConsolePage(page, "privacy-erase");
  await adminConsole.pressButton("Cancel");
  await adminConsole.pressButton("Change");
  await captureConsolePage(page, "privacy-retention");
  await adminConsole.pressButton("Cancel");

  await adminConsole.pressButton("Export Harold Price");
  await page.route("**/export", (route) => route.abort());
  await adminConsole.pressButton("Download");
  await expect(adminConsole.getText("The file didn't download")).toBeVisible();
  await captureConsolePage(page, "privacy-export-error");
  await page.route("**/export", () => undefined);
  await adminConsole.pressButton("Download");
  await captureConsolePage(page, "privacy-export-pending");
});

test("privacy when empty, failed and loading", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/privacy");
  await expect(adminConsole.getText("Nothing to erase")).toBeVisible();
  await captureConsolePage(page, "privacy-empty");

  await page.route(LIST_URL, (route) => route.abort());
  await page.reload();
  await expect(adminConsole.getText("This didn't load")).toBeVisible();
  await captureConsolePage(page, "privacy-error");

  await page.route(LIST_URL, () => undefined);
  await page.reload();
  await expect(adminConsole.getText("Ready to erase")).toBeVisible();
  await captureConsolePage(page, "privacy-loading");
});
