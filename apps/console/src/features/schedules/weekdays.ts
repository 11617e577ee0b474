import { z } from "zod";

/** Values are ISO weekdays: Monday is 1. */
export const WEEKDAY_OPTIONS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"].map(
  (label, index) => ({ value: index + 1, label }),
);

export const weekdaysSchema = z.array(z.number()).min(1, "Choose at least one day");
