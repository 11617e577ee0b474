import { Linking, Platform } from "react-native";

import type { Destination, LinkingAdapter } from "../linking";

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

function buildDirectionsUrl({ address, lat, lng }: Destination): string {
  const query = encodeURIComponent(lat === null || lng === null ? address : `${lat},${lng}`);
  return Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

function buildTelephoneUrl(phoneNumber: string): string {
  // In "+44 (0)113 ...", the bracketed zero is not dialled.
  return `tel:${phoneNumber.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}

export const linking: LinkingAdapter = {
  openDirections: (destination) => isFulfilled(Linking.openURL(buildDirectionsUrl(destination))),
  openDialler: (phoneNumber) => isFulfilled(Linking.openURL(buildTelephoneUrl(phoneNumber))),
  openSettings: () => isFulfilled(Linking.openSettings()),
};
