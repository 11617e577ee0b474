import { resolve as resolvePath } from "node:path";

import type { Page } from "@playwright/test";

import { expectNoSeriousViolations } from "./accessibility";

const OUTPUT_DIRECTORY = resolvePath(__dirname, "../../screenshots");

interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: "light" | "dark";
  fontScale?: number;
}

const PHONE_VARIANTS: Variant[] = [
  { name: "light", width: 390, height: 844, colorScheme: "light" },
  { name: "dark", width: 390, height: 844, colorScheme: "dark" },
  { name: "narrow", width: 320, height: 640, colorScheme: "light" },
  { name: "large-text", width: 390, height: 844, colorScheme: "light", fontScale: 2 },
];

const CONSOLE_VARIANTS: Variant[] = [
  { name: "light", width: 1440, height: 900, colorScheme: "light" },
  { name: "dark", width: 1440, height: 900, colorScheme: "dark" },
  { name: "tablet", width: 820, height: 1180, colorScheme: "light" },
];

async function applyVariant(page: Page, { width, height, colorScheme, fontScale = 1 }: Variant) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((scale) => Reflect.get(window, "preview")?.setTextScale(scale), fontScale);
  // Layout callbacks, and the renders that they cause, finish before the browser is idle.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

async function captureVariants(page: Page, pathPrefix: string, variants: Variant[]) {
  for (const variant of variants) {
    await applyVariant(page, variant);
    const path = `${OUTPUT_DIRECTORY}/${pathPrefix}.${variant.name}.png`;
    await page.screenshot({ path, animations: "disabled", caret: "initial" });
    if (variant.name === variant.colorScheme) await expectNoSeriousViolations(page);
  }
  await applyVariant(page, variants[0]!);
}

/** Saves the current state in every variant, and checks the light and dark ones with axe. */
export function capturePhoneScreen(page: Page, name: string) {
  return captureVariants(page, `phone/${name}`, PHONE_VARIANTS);
}

export function captureConsolePage(page: Page, name: string) {
  return captureVariants(page, `console/${name}`, CONSOLE_VARIANTS);
}
