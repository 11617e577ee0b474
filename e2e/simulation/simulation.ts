import { isTransientError } from "@homeround/api-client";

import { buildFullVisitInputs } from "../../apps/mobile/dev/action-inputs";
import type { SimulatedDevice } from "../../apps/mobile/dev/simulated-device";
import type { Visit } from "../../apps/mobile/src/lib/records";
import { findVisitSnapshot } from "../../apps/mobile/src/services/cache/cached-visits";
import type { TestWorker } from "../support/admin-api";
import type { TestServer } from "../support/test-server";
import type { SavedAction } from "./discrepancies";
import { createFaultInterceptor } from "./network-faults";
import { createRandomGenerator } from "./random";
import type { PlannedVisit } from "./schedule";

const ACTION_INTERVAL_MS = 2 * 60_000;
/** The probabilities of events after each tap. */
const PROBABILITIES = {
  signalLoss: 0.04,
  signalReturn: 0.08,
  appRestart: 0.05,
  serverRestart: 0.003,
  uploadFinished: 0.7,
};

interface SimulationOptions {
  seed: string;
  server: TestServer;
  device: SimulatedDevice;
  setTime: (time: Date) => Promise<void>;
}

function countDisplayedEntries(visit: Visit): number {
  return [
    visit.check_in_at,
    ...visit.doses.map((dose) => dose.administration),
    ...visit.tasks.map((task) => task.status === "done"),
    ...visit.notes,
    visit.check_out_at,
  ].filter(Boolean).length;
}

/** Plays the workers' part on one device, and injects faults while they work. */
export class Simulation {
  readonly actionsByVisitId = new Map<string, SavedAction[]>();
  readonly faultCounts: Record<string, number> = {};
  actionCount = 0;
  /** How often the open visit showed fewer or more entries than had been saved. */
  displayErrorCount = 0;
  private readonly drawRandom: () => number;

  constructor(private readonly options: SimulationOptions) {
    const { device, seed, server } = options;
    this.drawRandom = createRandomGenerator(`${seed}:device`);
    device.interceptor = createFaultInterceptor(
      server,
      createRandomGenerator(`${seed}:network`),
      (name) => this.countFault(name),
    );
  }

  async performVisit({ id, startMs, worker }: PlannedVisit) {
    const { device, setTime } = this.options;
    const actions: SavedAction[] = [];
    this.actionsByVisitId.set(id, actions);
    await setTime(new Date(startMs));
    await this.synchroniseUntil(worker, () => !!findVisitSnapshot(device.scope.queryClient, id));

    for (const input of buildFullVisitInputs(device.getDisplayedVisit(id))) {
      await setTime(new Date(startMs + (actions.length + 1) * ACTION_INTERVAL_MS));
      await this.synchroniseUntil(worker, () => !!findVisitSnapshot(device.scope.queryClient, id));
      const visit = device.getDisplayedVisit(id);
      if (countDisplayedEntries(visit) !== actions.length) this.displayErrorCount += 1;

      const action = await device.scope.enqueueAction(visit, input);
      if (!action) throw new Error(`The ${input.type} of visit ${id} was not saved`);
      actions.push({ ...action, workerId: worker.id });
      this.actionCount += 1;
      await this.injectDeviceFaults();
    }
  }

  drainQueue(worker: TestWorker) {
    const { device } = this.options;
    return this.synchroniseUntil(worker, () => device.scope.queue.listPending().length === 0);
  }

  private countFault(name: string) {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  }

  private drawEvent(name: keyof typeof PROBABILITIES): boolean {
    return this.drawRandom() < PROBABILITIES[name];
  }

  private async injectDeviceFaults() {
    const { device, server } = this.options;
    const { connectivity } = device.adapters;
    const isOffline = connectivity.isAirplaneMode();
    if (this.drawEvent(isOffline ? "signalReturn" : "signalLoss")) {
      connectivity.setAirplaneMode(!isOffline);
      if (!isOffline) this.countFault("signalLoss");
    }
    if (this.drawEvent("appRestart")) {
      // Half of the restarts come before the request leaves, and half while it is in flight.
      if (this.drawRandom() < 0.5) await new Promise(setImmediate);
      this.countFault("appRestart");
      await device.restartApp();
    }
    // The fixed restart gives a short run one too.
    if (this.drawEvent("serverRestart") || this.actionCount === 25) {
      this.countFault("serverRestart");
      await server.killApi();
      await server.startApi();
    }
    // An upload that is not awaited times out when the clock next moves.
    if (this.drawEvent("uploadFinished")) await device.runtime.session.getScope()?.processor.run();
  }

  /** Signs `worker` in if needed, and goes online only if that or `isSatisfied` requires it. */
  private async synchroniseUntil(worker: TestWorker, isSatisfied: () => boolean) {
    const { adapters, runtime } = this.options.device;
    const { session } = runtime;
    for (;;) {
      session.getScope()?.session.recordActivity();
      await session.restore();
      const isSignedIn = session.getScope()?.workerId === worker.id;
      if (isSignedIn && isSatisfied()) return;

      if (!isSignedIn) await session.signOut();
      adapters.connectivity.setAirplaneMode(false);
      await (isSignedIn ? runtime.synchronise() : this.attemptSignIn(worker));
    }
  }

  private async attemptSignIn({ email, password }: TestWorker) {
    const { session } = this.options.device.runtime;
    const { retainedActionCount } = session.store.getState();
    try {
      await session.signIn(email, password);
      if (retainedActionCount > 0) this.countFault("signInWithUnsentActions");
    } catch (error) {
      if (!isTransientError(error)) throw error;
    }
  }
}
