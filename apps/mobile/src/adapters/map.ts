import type { ComponentType } from "react";

export interface MapPreviewProps {
  lat: number;
  lng: number;
  radiusM: number;
  /** Hex color of the marker and the circle. */
  color: string;
}

export interface MapAdapter {
  /** A static map that fills its parent. Null when the build has no Google Maps key. */
  MapPreview: ComponentType<MapPreviewProps> | null;
}
