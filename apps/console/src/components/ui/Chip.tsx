import { clsx } from "clsx";
import type { Icon } from "react-feather";

import { type Tone, TONE_CLASSES } from "./tones";

/** A status is always an icon and a word, so that colour is never the only signal. */
export interface ChipProps {
  label: string;
  icon: Icon;
  tone: Tone;
}

export function Chip({ label, icon: ChipIcon, tone }: ChipProps) {
  return (
    <span
      className={clsx(
        "inline-flex items-center gap-1.5 rounded-full px-2.5 py-1 text-caption font-semibold",
        TONE_CLASSES[tone],
      )}
    >
      <ChipIcon aria-hidden size={14} className="shrink-0" />
      {label}
    </span>
  );
}
