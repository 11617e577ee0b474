import { fireEvent, render, screen } from "@testing-library/react-native";

import { camera } from "@/adapters/device/camera";
import { datePicker } from "@/adapters/device/date-picker";
import { createMapAdapter } from "@/adapters/device/map";

jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Circle: "Circle",
  Marker: "Marker",
  PROVIDER_GOOGLE: "google",
}));

test("the scanner reports the text of a QR code", () => {
  const onScan = jest.fn();
  render(<camera.QrScanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "care:visit-checkin:token" });
  expect(onScan).toHaveBeenCalledWith("care:visit-checkin:token");
});

test("the date picker reports the device's calendar date, not the UTC one", () => {
  const onSelect = jest.fn();
  render(<datePicker.DatePicker date="2027-07-01" onSelect={onSelect} onDismiss={jest.fn()} />);
  fireEvent(screen.root, "valueChange", {}, new Date(2027, 6, 9, 0, 0));
  expect(onSelect).toHaveBeenCalledWith("2027-07-09");
});

test("the map is Google's, centred on the coordinates", () => {
  const MapPreview = createMapAdapter({ hasGoogleMapsApiKey: true }).MapPreview!;
  render(<MapPreview lat={53.905} lng={-1.693} radiusM={150} color="#005fcc" />);
  expect(screen.root.props).toMatchObject({
    provider: "google",
    region: { latitude: 53.905, longitude: -1.693 },
  });
});

test("no map can be created without an API key", () => {
  expect(createMapAdapter({ hasGoogleMapsApiKey: false }).MapPreview).toBeNull();
});
