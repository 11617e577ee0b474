import { unwrapResponse } from "@homeround/api-client";

import { expect, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";

test("profile and its forms", async ({ admin, page, phone }) => {
  const worker = await admin.createWorker({
    phone: "07700 900103",
    emergency_contact: "Daniel, 07700 900412",
  });
  await unwrapResponse(
    admin.client.PUT("/admin/workers/{worker_id}/leave-balances/{year}", {
      params: { path: { worker_id: worker.id, year: 2027 } },
      body: { entitled_days: 28, taken_days: 2.5, booked_days: 5 },
    }),
  );
  await phone.signIn(worker);
  await phone.selectTab("Profile");
  await expect(phone.getText("20.5")).toBeVisible();
  await capturePhoneScreen(page, "profile");

  await phone.pressButton(/Change password/);
  await phone.getField("Current password").fill(worker.password);
  await phone.getField("New password").fill("violet kettle meadow");
  await capturePhoneScreen(page, "profile-change-password");
  await phone.pressButton("Save");
  await expect(phone.getText("Password changed")).toBeVisible();
  await capturePhoneScreen(page, "profile-password-changed");
  await phone.pressButton("Close");

  await phone.pressButton("Edit your details");
  await phone.getField("Phone").fill("07700");
  await phone.pressButton("Save");
  await expect(phone.getText(/^Check this number/)).toBeVisible();
  await capturePhoneScreen(page, "profile-edit-invalid");
});

test("profile with a long name and nothing set up, offline", async ({ admin, page, phone }) => {
  const full_name = "Oluwafunmilayo Adebayo-Featherstonehaugh";
  await phone.signIn(await admin.createWorker({ full_name }));
  await phone.setAirplaneMode(true);
  await phone.selectTab("Profile");
  await expect(phone.getText("Not set up")).toBeVisible();
  await capturePhoneScreen(page, "profile-offline");

  await phone.pressButton("Edit your details");
  await phone.getField("Phone").fill("07700 900103");
  await phone.pressButton("Save");
  await expect(phone.getText(/^Not saved: /)).toBeVisible();
  await capturePhoneScreen(page, "profile-edit-offline");
});

test("set-password page", async ({ admin, page }) => {
  const params = { path: { worker_id: (await admin.createWorker({ role: "coordinator" })).id } };
  const { url } = await unwrapResponse(
    admin.client.POST("/admin/workers/{worker_id}/password-link", { params }),
  );
  await page.goto(url);
  expect(await page.evaluate(async () => (await document.fonts.load("1em Inter")).length)).toBe(1);
  await page.getByRole("button", { name: "Save password" }).click();
  await capturePhoneScreen(page, "set-password-invalid");

  await page.getByLabel("New password").fill("violet kettle meadow");
  await page.getByRole("button", { name: "Save password" }).click();
  await expect(page.getByRole("link", { name: "Open the office console" })).toBeVisible();
  await capturePhoneScreen(page, "set-password-saved");

  await page.reload();
  await expect(page.getByRole("heading", { name: "This link no longer works" })).toBeVisible();
  await capturePhoneScreen(page, "set-password-expired");
});
