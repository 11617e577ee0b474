import { act, screen, within } from "@testing-library/react-native";

import { ONLINE_BANNER_DELAY_MS } from "@/components/sync/SyncBanner";
import type { ActionInput } from "@/lib/queued-action";
import { getRuntime } from "@/services/runtime";

import { buildGivenInput, buildNoteInput } from "../../dev/action-inputs";
import { createApiError, defineFailingRoute, defineRoute } from "../../dev/in-memory-api";
import { createPendingPromise } from "../../dev/simulated-device";
import { buildStartedVisit, HOUR_MS } from "../support/data-layer";
import { advanceTime, renderApp } from "../support/render";

const visit = buildStartedVisit();

async function renderWithVisit(url: string) {
  const app = await renderApp(url, { visits: [visit] });
  async function enqueueActions(...inputs: ActionInput[]) {
    const scope = getRuntime(app.adapters).session.getScope()!;
    for (const input of inputs) await act(() => scope.enqueueAction(visit, input));
    await advanceTime(0);
  }
  const pressButton = (name: string | RegExp) =>
    app.user.press(screen.getByRole("button", { name }));
  return { ...app, enqueueActions, pressButton };
}

describe("the banner", () => {
  it("counts offline actions and opens their list", async () => {
    const { enqueueActions, pressButton, setAirplaneMode } = await renderWithVisit("/");
    await setAirplaneMode(true);
    await enqueueActions(buildGivenInput(visit), buildNoteInput(visit));

    await pressButton("You're offline · 2 actions queued");

    expect(await screen.findByRole("heading", { name: "2 entries waiting" })).toBeOnTheScreen();
    expect(screen.getByText("Given · 09:00")).toBeOnTheScreen();
  });

  it("appears online only when an upload is delayed", async () => {
    const { api, enqueueActions } = await renderWithVisit("/");
    api.addRoutes(defineRoute("post", "/notes", createPendingPromise));
    await enqueueActions(buildNoteInput(visit));
    expect(screen.queryByRole("button", { name: /queued/ })).toBeNull();

    await advanceTime(ONLINE_BANNER_DELAY_MS);

    expect(screen.getByRole("button", { name: "1 action queued" })).toBeOnTheScreen();
  });
});

describe("Send now", () => {
  it("ignores a wrong connectivity flag and updates the time of the last sync", async () => {
    const { adapters, enqueueActions, pressButton } = await renderWithVisit("/sync");
    act(() => adapters.connectivity.setConnected(false));
    await enqueueActions(buildNoteInput(visit));
    jest.setSystemTime(Date.now() + HOUR_MS);

    await pressButton("Send now");

    expect(screen.getByRole("heading", { name: "Everything is sent" })).toBeOnTheScreen();
    expect(await screen.findByText("Fri 15 Jan, 10:00")).toBeOnTheScreen();
  });

  it("says when there is still no connection", async () => {
    const { pressButton, setAirplaneMode } = await renderWithVisit("/sync");
    await setAirplaneMode(true);

    await pressButton("Send now");

    expect(await screen.findByText(/^Still no connection/)).toBeOnTheScreen();
  });
});

it("says which days are saved on the phone", async () => {
  const { adapters, setAirplaneMode } = await renderApp("/sync", {
    time: "2027-01-15T23:00:00Z",
    visits: [buildStartedVisit({ planned_start: "2027-01-16T09:00:00Z" })],
  });
  await setAirplaneMode(true);
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);

  act(() => adapters.appState.setActive(true));

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 visit · updated/)).toBeOnTheScreen();
});

describe("blocking messages", () => {
  it("shows one rejection message for a visit until it is acknowledged, across restarts", async () => {
    const title = "Not added to Margaret Ellis's visit";
    const { api, enqueueActions, pressButton, restartApp } = await renderWithVisit("/sync");
    const error = createApiError(409, "visit_cancelled");
    api.addRoutes(
      defineFailingRoute("post", "/notes", error),
      defineFailingRoute("post", "/administrations", error),
    );
    await enqueueActions(buildGivenInput(visit), buildNoteInput(visit));

    await restartApp();
    const dialog = within(await screen.findByLabelText(title));
    expect(
      dialog.getByText(/^The office cancelled this visit. Your coordinator has a copy/),
    ).toBeOnTheScreen();
    expect(dialog.getAllByText(/^(Amlodipine|Note)$/)).toHaveLength(2);

    await pressButton("OK");
    await restartApp();
    expect(screen.queryByLabelText(title)).toBeNull();
  });

  it("says that an entry was not saved when storage fails", async () => {
    const { adapters, enqueueActions } = await renderWithVisit("/sync");
    adapters.keyValueStore.setWritesFailing(true);

    await enqueueActions(buildNoteInput(visit));

    expect(await screen.findByRole("heading", { name: "Not saved" })).toBeOnTheScreen();
  });
});

describe("the end of a session", () => {
  it("states the unsent count before and after sign-out", async () => {
    const { enqueueActions, pressButton, setAirplaneMode } = await renderWithVisit("/profile");
    await setAirplaneMode(true);
    await enqueueActions(buildNoteInput(visit));

    await pressButton("Sign out");
    expect(screen.getByRole("heading", { name: "1 entry hasn't been sent" })).toBeOnTheScreen();

    await pressButton("Sign out anyway");
    expect(await screen.findByText(/^1 unsent entry is safe on this phone/)).toBeOnTheScreen();
  });

  it("explains expiry", async () => {
    const { adapters } = await renderWithVisit(`/visits/${visit.id}`);
    jest.setSystemTime(Date.now() + 12 * HOUR_MS);

    act(() => adapters.appState.setActive(true));

    expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it("explains a disabled account", async () => {
    const { api, pressButton } = await renderWithVisit("/sync");
    api.records.me.active = false;

    await pressButton("Send now");

    expect(await screen.findByText(/^Your account has been disabled/)).toBeOnTheScreen();
  });
});
