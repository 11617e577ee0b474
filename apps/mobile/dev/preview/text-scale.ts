import preset from "@homeround/theme/preset";

const FONT_SIZES = preset.theme?.extend?.fontSize as Record<string, [string, string]>;

/** A browser ignores `maxFontSizeMultiplier`, so these selectors repeat the app's limits. */
const MAX_SCALE_BY_SELECTOR = {
  '[role="heading"]': 1.5,
  '.rounded-full[aria-hidden="true"]': 1,
};

const styleElement = document.head.appendChild(document.createElement("style"));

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
}
