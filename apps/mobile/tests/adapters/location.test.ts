import * as Location from "expo-location";

import { location } from "@/adapters/device/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const checkServices = Location.hasServicesEnabledAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getPosition = Location.getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  checkServices.mockResolvedValue(true);
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockResolvedValue({ coords: { latitude: 53.9, longitude: -1.7, accuracy: 12 } });
});

test("a position has its coordinates and accuracy", async () => {
  expect(await location.readPosition()).toEqual({
    status: "found",
    position: { lat: 53.9, lng: -1.7, accuracyM: 12 },
  });
});

test.each([
  [{ granted: false, canAskAgain: true }, "permission_denied"],
  [{ granted: false, canAskAgain: false }, "permission_denied"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate_only"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate_only"],
])("the permission %j gives %s", async (permission, status) => {
  requestPermission.mockResolvedValue(permission);
  expect(await location.readPosition()).toEqual({ status });
});

test("disabled services are not reported as a denied permission", async () => {
  checkServices.mockResolvedValue(false);
  requestPermission.mockResolvedValue({ granted: false });
  expect(await location.readPosition()).toEqual({ status: "services_off" });
});

test("a read times out after 15 seconds", async () => {
  getPosition.mockReturnValue(new Promise(() => {}));
  const onReading = jest.fn();
  void location.readPosition().then(onReading);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onReading).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onReading).toHaveBeenCalledWith({ status: "timeout" });
});

test.each([null, -1])("a position with accuracy %s is unavailable", async (accuracy) => {
  getPosition.mockResolvedValue({ coords: { latitude: 53.9, longitude: -1.7, accuracy } });
  expect(await location.readPosition()).toEqual({ status: "unavailable" });
});

test("a native error is unavailable", async () => {
  getPosition.mockRejectedValue(new Error("Current location is unavailable"));
  expect(await location.readPosition()).toEqual({ status: "unavailable" });
});
