import { replaceEqualDeep } from "@tanstack/react-query";

import type { DoseEntry } from "@/lib/dose-entry";

export type CardProps<Data> = Data & {
  onStartEntry: (entry: DoseEntry) => void;
  /** The card is shown inside a pack check, so it does not link to one. */
  isInPackCheck?: boolean;
};

/** Compares data by value and callbacks by identity, for `memo`. */
export function arePropsEqual<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
