import { partialMatchKey } from "@tanstack/react-query";

import type { Adapters } from "@/adapters";
import type { Unsubscribe } from "@/adapters/data-adapters";
import { logFailure } from "@/services/log-failure";
import { queryKeys } from "@/services/query-keys";
import { getRuntime } from "@/services/runtime";
import type { WorkerScope } from "@/services/worker-scope";

import { createEventHandler } from "./invalidation";
import { getNotifier } from "./notifier";

/** Bounds an alert's delay on a network that blocks WebSockets or has silently dropped one. */
export const ALERT_POLL_INTERVAL_MS = 5 * 60_000;

function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** A socket can be half-open after a suspension or an outage, so each one replaces it. */
function maintainRegistration(adapters: Adapters, { session }: WorkerScope): Unsubscribe {
  const credentials = {
    getAccessToken: () => session.getCredentials().accessToken,
    refreshTokens: () => session.refreshTokens(),
  };
  let unregister = adapters.pushChannel.register(credentials);

  function renewRegistration(): void {
    unregister();
    unregister = adapters.pushChannel.register(credentials);
  }

  return combineSubscriptions(
    adapters.appState.subscribe((isActive) => {
      if (isActive) renewRegistration();
    }),
    getRuntime(adapters).networkStore.subscribe(({ isOffline }, previous) => {
      if (previous.isOffline && !isOffline) renewRegistration();
    }),
    () => unregister(),
  );
}

function subscribeToEvents(adapters: Adapters, scope: WorkerScope): Unsubscribe {
  const notifier = getNotifier(adapters);
  const handleEvent = createEventHandler(scope);
  let cancelPoll = adapters.clock.schedule(checkAlerts, ALERT_POLL_INTERVAL_MS);

  function checkAlerts(): void {
    cancelPoll();
    cancelPoll = adapters.clock.schedule(checkAlerts, ALERT_POLL_INTERVAL_MS);
    void notifier.checkAlerts();
  }

  checkAlerts();
  return combineSubscriptions(
    adapters.pushChannel.onAlert((id) => {
      checkAlerts();
      handleEvent({ type: "alert", id });
    }),
    adapters.pushChannel.onChange((event) => {
      if (event.type === "resync") checkAlerts();
      handleEvent(event);
    }),
    () => cancelPoll(),
  );
}

function maintainReminders(adapters: Adapters, scope: WorkerScope): Unsubscribe {
  const updateReminders = () => void getNotifier(adapters).updateReminders();
  void adapters.notifications
    .requestPermission()
    .catch(logFailure("Requesting the notification permission"))
    .then(updateReminders);

  return combineSubscriptions(
    scope.queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === "updated" && event.action.type === "success";
      const isDayList = partialMatchKey(event.query.queryKey, queryKeys.allDayVisits);
      if (isDayList && (hasNewData || event.type === "removed")) updateReminders();
    }),
    scope.queue.store.subscribe(updateReminders),
    // The permission may have been granted in Settings.
    adapters.appState.subscribe(updateReminders),
  );
}

/** Receives events and maintains notifications for whichever worker is signed in. */
export function startLiveUpdates(adapters: Adapters): Unsubscribe {
  const { session } = getRuntime(adapters);
  let activeScope: WorkerScope | null = null;
  let stopUpdates: Unsubscribe | null = null;

  function handleSessionChange(): void {
    const scope = session.getScope();
    if (scope === activeScope) return;
    activeScope = scope;
    stopUpdates?.();
    stopUpdates =
      scope &&
      combineSubscriptions(
        subscribeToEvents(adapters, scope),
        maintainRegistration(adapters, scope),
        maintainReminders(adapters, scope),
      );
    if (!scope) void getNotifier(adapters).updateReminders();
  }

  handleSessionChange();
  return combineSubscriptions(session.store.subscribe(handleSessionChange), () => stopUpdates?.());
}
