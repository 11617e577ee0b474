import palettes from "@homeround/theme/palettes.json";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const applicationId = process.env.HOMEROUND_APPLICATION_ID ?? "uk.homeround.app";
const buildNumber = process.env.HOMEROUND_BUILD_NUMBER ?? "1";
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// Gradle and Xcode bundle a release with `expo export:embed`.
const isReleaseBuild =
  process.argv.includes("export:embed") && process.env.NODE_ENV === "production";
if (isReleaseBuild && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
  throw new Error("EXPO_PUBLIC_API_URL must be an https:// URL in a release build");
}

/** Permissions that the project template or a library declares and that the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Homeround",
  slug: "homeround",
  scheme: "homeround",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: applicationId, buildNumber },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    // Without it, Android may deliver a visit reminder late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: palettes.light.primary,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: palettes.light.background,
        dark: { image: "./assets/splash-icon.png", backgroundColor: palettes.dark.background },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Homeround uses the camera to scan check-in codes and to photograph medicine packs.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Homeround reads your location when you check in or out, to confirm you are at the visit.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: palettes.light.primary },
    ],
    "expo-background-task",
    "@react-native-community/datetimepicker",
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
