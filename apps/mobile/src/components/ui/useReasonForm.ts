import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { FIELD_LIMITS, findTextViolation } from "@/lib/field-limits";

interface ReasonValues {
  choice: string | null;
  detail: string;
}

export interface ReasonFormOptions {
  /** One-tap reasons, in the user's words. None is preselected. */
  choices?: readonly string[];
  /** When false, an empty reason is valid. */
  isRequired?: boolean;
  /** Restores a draft of the typed text. */
  defaultDetail?: string;
  /** Receives the choice and the detail as one text. */
  onSubmit: (reason: string) => unknown;
}

export interface ReasonForm {
  control: UseFormReturn<ReasonValues>["control"];
  choices: readonly string[];
  hasTypedText: boolean;
  isSubmitting: boolean;
  submit: () => Promise<unknown>;
}

/** Ignores a `choice` that is no longer among `choices`, since the user cannot see it. */
function composeReason({ choice, detail }: ReasonValues, choices: readonly string[]): string {
  return [choices.find((candidate) => candidate === choice), detail.trim()]
    .filter(Boolean)
    .join(". ");
}

export function useReasonForm({
  choices = [],
  isRequired = true,
  defaultDetail = "",
  onSubmit,
}: ReasonFormOptions): ReasonForm {
  const { t } = useTranslation();
  const schema = z
    .object({ choice: z.string().nullable(), detail: z.string() })
    .superRefine((value, context) => {
      const reason = composeReason(value, choices);
      const violation = isRequired || reason !== "" ? findTextViolation("reason", reason) : null;
      if (!violation) return;
      const messageKey =
        violation === "too_short" && choices.length > 0 ? "choiceRequired" : violation;
      const message = t(`ui.reason.${messageKey}`, FIELD_LIMITS.reason);
      context.addIssue({ code: "custom", path: ["detail"], message });
    });
  const { control, handleSubmit, formState } = useForm<ReasonValues>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { choice: null, detail: defaultDetail },
    // Focusing the input would open the keyboard over the one-tap choices.
    shouldFocusError: choices.length === 0,
  });
  const hasTypedText = useWatch({ control, compute: ({ detail }) => detail.trim() !== "" });
  return {
    control,
    choices,
    hasTypedText,
    isSubmitting: formState.isSubmitting,
    submit: handleSubmit((values) => onSubmit(composeReason(values, choices))),
  };
}
