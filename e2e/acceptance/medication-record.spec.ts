import { expect, test } from "../support/phone";

test("a refusal needs a reason, and then shows R on the MAR", async ({ admin, phone, page }) => {
  const worker = await admin.createWorker();
  const { id: service_user_id } = await admin.createServiceUser();
  await admin.createMedication({ service_user_id });
  await admin.createVisit({ service_user_id, worker_id: worker.id });
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();

  await phone.pressButton("Refused: Amlodipine 5 mg");
  await phone.pressButton("Save");
  await expect(phone.getText("Choose a reason, or type at least 3 characters.")).toBeVisible();

  await phone.getField("Add more detail").fill("Felt sick after breakfast");
  const upload = page.waitForResponse(
    (response) => response.url().endsWith("/administrations") && response.ok(),
  );
  await phone.pressButton("Save");
  await upload;

  await page.goto(`/service-users/${service_user_id}`);
  await phone.pressButton("Open MAR chart");
  const cell = phone.getButton("Amlodipine 5 mg, 09:15, Friday 15 January, Refused, Flagged");
  await expect(cell.getByText("R", { exact: true })).toBeInViewport();
});

test("another worker's service user is denied by id", async ({ admin, phone, page }) => {
  const unassignedWorker = await admin.createWorker();
  const assignedWorker = await admin.createWorker({ full_name: "Tom Bright" });
  const { id: service_user_id } = await admin.createServiceUser();
  await admin.createVisit({ service_user_id, worker_id: assignedWorker.id });
  await phone.signIn(unassignedWorker);

  await page.goto(`/service-users/${service_user_id}`);

  await expect(phone.getText("Access denied")).toBeVisible();
  await expect(page.getByText("Margaret Ellis")).toHaveCount(0);
  const results = await Promise.all(
    [unassignedWorker, assignedWorker].map(({ client }) =>
      client.GET("/service-users/{service_user_id}", { params: { path: { service_user_id } } }),
    ),
  );
  expect(results.map(({ response }) => response.status)).toEqual([404, 200]);
});
