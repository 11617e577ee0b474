// Prepares the development database, then runs every development process until Ctrl-C.

import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import concurrently from "concurrently";
import getPort, { portNumbers } from "get-port";

const PYTHON = ".venv/bin/python";

/** Returns the test logins, as text to print. */
function prepareDatabase() {
  if (!existsSync(`server/${PYTHON}`)) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  const { status, stdout } = spawnSync(PYTHON, ["-m", "dev.prepare_database"], {
    cwd: "server",
    stdio: ["ignore", "pipe", "inherit"],
    encoding: "utf8",
  });
  if (status !== 0) process.exit(1);
  return stdout;
}

function findFreePort(preferredPort) {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 50) });
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? "localhost";
}

const logins = prepareDatabase();
const lanAddress = getLanAddress();
const apiPort = await findFreePort(8000);
const metroPort = await findFreePort(8081);
const previewPort = await findFreePort(8082);
const consolePort = await findFreePort(5173);
const apiUrl = `http://127.0.0.1:${apiPort}`;
const expoEnvironment = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" };

console.log(`
Homeround is starting. The first load of the app takes about a minute.

  App preview      http://localhost:${previewPort}
  Office console   http://localhost:${consolePort}/console/
  App on a phone   exp://${lanAddress}:${metroPort}
  API              ${apiUrl}

${logins}`);

const commands = [
  {
    name: "api",
    cwd: "server",
    // All interfaces, so that a phone on the same network can connect.
    command:
      `${PYTHON} -m uvicorn dev.api:create_development_app --factory --host 0.0.0.0` +
      ` --port ${apiPort} --reload --reload-dir homeround --log-level warning`,
    env: { HOMEROUND_PUBLIC_URL: apiUrl },
  },
  { name: "jobs", cwd: "server", command: `${PYTHON} -m dev.jobs` },
  {
    name: "metro",
    command: `npm start --silent --workspace @homeround/mobile -- --port ${metroPort}`,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}` },
  },
  {
    name: "preview",
    command: `npm start --silent --workspace @homeround/mobile-preview -- --port ${previewPort}`,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
  },
  {
    name: "console",
    command: `npm start --silent --workspace @homeround/console -- --port ${consolePort}`,
    env: { HOMEROUND_API_URL: apiUrl },
  },
];

try {
  await concurrently(commands, { killOthersOn: ["failure", "success"], prefixColors: "auto" })
    .result;
} catch {
  process.exitCode = 1;
}
