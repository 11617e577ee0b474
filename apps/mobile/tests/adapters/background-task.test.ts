import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { registerBackgroundTask } from "@/adapters/device/background-task";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test.each([
  [BackgroundTaskResult.Success, () => Promise.resolve()],
  [BackgroundTaskResult.Failed, () => Promise.reject(new Error("Storage is unavailable"))],
])("defines the task synchronously, and reports the result %d", async (expectedResult, runTask) => {
  void registerBackgroundTask(runTask);

  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
  expect(await executeTask({} as never)).toBe(expectedResult);
});
