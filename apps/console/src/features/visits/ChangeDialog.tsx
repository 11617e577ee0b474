import type { Schemas } from "@homeround/api-client";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { FieldValues } from "react-hook-form";

import { FormDialog, type FormDialogProps } from "@/components/form";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { listChangeWarnings } from "./change-warnings";

export interface PreviewRequest {
  /** The values that the preview depends on. */
  key: unknown;
  fetchPreview: () => Promise<Schemas["ChangePreview"]>;
  isRecurring?: boolean;
}

/** A FormDialog that shows the consequences of a change, and cannot save until it has checked. */
export function ChangeDialog<Input extends FieldValues, Output, Result>({
  previewRequest,
  ...props
}: FormDialogProps<Input, Output, Result> & { previewRequest: PreviewRequest | undefined }) {
  const timeFormat = useTimeFormat();
  const { data, isLoading, isError } = useQuery({
    queryKey: ["change-preview", previewRequest?.key],
    queryFn: previewRequest?.fetchPreview ?? skipToken,
    // A refetch after saving would report that a new visit overlaps itself.
    staleTime: "static",
    gcTime: 0,
  });
  const isRecurring = previewRequest?.isRecurring ?? false;
  const warnings = data ? listChangeWarnings(data, timeFormat, isRecurring) : [];
  if (isError)
    warnings.push(
      "We couldn't check for overlaps, doses left with no visit or phones out of signal.",
    );

  const notice = warnings.length > 0 && (
    <Notice role="alert" tone="warning" title="Before you save">
      <ul tabIndex={0} className="mt-1 max-h-[22dvh] list-disc space-y-1 overflow-y-auto pl-5">
        {warnings.map((warning, index) => (
          <li key={index}>{warning}</li>
        ))}
      </ul>
    </Notice>
  );
  return (
    <FormDialog {...props} notice={notice} isSubmitDisabled={isLoading || props.isSubmitDisabled} />
  );
}
