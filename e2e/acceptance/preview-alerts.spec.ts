import { expect, test } from "../support/phone";

test.use({ viewport: { width: 1280, height: 1000 } });

test("the preview's control panel emits an alert on demand", async ({ admin, phone }) => {
  await phone.signIn(await admin.createWorker());
  await phone.selectTab("Profile");
  await phone.pressButton(/^Sync/);

  await phone.pressButton("Emit a schedule change");
  await phone.pressButton(/^On the lock screen/);

  await phone.pressButton(/^Unread, Visit moved/);
  await expect(phone.getText("Nothing unread")).toBeVisible();
});
