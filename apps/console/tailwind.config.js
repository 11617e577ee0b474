import preset from "@homeround/theme/preset";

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
  plugins: [({ addVariant }) => addVariant("coarse", "@media (any-pointer: coarse)")],
};
