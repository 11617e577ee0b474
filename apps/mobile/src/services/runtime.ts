import type { DataAdapters, Unsubscribe } from "@/adapters/data-adapters";

import { createDeviceServices, type DeviceServices } from "./device-services";
import { queryKeys } from "./query-keys";
import { createSessionManager, type SessionManager } from "./session/session-manager";

export const SYNC_INTERVAL_MS = 60_000;

/** The app's data layer. It uses no React, so a background task or a Node process can run it. */
export interface Runtime extends DeviceServices {
  session: SessionManager;
  /** Restores the session if needed, sends every queue and refetches the visits. Never rejects. */
  synchronise(): Promise<void>;
  /** Synchronises now, and then on sign-in, foreground, reconnection and a timer. */
  start(): Unsubscribe;
}

function createRuntime(adapters: DataAdapters): Runtime {
  const device = createDeviceServices(adapters);
  const session = createSessionManager(device);

  async function synchroniseWorker(): Promise<void> {
    const scope = session.getScope();
    if (!scope || scope.session.expireIfInactive()) return;
    await Promise.all([scope.session.refreshTokensIfDue(), scope.synchronise()]);
  }

  async function synchronise(): Promise<void> {
    await session.restore();
    for (const queryKey of [queryKeys.allVisits, queryKeys.me]) {
      await session.getScope()?.queryClient.invalidateQueries({ queryKey, refetchType: "none" });
    }
    await synchroniseWorker();
    await session.submitRetainedQueues();
  }

  function handleConnectivity(isConnected: boolean): void {
    const previous = device.networkStore.getState();
    const hasChanged = isConnected !== previous.isConnected;
    if (hasChanged) device.networkStore.setState({ isConnected, isOffline: !isConnected });
    // A move from a dead Wi-Fi network to mobile data leaves the flag unchanged.
    if (isConnected && (hasChanged || previous.isOffline)) void synchronise();
  }

  function startTimer(): Unsubscribe {
    let cancelTimer = adapters.clock.schedule(handleTimeout, SYNC_INTERVAL_MS);
    function handleTimeout(): void {
      cancelTimer = adapters.clock.schedule(handleTimeout, SYNC_INTERVAL_MS);
      // With no scope, this retries a failed restore and the requests of ended sessions.
      void (session.getScope() ? synchroniseWorker() : synchronise());
    }
    return () => cancelTimer();
  }

  function start(): Unsubscribe {
    const subscriptions = [
      adapters.connectivity.subscribe(handleConnectivity),
      adapters.appState.subscribe((isActive) => {
        if (isActive) void synchronise();
      }),
      session.store.subscribe(({ status }, previous) => {
        if (status === "signed_in" && previous.status === "signed_out") void synchroniseWorker();
      }),
      startTimer(),
    ];
    void synchronise();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      session.getScope()?.processor.clearRetryTimer();
    };
  }

  return { ...device, session, synchronise, start };
}

const runtimes = new WeakMap<DataAdapters, Runtime>();

/** Returns the one runtime of `adapters`, so that the app and a background task share a queue. */
export function getRuntime(adapters: DataAdapters): Runtime {
  const runtime = runtimes.get(adapters) ?? createRuntime(adapters);
  runtimes.set(adapters, runtime);
  return runtime;
}
