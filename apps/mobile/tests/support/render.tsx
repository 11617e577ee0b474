import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { TAP_GUARD_DURATION_MS } from "@/components/ui";
import { AppProviders } from "@/contexts/AppProviders";
import { getCoordinates } from "@/lib/geofence";
import type { Organisation, Visit } from "@/lib/records";
import { getRuntime } from "@/services/runtime";

import { createFakeAdapters, type FakeAdapters } from "../../dev/fakes";
import { createMemoryStorage } from "../../dev/fakes/storage";
import {
  buildMe,
  buildOrganisation,
  buildServiceUser,
  buildVisit,
  createInMemoryApi,
  TEST_TIME,
  type ApiRecords,
  type InMemoryApi,
} from "../../dev/in-memory-api";

export interface RenderOptions extends Partial<ApiRecords> {
  /** The device's and the server's time. */
  time?: string;
  isSignedIn?: boolean;
  /** Runs before the first request, to add routes or to set up the fakes. */
  prepare?: (context: { api: InMemoryApi; adapters: FakeAdapters }) => unknown;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(url: string, adapters: FakeAdapters) {
  renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await waitFor(() => expect(adapters.systemUi.state.isSplashScreenVisible).toBe(false));
  await advanceTime(0);
  await advanceTime(TAP_GUARD_DURATION_MS);
}

/** Renders the whole app at `url`, on fake adapters and an in-memory API that holds `records`. */
export async function renderApp(url: string, options: RenderOptions = {}) {
  const { time = TEST_TIME, isSignedIn = true, prepare, ...records } = options;
  jest.useFakeTimers({ now: new Date(time) });
  const api = createInMemoryApi(records);
  const storage = createMemoryStorage();
  const createAdapters = () =>
    createFakeAdapters({
      baseUrl: api.baseUrl,
      fetch: api.fetch,
      storage,
      getOrigin: () => getCoordinates(buildServiceUser())!,
    });

  let adapters = createAdapters();
  await prepare?.({ api, adapters });
  if (isSignedIn) {
    await getRuntime(adapters).session.signIn(api.records.me.email, api.records.password);
    await jest.advanceTimersByTimeAsync(0);
  }
  await mountApp(url, adapters);

  const user = userEvent.setup();

  async function pressButtonImmediately(name: string | RegExp) {
    await user.press(await screen.findByRole("button", { name }));
    await advanceTime(0);
  }

  return {
    api,
    adapters,
    user,
    pressButtonImmediately,
    /** Lets any tap guard expire first. */
    async pressButton(name: string | RegExp) {
      await advanceTime(TAP_GUARD_DURATION_MS);
      await pressButtonImmediately(name);
    },
    async setAirplaneMode(isEnabled: boolean) {
      act(() => adapters.connectivity.setAirplaneMode(isEnabled));
      await advanceTime(0);
    },
    async pullToRefresh() {
      act(() => adapters.systemUi.pullToRefresh());
      await advanceTime(0);
    },
    /** Keeps only what was stored. Returns the new process's adapters. */
    async restartApp(restartUrl = url) {
      await advanceTime(0);
      screen.unmount();
      adapters = createAdapters();
      await mountApp(restartUrl, adapters);
      return adapters;
    },
    /** Returns the bodies of the POST requests whose path ends with `pathSuffix`. */
    listPostedBodies: (pathSuffix: string) =>
      api.requests
        .filter(({ method, path }) => method === "POST" && path.endsWith(pathSuffix))
        .map(({ body }) => body),
  };
}

export interface VisitRenderOptions extends RenderOptions {
  organisation?: Partial<Organisation>;
}

/** Calls `renderApp` at the screen of one visit. */
export async function renderVisit(fields: Partial<Visit> = {}, options: VisitRenderOptions = {}) {
  const { organisation, ...renderOptions } = options;
  const visit = buildVisit(fields);
  const me = buildMe({ organisation: buildOrganisation(organisation) });
  const app = await renderApp(`/visits/${visit.id}`, { visits: [visit], me, ...renderOptions });
  await screen.findByText(visit.service_user.full_name);
  return { ...app, visit };
}
