import { expect, test } from "../support/phone";
import { createAssignedVisit } from "../support/visits";

test("a note added in airplane mode is queued, then synced with a server timestamp", async ({
  admin,
  clock,
  phone,
}) => {
  const { worker, fetchVisit } = await createAssignedVisit(admin);
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  await expect.poll(fetchVisit).toMatchObject({ status: "in_progress" });

  await phone.setAirplaneMode(true);
  await clock.setTime("2027-01-15T09:10:05Z");
  await phone.addNote("Ate a good breakfast.");

  await expect(phone.getText("Queued")).toBeVisible();
  await expect(phone.getButton(/^You're offline · \d actions? queued$/)).toBeVisible();
  expect((await fetchVisit()).notes).toEqual([]);

  await clock.setTime("2027-01-15T09:25:05Z");
  await phone.setAirplaneMode(false);

  await expect(phone.getText("Sent 09:25")).toBeVisible();
  await expect(phone.getText("You · 09:10")).toBeVisible();
  await expect(phone.getButton(/queued$/)).toBeHidden();
  expect((await fetchVisit()).notes).toMatchObject([
    { body: "Ate a good breakfast.", created_at: expect.stringContaining("T09:25") },
  ]);
});
