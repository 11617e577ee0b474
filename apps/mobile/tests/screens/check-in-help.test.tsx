import { screen } from "@testing-library/react-native";

import { renderVisit, type VisitRenderOptions } from "../support/render";

const MANUAL_ALLOWED = { allow_manual_checkin: true };

async function openHelp(options?: VisitRenderOptions) {
  const app = await renderVisit({}, options);
  await app.pressButton("I can't check in");
  return app;
}

async function reportNoAnswer({ user, pressButton }: Awaited<ReturnType<typeof renderVisit>>) {
  await pressButton(/^No answer/);
  await user.press(screen.getByRole("radio", { name: "Knocked, no reply" }));
  await pressButton("Report no answer");
}

test("the office number can be called", async () => {
  const { adapters, pressButton } = await openHelp();
  await pressButton("Call the office, 01632 960100");
  expect(adapters.linking.getLastRequest()).toMatchObject({ phoneNumber: "01632 960100" });
});

test("manual check-in is not offered unless the employer allows it", async () => {
  await openHelp();
  expect(screen.queryByText("Check in manually")).not.toBeOnTheScreen();
});

test("a late manual check-in sends its reason and the position that was read", async () => {
  const app = await openHelp({ organisation: MANUAL_ALLOWED, time: "2027-01-15T10:00:00Z" });
  await app.pressButton(/^Check in manually/);
  await app.user.press(screen.getByRole("radio", { name: "Running late" }));
  await app.pressButton("Check in");
  expect(await screen.findByText("In progress")).toBeOnTheScreen();
  expect(app.listPostedBodies("/check-in")).toMatchObject([
    { method: "manual", reason: "Running late", accuracy_m: 12 },
  ]);
});

test("a manual check-in keeps the refused position when no newer one arrives", async () => {
  const app = await renderVisit({}, { organisation: MANUAL_ALLOWED });
  app.adapters.location.setPosition({ distanceM: 400, accuracyM: 7 });
  await app.pressButton("Check in");
  app.adapters.location.setPosition("pending");
  await app.pressButton("I can't check in");
  await app.pressButton(/^Check in manually/);
  await app.user.press(screen.getByRole("radio", { name: "Map pin is wrong" }));
  await app.pressButton("Check in");
  expect(app.listPostedBodies("/check-in")).toMatchObject([{ method: "manual", accuracy_m: 7 }]);
});

test("a manual check-in needs a reason", async () => {
  const { pressButton, listPostedBodies } = await openHelp({ organisation: MANUAL_ALLOWED });
  await pressButton(/^Check in manually/);
  await pressButton("Check in");
  expect(await screen.findByText(/Choose a reason/)).toBeOnTheScreen();
  expect(listPostedBodies("/check-in")).toEqual([]);
});

test("over 12 hours after the end, only the office number remains", async () => {
  await openHelp({ organisation: MANUAL_ALLOWED, time: "2027-01-15T21:31:00Z" });
  expect(screen.getByText("Call the office")).toBeOnTheScreen();
  expect(screen.queryByText(/Check in manually|No answer/)).not.toBeOnTheScreen();
});

test("no answer closes the visit, which can still be checked into", async () => {
  const app = await openHelp();
  await reportNoAnswer(app);
  expect(await screen.findByText("The office has been told.")).toBeOnTheScreen();
  expect(app.listPostedBodies("/no-access")).toMatchObject([{ reason: "Knocked, no reply" }]);
  await app.pressButton("Check in");
  expect(await screen.findByText("Checked in 09:00")).toBeOnTheScreen();
});

test("offline, no answer says that the office has not been told", async () => {
  const app = await openHelp();
  await app.setAirplaneMode(true);
  await reportNoAnswer(app);
  expect(await screen.findByText("The office has not been told yet.")).toBeOnTheScreen();
  expect(screen.getByText("01632 960100")).toBeOnTheScreen();
});

test("no answer reported after a failed check-in returns to the visit", async () => {
  const app = await renderVisit();
  app.adapters.location.setPosition("timeout");
  await app.pressButton("Check in");
  await app.pressButton("I can't check in");
  await reportNoAnswer(app);
  expect(await screen.findByText("The office has been told.")).toBeOnTheScreen();
});
