import { formatTime } from "@homeround/formatting";

import type { Adapters } from "@/adapters";
import { i18n } from "@/i18n";
import { coalesceCalls } from "@/lib/coalesce-calls";
import type { Snapshot } from "@/lib/query-state";
import type { Visit } from "@/lib/records";
import { listReminders } from "@/lib/reminders";
import { createAlertsQuery } from "@/services/alerts.service";
import { logFailure } from "@/services/log-failure";
import { queryKeys } from "@/services/query-keys";
import { getRuntime } from "@/services/runtime";
import type { WorkerScope } from "@/services/worker-scope";

import { waitForFetches } from "./invalidation";

const CHECKED_ALERT_IDS_KEY = ["checked-alert-ids"];

/** Keeps the device's notifications in step with the cache. Neither method rejects. */
export interface Notifier {
  /** Fetches the alerts, and shows one notification for those that are new. */
  checkAlerts(): Promise<void>;
  updateReminders(): Promise<void>;
}

function listCachedDayVisits({ queryClient }: WorkerScope): Visit[] {
  return queryClient
    .getQueriesData<Snapshot<Visit[]>>({ queryKey: queryKeys.allDayVisits })
    .flatMap(([, snapshot]) => snapshot ?? [])
    .sort((a, b) => a.fetchedAtMs - b.fetchedAtMs)
    .flatMap((snapshot) => snapshot.data);
}

function createNotifier(adapters: Adapters): Notifier {
  const { notifications } = adapters;
  const { session, serverClock } = getRuntime(adapters);
  let scheduleFingerprint: string | undefined;

  async function checkAlerts(): Promise<void> {
    const scope = session.getScope();
    if (!scope) return;
    const { cache, queryClient } = scope;
    const options = { ...cache.getQueryOptions(createAlertsQuery()), staleTime: 0 };
    await cache.restoration;
    await waitForFetches(queryClient, { queryKey: options.queryKey });
    // The alert list shows a failed fetch, and the next check repeats it.
    const snapshot = await queryClient.fetchQuery(options).catch(() => null);
    if (!snapshot || session.getScope() !== scope) return;

    const alertIds = snapshot.data.items.map((alert) => alert.id);
    // The first check of a session notifies of nothing: the tab's badge shows the backlog.
    const checkedIds =
      queryClient.getQueryData<Snapshot<string[]>>(CHECKED_ALERT_IDS_KEY)?.data ?? alertIds;
    cache.setData(CHECKED_ALERT_IDS_KEY, alertIds);
    // A `visit_due` alert would repeat the local reminder.
    const newAlerts = snapshot.data.items.filter(
      ({ id, read_at, type }) => !checkedIds.includes(id) && !read_at && type !== "visit_due",
    );
    if (!newAlerts[0] || !(await notifications.hasPermission())) return;
    await notifications.showNotification({
      title: i18n.t(`alerts.notifications.titles.${newAlerts[0].type}`),
      body: i18n.t("alerts.notifications.alertBody", { count: newAlerts.length }),
    });
  }

  async function scheduleReminders(scope: WorkerScope): Promise<void> {
    await scope.cache.restoration;
    if (!(await notifications.hasPermission()) || session.getScope() !== scope) return;
    const currentTime = serverClock.getCurrentTime();
    const { actions } = scope.queue.store.getState();
    const reminders = listReminders(listCachedDayVisits(scope), actions, currentTime);
    const clockOffsetMs = serverClock.getOffsetMs();
    const fingerprint = JSON.stringify([clockOffsetMs, reminders]);
    if (fingerprint === scheduleFingerprint) return;

    const { timezone } = scope.initialWorker.organisation;
    await notifications.replaceSchedule(
      reminders.map(({ visitId, plannedStart, remindAtMs }) => ({
        visitId,
        title: i18n.t("alerts.notifications.titles.visit_due"),
        body: i18n.t("alerts.notifications.reminderBody", {
          time: formatTime(plannedStart, timezone),
        }),
        triggerAtMs: remindAtMs - clockOffsetMs,
      })),
    );
    scheduleFingerprint = fingerprint;
  }

  async function updateReminders(): Promise<void> {
    const scope = session.getScope();
    if (scope) return scheduleReminders(scope);
    // A session commonly expires overnight, and the next morning's reminders must still fire.
    const { endReason } = session.store.getState();
    if (endReason !== "signed_out" && endReason !== "disabled") return;
    scheduleFingerprint = undefined;
    await notifications.replaceSchedule([]);
    await notifications.dismissNotifications();
  }

  return {
    checkAlerts: coalesceCalls(() => checkAlerts().catch(logFailure("Checking for alerts"))),
    updateReminders: coalesceCalls(() => updateReminders().catch(logFailure("Updating reminders"))),
  };
}

const notifiers = new WeakMap<Adapters, Notifier>();

/** Returns the one notifier of `adapters`, so that the app and a background task never overlap. */
export function getNotifier(adapters: Adapters): Notifier {
  const notifier = notifiers.get(adapters) ?? createNotifier(adapters);
  notifiers.set(adapters, notifier);
  return notifier;
}
