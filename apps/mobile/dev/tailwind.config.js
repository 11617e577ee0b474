/** Tailwind's browser reset gives placeholders a grey that fails the contrast minimum. */
function setPlaceholderColor({ addBase }) {
  addBase({ "input::placeholder, textarea::placeholder": { color: "rgb(var(--color-muted))" } });
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  ...require("../tailwind.config"),
  content: { relative: true, files: ["../src/**/*.{ts,tsx}", "./{fakes,preview}/**/*.tsx"] },
  plugins: [setPlaceholderColor],
};
