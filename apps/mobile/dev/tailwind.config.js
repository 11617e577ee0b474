/** @type {import("tailwindcss").Config} */
module.exports = {
  ...require("../tailwind.config"),
  content: { relative: true, files: ["../src/**/*.{ts,tsx}", "./{fakes,preview}/**/*.tsx"] },
};
