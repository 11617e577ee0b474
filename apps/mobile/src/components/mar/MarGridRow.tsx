import {
  formatLongDate,
  formatMedicationName,
  formatShortDate,
  joinDetails,
} from "@homeround/formatting";
import { clsx } from "clsx";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { describeFrequency, preventUnitBreaks } from "@/components/medications/medication-text";
import { Text } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { getCellKind, getRowKey, listCellMarks, type MarCell, type MarRow } from "@/lib/mar-cells";
import { getPrescribedDates } from "@/lib/prescribed-dates";

import { CellBadge } from "./CellBadge";
import { PinnedCell, type PinnedColumn } from "./PinnedCell";

export interface CellAddress {
  rowKey: string;
  date: string;
}

interface MarGridRowProps {
  row: MarRow;
  month: string;
  today: string;
  column: PinnedColumn;
  onSelectCell: (address: CellAddress) => void;
}

export const MarGridRow = memo(function MarGridRow({
  row,
  month,
  today,
  column,
  onSelectCell,
}: MarGridRowProps) {
  const { t } = useTranslation();
  const { medication } = row;
  const { firstDate, lastDate } = getPrescribedDates(medication, useOrganisation().timezone);
  const name = formatMedicationName(medication);
  const frequency = medication.frequency !== "daily" && describeFrequency(t, medication);
  const timing =
    medication.support_level === "self" ? t("mar.self") : joinDetails(row.dose_time, frequency);
  const period = joinDetails(
    firstDate > `${month}-01` && t("mar.started", { date: formatShortDate(firstDate) }),
    lastDate?.startsWith(month) && t("mar.stopped", { date: formatShortDate(lastDate) }),
  );

  function renderCell(cell: MarCell) {
    const kind = getCellKind(cell);
    const cellClass = clsx(
      "w-touch items-center justify-center",
      cell.date === today && "bg-primary-tint/60",
    );
    if (kind === null) return <View key={cell.date} className={cellClass} />;
    const marks = listCellMarks(cell);
    const states = [t(`mar.cells.${kind}`), ...marks.map((mark) => t(`mar.marks.${mark}`))];
    return (
      <Pressable
        key={cell.date}
        role="button"
        aria-label={[name, timing, formatLongDate(cell.date), ...states].join(", ")}
        onPress={() => onSelectCell({ rowKey: getRowKey(row), date: cell.date })}
        className={clsx(cellClass, "active:opacity-60")}
      >
        <CellBadge kind={kind} mark={marks[0]} />
      </Pressable>
    );
  }

  return (
    <View className="min-h-control flex-row">
      <PinnedCell column={column}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.5}>
          {preventUnitBreaks(name)}
        </Text>
        <Text variant="micro" color="muted" maxFontSizeMultiplier={1.5}>
          {joinDetails(row.dose, timing)}
        </Text>
        {period !== "" && (
          <Text variant="micro" color="warning" maxFontSizeMultiplier={1.5}>
            {period}
          </Text>
        )}
      </PinnedCell>
      {row.cells.map(renderCell)}
    </View>
  );
});
