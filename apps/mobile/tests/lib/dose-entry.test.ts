import { parseUnitCount } from "@/lib/dose-entry";

test.each([
  ["2", 2],
  [" 2.5 ", 2.5],
  ["2,5", 2.5],
  [".5", 0.5],
  ["100", 100],
  ["", null],
  ["0", null],
  ["-1", null],
  ["101", null],
  ["1e1", null],
  ["two", null],
])("parseUnitCount(%j) is %j", (text, expected) => {
  expect(parseUnitCount(text)).toBe(expected);
});
