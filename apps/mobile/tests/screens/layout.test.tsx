import { screen } from "@testing-library/react-native";
import type { ReactTestRendererJSON } from "react-test-renderer";

import { buildAdministration, buildDose, buildTask, buildVisit } from "../../dev/in-memory-api";
import { amlodipine } from "../support/medications";
import { renderApp } from "../support/render";

function hasClass(view: ReactTestRendererJSON, pattern: RegExp) {
  return pattern.test(view.props.className ?? "");
}

/**
 * Unlike a browser, Yoga gives a basis of 0 to a row's only flexible child if it both grows and
 * shrinks. The row then never wraps, and its text breaks in the middle of words.
 */
function listUnwrappableClassNames(view: ReactTestRendererJSON): string[] {
  const children = (view.children ?? []).filter((child) => typeof child !== "string");
  const flexibleChildren = children.filter((child) => hasClass(child, /grow|shrink|flex-1/));
  const isAffected = hasClass(view, /flex-wrap/) && flexibleChildren.length === 1;
  return [
    ...flexibleChildren
      .filter((child) => isAffected && hasClass(child, /shrink.*grow|flex-1/))
      .map((child) => child.props.className),
    ...children.flatMap(listUnwrappableClassNames),
  ];
}

const visit = buildVisit({
  status: "completed",
  medications: [amlodipine],
  doses: [buildDose(amlodipine, { administration: buildAdministration(amlodipine) })],
  tasks: [buildTask({ status: "done" })],
});

test.each([
  ["Today", "/"],
  ["Medications", `/visits/${visit.id}?tab=medications`],
  ["Tasks", `/visits/${visit.id}?tab=tasks`],
])("every wrapping row of %s can wrap on a device", async (_name, url) => {
  await renderApp(url, { visits: [visit] });
  await screen.findByText("Margaret Ellis");
  expect(listUnwrappableClassNames(screen.toJSON() as ReactTestRendererJSON)).toEqual([]);
});
