import { act, screen } from "@testing-library/react-native";

import { buildVisit, defineFailingRoute, defineRoute, TEST_TIME } from "../../dev/in-memory-api";
import { buildAlert } from "../../dev/in-memory-api/factories/alerts";
import { advanceTime, renderApp } from "../support/render";

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

test("lists alerts under their dates, with the unread count on the tab", async () => {
  const alerts = [
    buildAlert({ created_at: "2027-01-15T08:54:00Z" }),
    buildAlert({ created_at: "2027-01-14T17:32:00Z", read_at: TEST_TIME }),
  ];
  await renderApp("/alerts", { alerts });

  expect(await findButton(/^Unread, Visit moved.*6 minutes ago$/)).toBeVisible();
  expect(await findButton(/^Visit moved.*17:32$/)).toBeVisible();
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  expect(screen.getByLabelText("Alerts, 1 unread")).toBeVisible();
});

test("says when there are no alerts", async () => {
  await renderApp("/alerts");

  expect(await screen.findByText("No alerts")).toBeVisible();
});

test("shows a failed load as an error", async () => {
  await renderApp("/alerts", {
    prepare: ({ api }) => api.addRoutes(defineFailingRoute("get", "/alerts")),
  });

  expect(await findButton("Try again")).toBeVisible();
  expect(screen.queryByText("No alerts")).toBeNull();
});

test("shows stored alerts after an offline restart", async () => {
  const app = await renderApp("/alerts", { alerts: [buildAlert()] });
  await app.setAirplaneMode(true);

  await app.restartApp();

  expect(await findButton(/Visit moved/)).toBeVisible();
  expect(screen.getByText(/^Last updated/)).toBeVisible();
});

test("a press opens the visit and marks the alert read", async () => {
  const visit = buildVisit();
  const alert = buildAlert({ visit_id: visit.id });
  const { user } = await renderApp("/alerts", { visits: [visit], alerts: [alert] });

  await user.press(await findButton(/Visit moved/));

  expect(await findButton("Check in")).toBeVisible();
  expect(alert.read_at).not.toBeNull();
});

test("a press explains that a visit has been reassigned", async () => {
  const alert = buildAlert({ visit_id: buildVisit().id, visit_status: null });
  const { user } = await renderApp("/alerts", { alerts: [alert] });

  await user.press(await findButton(/No longer your visit/));

  expect(await screen.findByText(/taken this visit off your list/)).toBeOnTheScreen();
});

test("Mark all read covers only the alerts that the list holds", async () => {
  const app = await renderApp("/alerts", { alerts: [buildAlert(), buildAlert()] });

  await app.user.press(await findButton("Mark all read"));

  expect(await screen.findByText("Nothing unread")).toBeVisible();
  expect(app.listPostedBodies("/read-all")).toEqual([{ created_until: TEST_TIME }]);
});

test("Mark all read reports a failure", async () => {
  const app = await renderApp("/alerts", { alerts: [buildAlert()] });
  await app.setAirplaneMode(true);

  await app.user.press(await findButton("Mark all read"));

  expect(await screen.findByText(/^Not marked as read/)).toBeVisible();
});

test("loads older alerts page by page", async () => {
  const pagedRoute = defineRoute("get", "/alerts", ({ params }) => {
    const pageNumber = Number(params.cursor ?? 1);
    const next_cursor = pageNumber < 3 ? String(pageNumber + 1) : null;
    return { items: [buildAlert({ title: `Page ${pageNumber}` })], next_cursor, unread_count: 3 };
  });
  const { user } = await renderApp("/alerts", { prepare: ({ api }) => api.addRoutes(pagedRoute) });

  for (const title of ["Page 2", "Page 3"]) {
    await user.press(await findButton("Show older alerts"));
    await screen.findByText(title);
  }

  expect(screen.getAllByText(/^Page/)).toHaveLength(3);
  expect(screen.queryByRole("button", { name: "Show older alerts" })).toBeNull();
});

test("offers Settings until notifications are allowed", async () => {
  const { adapters } = await renderApp("/alerts", {
    prepare: ({ adapters }) => adapters.notifications.setPermission(false),
  });
  expect(await findButton("Open Settings")).toBeVisible();

  adapters.notifications.setPermission(true);
  act(() => adapters.appState.setActive(true));
  await advanceTime(0);

  expect(screen.queryByRole("button", { name: "Open Settings" })).toBeNull();
});

test("a pressed reminder opens its visit", async () => {
  const { adapters } = await renderApp("/", { visits: [buildVisit()], time: "2027-01-15T08:30Z" });
  const { notifications } = adapters;

  act(() => notifications.pressNotification(notifications.store.getState().scheduled[0]!));

  expect(await findButton("Check in")).toBeVisible();
});

test("a pushed alert updates Today and the badge", async () => {
  const { api, adapters } = await renderApp("/");
  const alert = buildAlert();
  Object.assign(api.records, { visits: [buildVisit()], alerts: [alert] });

  act(() => adapters.pushChannel.emitEvent({ type: "alert", id: alert.id }));

  expect(await screen.findByText("Margaret Ellis")).toBeVisible();
  expect(screen.getByLabelText("Alerts, 1 unread")).toBeVisible();
});
