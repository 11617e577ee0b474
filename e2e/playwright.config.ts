import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { defineConfig } from "@playwright/test";

const EXPORTED_PREVIEW_PORT = 8092;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const paths = CHROMIUM_NAMES.flatMap((name) => directories.map((path) => join(path, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? paths.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

// PREVIEW_URL names a running preview, such as that of `npm run dev`, in place of the export.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testMatch: "**/*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // Screens must show the organisation's time zone, whatever the device's.
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "tests", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "screenshots", timeout: 600_000 },
    { name: "benchmarks", testDir: "benchmarks", testMatch: "*.benchmark.ts", timeout: 900_000 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `sirv ../apps/mobile/dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORTED_PREVIEW_PORT}`,
        port: EXPORTED_PREVIEW_PORT,
      },
});
