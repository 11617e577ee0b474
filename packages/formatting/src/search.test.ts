import { expect, test } from "vitest";

import { matchesSearch } from "./search";

test.each([
  ["Margaret Ellis", ""],
  ["Margaret Ellis", " MARG "],
  ["Margaret Ellis", "ellis, m"],
  ["Siobhán O’Brien", "siobhan obrien"],
  ["Siobhan OBrien", "Siobhán O'Brien"],
  ["Michał Wójcik", "michal wojcik"],
  ["Nguyễn Văn Đức", "nguyen duc"],
  ["İsmail Yıldız", "ismail yildiz"],
  ["Anne Marie Firth", "anne-marie"],
])("%s matches the search text %j", (name, searchText) => {
  expect(matchesSearch(name, searchText)).toBe(true);
});

test.each(["arthur", "margaret smith", "*", "李"])(
  "Margaret Ellis does not match %j",
  (searchText) => {
    expect(matchesSearch("Margaret Ellis", searchText)).toBe(false);
  },
);
