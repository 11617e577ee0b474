import Constants from "expo-constants";

export interface Configuration {
  apiUrl: string;
  hasGoogleMapsApiKey: boolean;
}

/** Reads the values that app.config.ts took from the environment at build time. */
export function readConfiguration(): Configuration {
  const extra: Partial<Configuration> = Constants.expoConfig?.extra ?? {};
  if (!extra.apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL must be set when the app is started or built");
  }
  return {
    apiUrl: extra.apiUrl.replace(/\/$/, ""),
    hasGoogleMapsApiKey: extra.hasGoogleMapsApiKey === true,
  };
}
