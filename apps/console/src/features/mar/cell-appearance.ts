import { TONE_CLASSES } from "@/components/ui";

import type { MarCell } from "./queries";

export interface CellAppearance {
  code: string;
  label: string;
  className: string;
  explanation?: string;
}

export const CELL_APPEARANCES = {
  G: { code: "G", label: "Given", className: TONE_CLASSES.success },
  R: { code: "R", label: "Refused", className: TONE_CLASSES.warning },
  M: { code: "M", label: "Missed", className: TONE_CLASSES.danger },
  "N/R": { code: "N/R", label: "Not required", className: TONE_CLASSES.muted },
  no_record: {
    code: "M",
    label: "No record received",
    className: "border border-dashed border-danger text-danger",
    explanation: "No record received. Check before giving.",
  },
  reported_given: {
    code: "G?",
    label: "Reported given, awaiting review",
    className: "border border-dashed border-warning text-warning",
  },
  due: {
    code: "",
    label: "Not recorded yet",
    className: "border border-control",
    explanation: "Nothing has been recorded for this dose yet.",
  },
  no_visit: {
    code: "–",
    label: "No visit",
    className: "border border-dotted border-control text-muted",
    explanation: "No visit covers this dose, so no worker is prompted to give it.",
  },
  absent: {
    code: "A",
    label: "Away",
    className: TONE_CLASSES.primary,
    explanation: "This dose isn't due, because of an absence.",
  },
  withdrawn: { code: "×", label: "Entry withdrawn", className: "border border-border text-muted" },
} satisfies Record<string, CellAppearance>;

/** Returns undefined for a cell with nothing due and nothing recorded. */
export function getCellAppearance({
  status,
  outcome_code,
  administrations,
}: MarCell): CellAppearance | undefined {
  if (status === "not_due")
    return administrations.length > 0 ? CELL_APPEARANCES.withdrawn : undefined;
  if (status === "recorded") return outcome_code ? CELL_APPEARANCES[outcome_code] : undefined;
  return CELL_APPEARANCES[status];
}

/** Names what the cell's code alone does not show. */
export function listCellMarks(cell: MarCell): string[] {
  const latestRecords = cell.administrations.filter((record) => !record.is_superseded);
  return [
    cell.has_conflict && "Conflicting records",
    cell.status === "recorded" &&
      cell.reported_given !== null &&
      CELL_APPEARANCES.reported_given.label,
    latestRecords.some((record) => record.flagged) && "Flagged",
    latestRecords.length < cell.administrations.length && "Corrected",
    latestRecords.some((record) => record.late_entry) && "Late entry",
  ].filter((mark) => mark !== false);
}
