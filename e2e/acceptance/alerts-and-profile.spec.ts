import { unwrapResponse } from "@homeround/api-client";

import type { AdminApi } from "../support/admin-api";
import { expect, test } from "../support/phone";

function sendGeneralAlert(admin: AdminApi) {
  const body = { title: "Snow in Otley", body: "Allow extra time." };
  return unwrapResponse(admin.client.POST("/admin/alerts", { body }));
}

test("a moved visit raises an alert that opens the visit", async ({ admin, phone }) => {
  const worker = await admin.createWorker();
  const serviceUser = await admin.createServiceUser();
  const visit = await admin.createVisit({ service_user_id: serviceUser.id, worker_id: worker.id });
  await phone.signIn(worker);
  await expect(phone.getVisitCard("Margaret Ellis")).toContainText("09:00");

  await unwrapResponse(
    admin.client.PATCH("/admin/visits/{visit_id}", {
      params: { path: { visit_id: visit.id } },
      body: { planned_start: "2027-01-15T09:20:00Z", planned_end: "2027-01-15T09:50:00Z" },
    }),
  );

  await expect(phone.getVisitCard("Margaret Ellis")).toContainText("09:20");
  await phone.selectTab("Alerts");
  await phone.pressButton(/^Unread, Visit moved.*09:20.*09:00/);
  await expect(phone.page).toHaveURL(`/visits/${visit.id}`);
  await expect(phone.getButton("Check in")).toBeVisible();
  const { items } = await unwrapResponse(worker.client.GET("/alerts"));
  expect(items[0]).toMatchObject({ type: "schedule_change", title: "Visit moved" });
});

test("an edited phone number persists after a restart", async ({ admin, phone }) => {
  const worker = await admin.createWorker({ phone: "07700 900103" });
  await phone.signIn(worker);
  await phone.selectTab("Profile");

  await phone.pressButton("Edit your details");
  await phone.getField("Phone").fill("+44 (0)7700 900456");
  await phone.pressButton("Save");
  await expect(phone.getText("+44 (0)7700 900456")).toBeVisible();
  await phone.restartApp();

  await expect(phone.getText("+44 (0)7700 900456")).toBeVisible();
  expect((await unwrapResponse(worker.client.GET("/me"))).phone).toBe("+44 (0)7700 900456");
});

test.describe("with the alert list open", () => {
  test.beforeEach(async ({ admin, phone }) => {
    await phone.signIn(await admin.createWorker());
    await phone.selectTab("Alerts");
    await expect(phone.getText("No alerts")).toBeVisible();
  });

  test("an alert raised in airplane mode appears on reconnection", async ({ admin, phone }) => {
    await phone.setAirplaneMode(true);
    await sendGeneralAlert(admin);

    await phone.setAirplaneMode(false);

    await expect(phone.getText("Snow in Otley")).toBeVisible();
  });

  test("alerts resume after the server restarts", async ({ admin, phone, server }) => {
    await server.killApi();
    await server.startApi();

    await sendGeneralAlert(admin);

    await expect(phone.getText("Snow in Otley")).toBeVisible();
  });
});

test("signing out a lost phone takes effect without a touch", async ({ admin, phone }) => {
  const worker = await admin.createWorker();
  await phone.signIn(worker);
  await expect(phone.getText("No visits scheduled")).toBeVisible();

  const params = { path: { worker_id: worker.id } };
  await unwrapResponse(admin.client.POST("/admin/workers/{worker_id}/sign-out", { params }));

  await expect(phone.getButton("Sign in")).toBeVisible();
});

test("an emailed link resets a password once", async ({ admin, page, phone, server }) => {
  const { email } = await admin.createWorker();
  const password = "violet kettle meadow";
  await page.goto("/");
  await phone.getField("Email address").fill(email);
  await phone.pressButton("Forgot password?");
  await phone.pressButton("Send link");
  await expect(phone.getText("Check your email")).toBeVisible();
  await server.runPeriodicJobs();
  const message = (await server.listMailMessages()).findLast((item) => item.recipient === email);
  const [url] = /http\S+/.exec(message!.body)!;

  await page.goto(url);
  await page.getByLabel("New password").fill(password);
  await phone.pressButton("Save password");
  await expect(page.getByRole("heading", { name: "Password saved" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("heading", { name: "This link no longer works" })).toBeVisible();
  await phone.signIn({ email, password });
});
