import { randomUUID } from "node:crypto";

import { expect, test } from "../support/console";

function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

test("a new organisation runs its first visit and resolves a flagged refusal", async ({
  adminConsole,
  phone,
  server,
}) => {
  test.slow();
  const { page } = adminConsole;
  const administrator = createCredentials();
  const worker = createCredentials();

  await test.step("the operator creates the organisation", () => {
    server.runCommand(
      [
        "create-organisation",
        "--name=Dales Home Care",
        "--admin-name=Priya Shah",
        `--admin-email=${administrator.email}`,
        "--password-stdin",
      ],
      administrator.password,
    );
  });

  await test.step("the administrator sets up the office", async () => {
    await adminConsole.signIn(administrator);
    await adminConsole.pressButton("Set up office");
    await adminConsole.fillFields({ "Office phone number": "0113 496 0123" });
    await adminConsole.getField("Allow manual check-in").check();
    await adminConsole.submitDialog("Save");
    await expect(adminConsole.getText("1 of 4 steps done")).toBeVisible();
  });

  await test.step("an invited worker chooses a password", async () => {
    await adminConsole.pressButton("Invite worker");
    await adminConsole.fillFields({ "Full name": "Grace Okafor", "Email address": worker.email });
    await adminConsole.submitDialog("Invite");
    await phone.page.goto(await adminConsole.getField("Password link").inputValue());
    await phone.page.getByLabel("New password").fill(worker.password);
    await phone.pressButton("Save password");
    await expect(phone.getText(/Password saved/)).toBeVisible();
    await adminConsole.pressButton("Done");
  });

  await test.step("the administrator adds a service user, a schedule and a medicine", async () => {
    await page.getByRole("link", { name: "Add service user" }).click();
    await adminConsole.getButton("Add service user").first().click();
    await adminConsole.fillFields({
      "Full name": "Margaret Ellis",
      Address: "14 Orchard Close, Otley",
      Coordinates: "53.905, -1.693",
    });
    await adminConsole.submitDialog("Add service user");

    await adminConsole.selectTab("Schedules");
    await adminConsole.pressButton("Add schedule");
    await adminConsole.fillFields({
      Name: "Morning call",
      "Start time": "09:30",
      "Length in minutes": "30",
    });
    await adminConsole.getField("Fri").check();
    await adminConsole.getField("Usual worker").selectOption("Grace Okafor");
    await adminConsole.submitDialog("Add schedule");

    await adminConsole.selectTab("Medicines");
    await adminConsole.pressButton("Add medicine");
    await adminConsole.getField("Every day").check();
    await adminConsole.fillFields({
      Medicine: "Metformin",
      Dose: "1 tablet",
      Route: "By mouth",
      "Time 1": "09:30",
    });
    await adminConsole.submitDialog("Add medicine");

    await adminConsole.openSection("Day board");
    await expect(
      adminConsole.getVisitBlock("Grace Okafor", "09:30 to 10:00, Scheduled"),
    ).toBeVisible();
  });

  await test.step("the worker does the visit and flags a refusal", async () => {
    await phone.signIn(worker);
    await phone.openVisit("Margaret Ellis");
    await phone.checkIn();
    await expect(adminConsole.getVisitBlock("Grace Okafor", "In progress")).toBeVisible();
    await phone.pressButton("Refused: Metformin");
    await phone.getField("Add more detail").fill("Feeling sick");
    await phone.pressButton("Save");
    await phone.checkOut();
  });

  await test.step("the office sees it without a reload and resolves it", async () => {
    await expect(adminConsole.getVisitBlock("Grace Okafor", "Completed")).toBeVisible();
    await expect(page.getByRole("article")).toContainText(/Metformin.*Refused.*Feeling sick/);
    await adminConsole.pressButton("Resolve");
    await adminConsole.fillFields({ "What was done": "GP says to offer it with lunch" });
    await adminConsole.submitDialog("Resolve");
    await expect(adminConsole.getText("No open follow-ups")).toBeVisible();
  });

  await test.step("the worker is told", async () => {
    await phone.selectTab("Alerts");
    await expect(phone.getButton(/GP says to offer it with lunch/)).toBeVisible();
  });
});
