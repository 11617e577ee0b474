import { expect, test } from "../support/phone";
import { createAssignedVisit } from "../support/visits";

test.describe("GPS check-in with a 150 m geofence", () => {
  test.beforeEach(({ admin }) =>
    admin.updateOrganisation({ checkin_method: "gps", geofence_m: 150 }),
  );

  test("80 m away starts the visit and stores the distance", async ({ admin, phone }) => {
    const { worker, fetchVisit } = await createAssignedVisit(admin);
    await phone.signIn(worker);
    await phone.openVisit("Margaret Ellis");

    await phone.setPosition({ distanceM: 80 });
    await phone.checkIn();

    await expect(phone.getText("In progress")).toBeVisible();
    await expect(phone.getText("80 m from the address")).toBeVisible();
    expect(await fetchVisit()).toMatchObject({ status: "in_progress", check_in_distance_m: 80 });
  });

  test("400 m away is rejected with the distance", async ({ admin, phone }) => {
    const { worker, fetchVisit } = await createAssignedVisit(admin);
    await phone.signIn(worker);
    await phone.openVisit("Margaret Ellis");

    await phone.setPosition({ distanceM: 400 });
    await phone.pressButton("Check in");

    await expect(phone.getText("You're too far away to check in")).toBeVisible();
    await expect(phone.getText("400 m")).toBeVisible();
    await phone.pressButton("Back");
    await expect(phone.getText("Scheduled")).toBeVisible();
    expect(await fetchVisit()).toMatchObject({ status: "scheduled", check_in_at: null });
  });
});

test("another service user's QR code is refused", async ({ admin, phone }) => {
  await admin.updateOrganisation({ checkin_method: "qr" });
  const { worker, fetchVisit } = await createAssignedVisit(admin);
  const otherServiceUser = await admin.createServiceUser({ full_name: "Arthur Penhale" });
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");

  await phone.pressButton("Check in");
  await phone.scanCode(`care:visit-checkin:${otherServiceUser.qr_token}`);

  await expect(phone.getText("This code is not for this visit")).toBeVisible();
  await phone.pressButton("Back");
  await expect(phone.getText("Scheduled")).toBeVisible();
  expect(await fetchVisit()).toMatchObject({ status: "scheduled", check_in_at: null });
});
