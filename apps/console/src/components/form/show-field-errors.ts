import { hasErrorCode } from "@homeround/api-client";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

/** Marks the fields that a `validation_failed` response names, where the form has the same name. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: Error,
): void {
  if (!hasErrorCode(error, "validation_failed")) return;
  const fieldErrors = (error.details.errors ?? []) as { field: FieldPath<Values> }[];
  for (const { field } of fieldErrors) {
    if (form.getValues(field) === undefined) continue;
    form.setError(field, { message: "Check this and try again" }, { shouldFocus: true });
  }
}
