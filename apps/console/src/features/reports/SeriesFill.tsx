import { clsx } from "clsx";
import type { ComponentProps } from "react";

import type { Tone } from "@/components/ui";

import type { ReportCategory } from "./queries";
import { SERIES } from "./series";

/** Green is lighter than red, so that the two also differ for a colour-blind reader. */
const FILL_CLASSES: Record<Tone, string> = {
  muted: "bg-control text-control",
  primary: "bg-primary text-primary",
  success: "bg-success/35 text-success/80",
  warning: "bg-warning text-warning",
  danger: "bg-danger text-danger",
};
const PATTERN_CLASSES = {
  striped:
    "!bg-transparent bg-[repeating-linear-gradient(135deg,currentColor_0_2px,transparent_2px_4px)]",
  dashed: "border-dashed !bg-danger-tint",
};

type SeriesFillProps = ComponentProps<"span"> & { category: ReportCategory };

/** A bar segment or a legend swatch. */
export function SeriesFill({ category, className, ...props }: SeriesFillProps) {
  const { tone, pattern } = SERIES[category];
  return (
    <span
      className={clsx(
        "block rounded-[3px] border border-current forced-color-adjust-none [print-color-adjust:exact]",
        FILL_CLASSES[tone],
        pattern && PATTERN_CLASSES[pattern],
        className,
      )}
      {...props}
    />
  );
}
