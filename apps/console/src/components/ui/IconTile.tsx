import { getInitials } from "@homeround/formatting";
import { clsx } from "clsx";
import type { Icon } from "react-feather";

import { type Tone, TONE_CLASSES } from "./tones";

export function IconTile({ icon: TileIcon, tone = "primary" }: { icon: Icon; tone?: Tone }) {
  return (
    <span
      className={clsx(
        "grid size-11 shrink-0 place-items-center rounded-control",
        TONE_CLASSES[tone],
      )}
    >
      <TileIcon aria-hidden size={20} />
    </span>
  );
}

export function Avatar({ fullName, tone = "primary" }: { fullName: string; tone?: Tone }) {
  return (
    <span
      aria-hidden
      className={clsx(
        "grid size-11 shrink-0 place-items-center rounded-full font-bold",
        TONE_CLASSES[tone],
      )}
    >
      {getInitials(fullName)}
    </span>
  );
}
