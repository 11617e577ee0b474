import preset from "@homeround/theme/preset";
import { Dimensions } from "react-native";

const FONT_SIZES = preset.theme?.extend?.fontSize as Record<string, [string, string]>;

/** A browser ignores `maxFontSizeMultiplier`, so these selectors repeat the app's limits. */
const MAX_SCALE_BY_SELECTOR = {
  // Large variants, and the subtitle of a screen or sheet.
  ".text-display, .text-title, .text-heading, :is(.text-title, .text-heading) + .text-caption": 1.5,
  // The MAR's month and pinned column, and its cells.
  "[aria-live], .border-r": 1.5,
  ".w-touch": 1.3,
  // The step indicator of a pack check.
  '[role="img"]': 1.4,
  // Avatars, and the MAR legend's badges.
  '.rounded-full[aria-hidden="true"] > *, .w-7': 1,
};

const styleElement = document.head.appendChild(document.createElement("style"));
let fontScale = 1;

// react-native-web always reports 1. This listener runs before those of `useWindowDimensions`.
Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));

/** Imitates the device's text size setting; 2 is 200%. */
export function setTextScale(scale: number): void {
  const limitRules = Object.entries(MAX_SCALE_BY_SELECTOR).map(
    ([selector, maxScale]) => `${selector} { --text-scale: ${Math.min(scale, maxScale)} }`,
  );
  const sizeRules = Object.entries(FONT_SIZES).map(
    ([name, [fontSize, lineHeight]]) => `#device-screen .text-${name} {
      font-size: calc(${fontSize} * var(--text-scale, ${scale}));
      line-height: calc(${lineHeight} * var(--text-scale, ${scale}));
    }`,
  );
  const inputRule = `#device-screen :is(input, textarea) { font-size: ${scale}rem }`;
  styleElement.textContent = [...limitRules, ...sizeRules, inputRule].join("\n");
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event("resize"));
}
