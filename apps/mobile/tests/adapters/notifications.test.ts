import * as Notifications from "expo-notifications";

import { createNotificationsAdapter } from "@/adapters/device/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const adapter = createNotificationsAdapter();

beforeEach(() => jest.clearAllMocks());

test.each([
  { granted: false, canAskAgain: true, expectedPromptCount: 1 },
  { granted: false, canAskAgain: false, expectedPromptCount: 0 },
  { granted: true, canAskAgain: true, expectedPromptCount: 0 },
])("creates the channel and prompts only if it can: %j", async (permission) => {
  library.getPermissionsAsync.mockResolvedValue(permission as never);

  await adapter.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(1);
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(permission.expectedPromptCount);
});

test("replaces the schedule with triggers that are in the future", async () => {
  jest.useFakeTimers({ now: 0 });
  const content = { title: "Visit due soon", body: "You have a visit at 12:00." };

  await adapter.replaceSchedule([100, 60_000].map((triggerAtMs) => ({ ...content, triggerAtMs })));

  const triggers = library.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger);
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(triggers).toMatchObject([{ date: 2000 }, { date: 60_000 }]);
});

test("reports and clears the press that launched the app", () => {
  const response = { notification: { request: { content: { data: { visitId: "visit-1" } } } } };
  library.getLastNotificationResponse.mockReturnValue(response as never);
  const listener = jest.fn();

  adapter.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledWith("visit-1");
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
