// Fails if a phone export holds a module from a dev/ directory, or exceeds the size budget.

import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const EXPORT_DIRECTORY = "apps/mobile/dist";
const MAX_EXPORT_SIZE_BYTES = 7_350_000;

function readJson(path) {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), "utf8"));
}

function isDevelopmentModule(source) {
  return /(^|\/)dev\//.test(source) && !source.includes("node_modules/");
}

const { fileMetadata } = readJson("metadata.json");
for (const platform of ["android", "ios"]) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const paths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const size = paths.reduce((sum, path) => sum + statSync(join(EXPORT_DIRECTORY, path)).size, 0);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);

  const developmentModules = sources.filter(isDevelopmentModule);
  if (developmentModules.length > 0) {
    console.error(`The ${platform} export holds ${developmentModules.join(", ")}`);
    process.exitCode = 1;
  }
  if (size > MAX_EXPORT_SIZE_BYTES) {
    console.error(`The ${platform} export exceeds ${MAX_EXPORT_SIZE_BYTES} bytes`);
    process.exitCode = 1;
  }
}
