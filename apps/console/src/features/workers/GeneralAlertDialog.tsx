import { unwrapResponse } from "@homeround/api-client";
import { z } from "zod";

import { api } from "@/api/client";
import {
  createTextSchema,
  FormDialog,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  TextAreaField,
  TextField,
  useZodForm,
} from "@/components/form";

const alertSchema = z.object({
  title: createTextSchema("Enter a subject", MAX_SHORT_TEXT_LENGTH),
  body: createTextSchema("Enter a message", MAX_LONG_TEXT_LENGTH),
});

interface GeneralAlertDialogProps {
  /** Without a worker, the alert goes to everyone. */
  worker?: { id: string; full_name: string };
  onClose: () => void;
}

export function GeneralAlertDialog({ worker, onClose }: GeneralAlertDialogProps) {
  const form = useZodForm(alertSchema, { title: "", body: "" });
  return (
    <FormDialog
      title={`Alert ${worker?.full_name ?? "everyone"}`}
      description="It shows when the app is open and has signal. If it is urgent, phone as well."
      submitLabel="Send alert"
      successMessage="Alert sent"
      form={form}
      save={(alert) =>
        unwrapResponse(api.POST("/admin/alerts", { body: { ...alert, worker_id: worker?.id } }))
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label="Subject" />
      <TextAreaField control={form.control} name="body" label="Message" rows={5} />
    </FormDialog>
  );
}
