import type { Page } from "@playwright/test";
import { unwrapResponse } from "@homeround/api-client";

import { expect, test } from "../support/console";
import { captureConsolePage } from "../support/screenshots";
import { createWeekScenario } from "./console-inspection-scenario";

const CHART_TITLE_BY_TAB = {
  Visits: "Visits by day",
  Punctuality: "Arrivals by day",
  "Missed visits": "Missed visits by day",
  "Manual check-ins": "Check-ins by day",
  "Follow-ups": "Follow-ups raised by day",
  Medicines: "Scheduled doses by day",
};

async function captureAtHeading(page: Page, name: string, heading: string) {
  await expect(page.getByRole("heading", { name: heading, exact: true }).first()).toBeVisible();
  await captureConsolePage(page, name);
}

test("reports and the audit trail of a week", async ({ admin, adminConsole, server, clock }) => {
  test.slow();
  const { page } = adminConsole;
  await createWeekScenario(admin);
  await server.runPeriodicJobs();
  await clock.setTime("2027-01-15T09:40:00Z");
  const { items } = await unwrapResponse(admin.client.GET("/admin/follow-ups"));
  for (const { id } of items.slice(0, 2)) {
    const request = {
      params: { path: { follow_up_id: id } },
      body: { note: "Spoke to their son. They were safe and well." },
    };
    await unwrapResponse(admin.client.POST("/admin/follow-ups/{follow_up_id}/resolve", request));
  }

  await adminConsole.signIn(admin.credentials, "/reports");
  for (const [name, chartTitle] of Object.entries(CHART_TITLE_BY_TAB)) {
    await page.getByRole("tab", { name, exact: true }).click();
    await captureAtHeading(page, `report-${name.toLowerCase().replace(" ", "-")}`, chartTitle);
    await adminConsole.getField("Period").selectOption("Last 7 days");
    await expect(adminConsole.getText("9 Jan 2027 to 15 Jan 2027")).toBeVisible();
  }
  await adminConsole.getText("Doses to review").scrollIntoViewIfNeeded();
  await captureAtHeading(page, "report-tables", "Doses to review");
  await adminConsole.openSection("Audit trail");
  await captureAtHeading(page, "audit-trail", "Signed in");
  await page.getByRole("link", { name: "07:00 visit", exact: true }).first().click();
  await adminConsole.getDialog().getByRole("link", { name: "Audit trail" }).click();
  await adminConsole.getField("Period").selectOption("Choose dates");
  await expect(adminConsole.getField("From")).toBeVisible();
  await captureAtHeading(page, "audit-trail-visit", "Checked out");
});

test("empty, loading and error states of inspection pages", async ({ admin, adminConsole }) => {
  test.slow();
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/audit-trail?period=last-month");
  await captureAtHeading(page, "audit-trail-empty", "Nothing matches");
  await page.route("**/admin/audit-events*", (route) => route.abort());
  await adminConsole.pressButton("Clear filters");
  await captureAtHeading(page, "audit-trail-error", "This didn't load");
  await adminConsole.pressButton("Download CSV");
  await captureAtHeading(page, "download-error", "The file didn't download");
  await adminConsole.pressButton("Close");

  await adminConsole.openSection("Reports");
  await captureAtHeading(page, "report-empty", "No visits in this period");
  await page.route("**/admin/reports/*", () => undefined);
  await adminConsole.getField("Period").selectOption("Choose dates");
  await adminConsole.fillFields({ From: "2027-01-01" });
  await expect(page.getByRole("status", { name: "Loading" })).toBeVisible();
  await captureConsolePage(page, "report-loading");
  await adminConsole.fillFields({ From: "2025-01-01" });
  await captureAtHeading(page, "report-invalid-dates", "Check the dates");
});
