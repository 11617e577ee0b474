import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { resolve as resolvePath } from "node:path";

const SERVER_DIRECTORY = resolvePath(__dirname, "../../server");

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

export type AnalyzerName = "real" | "verified" | "mismatch" | "unable" | "offline";

function spawnPythonModule(moduleArguments: string[], environment: Record<string, string> = {}) {
  return spawn(".venv/bin/python", ["-m", ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["pipe", "pipe", "inherit"],
  });
}

async function readFirstLine(stream: Readable): Promise<string> {
  for await (const line of createInterface(stream)) return line;
  throw new Error("The process exited before it printed a line; see its stderr");
}

async function waitForExit(child: ChildProcess) {
  if (child.exitCode === null && child.signalCode === null) await once(child, "exit");
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/** The real API in its own process, on its own database, with a clock that tests set. */
export class TestServer {
  readonly url: string;
  private apiProcess: ChildProcess | undefined;
  private clockOffsetMs = 0;

  private constructor(
    private readonly port: number,
    private readonly databaseProcess: ChildProcess,
    private readonly environment: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async create(): Promise<TestServer> {
    const databaseProcess = spawnPythonModule(["dev.temporary_environment"]);
    const environment = JSON.parse(await readFirstLine(databaseProcess.stdout));
    const server = new TestServer(await findFreePort(), databaseProcess, environment);
    await server.startApi();
    return server;
  }

  async startApi() {
    const apiProcess = spawnPythonModule(
      ["dev.e2e_server", `--port=${this.port}`, `--clock-offset-ms=${this.clockOffsetMs}`],
      { ...this.environment, HOMEROUND_PUBLIC_URL: this.url },
    );
    this.apiProcess = apiProcess;
    await readFirstLine(apiProcess.stdout);
  }

  async killApi() {
    if (!this.apiProcess) return;
    this.apiProcess.kill("SIGKILL");
    await waitForExit(this.apiProcess);
  }

  async dispose() {
    await this.killApi();
    this.databaseProcess.stdin?.end();
    await waitForExit(this.databaseProcess);
  }

  getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  /** The clock keeps running from `time`. */
  async setTime(time: Date | string) {
    this.clockOffsetMs = new Date(time).getTime() - Date.now();
    await this.sendControlRequest("PUT", "clock", { offset_ms: this.clockOffsetMs });
  }

  async runPeriodicJobs() {
    await this.sendControlRequest("POST", "periodic-jobs");
  }

  async setAnalyzer(name: AnalyzerName) {
    await this.sendControlRequest("PUT", "analyzer", { name });
  }

  async listMailMessages(): Promise<MailMessage[]> {
    return this.sendControlRequest("GET", "mail");
  }

  async createOrganisation(
    body: Record<"name" | "admin_name" | "admin_email" | "password", string>,
  ) {
    await this.sendControlRequest("POST", "organisations", body);
  }

  /** Runs the `homeround` command against this server's database, and returns its output. */
  runCommand(commandArguments: string[], input = ""): string {
    return execFileSync(".venv/bin/homeround", commandArguments, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.environment },
      encoding: "utf8",
      input,
    });
  }

  private async sendControlRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${this.url}/test-control/${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.json();
  }
}
