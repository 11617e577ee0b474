import { type FieldValues, useForm } from "react-hook-form";
import { z } from "zod";

import { FormDialog, type FormDialogProps } from "./FormDialog";
import { reasonSchema } from "./schemas";
import { TextAreaField } from "./text-fields";
import { useZodForm } from "./useZodForm";

type ConfirmDialogProps<Output, Result> = Omit<
  FormDialogProps<FieldValues, Output, Result>,
  "form"
>;

/** Confirms an action that takes no input. */
export function ConfirmDialog<Result>(props: ConfirmDialogProps<unknown, Result>) {
  return <FormDialog form={useForm<FieldValues, unknown, unknown>()} {...props} />;
}

const reasonFormSchema = z.object({ reason: reasonSchema });

/** Confirms an action that takes one explanation, which `save` receives. */
export function ReasonDialog<Result>({
  label = "Reason",
  hint,
  save,
  children,
  ...props
}: ConfirmDialogProps<string, Result> & { label?: string; hint?: string }) {
  const form = useZodForm(reasonFormSchema, { reason: "" });
  return (
    <FormDialog form={form} save={({ reason }) => save(reason)} {...props}>
      {children}
      <TextAreaField control={form.control} name="reason" label={label} hint={hint} />
    </FormDialog>
  );
}
