import preset from "@homeround/theme/preset";

/**
 * Replaces utilities whose `~` selectors make the browser restyle all later siblings of any removed
 * element, which on the day board is every row at each scroll step.
 *
 * @type {import("tailwindcss/types/config").PluginCreator}
 */
function addSeparatorUtilities({ addUtilities, matchUtilities, theme }) {
  const selector = "& > :not(:first-child)";
  matchUtilities(
    { "space-y": (value) => ({ [selector]: { marginTop: value } }) },
    { values: theme("spacing") },
  );
  addUtilities({
    ".divide-y": { [selector]: { borderTopWidth: "1px" } },
    ".divide-border": { [selector]: { "@apply border-border": {} } },
  });
}

/** @type {import("tailwindcss").Config} */
export default {
  presets: [preset],
  content: ["./index.html", "./src/**/*.{ts,tsx}"],
  theme: {
    extend: {
      boxShadow: {
        card: "0 1px 3px rgb(0 0 0 / 0.05)",
        overlay: "0 16px 48px rgb(0 0 0 / 0.22)",
      },
      keyframes: {
        "fade-in": { from: { opacity: "0" } },
        "slide-up": { from: { opacity: "0", transform: "translateY(8px)" } },
        "slide-left": { from: { opacity: "0", transform: "translateX(24px)" } },
      },
      animation: {
        "fade-in": "fade-in 150ms ease-out",
        "slide-up": "slide-up 150ms ease-out",
        "slide-left": "slide-left 180ms ease-out",
      },
    },
  },
  corePlugins: { space: false, divideWidth: false, divideColor: false },
  plugins: [
    addSeparatorUtilities,
    ({ addVariant }) => addVariant("coarse", "@media (any-pointer: coarse)"),
  ],
};
