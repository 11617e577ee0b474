import { giveDoseWithPhotos, startMedicationVisit, submitAfterPhoto } from "../support/pack-check";
import { expect, test } from "../support/phone";

test.beforeEach(({ server }) => server.setAnalyzer("real"));

test("an offline analyzer gives Unable to check and the dose stays saved", async ({
  admin,
  phone,
  server,
}) => {
  await server.setAnalyzer("offline");
  const { fetchVisit } = await startMedicationVisit(admin, phone);
  await giveDoseWithPhotos(phone);
  await expect(phone.getText("Checking")).toBeVisible();
  await server.runPeriodicJobs();

  await expect(phone.getText("Unable to check")).toBeVisible();
  expect((await fetchVisit()).doses[0]?.administration).toMatchObject({
    outcome: "given",
    verification_status: "unable",
  });
});

test("photos queued offline survive a restart, are verified and are deleted", async ({
  admin,
  phone,
  server,
}) => {
  await startMedicationVisit(admin, phone);
  await phone.setAirplaneMode(true);
  await giveDoseWithPhotos(phone);
  await expect(phone.getText("Queued")).toBeVisible();
  await phone.restartApp();
  await phone.pressButton("Back");
  await phone.setAirplaneMode(false);
  await expect.poll(() => phone.callAdapter("fileStore", "listFileNames")).toEqual([]);
  await server.runPeriodicJobs();

  await phone.openVisit("Margaret Ellis");
  await expect(phone.getButton(/^Pack check: Verified/)).toBeVisible();
});

test("an after photo of the table can be retaken", async ({ admin, phone, server }) => {
  await startMedicationVisit(admin, phone);
  await giveDoseWithPhotos(phone, "table");
  await expect(phone.getText("Checking")).toBeVisible();
  await server.runPeriodicJobs();
  await expect(phone.getText("No pack could be seen in the after photo.")).toBeVisible();

  await phone.pressButton("Retake after photo");
  await submitAfterPhoto(phone, "emptied-1");
  await expect(phone.getText("Checking")).toBeVisible();
  await server.runPeriodicJobs();
  await expect(phone.getText("Verified")).toBeVisible();
});
