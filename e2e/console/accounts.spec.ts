import { unwrapResponse } from "@homeround/api-client";

import { expectNoSeriousViolations } from "../support/accessibility";
import type { TestWorker } from "../support/admin-api";
import { expect, test } from "../support/console";

let worker: TestWorker;

test.beforeEach(async ({ admin, adminConsole }) => {
  worker = await admin.createWorker();
  await unwrapResponse(worker.client.GET("/visits"));
  await adminConsole.signIn(admin.credentials, "/workers");
});

test("a leave balance with half days reaches the worker", async ({ adminConsole }) => {
  await adminConsole.selectMenuItem("Grace Okafor", "Annual leave");
  const currentYear = adminConsole.page.getByRole("group", { name: "2027" });
  for (const [label, value] of Object.entries({ Entitled: "28", Taken: "4.5", Booked: "3" }))
    await currentYear.getByLabel(label).fill(value);
  await adminConsole.submitDialog("Save");

  await expect(adminConsole.getText("20.5 days")).toBeVisible();
  expect(await unwrapResponse(worker.client.GET("/me"))).toMatchObject({
    leave_balance: { remaining_days: 20.5 },
  });
  await expectNoSeriousViolations(adminConsole.page);
});

test("a general alert reaches everyone", async ({ adminConsole }) => {
  await adminConsole.pressButton("Alert everyone");
  await adminConsole.fillFields({ Subject: "Snow in Otley", Message: "Allow extra time." });
  await adminConsole.submitDialog("Send alert");

  expect((await unwrapResponse(worker.client.GET("/alerts"))).items).toMatchObject([
    { title: "Snow in Otley" },
  ]);
});

test("a lost phone is signed out", async ({ adminConsole }) => {
  await adminConsole.selectMenuItem("Grace Okafor", "Sign out a lost phone");
  await adminConsole.submitDialog("Sign out everywhere");

  expect((await worker.client.GET("/me")).response.status).toBe(401);
});

test("a new password link is shown for handing over", async ({ adminConsole }) => {
  await adminConsole.selectMenuItem("Grace Okafor", "New password link");
  await adminConsole.submitDialog("Make link");

  await expect(adminConsole.getField("Password link")).toHaveValue(/^http.*set-password.*token=/);
});

test("disabling shows the last sync first", async ({ adminConsole }) => {
  await adminConsole.selectMenuItem("Grace Okafor", "Disable account");
  await expect(adminConsole.getDialog()).toContainText("Synced");
  await adminConsole.submitDialog("Disable account");

  await expect(adminConsole.page.getByRole("row", { name: "Grace Okafor" })).toContainText(
    "Disabled",
  );
});

test("the last administrator cannot be disabled", async ({ adminConsole }) => {
  await adminConsole.selectMenuItem("Priya Shah", "Disable account");
  await adminConsole.pressButton("Disable account");

  await expect(adminConsole.getText(/This is your only administrator/)).toBeVisible();
});

test("changed settings reach the worker", async ({ adminConsole }) => {
  await adminConsole.openSection("Settings");
  await adminConsole.getField("QR code only").check();
  await adminConsole.fillFields({ "Check-in distance, in metres": "200" });
  await expectNoSeriousViolations(adminConsole.page);
  await adminConsole.pressButton("Save settings");

  await expect(adminConsole.getButton("Save settings")).toBeHidden();
  expect(await unwrapResponse(worker.client.GET("/me"))).toMatchObject({
    organisation: { checkin_method: "qr", geofence_m: 200 },
  });
});

test("leaving unsaved settings asks first", async ({ adminConsole }) => {
  await adminConsole.openSection("Settings");
  await adminConsole.fillFields({ "Office phone number": "0113 496 0123" });

  await adminConsole.openSection("Workers");
  await adminConsole.pressButton("Keep editing");

  await expect(adminConsole.getField("Office phone number")).toHaveValue("0113 496 0123");
});
