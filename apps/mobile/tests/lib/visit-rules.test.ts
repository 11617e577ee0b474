import type { Schemas } from "@homeround/api-client";

import { getDayPeriod, listWeekDates } from "@/lib/calendar";
import { classifyCheckInTime } from "@/lib/check-in-window";
import { findCheckOutBlockers } from "@/lib/check-out-blockers";
import { calculateDistanceM, classifyPosition } from "@/lib/geofence";
import type { Task } from "@/lib/records";
import { findCurrentVisit, splitAddress } from "@/lib/visits";

import windowCases from "../../../../test-cases/check-in-window.json";
import blockerCases from "../../../../test-cases/check-out-blockers.json";
import distanceCases from "../../../../test-cases/distance.json";
import geofenceCases from "../../../../test-cases/geofence.json";
import {
  buildAdministration,
  buildDose,
  buildMedication,
  buildTask,
  buildVisit,
  TEST_TIME,
} from "../../dev/in-memory-api";

test.each(distanceCases)("distance: $name", ({ from, to, expected }) => {
  expect(calculateDistanceM(from, to)).toBe(expected);
});

test.each(geofenceCases)("geofence: $name", ({ distance_m, accuracy_m, geofence_m, expected }) => {
  const measurement = { distanceM: distance_m, accuracyM: accuracy_m, geofenceM: geofence_m };
  expect(classifyPosition(measurement)).toBe(expected);
});

test.each(windowCases)("check-in window: $name", ({ method, occurred_at, expected, ...visit }) => {
  const time = new Date(occurred_at);
  expect(classifyCheckInTime(visit, method as Schemas["CheckMethod"], time)).toBe(expected);
});

test.each(blockerCases)("check-out blockers: $name", ({ tasks, doses, expected }) => {
  const blockers = findCheckOutBlockers({
    tasks: tasks.map((task) => buildTask(task as Partial<Task>)),
    doses: doses.map(({ medication_id, is_responsible, outcome }) => {
      const medication = buildMedication({ id: medication_id });
      const administration = outcome
        ? buildAdministration(medication, { outcome: outcome as Schemas["Outcome"] })
        : null;
      return buildDose(medication, { is_responsible, administration });
    }),
  });
  expect({
    task_ids: blockers.tasks.map((task) => task.id),
    medication_ids: blockers.doses.map((dose) => dose.medication_id),
  }).toEqual(expected);
});

test("the current visit is the one in progress, even after an earlier scheduled one", () => {
  const visits = [buildVisit(), buildVisit({ status: "in_progress" })];
  expect(findCurrentVisit(visits, new Date(TEST_TIME))).toBe(visits[1]);
});

test("a visit whose check-in has closed is not the current visit", () => {
  const visits = [buildVisit({ planned_start: "2027-01-15T08:00:00Z" }), buildVisit()];
  expect(findCurrentVisit(visits, new Date(TEST_TIME))).toBe(visits[1]);
});

test("a week runs from Monday to Sunday across a year boundary", () => {
  const dates = listWeekDates("2027-01-03");
  expect([dates[0], dates[6], dates.length]).toEqual(["2026-12-28", "2027-01-03", 7]);
});

test("the period of the day follows the organisation's summer time", () => {
  expect(getDayPeriod(new Date("2027-07-01T11:00:00Z"), "Europe/London")).toBe("afternoon");
});

test.each([
  ["14 Orchard Close, Otley LS21 2AB", "14 Orchard Close", "Otley LS21 2AB"],
  ["Flat 6\nElm Court\nMenston", "Flat 6", "Elm Court, Menston"],
  ["The Old Forge", "The Old Forge", ""],
])("the address %j splits after its first line", (address, firstLine, otherLines) => {
  expect(splitAddress(address)).toEqual({ firstLine, otherLines });
});
