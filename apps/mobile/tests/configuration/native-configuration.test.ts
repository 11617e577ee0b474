import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

interface ManifestElement {
  $: Record<string, string>;
}

function runExpo(command: string, environment: Record<string, string>) {
  return execFileSync("npx", ["expo", ...command.split(" ")], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...environment },
    encoding: "utf8",
    stdio: "pipe",
  });
}

// Introspection runs the config plugins, as a native build does, without writing any file.
const config = JSON.parse(
  runExpo("config --type introspect --json", { GOOGLE_MAPS_API_KEY: "maps-key" }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test("the app's Android manifest requests only permissions that it uses", () => {
  const permissionNames = (manifest["uses-permission"] as ManifestElement[])
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
  expect(permissionNames.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("iOS asks only for the camera and for location while in use, each with a reason", () => {
  const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("check-in codes"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("check in or out"),
  });
});

test("Android backups are disabled", () => {
  expect(application.$["android:allowBackup"]).toBe("false");
});

test.each(["", "http://care.example.com"])("a release with the API address %j fails", (apiUrl) => {
  const command = "export:embed --platform android --dev false --bundle-output dist/index.bundle";
  // Expo derives NODE_ENV from --dev only if it is empty, and Jest sets it.
  expect(() => runExpo(command, { EXPO_PUBLIC_API_URL: apiUrl, NODE_ENV: "" })).toThrow(
    "EXPO_PUBLIC_API_URL must be an https:// URL",
  );
});

test("the Maps key reaches both platforms", () => {
  expect(ios.infoPlist.GMSApiKey).toBe("maps-key");
  expect(application["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
  });
  expect(config.extra.hasGoogleMapsApiKey).toBe(true);
});

test("every icon and splash image exists", () => {
  const imagePaths: string[] = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];
  expect(imagePaths).toContain("./assets/splash-icon.png");
  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});
