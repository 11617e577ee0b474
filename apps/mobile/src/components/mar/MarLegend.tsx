import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui";
import { getCellKind, listCellMarks, type CellKind, type MarRow } from "@/lib/mar-cells";

import { CellBadge, MarkBadge } from "./CellBadge";

const COMMON_KINDS: CellKind[] = ["given", "refused", "missed", "not_required", "no_record", "due"];
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View className={clsx("flex-row items-center gap-2 pr-3", hasTwoColumns ? "w-1/2" : "w-full")}>
      <View className="h-7 w-7 items-center justify-center">{children}</View>
      <Text variant="caption" color="muted" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

/** Explains the common codes, and any rarer code or mark that occurs in `rows`. */
export const MarLegend = memo(function MarLegend({ rows }: { rows: MarRow[] }) {
  const { t } = useTranslation();
  const cells = rows.flatMap((row) => row.cells);
  const kinds = new Set([...COMMON_KINDS, ...cells.flatMap((cell) => getCellKind(cell) ?? [])]);
  const marks = new Set(cells.flatMap(listCellMarks));
  return (
    <View className="flex-row flex-wrap gap-y-1.5">
      {[...kinds].map((kind) => (
        <LegendItem key={kind} label={t(`mar.cells.${kind}`)}>
          <CellBadge kind={kind} size="small" />
        </LegendItem>
      ))}
      {[...marks].map((mark) => (
        <LegendItem key={mark} label={t(`mar.marks.${mark}`)}>
          <MarkBadge mark={mark} />
        </LegendItem>
      ))}
    </View>
  );
});
