import { expect, test } from "vitest";

import { parseCoordinates } from "@/features/service-users/coordinates";

test.each([
  "53.905, -1.693",
  " 53.905\t-1.693 ",
  "(53.905,−1.693)",
  "53.905° N, 1.693° W",
  "53.905N 1.693W",
  `53°54'18.0"N 1°41'34.8"W`,
  "53°54′18″N 1°41′34.8″W",
  "geo:53.905,-1.693",
  "https://www.google.com/maps/@53.905,-1.693,17z",
  "https://www.google.com/maps/place/Otley/@53.8,-1.5,12z/data=!3m1!8m2!3d53.905!4d-1.693",
  "https://maps.apple.com/?ll=53.905%2C-1.693&q=Home",
  "https://www.openstreetmap.org/?mlat=53.905&mlon=-1.693#map=12/53.8/-1.5",
])("parses %s", (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(53.905, 6),
    lng: expect.closeTo(-1.693, 6),
  });
});

test.each([
  "LS21 2AB",
  "53.905",
  "53,905",
  "0.0, 0.0",
  "91.5, 1.5",
  "53.905, -1.693, 12.5",
  `53°74'18"N 1°41'34"W`,
  "53.905° N, -1.693° W",
  "https://maps.app.goo.gl/abc123",
])("rejects %s", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
