import { screen } from "@testing-library/react-native";

import { buildProfile } from "../../dev/in-memory-api";
import { renderVisit } from "../support/render";

async function writeNote(body: string) {
  const app = await renderVisit({ status: "in_progress" }, { profiles: [buildProfile()] });
  await app.user.press(screen.getByRole("tab", { name: "Notes" }));
  await app.pressButton("Add a note");
  await app.user.paste(screen.getByLabelText("Note"), body);
  return app;
}

test("a concern is saved and listed", async () => {
  const { user, pressButton, listPostedBodies } = await writeNote(" Ankle is swollen. ");
  await user.press(screen.getByRole("switch", { name: "Mark as a concern" }));
  await pressButton("Save note");
  expect(await screen.findByText("Concern")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add a note" })).toBeOnTheScreen();
  expect(listPostedBodies("/notes")).toMatchObject([
    { body: "Ankle is swollen.", is_concern: true },
  ]);
});

test.each([
  ["blank", "  ", "Write your note first."],
  ["too long", "a".repeat(2001), /Keep it to 2000 characters/],
])("a note that is %s is refused", async (_name, body, expectedMessage) => {
  const { pressButton, listPostedBodies } = await writeNote(body);
  await pressButton("Save note");
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listPostedBodies("/notes")).toEqual([]);
});

test("an offline note is queued, then shows when it was sent", async () => {
  const { pressButton, setAirplaneMode } = await writeNote("Ate well.");
  await setAirplaneMode(true);
  await pressButton("Save note");
  expect(await screen.findByText("Queued")).toBeOnTheScreen();
  await setAirplaneMode(false);
  expect(await screen.findByText("Sent 09:00")).toBeOnTheScreen();
});

test("an offline note is marked as queued on the service user's profile", async () => {
  const { pressButton, setAirplaneMode } = await writeNote("Ate well.");
  await setAirplaneMode(true);
  await pressButton("Save note");
  await pressButton(/^Margaret, 85/);
  expect(screen.getByText("Grace Okafor · today 09:00 · Queued")).toBeOnTheScreen();
});

test("closing asks before it discards typed text", async () => {
  const { pressButton } = await writeNote("Ate well.");
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Ate well.");
});

test("unsaved text survives a restart, and check-out points it out", async () => {
  const { pressButton, restartApp } = await writeNote("Half a sentence");
  await restartApp();
  await pressButton("Check out");
  expect(screen.getByText("You started a note and haven't saved it.")).toBeOnTheScreen();
  await pressButton(/Finish your note/);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a sentence");
});

test("a note that cannot be stored stays in the form", async () => {
  const { adapters, pressButton, listPostedBodies } = await writeNote("Ate well.");
  jest.spyOn(adapters.keyValueStore, "setItem").mockRejectedValue(new Error("Disk full"));
  await pressButton("Save note");
  expect(screen.getByDisplayValue("Ate well.", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(listPostedBodies("/notes")).toEqual([]);
});

test("unsaved text stays readable when the office cancels the visit", async () => {
  const { api, visit, pullToRefresh } = await writeNote("Bruise on left arm");
  api.records.visits = [{ ...visit, status: "cancelled" }];
  await pullToRefresh();
  await screen.findByText("This visit was cancelled");
  expect(screen.getByText("Bruise on left arm")).toBeOnTheScreen();
});

test("unsaved text stays readable when the office reassigns the visit", async () => {
  const { api, pullToRefresh } = await writeNote("Bruise on left arm");
  api.records.visits = [];
  await pullToRefresh();
  await screen.findByText("Access denied");
  expect(screen.getByText("Bruise on left arm")).toBeOnTheScreen();
});
