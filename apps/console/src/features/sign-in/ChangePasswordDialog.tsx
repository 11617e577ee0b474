import { unwrapResponse } from "@homeround/api-client";
import { countCodePoints } from "@homeround/formatting";
import { z } from "zod";

import { api } from "@/api/client";
import { FormDialog, TextField, useZodForm } from "@/components/form";

const MIN_PASSWORD_LENGTH = 10;

const passwordChangeSchema = z
  .object({
    current_password: z.string().min(1, "Enter your current password"),
    new_password: z
      .string()
      .refine((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, "That is too short"),
    confirmation: z.string(),
  })
  .refine((values) => values.confirmation === values.new_password, {
    path: ["confirmation"],
    error: "The two new passwords don't match",
  });

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const form = useZodForm(passwordChangeSchema, {
    current_password: "",
    new_password: "",
    confirmation: "",
  });
  const fieldProps = { control: form.control, type: "password", autoComplete: "new-password" };
  return (
    <FormDialog
      title="Change your password"
      submitLabel="Save password"
      successMessage="Password changed"
      form={form}
      save={({ confirmation, ...body }) =>
        unwrapResponse(api.POST("/auth/change-password", { body }))
      }
      onClose={onClose}
    >
      <TextField
        {...fieldProps}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
      />
      <TextField
        {...fieldProps}
        name="new_password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      />
      <TextField {...fieldProps} name="confirmation" label="New password again" />
    </FormDialog>
  );
}
