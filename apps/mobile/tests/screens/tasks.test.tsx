import { screen } from "@testing-library/react-native";

import { buildTask } from "../../dev/in-memory-api";
import { renderVisit } from "../support/render";

const washTask = buildTask({ title: "Wash" });
const dressTask = buildTask({ title: "Dress" });
const renderTasks = () => renderVisit({ status: "in_progress", tasks: [washTask, dressTask] });

test("one tap records a task as done", async () => {
  const { pressButton, listPostedBodies } = await renderTasks();
  await pressButton("Done: Wash");
  expect(await screen.findByText("Done · 09:00")).toBeOnTheScreen();
  expect(screen.getByText("Tasks 1/2")).toBeOnTheScreen();
  expect(listPostedBodies(washTask.id)).toMatchObject([{ status: "done" }]);
});

test("Not done is saved only with a reason", async () => {
  const { user, pressButton, listPostedBodies } = await renderTasks();
  await pressButton("Not done: Wash");
  await pressButton("Save");
  expect(listPostedBodies(washTask.id)).toEqual([]);
  await user.press(screen.getByRole("radio", { name: "They said no" }));
  await pressButton("Save");
  await screen.findByText("Not done · 09:00");
  expect(listPostedBodies(washTask.id)).toMatchObject([
    { status: "not_done", reason: "They said no" },
  ]);
});

test("a tap just after a card collapses does not record the next task", async () => {
  const { pressButton, pressButtonImmediately, listPostedBodies } = await renderTasks();
  await pressButton("Done: Wash");
  await pressButtonImmediately("Done: Dress");
  expect(listPostedBodies(dressTask.id)).toEqual([]);
});

test("Undo opens the task again", async () => {
  const { pressButton } = await renderTasks();
  await pressButton("Done: Wash");
  await pressButton("Undo: Wash");
  expect(await screen.findByText("Tasks 0/2")).toBeOnTheScreen();
});

test("offline, a recorded task is marked as queued", async () => {
  const { pressButton, setAirplaneMode } = await renderTasks();
  await setAirplaneMode(true);
  await pressButton("Done: Wash");
  expect(await screen.findByText("Done · 09:00 · Queued")).toBeOnTheScreen();
});

test.each(["scheduled", "completed"] as const)(
  "a %s visit's tasks are read-only",
  async (status) => {
    await renderVisit({ status, tasks: [washTask, { ...dressTask, status: "done" }] });
    expect(screen.getByText("Wash")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Wash|Dress/ })).not.toBeOnTheScreen();
  },
);

test("an open task of a closed visit reads as not recorded", async () => {
  await renderVisit({ status: "completed", tasks: [washTask] });
  expect(screen.getByText("Not recorded")).toBeOnTheScreen();
});
