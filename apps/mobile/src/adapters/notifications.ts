import type { Unsubscribe } from "./data-adapters";

/** A lock screen shows `title` and `body`, so they never identify a service user. */
export interface LocalNotification {
  title: string;
  body: string;
  /** The visit that a press opens. With none, it opens the alert list. */
  visitId?: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** By the device's own clock, in epoch milliseconds. */
  triggerAtMs: number;
}

export interface NotificationsAdapter {
  hasPermission(): Promise<boolean>;
  /** Prompts only if the system still allows a prompt. */
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Also reports a press that preceded the subscription, such as the one that launched the app. */
  subscribeToPress(listener: (visitId: string | undefined) => void): Unsubscribe;
}
