import { clsx } from "clsx";

import type { CellAppearance } from "./cell-appearance";

export function CellSymbol({
  appearance,
  isMarked,
}: {
  appearance: CellAppearance;
  isMarked?: boolean;
}) {
  return (
    <span
      aria-hidden
      className={clsx(
        "relative grid h-8 w-[26px] shrink-0 place-items-center whitespace-nowrap rounded-lg text-micro font-bold coarse:size-11",
        appearance.className,
      )}
    >
      {appearance.code}
      {isMarked && (
        <span className="absolute -right-0.5 -top-1 size-2.5 rounded-full border border-surface bg-danger" />
      )}
    </span>
  );
}
