import { fileURLToPath } from "node:url";

import react from "@vitejs/plugin-react";
import { defineConfig } from "vitest/config";

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  build: {
    outDir: "../../server/homeround/console/dist",
    emptyOutDir: true,
    // The Content-Security-Policy allows no data: URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: ["index.html", "src/fonts.css"],
      output: {
        // The set-password page is not built, so the stylesheet that it links has no content hash.
        assetFileNames: ({ names }) =>
          names.includes("fonts.css") ? "fonts.css" : "assets/[name]-[hash][extname]",
        codeSplitting: {
          groups: [{ name: "react", test: /node_modules\/react(-dom|-router)?\// }],
        },
      },
    },
  },
  server: {
    proxy: {
      "^/(?!console(/|$)).+": {
        target: process.env.HOMEROUND_API_URL ?? "http://127.0.0.1:8000",
        ws: true,
      },
    },
  },
  test: {
    environment: "jsdom",
    setupFiles: "tests/support/setup.ts",
    unstubGlobals: true,
    testTimeout: 60_000,
  },
});
