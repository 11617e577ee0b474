import { z } from "zod";

import { FormDialog, phoneSchema, RadioGroupField, TextField, useZodForm } from "@/components/form";
import { MANUAL_CHECKIN_OPTIONS } from "@/features/settings/options";
import { updateSettings } from "@/features/settings/queries";
import { useOrganisation } from "@/session/current-worker";

const officeSetupSchema = z.object({
  office_phone: phoneSchema,
  allow_manual_checkin: z.boolean("Choose one"),
});

export function OfficeSetupDialog({ onClose }: { onClose: () => void }) {
  const form = useZodForm(officeSetupSchema, {
    office_phone: useOrganisation().office_phone ?? "",
  });
  return (
    <FormDialog
      title="Your office"
      description="You can change these later in Settings."
      submitLabel="Save"
      successMessage="Office details saved"
      form={form}
      save={updateSettings}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="office_phone"
        label="Office phone number"
        type="tel"
        hint="Use a number that is answered whenever visits are running."
      />
      <RadioGroupField
        control={form.control}
        name="allow_manual_checkin"
        label="When a worker can't check in"
        options={MANUAL_CHECKIN_OPTIONS}
      />
    </FormDialog>
  );
}
