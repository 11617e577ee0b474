import { screen } from "@testing-library/react-native";

import { buildVisit } from "../../dev/in-memory-api";
import { renderApp } from "../support/render";

test("care records are hidden in the app switcher", async () => {
  const { adapters } = await renderApp("/");
  expect(adapters.systemUi.state.isAppSwitcherProtected).toBe(true);
});

test("a render error shows a screen that leads back to Today", async () => {
  const errorLog = jest.spyOn(console, "error").mockImplementation(() => {});
  const { adapters, pressButton } = await renderApp("/", { visits: [buildVisit()] });
  adapters.map = {
    MapPreview() {
      throw new Error("The map failed to render");
    },
  };
  await pressButton(/Margaret Ellis/);
  expect(await screen.findByText("This screen stopped working")).toBeOnTheScreen();
  await pressButton("Try again");
  expect(await screen.findByText("Good morning, Grace")).toBeOnTheScreen();
  errorLog.mockRestore();
});
