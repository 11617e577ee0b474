import { expect, test } from "../support/phone";
import { createAssignedVisit } from "../support/visits";

test("an open task blocks check-out and is listed", async ({ admin, phone }) => {
  const { worker, fetchVisit } = await createAssignedVisit(admin, ["Wash", "Prepare breakfast"]);
  await phone.signIn(worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  await phone.pressButton("Done: Wash");

  await phone.pressButton("Check out");

  await expect(phone.getText("You can't check out yet.")).toBeVisible();
  await expect(phone.getButton(/, Task$/)).toHaveAccessibleName("Prepare breakfast, Task");
  await expect(phone.getButton("Confirm check-out")).toBeHidden();
  await expect.poll(fetchVisit).toMatchObject({ status: "in_progress", check_out_at: null });
});
