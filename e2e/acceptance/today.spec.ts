import { expect, test } from "../support/phone";

test("a new worker with no visits sees that none are scheduled", async ({ admin, phone }) => {
  await phone.signIn(await admin.createWorker());

  await expect(phone.getText("No visits scheduled")).toBeVisible();
});

test("a visit added by the office appears after a pull to refresh", async ({
  admin,
  page,
  phone,
}) => {
  // A silent socket leaves the pull as the only way for the visit to arrive.
  await page.routeWebSocket("**/events", () => {});
  const worker = await admin.createWorker();
  const serviceUser = await admin.createServiceUser();
  await phone.signIn(worker);
  await expect(phone.getText("No visits scheduled")).toBeVisible();

  await admin.createVisit({ service_user_id: serviceUser.id, worker_id: worker.id });
  await phone.pullToRefresh();

  await expect(phone.getVisitCard("Margaret Ellis")).toContainText("Scheduled");
});
