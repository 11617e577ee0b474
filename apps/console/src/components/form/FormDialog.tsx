import { clsx } from "clsx";
import { type FormEvent, type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { Button, Dialog, DialogBody, DialogFooter, type DialogProps } from "@/components/ui";
import { type SaveOptions, useSaveMutation } from "@/hooks/useSaveMutation";

import { SaveError } from "./SaveError";
import { showFieldErrors } from "./show-field-errors";
import { DiscardDialog, NavigationGuard } from "./unsaved-changes";

export interface FormDialogProps<Input extends FieldValues, Output, Result>
  extends DialogProps, SaveOptions<Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  /** Shown above the buttons, where scrolling cannot hide it. */
  notice?: ReactNode;
}

/**
 * Validates, saves, refetches and then calls `onSaved`, which defaults to `onClose`.
 * A failed save keeps the dialog open with its values. Closing with changes asks first.
 */
export function FormDialog<Input extends FieldValues, Output, Result>({
  form,
  save,
  successMessage,
  onClose,
  onSaved = onClose,
  submitLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isSubmitDisabled,
  notice,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output, Result>) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const mutation = useSaveMutation({ save, successMessage, onSaved });

  function requestClose() {
    if (mutation.isPending) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function submitForm(event: FormEvent<HTMLFormElement>) {
    // React bubbles events through portals, which would also submit a parent dialog's form.
    event.stopPropagation();
    event.preventDefault();
    // A partly typed date or time has an empty value, which an optional field would accept.
    const inputs = [...event.currentTarget.querySelectorAll("input")];
    const incompleteInput = inputs.find((input) => input.validity.badInput);
    if (incompleteInput) {
      incompleteInput.reportValidity();
      return;
    }
    void form.handleSubmit((values) => {
      mutation.mutate(values, { onError: (error) => showFieldErrors(form, error) });
    })(event);
  }

  return (
    <Dialog {...dialogProps} onClose={requestClose}>
      <form noValidate onSubmit={submitForm} className="flex min-h-0 grow flex-col">
        <DialogBody
          className={clsx(dialogProps.variant === "wide" && "border-t border-border pt-4")}
        >
          {children}
        </DialogBody>
        <DialogFooter>
          {notice && <div className="w-full">{notice}</div>}
          <SaveError error={mutation.error} />
          <Button variant="outline" onClick={requestClose}>
            {cancelLabel}
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? "danger" : "primary"}
            disabled={isSubmitDisabled}
            isLoading={isSubmitting || mutation.isPending}
          >
            {submitLabel}
          </Button>
        </DialogFooter>
      </form>
      {isDirty && (mutation.isIdle || mutation.isError) && <NavigationGuard />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
