import { type AdminConsole, expect, test } from "../support/console";
import { captureConsolePage } from "../support/screenshots";
import { selectCsvFile, selectSample } from "../support/spreadsheets";

const INVALID_MEDICATION_LINES = [
  "Medication list January 2027",
  "",
  "Client,Medication,Dosage,Route,Frequency,Times,Start date,Pharmacy,Prescriber",
  "Margaret Ellis,Ramipril,01-Feb,by mouth,Daily,8am,04/01/2027,Boots,Dr Rao",
  "Margret Ellis,Senna,2 tablets,by mouth,At night,9pm,04/01/2027,Boots,Dr Rao",
  "Siân Price,Apixaban,5,by mouth,Twice a day,8am,12/25/2026,Well,Dr Hart",
];

async function captureState(
  adminConsole: AdminConsole,
  expectedText: string | RegExp,
  name: string,
) {
  await expect(adminConsole.getText(expectedText)).toBeVisible();
  await captureConsolePage(adminConsole.page, name);
}

test("import", async ({ adminConsole, admin }) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/import");
  await captureState(adminConsole, "Excel template", "import-start");

  await page.route("**/admin/imports/*", () => undefined);
  await selectSample(adminConsole, "service-users");
  await captureState(adminConsole, "Checking every row…", "import-checking");
  await page.route("**/admin/imports/*", (route) => route.abort());
  await page.reload();
  await selectSample(adminConsole, "service-users");
  await captureState(adminConsole, "The file wasn't checked", "import-offline");
  await page.unrouteAll({ behavior: "ignoreErrors" });

  await adminConsole.pressButton("Try again");
  await captureState(adminConsole, /ready to import/, "import-preview");
  await adminConsole.pressButton("Import 3 service users");
  await captureState(adminConsole, "3 service users imported", "import-finished");
  await selectSample(adminConsole, "service-users");
  await captureState(adminConsole, "Nothing new to import", "import-unchanged");
  await selectCsvFile(adminConsole, `${"Copy of ".repeat(12)}invoices.csv`, ["Invoice,Amount"]);
  await captureState(adminConsole, "We can't use this file", "import-unreadable");

  await adminConsole.openPath("/import?tab=medications");
  await selectCsvFile(adminConsole, "Medication list.csv", INVALID_MEDICATION_LINES);
  await captureState(adminConsole, /problems to fix/, "import-errors");
});

test("invitations", async ({ adminConsole, admin }) => {
  await adminConsole.signIn(admin.credentials, "/workers/invitations");
  await captureState(adminConsole, "Everyone has a password", "invitations-empty");

  await adminConsole.openPath("/import?tab=workers");
  await selectCsvFile(adminConsole, "Staff.csv", [
    "Name,Email,Job title,Mobile,Payroll number",
    "Amira Hassan,amira.hassan@example.com,Carer,7700900211,1041",
    "Łucja Wiśniewska-Featherstonehaugh,lucja.wisniewska-featherstonehaugh@example.com,Carer,,1042",
    "Dev Patel,dev.patel@example.com,Care coordinator,7700900213,1043",
  ]);
  await adminConsole.pressButton("Import 3 workers");
  await captureState(adminConsole, "Import the rest", "import-warnings");
  await adminConsole.pressButton("Import the rest");
  await adminConsole.page.getByRole("link", { name: "Invite workers" }).click();
  await captureState(adminConsole, "Invite 3 workers", "invitations-selection");
  await adminConsole.pressButton("Invite 3 workers");
  await captureState(adminConsole, "Print invitations", "invitations-sent");
});
