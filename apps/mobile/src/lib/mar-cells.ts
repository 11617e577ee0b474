import type { Schemas } from "@homeround/api-client";

import {
  isEffective,
  selectDisplayedAdministration,
  type Administration,
  type Outcome,
} from "./administrations";

export type MarRow = Schemas["MarRow"];
export type MarCell = Schemas["MarCell"];
export type CellKind = Outcome | Exclude<MarCell["status"], "recorded" | "not_due">;
export type CellMark = "conflict" | "queued" | "flagged";

export function getRowKey(row: MarRow): string {
  return `${row.medication_id}/${row.dose_time ?? "unscheduled"}`;
}

/** Returns null for a day on which nothing was due or recorded. */
export function getCellKind(cell: MarCell): CellKind | null {
  if (cell.status === "not_due") return null;
  if (cell.status !== "recorded") return cell.status;
  return selectDisplayedAdministration(cell.administrations.filter(isEffective))?.outcome ?? null;
}

/** Returns the marks of a cell, the most important first. */
export function listCellMarks(cell: MarCell): CellMark[] {
  const rows: Administration[] = cell.administrations;
  const hasContraryReport = cell.status === "recorded" && cell.reported_given !== null;
  const marks: CellMark[] = [];
  if (cell.has_conflict || (hasContraryReport && cell.due_at !== null)) marks.push("conflict");
  if (rows.some((row) => row.is_queued)) marks.push("queued");
  if (rows.some((row) => row.flagged && isEffective(row))) marks.push("flagged");
  return marks;
}
