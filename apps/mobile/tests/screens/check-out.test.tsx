import { screen } from "@testing-library/react-native";

import { CONFIRMATION_DURATION_MS } from "@/components/attendance/RecordedStep";

import { buildDose, buildMedication, buildTask } from "../../dev/in-memory-api";
import { advanceTime, renderVisit } from "../support/render";

async function openBlockedCheckOut() {
  const medication = buildMedication();
  const app = await renderVisit({
    status: "in_progress",
    medications: [medication],
    doses: [buildDose(medication)],
    tasks: [buildTask()],
  });
  await app.pressButton("Check out");
  return app;
}

test("open doses and tasks are listed in place of the confirmation", async () => {
  await openBlockedCheckOut();
  expect(screen.getByText("Amlodipine 5 mg")).toBeOnTheScreen();
  expect(screen.getByText("Prepare breakfast")).toBeOnTheScreen();
  expect(screen.queryByText("Confirm check-out")).not.toBeOnTheScreen();
});

test("a listed task leads to the Tasks tab", async () => {
  const { pressButton } = await openBlockedCheckOut();
  await pressButton("Prepare breakfast, Task");
  expect(screen.getByRole("button", { name: "Done: Prepare breakfast" })).toBeOnTheScreen();
});

test("nothing is sent without the confirmation", async () => {
  const { pressButton, listPostedBodies } = await renderVisit({ status: "in_progress" });
  await pressButton("Check out");
  await pressButton("Not yet");
  expect(screen.getByText("In progress")).toBeOnTheScreen();
  expect(listPostedBodies("/check-out")).toEqual([]);
});

test("the second tap of a double tap on Check out does not confirm it", async () => {
  const app = await renderVisit({ status: "in_progress" });
  await app.pressButton("Check out");
  await app.pressButtonImmediately("Confirm check-out");
  expect(screen.getByText("Ready to leave?")).toBeOnTheScreen();
});

test("confirming sends the position and checklist version, then returns to Today", async () => {
  const app = await renderVisit({ status: "in_progress", checklist_version: "version-7" });
  await app.pressButton("Check out");
  await app.pressButton("Confirm check-out");
  await screen.findByText("Checked out 09:00");
  await advanceTime(CONFIRMATION_DURATION_MS);
  expect(await screen.findByText("1 of 1 done")).toBeOnTheScreen();
  expect(app.listPostedBodies("/check-out")).toMatchObject([
    { method: "gps", checklist_version: "version-7" },
  ]);
});

test("under the QR method, confirming opens the scanner", async () => {
  const organisation = { checkin_method: "qr" } as const;
  const { adapters, pressButton } = await renderVisit({ status: "in_progress" }, { organisation });
  await pressButton("Check out");
  await pressButton("Confirm check-out");
  expect(adapters.camera.isScanning()).toBe(true);
});

test("manual check-out is offered even where manual check-in is not", async () => {
  const app = await renderVisit({ status: "in_progress" });
  app.adapters.location.setPosition({ distanceM: 400 });
  await app.pressButton("Check out");
  await app.pressButton("Confirm check-out");
  await app.pressButton("Check out manually");
  await app.user.press(screen.getByRole("radio", { name: "I've already left" }));
  await app.pressButton("Check out");
  await screen.findByText("Recorded manually");
  expect(app.listPostedBodies("/check-out")).toMatchObject([
    { method: "manual", reason: "I've already left" },
  ]);
});

test("a visit that the office closes during check-out says so", async () => {
  const { api, visit, pressButton, pullToRefresh } = await renderVisit({ status: "in_progress" });
  await pressButton("Check out");
  api.records.visits = [{ ...visit, status: "completed" }];
  await pullToRefresh();
  expect(await screen.findByText("Closed by the office")).toBeOnTheScreen();
});
