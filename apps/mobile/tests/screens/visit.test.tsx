import { screen } from "@testing-library/react-native";

import { buildNote, buildServiceUser, createId } from "../../dev/in-memory-api";
import { renderApp, renderVisit } from "../support/render";

test("a scheduled visit shows what the worker needs before going in", async () => {
  await renderVisit({
    service_user: buildServiceUser({ access_notes: "Key safe 4821" }),
    schedule: { description: "Morning call", notes: "Help with washing." },
    last_note: buildNote({ body: "Left ankle swollen.", occurred_at: "2027-01-14T20:44:00Z" }),
  });
  const expectedTexts = [
    "Today · 09:00 to 09:30",
    /penicillin, latex/,
    "Margaret, 85",
    "Help with washing.",
    "Key safe 4821",
    "Last note · Grace, yesterday 20:44",
  ];
  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test("Directions opens the maps app at the stored coordinates", async () => {
  const { adapters, pressButton } = await renderVisit();
  await pressButton("Directions");
  expect(adapters.linking.getLastRequest()).toMatchObject({ lat: 53.905, lng: -1.693 });
});

test.each(["scheduled", "in_progress"] as const)("a %s visit shows the map", async (status) => {
  await renderVisit({ status });
  expect(screen.getByLabelText("Map of 14 Orchard Close")).toBeOnTheScreen();
});

test("a build without a Maps key shows the address and no map", async () => {
  await renderVisit({}, { prepare: ({ adapters }) => (adapters.map = { MapPreview: null }) });
  expect(screen.getByText("14 Orchard Close")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Map of/)).not.toBeOnTheScreen();
});

test.each([
  ["scheduled", ["Check in"]],
  ["missed", ["Check in"]],
  ["in_progress", ["Check out"]],
  ["completed", []],
  ["cancelled", []],
] as const)("a %s visit offers %j", async (status, expectedLabels) => {
  await renderVisit({ status });
  const buttons = screen.queryAllByRole("button", { name: /^Check (in|out)$/ });
  expect(buttons).toHaveLength(expectedLabels.length);
  expectedLabels.forEach((label) => expect(buttons[0]).toHaveAccessibleName(label));
});

test("before the window opens, the visit says when check-in starts", async () => {
  await renderVisit({ planned_start: "2027-01-15T12:00:00Z" });
  expect(screen.getByText("You can check in from 11:00.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check in" })).not.toBeOnTheScreen();
});

test("a cancelled visit shows its reason and no care record", async () => {
  await renderVisit({ status: "cancelled", cancel_reason: "In hospital" });
  expect(screen.getByText(/In hospital/)).toBeOnTheScreen();
  expect(screen.queryByText(/Allergies/)).not.toBeOnTheScreen();
  expect(screen.queryByRole("tab")).not.toBeOnTheScreen();
});

test("a visit that the office closed shows no check-out time", async () => {
  await renderVisit({ status: "completed", check_out_at: null, check_out_method: null });
  expect(screen.getByText("Closed by the office")).toBeOnTheScreen();
});

test("another worker's visit is denied", async () => {
  await renderApp(`/visits/${createId()}`);
  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});
