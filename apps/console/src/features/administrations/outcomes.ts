import type { Schemas } from "@homeround/api-client";
import { AlertCircle, Check, MinusCircle, X } from "react-feather";

import { createNumberSchema } from "@/components/form";
import type { ChipProps } from "@/components/ui";

export const OUTCOMES = ["given", "refused", "missed", "not_required"] as const;

export const OUTCOME_CHIPS: Record<Schemas["Outcome"], ChipProps> = {
  given: { label: "Given", icon: Check, tone: "success" },
  refused: { label: "Refused", icon: X, tone: "warning" },
  missed: { label: "Missed", icon: AlertCircle, tone: "danger" },
  not_required: { label: "Not required", icon: MinusCircle, tone: "muted" },
};

export const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({
  value,
  label: OUTCOME_CHIPS[value].label,
}));

export const unitCountSchema = createNumberSchema("Enter an amount, like 1 or 0.5", {
  min: 0.01,
  max: 100,
  step: 0.01,
});
