import { fireEvent, screen } from "@testing-library/react-native";

import { buildMe, createApiError, defineFailingRoute } from "../../dev/in-memory-api";
import { renderApp, type RenderOptions } from "../support/render";

const LEAVE = { year: 2027, entitled_days: 28, taken_days: 2.5, booked_days: 5, version: 1 };
const PASSWORD = "correct horse battery";

async function fillSheet(name: string, values: Record<string, string>, options?: RenderOptions) {
  const app = await renderApp("/profile", { password: PASSWORD, ...options });
  const pressButton = async (buttonName: string | RegExp) =>
    app.user.press(await screen.findByRole("button", { name: buttonName }));
  await pressButton(new RegExp(name));
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  return { ...app, pressButton };
}

test.each([
  [20.5, "20.5", "days remaining"],
  [-1, "1", "day over your allowance"],
])("shows a remaining leave balance of %d", async (remaining_days, figure, caption) => {
  await renderApp("/profile", { me: buildMe({ leave_balance: { ...LEAVE, remaining_days } }) });

  expect(await screen.findByText(figure)).toBeVisible();
  expect(screen.getByText(caption)).toBeVisible();
});

test("says when leave is not set up", async () => {
  await renderApp("/profile");

  expect(await screen.findByText("Not set up")).toBeVisible();
});

test("a saved phone number survives an offline restart", async () => {
  const app = await fillSheet("Edit your details", { Phone: "+44 7700 900999" });
  await app.pressButton("Save");
  await screen.findByText("+44 7700 900999");

  await app.setAirplaneMode(true);
  await app.restartApp();

  expect(await screen.findByText("+44 7700 900999")).toBeVisible();
});

test("shows the server's refusal of a number, and accepts a correction", async () => {
  const app = await fillSheet("Edit your details", { Phone: "123" });
  const error = createApiError(422, "validation_failed", { errors: [{ field: "phone" }] });
  const removeRoute = app.api.addRoutes(defineFailingRoute("patch", "/me", error));
  await app.pressButton("Save");
  expect(await screen.findByText(/^Check this number/)).toBeOnTheScreen();

  removeRoute();
  await app.user.paste(screen.getByLabelText("Phone"), "07700 900999");
  await app.pressButton("Save");

  expect(await screen.findByText("07700 900999")).toBeVisible();
});

test("keeps the typed details after an offline save, for another try", async () => {
  const app = await fillSheet("Edit your details", { "Emergency contact": "Daniel" });
  await app.setAirplaneMode(true);
  await app.pressButton("Save");
  expect(await screen.findByText(/^Not saved: you're offline/)).toBeOnTheScreen();

  await app.setAirplaneMode(false);
  await app.pressButton("Save");

  expect(await screen.findByText("Daniel")).toBeVisible();
});

test("asks before discarding an edit", async () => {
  const app = await fillSheet("Edit your details", { Phone: "07700" });

  await app.pressButton("Close");

  expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
});

test("changes the password", async () => {
  const values = { "Current password": PASSWORD, "New password": "violet kettle meadow" };
  const app = await fillSheet("Change password", values);

  await app.pressButton("Save");

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect(app.api.records.password).toBe("violet kettle meadow");
});

test.each([
  ["wrong", "violet kettle meadow", /^That isn't your current password/],
  [PASSWORD, "short", "Use at least 10 characters."],
])("refuses the passwords %s and %s", async (currentPassword, newPassword, expectedMessage) => {
  const values = { "Current password": currentPassword, "New password": newPassword };
  const app = await fillSheet("Change password", values);

  await app.pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
