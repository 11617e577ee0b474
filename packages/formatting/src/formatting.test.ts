import { describe, expect, it } from "vitest";

import {
  abbreviateName,
  addDays,
  calculateAge,
  convertToInstant,
  countCodePoints,
  formatDateTime,
  formatDuration,
  formatLongDate,
  formatTime,
  getInitials,
  getLocalDate,
} from ".";

const LONDON = "Europe/London";

describe("instants", () => {
  it("formats midnight as 00:00", () => {
    expect(formatTime("2027-01-08T00:00:00Z", LONDON)).toBe("00:00");
  });

  it("takes the date from the time zone", () => {
    expect(getLocalDate("2027-06-30T23:30:00Z", LONDON)).toBe("2027-07-01");
  });

  it("formats a date and time in summer time", () => {
    expect(formatDateTime("2027-07-01T07:15:00Z", LONDON)).toBe("Thu 1 Jul, 08:15");
  });

  it.each([
    ["a winter time", "2027-01-08", "08:00", "2027-01-08T08:00:00.000Z"],
    ["a time after the spring change", "2027-03-28", "08:00", "2027-03-28T07:00:00.000Z"],
    ["a skipped time", "2027-03-28", "01:30", "2027-03-28T01:30:00.000Z"],
    ["a repeated time", "2027-10-31", "01:30", "2027-10-31T00:30:00.000Z"],
    ["a time after the autumn change", "2027-10-31", "07:00", "2027-10-31T07:00:00.000Z"],
  ])("converts %s to an instant", (_description, date, time, expected) => {
    expect(convertToInstant(date, time, LONDON)).toBe(expected);
  });

  it.each([
    [45, "45 min"],
    [120, "2 h"],
    [90, "1 h 30 min"],
  ])("formats %i minutes as %s", (minuteCount, expected) => {
    expect(formatDuration(minuteCount)).toBe(expected);
  });
});

describe("dates", () => {
  it("adds days across a year boundary", () => {
    expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  });

  it("formats a long date", () => {
    expect(formatLongDate("2027-01-08")).toBe("Friday 8 January");
  });

  it("increments the age on the birthday", () => {
    expect(calculateAge("1941-03-12", "2027-03-11")).toBe(85);
    expect(calculateAge("1941-03-12", "2027-03-12")).toBe(86);
  });
});

describe("text", () => {
  it.each([
    ["Margaret Anne Ellis", "ME", "M. Ellis"],
    ["  łucja  Nowak ", "ŁN", "Ł. Nowak"],
    ["Suharti", "S", "Suharti"],
  ])("shortens the name %s", (fullName, expectedInitials, expectedAbbreviation) => {
    expect(getInitials(fullName)).toBe(expectedInitials);
    expect(abbreviateName(fullName)).toBe(expectedAbbreviation);
  });

  it("counts an astral character once", () => {
    expect(countCodePoints("a👍")).toBe(2);
  });
});
