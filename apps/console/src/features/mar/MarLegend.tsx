import { Section } from "@/components/ui";

import { CELL_APPEARANCES } from "./cell-appearance";
import { CellSymbol } from "./CellSymbol";

export function MarLegend() {
  return (
    <Section
      title="Key"
      description="Select a dose to see its records. With a keyboard, the arrow keys move along a row."
    >
      <ul className="grid grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-x-4 gap-y-2 text-label">
        {Object.values(CELL_APPEARANCES).map((appearance) => (
          <li key={appearance.label} className="flex items-center gap-2.5">
            <CellSymbol appearance={appearance} />
            {appearance.label}
          </li>
        ))}
        <li className="flex items-center gap-2.5">
          <CellSymbol appearance={CELL_APPEARANCES.G} isMarked />
          Flagged, corrected, entered late or in conflict
        </li>
      </ul>
    </Section>
  );
}
