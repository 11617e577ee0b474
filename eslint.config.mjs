import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/tests/**"];

const DEV_IMPORT_PATTERN = {
  regex: "(^|/)(dev|tests)/|^@homeround/mobile-preview",
  message: "Only dev/ and tests may import from dev/ or tests/.",
};

/** Metro removes no unused export, so each of these adds hundreds of kilobytes to the app. */
const OVERSIZED_IMPORT_PATTERN = {
  regex: "^(zod|zod/(mini|v4.*)|@hookform/resolvers/zod|date-fns|@expo/vector-icons)$",
  message: "Use zod/v3 with standardSchemaResolver, and subpaths of date-fns and the icon package.",
};

/** Each directory of the app's source, with the directories that it must not import. */
const FORBIDDEN_MOBILE_IMPORTS = {
  lib: ["app", "components", "hooks", "contexts", "services", "stores", "adapters"],
  adapters: ["app", "components", "hooks", "contexts", "services", "stores"],
  stores: ["app", "components", "hooks", "contexts", "services"],
  services: ["app", "components", "hooks", "contexts"],
  contexts: ["app", "components", "hooks"],
  hooks: ["app", "components"],
  components: ["app"],
  "components/ui": ["app", "services", "stores", "components/(?!ui(/|$))[^/]+"],
};

function createLayerConfig([directory, forbiddenDirectories]) {
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join("|")})(/|$)`,
    message: `Imports run one way: src/${directory} must not import a layer above it.`,
  };
  const patterns = [DEV_IMPORT_PATTERN, OVERSIZED_IMPORT_PATTERN, layerPattern];
  return {
    files: [`apps/mobile/src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "**/test-results/",
    "**/playwright-report/",
    "apps/mobile/{android,ios}/",
  ]),
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "max-lines": ["error", 350],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["packages/api-client/src/schema*.ts"], rules: { "max-lines": "off" } },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["apps/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|jpg|ttf)$"] }] },
  },
  {
    files: ["apps/**/*.{ts,tsx}", "packages/**/*.ts"],
    ignores: ["apps/mobile/dev/**", ...TEST_FILES],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  Object.entries(FORBIDDEN_MOBILE_IMPORTS).map(createLayerConfig),
);
