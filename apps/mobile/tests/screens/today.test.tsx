import { screen } from "@testing-library/react-native";

import {
  buildDose,
  buildMedication,
  buildTask,
  buildVisit,
  createApiError,
  createId,
  defineFailingRoute,
  defineRoute,
} from "../../dev/in-memory-api";
import { advanceTime, renderApp } from "../support/render";

test("a card has the name, times, status, address, counts and colleague", async () => {
  const medication = buildMedication();
  const visit = buildVisit({
    tasks: [buildTask(), buildTask()],
    medications: [medication],
    doses: [buildDose(medication)],
    overlapping_visits: [{ id: createId(), worker_id: createId(), worker_name: "Tom Hardcastle" }],
  });
  await renderApp("/", { visits: [visit] });
  expect(await screen.findByRole("button", { name: /Margaret Ellis/ })).toHaveAccessibleName(
    "Margaret Ellis, 09:00 to 09:30, Scheduled, 14 Orchard Close, Otley LS21 2AB, 2 tasks, 1 medicine, With Tom",
  );
});

test("progress leaves out cancelled visits", async () => {
  const statuses = ["completed", "cancelled", "scheduled"] as const;
  await renderApp("/", { visits: statuses.map((status) => buildVisit({ status })) });
  expect(await screen.findByText("1 of 2 done")).toBeOnTheScreen();
});

test("a pull to refresh shows a new visit", async () => {
  const { api, pullToRefresh } = await renderApp("/");
  await screen.findByText("No visits scheduled");
  api.records.visits = [buildVisit()];
  await pullToRefresh();
  expect(await screen.findByText("Next · 09:00 to 09:30")).toBeOnTheScreen();
});

test("the week strip shows another day, and one tap returns to today", async () => {
  const visits = [buildVisit({ planned_start: "2027-01-16T10:00:00Z" })];
  const { user } = await renderApp("/", { visits });
  await user.press(screen.getByRole("tab", { name: "Saturday 16 January" }));
  expect(await screen.findByText("Margaret Ellis")).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: "Back to today" }));
  expect(await screen.findByText("No visits scheduled")).toBeOnTheScreen();
});

test("offline, a date that was never fetched does not look empty", async () => {
  const { user, setAirplaneMode } = await renderApp("/");
  await setAirplaneMode(true);
  await user.press(screen.getByRole("button", { name: "Choose a date" }));
  await user.press(screen.getByRole("radio", { name: "Fri 29 Jan" }));
  expect(await screen.findByText("Not saved on this phone")).toBeOnTheScreen();
  expect(screen.queryByText("No visits scheduled")).not.toBeOnTheScreen();
});

test.each([
  ["pending", defineRoute("get", "/visits", () => new Promise(() => {})), "progressbar", "Loading"],
  [
    "failed",
    defineFailingRoute("get", "/visits", createApiError(500, "internal_error")),
    "button",
    "Try again",
  ],
])("a %s load does not look empty", async (_state, route, role, name) => {
  await renderApp("/", { prepare: ({ api }) => api.addRoutes(route) });
  expect(await screen.findByRole(role, { name }, { timeout: 5000 })).toBeOnTheScreen();
  expect(screen.queryByText("No visits scheduled")).not.toBeOnTheScreen();
});

test("the list moves to the new day at midnight", async () => {
  const visits = [buildVisit({ planned_start: "2027-01-16T07:00:00Z" })];
  await renderApp("/", { visits, time: "2027-01-15T23:59:50Z" });
  await screen.findByText("No visits scheduled");
  await advanceTime(20_000);
  expect(await screen.findByText("Next · 07:00 to 07:30")).toBeOnTheScreen();
});
