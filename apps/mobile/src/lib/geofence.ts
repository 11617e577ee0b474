const EARTH_RADIUS_M = 6_371_000;

export const METRES_PER_DEGREE_OF_LATITUDE = (EARTH_RADIUS_M * Math.PI) / 180;
export const MAX_ACCURACY_M = 100;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
}

export interface GeofenceMeasurement {
  distanceM: number;
  accuracyM: number;
  geofenceM: number;
}

export type GeofenceResult = "accepted" | "poor_accuracy" | "outside_geofence";

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance, rounded to the metre. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function classifyPosition({
  distanceM,
  accuracyM,
  geofenceM,
}: GeofenceMeasurement): GeofenceResult {
  if (accuracyM > MAX_ACCURACY_M) return "poor_accuracy";
  return distanceM <= geofenceM ? "accepted" : "outside_geofence";
}

/** Returns null for an address that the office has not placed on the map. */
export function getCoordinates(location: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return location.lat === null || location.lng === null
    ? null
    : { lat: location.lat, lng: location.lng };
}
