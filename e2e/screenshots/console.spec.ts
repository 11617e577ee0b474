import { type AdminConsole, expect, test } from "../support/console";
import { captureConsolePage } from "../support/screenshots";
import { createMorningScenario } from "./console-scenario";

async function captureLoadedPage({ page }: AdminConsole, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  await captureConsolePage(page, name);
}

test("sign-in and first run", async ({ admin, adminConsole }) => {
  await adminConsole.openPath("/");
  await adminConsole.submitCredentials({ ...admin.credentials, password: "incorrect" });
  await captureLoadedPage(adminConsole, "sign-in", "don't match");
  await adminConsole.submitCredentials(admin.credentials);
  await captureLoadedPage(adminConsole, "first-run", "0 of 4 steps done");
  await adminConsole.pressButton("Invite worker");
  await adminConsole.pressButton("Invite");
  await captureLoadedPage(adminConsole, "invite-worker", "Enter their full name");
  await adminConsole.fillFields({
    "Full name": "Grace Okafor",
    "Email address": `grace.${admin.credentials.email}`,
  });
  await adminConsole.pressButton("Invite");
  await captureLoadedPage(adminConsole, "password-link", "It works once");
  await adminConsole.pressButton("Done");
  await adminConsole.openSection("Settings");
  await adminConsole.fillFields({ "Office phone number": "0113 496 0123" });
  await captureLoadedPage(adminConsole, "settings", "You have unsaved changes");
});

test("loading, error and denied states", async ({ admin, adminConsole }) => {
  const { page } = adminConsole;
  await admin.createVisit({ service_user_id: (await admin.createServiceUser()).id });
  await adminConsole.signIn(await admin.createWorker({ role: "coordinator" }), "/?date=2027-01-16");
  await captureLoadedPage(adminConsole, "day-board-empty", "No visits on this day");
  await page.route("**/admin/daily-schedule?date=2027-01-17", (route) => route.abort());
  await adminConsole.pressButton("Next day");
  await captureLoadedPage(adminConsole, "day-board-error", "This didn't load");
  await page.route("**/admin/daily-schedule?date=2027-01-18", () => undefined);
  await adminConsole.pressButton("Next day");
  await expect(page.getByRole("status", { name: "Loading" })).toBeVisible();
  await captureConsolePage(page, "day-board-loading");
  await adminConsole.openPath("/settings");
  await captureLoadedPage(adminConsole, "denied", "You don't have access");
});

test.describe("a morning", () => {
  test.beforeEach(async ({ admin, adminConsole, server }) => {
    await createMorningScenario(admin);
    await server.runPeriodicJobs();
    await adminConsole.signIn(admin.credentials);
  });

  test("day board with visits cut by the left edge", async ({ adminConsole }) => {
    await adminConsole.page
      .getByRole("region", { name: "Timeline" })
      .evaluate((timeline) => timeline.scrollBy({ left: 365 }));
    await captureLoadedPage(adminConsole, "day-board-scrolled", "H. Sandhu");
  });

  test("day board", async ({ adminConsole }) => {
    await captureLoadedPage(adminConsole, "day-board", "M. Ellis");
    await adminConsole.getVisitBlock("Grace Okafor", "Margaret Ellis").click();
    await captureLoadedPage(adminConsole, "visit-record", "Attendance");
    await adminConsole.getText(/Left ankle/).scrollIntoViewIfNeeded();
    await captureLoadedPage(adminConsole, "visit-record-entries", "Left ankle");
    await adminConsole.pressButton("Correct Metformin 500 mg");
    await captureLoadedPage(adminConsole, "correction", "What it should say");

    await adminConsole.openPath("/");
    await adminConsole.pressButton("Add visit");
    await adminConsole.fillFields({ "Service user": "ar" });
    await captureLoadedPage(adminConsole, "add-visit", "Harjit Sandhu");

    await adminConsole.openPath("/");
    await adminConsole.selectMenuItem("Aisha Khan", "Reassign their day");
    await adminConsole.getField("Give them all to").selectOption("Tom Bright (3 overlaps)");
    await captureLoadedPage(adminConsole, "reassign-day", "Before you save");
  });

  test("cover, corrections and leave", async ({ adminConsole }) => {
    await adminConsole.pressButton("Reassign");
    await adminConsole.getField("Worker").selectOption("Tom Bright");
    await captureLoadedPage(adminConsole, "reassign-visit", "Tom Bright would have an overlap");

    await adminConsole.openPath("/");
    await adminConsole.getVisitBlock("Marta Reis", "Irene Moss").click();
    await adminConsole.pressButton("Correct times");
    await adminConsole.fillFields({
      "Time left": "08:20",
      "Reason for the correction": "Marta checked out from the car.",
    });
    await captureLoadedPage(adminConsole, "time-correction", "Correct the times");
    await adminConsole.submitDialog("Save correction");
    await captureLoadedPage(adminConsole, "visit-record-corrected", "Leaving time corrected");

    await adminConsole.openPath("/workers");
    await adminConsole.selectMenuItem("Marta Reis", "Annual leave");
    await adminConsole.getField("Entitled").first().fill("28");
    await captureLoadedPage(adminConsole, "annual-leave", "28 days remaining");
  });

  test("lists", async ({ adminConsole }) => {
    await adminConsole.openSection("Needs attention");
    await captureLoadedPage(adminConsole, "follow-ups", "Raised");
    await adminConsole.getButton("Resolve").last().click();
    await adminConsole.fillFields({
      "What was done": "Rang the GP, who says to offer it with lunch.",
    });
    await captureLoadedPage(adminConsole, "resolve-follow-up", "This stays on the record");
    await adminConsole.submitDialog("Resolve");
    await adminConsole.pressButton("Show resolved");
    await captureLoadedPage(adminConsole, "follow-ups-resolved", "Resolved by Priya Shah");
    await adminConsole.selectTab("Rejected entries");
    await captureLoadedPage(adminConsole, "rejected-entries", "Not in the record yet");
    await adminConsole.selectTab("Doses with no visit");
    await captureLoadedPage(adminConsole, "doses-with-no-visit", "Open schedules");
    await adminConsole.selectTab("Unread changes");
    await captureLoadedPage(adminConsole, "unread-changes", "Open visit");
    await adminConsole.openSection("Workers");
    await adminConsole.pressButton("Actions for Marta Reis");
    await captureLoadedPage(adminConsole, "workers", "Sign out a lost phone");

    await adminConsole.openSection("Late entries");
    await adminConsole.pressButton("Enter or close a visit");
    await captureLoadedPage(adminConsole, "late-entry-picker", "Brenda Holt");
    await adminConsole.pressButton(/Brenda Holt/);
    await adminConsole.getField("Given").check();
    await adminConsole.fillFields({
      "Time given": "08:45",
      "Time arrived": "08:36",
      "Why it is entered late": "Phone battery was flat",
    });
    await captureLoadedPage(adminConsole, "late-entry", "Time given");
    await adminConsole.submitDialog("Save late entry");
    await captureLoadedPage(adminConsole, "late-entries", "Paper visit");
  });
});
