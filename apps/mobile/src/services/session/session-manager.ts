import { hasErrorCode, unwrapResponse } from "@homeround/api-client";

import { coalesceCalls } from "@/lib/coalesce-calls";
import type { Me } from "@/lib/records";
import { createSerialExecutor } from "@/lib/serial-executor";
import type { DeviceServices } from "@/services/device-services";
import { logFailure } from "@/services/log-failure";
import { eraseWorkerCache, openWorkerScope, type WorkerScope } from "@/services/worker-scope";
import {
  createSessionStore,
  type SessionEndReason,
  type SessionStore,
} from "@/stores/session.store";

import { type ActiveSession, createActiveSession } from "./active-session";
import type { Credentials } from "./credentials";
import { createRetainedPhotos } from "./retained-photos";
import { createRetainedQueues } from "./retained-queues";

export interface SessionManager {
  store: SessionStore;
  getScope(): WorkerScope | null;
  /** Opens the stored session unless one is open. Needs no network, and never rejects. */
  restore(): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /**
   * Deletes expired retained photos, reports ended sessions to the API, and submits disabled
   * workers' queues. Never rejects.
   */
  submitRetainedQueues(): Promise<void>;
}

export function createSessionManager(device: DeviceServices): SessionManager {
  const { credentialStorage, publicApi, serverClock } = device;
  const store = createSessionStore();
  const retainedQueues = createRetainedQueues(device);
  const retainedPhotos = createRetainedPhotos(device);
  // A session is closed completely before the next one opens.
  const runTransition = createSerialExecutor();
  let currentSession: ActiveSession | null = null;
  let scope: WorkerScope | null = null;

  async function publishRetainedCounts(): Promise<void> {
    store.setState({
      retainedActionCount: await retainedQueues.countActions(),
      retainedPhotoSetCount: await retainedPhotos.countUnsentPhotoSets(),
    });
  }

  const submitRetainedQueues = coalesceCalls(() =>
    runTransition(async () => {
      await retainedPhotos.removeExpiredPhotos().catch(logFailure("Removing expired photos"));
      await publishRetainedCounts();
    })
      .then(retainedQueues.submitQueues)
      .then(publishRetainedCounts)
      .catch(logFailure("Submitting retained queues")),
  );

  /** Erases the cache, and keeps the queue, the drafts and the photos. */
  async function closeSession(credentials: Credentials, reason: SessionEndReason): Promise<void> {
    const { workerId, refreshToken } = credentials;
    const closingScope = scope;
    const logError = logFailure("Closing the session");
    currentSession = null;
    scope = null;
    store.setState({ status: "signed_out", endReason: reason });
    // The token is retained first: after a kill, it tells the next launch to finish these steps.
    await Promise.all([retainedQueues.retainToken(workerId, refreshToken), closingScope?.close()]);
    await retainedPhotos.scheduleExpiry(workerId).catch(logError);
    await eraseWorkerCache(device, workerId).catch(logError);
    await credentialStorage.remove().catch(logError);
    await publishRetainedCounts().catch(logError);
    void submitRetainedQueues();
  }

  async function openSession(credentials: Credentials, worker?: Me): Promise<void> {
    const session = createActiveSession(device, credentials, (reason) => {
      void runTransition(async () => {
        if (currentSession === session) await closeSession(session.getCredentials(), reason);
      });
    });
    currentSession = session;
    if (session.expireIfInactive()) return;
    scope = await openWorkerScope(device, session, worker);
    store.setState({ status: "signed_in", endReason: null });
  }

  async function restoreSession(): Promise<void> {
    if (scope) return;
    await serverClock.restore();
    const credentials = await credentialStorage.read();
    if (!credentials) return;
    const hasEnded = await retainedQueues.hasToken(credentials.workerId, credentials.refreshToken);
    if (hasEnded) await closeSession(credentials, "signed_out");
    else await openSession(credentials);
  }

  /** Also closes a stored session that could not be opened. */
  async function closePreviousSession(): Promise<void> {
    currentSession?.end("signed_out");
    const credentials =
      currentSession?.getCredentials() ?? (await credentialStorage.read().catch(() => null));
    if (credentials) await closeSession(credentials, "signed_out");
  }

  async function signIn(email: string, password: string): Promise<void> {
    const body = { email, password };
    const tokens = await unwrapResponse(publicApi.POST("/auth/sign-in", { body }));
    const headers = { Authorization: `Bearer ${tokens.access_token}` };
    const worker = await unwrapResponse(publicApi.GET("/me", { headers }));
    const credentials = {
      workerId: worker.id,
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      lastActivityAtMs: serverClock.getCurrentTime().getTime(),
    };
    await runTransition(async () => {
      await closePreviousSession();
      await retainedQueues.releaseToken(worker.id);
      await retainedPhotos.cancelExpiry(worker.id);
      await credentialStorage.write(credentials);
      await openSession(credentials, worker);
    });
  }

  return {
    store,
    getScope: () => scope,
    async restore() {
      await runTransition(restoreSession).catch(logFailure("Restoring the session"));
      if (!scope) store.setState({ status: "signed_out" });
    },
    signIn: (email, password) =>
      signIn(email, password).catch((error: unknown) => {
        if (hasErrorCode(error, "account_disabled")) void submitRetainedQueues();
        throw error;
      }),
    async signOut() {
      currentSession?.end("signed_out");
      await runTransition(() => Promise.resolve());
    },
    submitRetainedQueues,
  };
}
