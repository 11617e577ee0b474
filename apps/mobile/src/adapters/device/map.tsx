import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps";

import { METRES_PER_DEGREE_OF_LATITUDE } from "@/lib/geofence";

import type { MapAdapter, MapPreviewProps } from "../map";

/** The height of the visible region, as a multiple of the circle's radius. */
const REGION_TO_RADIUS_RATIO = 3;

function GoogleMapPreview({ lat, lng, radiusM, color }: MapPreviewProps) {
  const center = { latitude: lat, longitude: lng };
  const delta = (radiusM * REGION_TO_RADIUS_RATIO) / METRES_PER_DEGREE_OF_LATITUDE;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      region={{ ...center, latitudeDelta: delta, longitudeDelta: delta }}
      liteMode
      toolbarEnabled={false}
    >
      <Circle center={center} radius={radiusM} strokeColor={color} fillColor={`${color}26`} />
      <Marker coordinate={center} pinColor={color} />
    </MapView>
  );
}

/** The Google Maps SDK terminates the app when a map is created without an API key. */
export function createMapAdapter(options: { hasGoogleMapsApiKey: boolean }): MapAdapter {
  return { MapPreview: options.hasGoogleMapsApiKey ? GoogleMapPreview : null };
}
