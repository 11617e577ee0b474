import type { Adapters } from "@/adapters";
import { getRuntime } from "@/services/runtime";

import { getNotifier } from "./notifier";

/** Sends the queue, downloads changes and updates notifications while the app is not open. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const runtime = getRuntime(adapters);
  const notifier = getNotifier(adapters);
  await runtime.session.restore();
  await Promise.all([runtime.synchronise(), notifier.checkAlerts()]);
  await notifier.updateReminders();
  // The system may suspend the process as soon as the task resolves.
  await runtime.session.getScope()?.cache.snapshotStorage.flush();
}
