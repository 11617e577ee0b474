import { replaceEqualDeep } from "@tanstack/react-query";

import type { DoseEntry } from "@/lib/dose-entry";

export type CardProps<Data> = Data & { onStartEntry: (entry: DoseEntry) => void };

/** Compares data by value and callbacks by identity, for `memo`. */
export function arePropsEqual<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
