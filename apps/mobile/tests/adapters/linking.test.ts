import { Linking, Platform } from "react-native";

import { linking } from "@/adapters/device/linking";

const openUrl = jest.spyOn(Linking, "openURL");
const directionsPrefix = Platform.OS === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q=";

beforeEach(() => openUrl.mockResolvedValue(true));

test("directions use the coordinates", async () => {
  await linking.openDirections({ address: "14 Orchard Close", lat: 53.905, lng: -1.693 });
  expect(openUrl).toHaveBeenLastCalledWith(`${directionsPrefix}53.905%2C-1.693`);
});

test("without coordinates, directions use the escaped address", async () => {
  await linking.openDirections({ address: "Rose & Crown #2", lat: null, lng: null });
  expect(openUrl).toHaveBeenLastCalledWith(`${directionsPrefix}Rose%20%26%20Crown%20%232`);
});

test.each([
  ["(01632) 960-100", "tel:01632960100"],
  ["+44 (0)1632 960100", "tel:+441632960100"],
])("%s is dialled as %s", async (phoneNumber, expectedUrl) => {
  await linking.openDialler(phoneNumber);
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("a device without a suitable app resolves to false", async () => {
  openUrl.mockRejectedValue(new Error("No Activity found to handle Intent"));
  expect(await linking.openDialler("01632 960100")).toBe(false);
});
