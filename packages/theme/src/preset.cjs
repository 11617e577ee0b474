const palettes = require("./palettes.json");

/** Converts "#005fcc" to "0 95 204", the form that Tailwind's opacity modifiers require. */
function convertHexToChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hexColor]) => [
      `--color-${token}`,
      convertHexToChannels(hexColor),
    ]),
  );
}

/** Switches the variables with the system color scheme, so no class needs a `dark:` variant. */
function addColorVariables({ addBase }) {
  addBase({
    ":root": createColorVariables(palettes.light),
    "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(palettes.dark) },
  });
}

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {Partial<import("tailwindcss").Config>} */
module.exports = {
  theme: {
    extend: {
      colors,
      borderRadius: { control: "12px", card: "16px", sheet: "24px" },
      spacing: { gutter: "20px", touch: "48px", control: "56px" },
      fontFamily: {
        sans: ["Inter", "system-ui", "sans-serif"],
        // React Native selects a bundled font file by family name, not by weight.
        "inter-regular": ["Inter-Regular"],
        "inter-semibold": ["Inter-SemiBold"],
        "inter-bold": ["Inter-Bold"],
      },
      fontSize: {
        display: ["40px", "48px"],
        title: ["24px", "30px"],
        heading: ["20px", "26px"],
        body: ["16px", "22px"],
        detail: ["15px", "21px"],
        label: ["14px", "20px"],
        caption: ["13px", "18px"],
        micro: ["12px", "16px"],
      },
    },
  },
  plugins: [addColorVariables],
};
