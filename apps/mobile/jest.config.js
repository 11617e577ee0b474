const expoPreset = require("jest-expo/jest-preset");

// Pure TypeScript behaves the same on both platforms, so only these directories run twice.
const PLATFORM_TEST_DIRECTORIES = "{adapters,components,screens}";

function createProject(platform, testPattern) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [`<rootDir>/tests/${testPattern}`],
    moduleNameMapper: { ...expoPreset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  };
}

module.exports = {
  // The first test of a file also transforms every route when Jest's cache is cold.
  testTimeout: 180_000,
  projects: [
    createProject("android", "**/*.test.{ts,tsx}"),
    createProject("ios", `${PLATFORM_TEST_DIRECTORIES}/**/*.test.{ts,tsx}`),
  ],
};
