export interface Destination {
  address: string;
  lat: number | null;
  lng: number | null;
}

/** Each method resolves to false when the device has no app that can handle the request. */
export interface LinkingAdapter {
  openDirections(destination: Destination): Promise<boolean>;
  openDialler(phoneNumber: string): Promise<boolean>;
  openSettings(): Promise<boolean>;
}
