/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  darkMode: "class",
  presets: [require("nativewind/preset"), require("@homeround/theme/preset")],
};
