import * as Notifications from "expo-notifications";

import { i18n } from "@/i18n";

import type { LocalNotification, NotificationsAdapter } from "../notifications";

const ANDROID_CHANNEL_ID = "alerts";
/** iOS truncates a trigger to whole seconds, and rejects one that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

function buildContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { title, body, visitId } = notification;
  return { title, body, sound: true, data: visitId ? { visitId } : {} };
}

export function createNotificationsAdapter(): NotificationsAdapter {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t("alerts.notifications.channelName"),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    async showNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },

    async replaceSchedule(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        await Notifications.scheduleNotificationAsync({
          content: buildContent(notification),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Math.max(notification.triggerAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
            channelId: ANDROID_CHANNEL_ID,
          },
        });
      }
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToPress(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const visitId = response.notification.request.content.data?.visitId;
        listener(typeof visitId === "string" ? visitId : undefined);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
