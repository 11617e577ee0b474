import { screen } from "@testing-library/react-native";

import {
  buildMedication,
  buildProfile,
  buildVisit,
  createId,
  defineFailingRoute,
  defineRoute,
  SERVICE_USER_ID,
} from "../../dev/in-memory-api";
import { advanceTime, renderApp } from "../support/render";

const PROFILE_URL = `/service-users/${SERVICE_USER_ID}`;

const margaret = buildProfile({
  contacts: [{ name: "Susan Ellis", relation: "Daughter", phone: "07700 900412" }],
  schedules: [
    {
      id: createId(),
      description: "Morning call",
      days_of_week: [1, 3, 5],
      start_time: "08:15",
      duration_min: 45,
    },
  ],
  medications: [buildMedication({ frequency: "weekly", days_of_week: [1] })],
});
const profiles = [margaret, buildProfile({ id: createId(), full_name: "Siobhán O’Brien" })];

describe("Directory", () => {
  test("search ignores case, accents and apostrophes", async () => {
    const { user } = await renderApp("/directory", { profiles });

    await user.paste(screen.getByLabelText("Search by name"), "siobhan obrien");

    expect(screen.getByText("Siobhán O’Brien")).toBeOnTheScreen();
    expect(screen.queryByText("Margaret Ellis")).toBeNull();
  });

  test("a search without a match says so", async () => {
    const { user } = await renderApp("/directory", { profiles });

    await user.paste(screen.getByLabelText("Search by name"), "arthur");

    expect(screen.getByText("No one found")).toBeOnTheScreen();
  });

  test("a worker without assignments sees the empty state", async () => {
    await renderApp("/directory");

    expect(screen.getByText("No one assigned yet")).toBeOnTheScreen();
  });

  test("a failed load offers a retry and does not look empty", async () => {
    let restoreRoute = () => {};
    const { user } = await renderApp("/directory", {
      profiles,
      prepare: ({ api }) =>
        (restoreRoute = api.addRoutes(defineFailingRoute("get", "/service-users"))),
    });
    await advanceTime(10_000);
    expect(screen.queryByText("No one assigned yet")).toBeNull();

    restoreRoute();
    await user.press(screen.getByRole("button", { name: "Try again" }));

    expect(await screen.findByText("Margaret Ellis")).toBeOnTheScreen();
  });

  test("a row opens the profile", async () => {
    const { user } = await renderApp("/directory", { profiles });

    await user.press(screen.getByRole("button", { name: /^Margaret Ellis/ }));

    expect(await screen.findByText("Born 12 Mar 1941 · age 85")).toBeOnTheScreen();
  });
});

describe("Service user profile", () => {
  test("describes schedules and medications", async () => {
    await renderApp(PROFILE_URL, { profiles });

    expect(screen.getByText("Mon, Wed, Fri at 08:15")).toBeOnTheScreen();
    expect(screen.getByText("Mondays at 09:15")).toBeOnTheScreen();
  });

  test("says when the resuscitation status is missing", async () => {
    await renderApp(PROFILE_URL, { profiles });

    expect(screen.getByText("Resuscitation status not recorded")).toBeOnTheScreen();
  });

  test("a contact opens the dialler", async () => {
    const { user, adapters } = await renderApp(PROFILE_URL, { profiles });

    await user.press(screen.getByRole("button", { name: /^Call Susan Ellis/ }));

    expect(adapters.linking.getLastRequest()).toEqual({
      app: "dialler",
      phoneNumber: "07700 900412",
    });
  });

  test("says nothing about allergies while loading", async () => {
    const pendingRoute = defineRoute(
      "get",
      "/service-users/{service_user_id}",
      () => new Promise(() => {}),
    );

    await renderApp(PROFILE_URL, { prepare: ({ api }) => api.addRoutes(pendingRoute) });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByText(/Allergies/)).toBeNull();
  });

  test("opens from the cache after a restart offline, with its age", async () => {
    const app = await renderApp("/", { profiles, visits: [buildVisit()] });
    await app.setAirplaneMode(true);

    await app.restartApp(PROFILE_URL);

    expect(await screen.findByText("Last updated Fri 15 Jan, 09:00")).toBeOnTheScreen();
    expect(screen.getByText("Allergies: penicillin, latex")).toBeOnTheScreen();
  });
});

test.each([PROFILE_URL, `${PROFILE_URL}/mar`])(
  "%s is denied without an assignment",
  async (url) => {
    await renderApp(url);

    expect(await screen.findByText("Access denied")).toBeOnTheScreen();
  },
);
