import { createHash } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { CONFIRMATION_DURATION_MS } from "@/components/attendance/RecordedStep";

import type { FakeAdapters } from "../../dev/fakes";
import { buildServiceUser } from "../../dev/in-memory-api";
import { advanceTime, renderVisit } from "../support/render";

/** Makes each position read take `durationMs`. */
function delayPositionRead({ location }: FakeAdapters, durationMs: number) {
  const { readPosition } = location;
  location.readPosition = async () => {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    return readPosition();
  };
}

describe("by GPS", () => {
  test("inside the geofence shows the distance, then the visit in progress", async () => {
    const { adapters, pressButton, listPostedBodies } = await renderVisit();
    adapters.location.setPosition({ distanceM: 80 });
    await pressButton("Check in");
    expect(await screen.findByText("80 m from the address")).toBeOnTheScreen();
    await advanceTime(CONFIRMATION_DURATION_MS);
    expect(screen.getByText("In progress")).toBeOnTheScreen();
    expect(listPostedBodies("/check-in")).toMatchObject([{ method: "gps", accuracy_m: 12 }]);
  });

  test("outside the geofence is refused until the worker comes closer", async () => {
    const { adapters, pressButton, listPostedBodies } = await renderVisit();
    adapters.location.setPosition({ distanceM: 400 });
    await pressButton("Check in");
    expect(await screen.findByText("400 m")).toBeOnTheScreen();
    expect(listPostedBodies("/check-in")).toEqual([]);
    adapters.location.setPosition({ distanceM: 10 });
    await pressButton("Try again");
    expect(await screen.findByText("Checked in 09:00")).toBeOnTheScreen();
  });

  test.each([
    [{ distanceM: 20, accuracyM: 100.4 }, /only accurate to 101 m/],
    ["permission_denied", "Homeround needs your location"],
    ["approximate_only", "Turn on precise location"],
    ["services_off", "Location is switched off"],
    ["timeout", "We couldn't find you in time"],
  ] as const)("the failure %j is explained and offers QR", async (position, expectedText) => {
    const { adapters, pressButton } = await renderVisit();
    adapters.location.setPosition(position);
    await pressButton("Check in");
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Scan QR code instead" })).toBeOnTheScreen();
  });

  test("with GPS as the only method, a denied permission offers Settings and no QR", async () => {
    const { adapters, pressButton } = await renderVisit(
      {},
      { organisation: { checkin_method: "gps" } },
    );
    adapters.location.setPosition("permission_denied");
    await pressButton("Check in");
    await pressButton("Open Settings");
    expect(adapters.linking.getLastRequest()).toEqual({ app: "settings" });
    expect(screen.queryByText("Scan QR code instead")).not.toBeOnTheScreen();
  });

  test("a position that arrives after the worker went back is not submitted", async () => {
    const { adapters, pressButton, listPostedBodies } = await renderVisit();
    delayPositionRead(adapters, 5000);
    await pressButton("Check in");
    await pressButton("Back");
    await advanceTime(5000);
    expect(listPostedBodies("/check-in")).toEqual([]);
  });

  test("a position that arrives after the window closed is not submitted", async () => {
    const app = await renderVisit({}, { time: "2027-01-15T09:29:57Z" });
    delayPositionRead(app.adapters, 5000);
    await app.pressButton("Check in");
    await advanceTime(5000);
    expect(screen.getByText("It's too late to check in")).toBeOnTheScreen();
    expect(app.listPostedBodies("/check-in")).toEqual([]);
  });

  test("offline, the check-in is queued", async () => {
    const { pressButton, setAirplaneMode } = await renderVisit();
    await setAirplaneMode(true);
    await pressButton("Check in");
    expect(await screen.findByText("4 m from the address · Queued")).toBeOnTheScreen();
  });
});

describe("by QR code", () => {
  const payload = "care:visit-checkin:secret-token";
  const tokenHash = createHash("sha256").update("secret-token").digest("hex");

  async function openScanner(isCameraPermitted = true) {
    const app = await renderVisit(
      { service_user: buildServiceUser({ qr_token_hash: tokenHash }) },
      { organisation: { checkin_method: "qr" } },
    );
    const { camera } = app.adapters;
    camera.setPermission(isCameraPermitted);
    await app.pressButton("Check in");
    const scanCodes = (...payloads: string[]) =>
      act(async () => payloads.forEach((text) => camera.scanCode(text)));
    return { ...app, camera, scanCodes };
  }

  test("a code reported many times makes one check-in", async () => {
    const { adapters, scanCodes, listPostedBodies } = await openScanner();
    await scanCodes(payload, payload, payload);
    await screen.findByText("QR code scanned");
    expect(listPostedBodies("/check-in")).toMatchObject([{ method: "qr", qr_payload: payload }]);
    expect(adapters.haptics.playedEffects).toEqual(["confirmation"]);
  });

  test.each(["care:visit-checkin:other-token", "secret-token", "https://example.com"])(
    "%s is refused and scanning continues",
    async (otherPayload) => {
      const { scanCodes } = await openScanner();
      await scanCodes(otherPayload);
      expect(screen.getByText("This code is not for this visit")).toBeOnTheScreen();
      await scanCodes(payload);
      expect(await screen.findByText("Checked in 09:00")).toBeOnTheScreen();
    },
  );

  test("leaving the screen releases the camera", async () => {
    const { camera, pressButton } = await openScanner();
    expect(camera.isScanning()).toBe(true);
    await pressButton("Back");
    expect(camera.isScanning()).toBe(false);
  });

  test("the scanner starts once the permission is granted in Settings", async () => {
    const { adapters, camera } = await openScanner(false);
    expect(screen.getByText("Homeround needs the camera")).toBeOnTheScreen();
    camera.setPermission(true);
    await act(async () => adapters.appState.setActive(true));
    expect(camera.isScanning()).toBe(true);
  });

  test("a camera that fails to start can be tried again", async () => {
    const { camera, pressButton } = await openScanner();
    act(() => camera.failToStart());
    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
    await pressButton("Try again");
    expect(camera.isScanning()).toBe(true);
  });

  test("under either method, a home without coordinates goes straight to the scanner", async () => {
    const app = await renderVisit({ service_user: buildServiceUser({ lat: null, lng: null }) });
    await app.pressButton("Check in");
    expect(app.adapters.camera.isScanning()).toBe(true);
  });
});
