import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import { RuntimeProvider } from "@/contexts/RuntimeContext";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useServiceUser } from "@/hooks/useServiceUsers";
import { useDayVisits, useVisit } from "@/hooks/useVisits";
import type { QueryState } from "@/lib/query-state";

import { buildCheckInInput, buildGivenInput, buildNoteInput } from "../../dev/action-inputs";
import {
  buildDose,
  buildMedication,
  buildVisit,
  defineFailingRoute,
  TEST_DATE,
  TEST_TIME,
} from "../../dev/in-memory-api";
import { createPendingPromise, type SimulatedDevice } from "../../dev/simulated-device";
import {
  buildStartedVisit,
  createSignedInDevice,
  flushPromises,
  HOUR_MS,
} from "../support/data-layer";

const UNCACHED_DATE = "2027-01-25";

async function renderOnDevice<Result>(device: SimulatedDevice, useResult: () => Result) {
  const { result } = renderHook(useResult, {
    wrapper: ({ children }) => (
      <RuntimeProvider adapters={device.adapters}>{children}</RuntimeProvider>
    ),
  });
  await act(flushPromises);
  return result;
}

function getData<Data>(state: QueryState<Data>) {
  if (state.status !== "content") throw new Error(`Expected content, got status ${state.status}`);
  return state.data;
}

describe("a date that was never fetched", () => {
  it("is loading while its request is pending", async () => {
    const { device } = await createSignedInDevice();
    device.interceptor = createPendingPromise;
    const result = await renderOnDevice(device, () => useDayVisits(UNCACHED_DATE));
    expect(result.current.status).toBe("loading");
  });

  it("is offline without a connection, and loads on reconnection", async () => {
    const { device, setAirplaneMode } = await createSignedInDevice();
    await setAirplaneMode(true);
    const result = await renderOnDevice(device, () => useDayVisits(UNCACHED_DATE));
    expect(result.current.status).toBe("offline");

    await act(() => setAirplaneMode(false));
    await waitFor(() => expect(result.current).toMatchObject({ status: "content", data: [] }));
  });

  it("is an error when the server fails", async () => {
    const { api, device } = await createSignedInDevice();
    api.addRoutes(defineFailingRoute("get", "/visits"));
    const result = await renderOnDevice(device, () => useDayVisits(UNCACHED_DATE));
    await waitFor(() => expect(result.current.status).toBe("error"));
  });
});

it("says when cached content was fetched after an offline launch", async () => {
  const { device, advanceTime, restartApp, setAirplaneMode } = await createSignedInDevice();
  await setAirplaneMode(true);
  await advanceTime(HOUR_MS);
  await restartApp();

  const result = await renderOnDevice(device, () => useDayVisits(TEST_DATE));

  expect(result.current).toMatchObject({
    status: "content",
    isStale: true,
    updatedAt: new Date(TEST_TIME),
  });
});

it("lists a queued note among the profile's recent notes", async () => {
  const { device, visit, enqueueAction, setAirplaneMode } = await createSignedInDevice();
  await setAirplaneMode(true);
  await enqueueAction(buildNoteInput(visit, "Felt dizzy"));

  const result = await renderOnDevice(device, () => useServiceUser(visit.service_user.id));

  expect(getData(result.current).recent_notes).toMatchObject([
    { body: "Felt dizzy", is_queued: true },
  ]);
});

it("erases a cached profile that the server now denies", async () => {
  const { api, device, visit, setAirplaneMode } = await createSignedInDevice();
  const result = await renderOnDevice(device, () => useServiceUser(visit.service_user.id));
  api.records.visits = [];

  await act(() => result.current.refetch());
  await waitFor(() => expect(result.current.status).toBe("denied"));

  await act(() => setAirplaneMode(true).then(result.current.refetch));
  await waitFor(() => expect(result.current.status).toBe("offline"));
});

it("keeps the identity of other doses while one is recorded, sent and refetched", async () => {
  const medications = [buildMedication(), buildMedication({ name: "Metformin" })];
  const visit = buildStartedVisit({
    medications,
    doses: medications.map((medication) => buildDose(medication)),
  });
  const { device, enqueueAction } = await createSignedInDevice({ visits: [visit] });
  const result = await renderOnDevice(device, () => useVisit(visit.id));
  const before = getData(result.current);

  await act(() => enqueueAction(buildGivenInput(visit)).then(device.runtime.synchronise));

  const after = getData(result.current);
  expect(after.doses[0]?.administration?.outcome).toBe("given");
  expect(after.doses[1]).toBe(before.doses[1]);
  expect(after.medications).toBe(before.medications);
});

it("lists yesterday's visit in progress on today's list while offline", async () => {
  const visit = buildVisit({ planned_start: "2027-01-15T20:00:00Z" });
  const { device, advanceTime, enqueueAction, setAirplaneMode } = await createSignedInDevice({
    visits: [visit],
  });
  await setAirplaneMode(true);
  await advanceTime(11 * HOUR_MS);
  device.scope.session.recordActivity();
  await enqueueAction(buildCheckInInput(visit));
  await advanceTime(4 * HOUR_MS);

  const result = await renderOnDevice(device, () => useDayVisits("2027-01-16"));

  expect(getData(result.current)).toMatchObject([{ id: visit.id, status: "in_progress" }]);
});

it("corrects the current time as soon as a response shows that the clock is wrong", async () => {
  const { device } = await createSignedInDevice();
  device.clock.setTime(device.clock.now() + 3 * HOUR_MS);

  const result = await renderOnDevice(device, useCurrentTime);

  expect(result.current).toEqual(new Date(TEST_TIME));
});

it("counts a touch anywhere as activity, without capturing it", async () => {
  const { device, advanceTime } = await createSignedInDevice();
  await advanceTime(HOUR_MS);
  await renderOnDevice(device, useCurrentTime);

  const isCaptured = screen.UNSAFE_getByType(View).props.onStartShouldSetResponderCapture();

  expect(isCaptured).toBe(false);
  expect(device.scope.session.getCredentials().lastActivityAtMs).toBe(device.clock.now());
});
