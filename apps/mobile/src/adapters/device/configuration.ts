import Constants from "expo-constants";

interface Configuration {
  apiUrl: string;
  hasGoogleMapsApiKey: boolean;
}

export function readConfiguration(): Configuration {
  // Metro supplies this variable. `Constants` is fixed when the native app is built, so it cannot
  // hold the address of the development server that is running now.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when Metro starts");
  return {
    apiUrl: apiUrl.replace(/\/$/, ""),
    hasGoogleMapsApiKey: Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true,
  };
}
