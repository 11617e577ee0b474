import { matchesSearch } from "@homeround/formatting";
import { z } from "zod";

import { FormDialog, TextField, useZodForm } from "@/components/form";
import { DescriptionList, Notice } from "@/components/ui";

import { CareEndDate, formatDateOfBirth } from "./ExpiredRecordTable";
import { eraseServiceUser, type ExpiredRecord } from "./queries";

interface EraseRecordDialogProps {
  serviceUser: ExpiredRecord;
  onClose: () => void;
}

export function EraseRecordDialog({ serviceUser, onClose }: EraseRecordDialogProps) {
  const { id, full_name: fullName } = serviceUser;
  const schema = z.object({
    name: z.string().refine((text) => matchesSearch(text, fullName), `Type ${fullName}`),
  });
  const form = useZodForm(schema, { name: "" });
  return (
    <FormDialog
      title={`Erase the record of ${fullName}?`}
      form={form}
      save={() => eraseServiceUser(id)}
      submitLabel="Erase for good"
      successMessage="Record erased"
      isDestructive
      onClose={onClose}
    >
      <DescriptionList
        items={[
          { label: "Date of birth", value: formatDateOfBirth(serviceUser) },
          { label: "Care ended", value: <CareEndDate serviceUser={serviceUser} /> },
        ]}
      />
      <Notice tone="danger" title="This can't be undone">
        It erases their details, visits, medicines, notes, photos and alerts, and their details in
        the audit trail. Keep the record if a complaint, claim or inquiry may need it.
      </Notice>
      <TextField control={form.control} name="name" label="Type their full name to confirm" />
    </FormDialog>
  );
}
