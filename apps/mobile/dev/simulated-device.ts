import type { Http } from "@/adapters/data-adapters";
import { applyActionsToVisit } from "@/lib/apply-actions";
import { isMissingAtRevision } from "@/lib/queued-action";
import type { Visit } from "@/lib/records";
import { findVisitSnapshot } from "@/services/cache/cached-visits";
import { getRuntime, type Runtime } from "@/services/runtime";
import type { WorkerScope } from "@/services/worker-scope";

import { createFakeClock, type FakeClock } from "./fakes/clock";
import { createFakeDataAdapters, type FakeDataAdapters } from "./fakes/data-adapters";
import { createMemoryStorage } from "./fakes/storage";

/** Stands between the app and the API. `forwardRequest` delivers the request. */
export type NetworkInterceptor = (
  request: Request,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

interface AppProcess {
  adapters: FakeDataAdapters;
  runtime: Runtime;
  kill(): void;
}

export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** The app's real data layer, without screens, on a device whose storage outlives the process. */
export class SimulatedDevice {
  readonly storage = createMemoryStorage();
  readonly clock: FakeClock;
  interceptor: NetworkInterceptor | null = null;
  private readonly http: Http;
  private process: AppProcess;

  constructor(http: Http, startEpochMs: number) {
    this.http = http;
    this.clock = createFakeClock(startEpochMs);
    this.process = this.launchProcess();
  }

  get adapters(): FakeDataAdapters {
    return this.process.adapters;
  }

  get runtime(): Runtime {
    return this.process.runtime;
  }

  get scope(): WorkerScope {
    const scope = this.runtime.session.getScope();
    if (!scope) throw new Error("No worker is signed in on the simulated device");
    return scope;
  }

  /** Kills the process wherever it is, launches another and waits for its session. */
  async restartApp(): Promise<void> {
    this.process.kill();
    this.process = this.launchProcess();
    await this.runtime.session.restore();
  }

  killApp(): void {
    this.process.kill();
  }

  /** The cached visit as a screen shows it. */
  getDisplayedVisit(visitId: string): Visit {
    const { initialWorker, queryClient, queue } = this.scope;
    const snapshot = findVisitSnapshot(queryClient, visitId);
    const visit = snapshot?.data.find(({ id }) => id === visitId);
    if (!snapshot || !visit) throw new Error(`Visit ${visitId} is not cached`);
    const { actions } = queue.store.getState();
    const missingActions = actions.filter((action) =>
      isMissingAtRevision(action, snapshot.revision),
    );
    return applyActionsToVisit(visit, missingActions, initialWorker);
  }

  private launchProcess(): AppProcess {
    let isKilled = false;
    const adapters = createFakeDataAdapters({
      baseUrl: this.http.baseUrl,
      storage: this.storage,
      clock: {
        now: this.clock.now,
        schedule: (callback, delayMs) => this.clock.schedule(() => isKilled || callback(), delayMs),
      },
      fetch: (request, init) => {
        const forwardRequest = () => this.http.fetch(request, init);
        return this.interceptor?.(request, forwardRequest) ?? forwardRequest();
      },
    });
    const runtime = getRuntime(adapters);
    const stopRuntime = runtime.start();

    // JavaScript cannot stop the old process's promises, so they are cut off from all I/O.
    function kill(): void {
      isKilled = true;
      stopRuntime();
      adapters.http.fetch = createPendingPromise;
      for (const store of [adapters.keyValueStore, adapters.secureStore]) {
        store.setItem = store.removeItem = createPendingPromise;
      }
    }

    return { adapters, runtime, kill };
  }
}
