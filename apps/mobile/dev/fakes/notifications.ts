import { createStore } from "zustand/vanilla";

import type {
  LocalNotification,
  NotificationsAdapter,
  ScheduledNotification,
} from "@/adapters/notifications";

interface FakeNotificationsState {
  hasPermission: boolean;
  shown: readonly LocalNotification[];
  scheduled: readonly ScheduledNotification[];
}

export function createFakeNotifications() {
  const store = createStore<FakeNotificationsState>(() => ({
    hasPermission: true,
    shown: [],
    scheduled: [],
  }));
  const pressListeners = new Set<(visitId: string | undefined) => void>();

  const adapter: NotificationsAdapter = {
    hasPermission: async () => store.getState().hasPermission,
    requestPermission: async () => undefined,
    showNotification: async (notification) =>
      store.setState(({ shown }) => ({ shown: [...shown, notification] })),
    replaceSchedule: async (scheduled) => store.setState({ scheduled }),
    dismissNotifications: async () => store.setState({ shown: [] }),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };

  function pressNotification(notification: LocalNotification): void {
    store.setState(({ shown }) => ({ shown: shown.filter((item) => item !== notification) }));
    pressListeners.forEach((listener) => listener(notification.visitId));
  }

  const setPermission = (hasPermission: boolean) => store.setState({ hasPermission });
  return { ...adapter, store, pressNotification, setPermission };
}
