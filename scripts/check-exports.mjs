// Fails if a phone export holds a module from a dev/ directory.

import { readFileSync } from "node:fs";
import { join } from "node:path";

const EXPORT_DIRECTORY = "apps/mobile/dist";

function readJson(path) {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), "utf8"));
}

function isDevelopmentModule(source) {
  return /(^|\/)dev\//.test(source) && !source.includes("node_modules/");
}

const { fileMetadata } = readJson("metadata.json");
for (const platform of ["android", "ios"]) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  const developmentModules = sources.filter(isDevelopmentModule);
  if (developmentModules.length > 0) {
    console.error(`The ${platform} export holds ${developmentModules.join(", ")}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} export holds ${sources.length} modules, none from dev/`);
  }
}
