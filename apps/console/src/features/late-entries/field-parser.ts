import { z } from "zod";

import { dateSchema, timeSchema } from "@/components/form";
import type { VisitRecord } from "@/features/visits/queries";
import type { TimeFormat } from "@/lib/time-format";

const MAX_VISIT_DISTANCE_MS = 25 * 3_600_000;

export const localTimeSchema = z.object({ date: z.string(), time: z.string() });

type Path = (string | number)[];

/** Which fields are required depends on the others, so each is parsed where it is used. */
export function createFieldParser(
  context: z.RefinementCtx,
  visit: VisitRecord,
  timeFormat: TimeFormat,
) {
  const addIssue = (path: Path, message: string) =>
    context.addIssue({ code: "custom", path, message });

  function parseField<Output>(
    path: Path,
    schema: z.ZodType<Output>,
    text: string,
  ): Output | undefined {
    const { data, error } = schema.safeParse(text);
    error?.issues.forEach((issue) => addIssue(path, issue.message));
    return data;
  }

  /** Requires an instant that is in the past and within a day of the visit's planned window. */
  function parseVisitInstant(
    path: Path,
    values: z.infer<typeof localTimeSchema>,
  ): string | undefined {
    const date = parseField([...path, "date"], dateSchema, values.date);
    const time = parseField([...path, "time"], timeSchema, values.time);
    if (!date || !time) return undefined;
    const instant = timeFormat.convertToInstant(date, time);
    const instantMs = Date.parse(instant);
    const distanceMs = Math.max(
      Date.parse(visit.planned_start) - instantMs,
      instantMs - Date.parse(visit.planned_end),
    );
    if (instantMs > timeFormat.nowMs) addIssue([...path, "time"], "That time hasn't happened yet");
    else if (distanceMs > MAX_VISIT_DISTANCE_MS)
      addIssue([...path, "time"], "That is over a day from the visit. Check the date.");
    return instant;
  }

  return { addIssue, parseField, parseVisitInstant };
}
