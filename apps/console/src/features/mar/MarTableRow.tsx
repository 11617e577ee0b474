import { formatLongDate, formatMedicationName, joinDetails } from "@homeround/formatting";
import type { KeyboardEvent } from "react";

import { describeFrequency, SUPPORT_LEVEL_LABELS } from "@/features/medications/descriptions";

import { getCellAppearance, listCellMarks } from "./cell-appearance";
import { CellSymbol } from "./CellSymbol";
import type { MarCell, MarRow } from "./queries";

const FOCUS_OFFSET_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export interface MarTableRowProps {
  row: MarRow;
  today: string;
  onSelect: (row: MarRow, cell: MarCell) => void;
}

function moveFocusAlongRow(event: KeyboardEvent<HTMLButtonElement>) {
  const offset = FOCUS_OFFSET_BY_KEY[event.key];
  if (!offset) return;
  event.preventDefault();
  const buttons = Array.from(event.currentTarget.closest("tr")?.querySelectorAll("button") ?? []);
  buttons[buttons.indexOf(event.currentTarget) + offset]?.focus();
}

function CellButton({
  row,
  cell,
  isTabStop,
  onSelect,
}: Omit<MarTableRowProps, "today"> & { cell: MarCell; isTabStop: boolean }) {
  const appearance = getCellAppearance(cell);
  if (!appearance) return null;
  const marks = listCellMarks(cell);
  return (
    <button
      type="button"
      aria-label={[row.name, row.dose_time, formatLongDate(cell.date), appearance.label, ...marks]
        .filter(Boolean)
        .join(", ")}
      tabIndex={isTabStop ? undefined : -1}
      onKeyDown={moveFocusAlongRow}
      onClick={() => onSelect(row, cell)}
      className="mx-auto block rounded-lg ring-primary hover:ring-2 focus-visible:ring-2 active:opacity-70"
    >
      <CellSymbol appearance={appearance} isMarked={marks.length > 0} />
    </button>
  );
}

export function MarTableRow({ row, today, onSelect }: MarTableRowProps) {
  const { medication } = row;
  // One tab stop a row: a month of cells would otherwise take hundreds of key presses to pass.
  const selectableCells = row.cells.filter(getCellAppearance);
  const tabStopCell = selectableCells.find((cell) => cell.date >= today) ?? selectableCells.at(-1);
  return (
    <tr>
      <th
        scope="row"
        className="sticky left-0 z-10 w-52 min-w-48 border-t border-border bg-surface py-2 pl-5 pr-2 text-left [overflow-wrap:anywhere]"
      >
        <p className="text-label font-semibold">{formatMedicationName(medication)}</p>
        <p className="text-caption font-normal text-muted">
          {joinDetails(
            row.dose,
            row.dose_time,
            medication.frequency !== "daily" && describeFrequency(medication),
            medication.support_level === "self" && SUPPORT_LEVEL_LABELS.self,
          )}
        </p>
      </th>
      {row.cells.map((cell) => (
        <td
          key={cell.date}
          className="min-w-7 border-t border-border px-px py-1.5 last:pr-3 coarse:px-0.5"
        >
          <CellButton row={row} cell={cell} isTabStop={cell === tabStopCell} onSelect={onSelect} />
        </td>
      ))}
    </tr>
  );
}
