import type { IconName, Tone } from "@/components/ui";
import type { Outcome } from "@/lib/administrations";

export const OUTCOMES: readonly Outcome[] = ["given", "refused", "missed", "not_required"];

export const OUTCOME_STYLES: Record<Outcome, { icon: IconName; tone: Tone }> = {
  given: { icon: "check", tone: "success" },
  refused: { icon: "x", tone: "warning" },
  missed: { icon: "alert-circle", tone: "danger" },
  not_required: { icon: "minus", tone: "muted" },
};
