import type { Schemas } from "@homeround/api-client";
import { addDays } from "@homeround/formatting";
import { z } from "zod";

import {
  createOptionalTextSchema,
  MAX_LONG_TEXT_LENGTH,
  reasonSchema,
  timeSchema,
} from "@/components/form";
import { OUTCOMES, unitCountSchema } from "@/features/administrations/outcomes";
import type { VisitRecord } from "@/features/visits/queries";
import type { TimeFormat } from "@/lib/time-format";

import { createFieldParser, localTimeSchema } from "./field-parser";

/** An empty `outcome` or `status` means that the paper record has no entry for that row. */
const valuesSchema = z.object({
  worker_id: z.string(),
  check_in: localTimeSchema,
  check_out: localTimeSchema,
  doses: z.array(
    z.object({
      medication_id: z.string(),
      due_at: z.string().nullable(),
      outcome: z.enum(["", ...OUTCOMES]),
      time: z.string(),
      unit_count: z.string(),
      reason: z.string(),
      flagged: z.boolean(),
    }),
  ),
  tasks: z.array(
    z.object({ task_id: z.string(), status: z.enum(["", "done", "not_done"]), reason: z.string() }),
  ),
  note_body: z.string(),
  is_concern: z.boolean(),
  reason: z.string(),
});

export type LateEntryValues = z.infer<typeof valuesSchema>;
type DoseValues = LateEntryValues["doses"][number];

export function isFlaggable(outcome: DoseValues["outcome"]): boolean {
  return outcome === "refused" || outcome === "missed";
}

/** The scheduled doses that have no Given yet, in the order of the form's first `doses` rows. */
export function listOpenDoses(visit: VisitRecord): Schemas["Dose"][] {
  return [...visit.doses, ...visit.not_given_yet].filter(
    (dose) => dose.administration?.outcome !== "given",
  );
}

export function listOpenTasks(visit: VisitRecord): Schemas["TaskResponse"][] {
  return visit.tasks.filter((task) => task.status === "open");
}

/** Times start empty: a planned time must never be saved as if it were the real one. */
export function createInitialValues(
  visit: VisitRecord,
  { getLocalDate }: TimeFormat,
): LateEntryValues {
  const prnDoses = visit.prn_medication_ids.map((medication_id) => ({
    medication_id,
    due_at: null,
  }));
  return {
    worker_id: visit.worker_id ?? "",
    check_in: { date: getLocalDate(visit.planned_start), time: "" },
    check_out: { date: getLocalDate(visit.planned_end), time: "" },
    doses: [...listOpenDoses(visit), ...prnDoses].map(({ medication_id, due_at }) => ({
      medication_id,
      due_at,
      outcome: "",
      time: "",
      unit_count: "",
      reason: "",
      flagged: true,
    })),
    tasks: listOpenTasks(visit).map((task) => ({ task_id: task.id, status: "", reason: "" })),
    note_body: "",
    is_concern: false,
    reason: "",
  };
}

/** Returns the date on which the clock `time` is nearest `referenceMs`, for visits near midnight. */
function findNearestDate(time: string, referenceMs: number, timeFormat: TimeFormat): string {
  const date = timeFormat.getLocalDate(referenceMs);
  if (!timeSchema.safeParse(time).success) return date;
  const differenceMs = referenceMs - Date.parse(timeFormat.convertToInstant(date, time));
  return addDays(date, Math.round(differenceMs / 86_400_000));
}

/** Validates the form and outputs the request body. */
export function createLateEntrySchema(visit: VisitRecord, timeFormat: TimeFormat) {
  return valuesSchema.transform((values, context): Schemas["LateEntryRequest"] => {
    const { addIssue, parseField, parseVisitInstant } = createFieldParser(
      context,
      visit,
      timeFormat,
    );
    if (!values.worker_id) addIssue(["worker_id"], "Choose who did the visit");

    const checkInAt = visit.check_in_at
      ? undefined
      : parseVisitInstant(["check_in"], values.check_in);
    const checkOutAt = values.check_out.time
      ? parseVisitInstant(["check_out"], values.check_out)
      : undefined;
    const startMs = Date.parse(checkInAt ?? visit.check_in_at ?? visit.planned_start);
    const endMs = Date.parse(checkOutAt ?? visit.check_out_at ?? visit.planned_end);
    if (checkOutAt && endMs < startMs)
      addIssue(["check_out", "time"], "That is before they arrived");

    const administrations = values.doses.flatMap(
      ({ medication_id, due_at, outcome, time, ...dose }, index) => {
        if (!outcome) return [];
        const path = ["doses", index];
        const date = findNearestDate(time, (startMs + endMs) / 2, timeFormat);
        return {
          medication_id,
          due_at,
          outcome,
          occurred_at: outcome === "given" ? parseVisitInstant(path, { date, time }) : undefined,
          unit_count: due_at
            ? undefined
            : parseField([...path, "unit_count"], unitCountSchema, dose.unit_count),
          reason:
            due_at && outcome === "given"
              ? undefined
              : parseField([...path, "reason"], reasonSchema, dose.reason),
          flagged: isFlaggable(outcome) && dose.flagged,
        };
      },
    );
    const tasks = values.tasks.flatMap(({ task_id, status, reason }, index) => {
      if (!status) return [];
      return {
        task_id,
        status,
        reason:
          status === "done"
            ? undefined
            : parseField(["tasks", index, "reason"], reasonSchema, reason),
      };
    });
    const noteBody = parseField(
      ["note_body"],
      createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
      values.note_body,
    );
    const isEmpty = !checkOutAt && !noteBody && administrations.length + tasks.length === 0;
    if (visit.status === "completed" && isEmpty)
      addIssue(["note_body"], "Add a note, a medicine or a task");

    return {
      visit_id: visit.id,
      expected_version: visit.version,
      worker_id: values.worker_id,
      check_in_at: checkInAt,
      check_out_at: checkOutAt,
      administrations,
      tasks,
      note: noteBody ? { body: noteBody, is_concern: values.is_concern } : undefined,
      reason: parseField(["reason"], reasonSchema, values.reason) ?? z.NEVER,
    };
  });
}
