import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { useState } from "react";
import type { Control } from "react-hook-form";
import { z } from "zod";

import { api } from "@/api/client";
import {
  allowEmpty,
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  FieldRow,
  FormDialog,
  MAX_SHORT_TEXT_LENGTH,
  phoneSchema,
  RadioGroupField,
  TextField,
  useZodForm,
} from "@/components/form";

import { PasswordLinkDialog } from "./PasswordLinkDialog";
import { updateWorker, type WorkerAccount } from "./queries";
import { ROLE_OPTIONS } from "./roles";

export interface WorkerDialogProps {
  worker: WorkerAccount;
  onClose: () => void;
}

const workerSchema = z.object({
  full_name: createTextSchema("Enter their full name", MAX_SHORT_TEXT_LENGTH),
  email: emailSchema,
  phone: allowEmpty(phoneSchema),
  emergency_contact: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  role: z.enum(ROLE_OPTIONS.map((option) => option.value)),
  expected_version: z.number().optional(),
});

function WorkerFields({
  control,
}: {
  control: Control<z.input<typeof workerSchema>, unknown, unknown>;
}) {
  return (
    <>
      <FieldRow>
        <TextField control={control} name="full_name" label="Full name" />
        <TextField control={control} name="email" label="Email address" type="email" />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="phone" label="Phone" type="tel" isOptional />
        <TextField
          control={control}
          name="emergency_contact"
          label="Emergency contact"
          isOptional
        />
      </FieldRow>
      <RadioGroupField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
    </>
  );
}

export function InviteWorkerDialog({ onClose }: { onClose: () => void }) {
  const form = useZodForm(workerSchema, {
    full_name: "",
    email: "",
    phone: "",
    emergency_contact: "",
    role: "care_worker",
  });
  const [invitation, setInvitation] = useState<Schemas["WorkerInvitation"]>();

  if (invitation)
    return <PasswordLinkDialog worker={invitation} link={invitation} onClose={onClose} />;
  return (
    <FormDialog
      title="Invite a worker"
      description="They get a link to choose their own password."
      variant="wide"
      submitLabel="Invite"
      form={form}
      save={(body) => unwrapResponse(api.POST("/admin/workers", { body }))}
      onSaved={setInvitation}
      onClose={onClose}
    >
      <WorkerFields control={form.control} />
    </FormDialog>
  );
}

export function EditWorkerDialog({ worker, onClose }: WorkerDialogProps) {
  const form = useZodForm(workerSchema, {
    full_name: worker.full_name,
    email: worker.email,
    phone: worker.phone ?? "",
    emergency_contact: worker.emergency_contact ?? "",
    role: worker.role,
    expected_version: worker.version,
  });
  return (
    <FormDialog
      title={`Edit ${worker.full_name}`}
      variant="wide"
      submitLabel="Save"
      successMessage="Details saved"
      form={form}
      save={(body) => updateWorker(worker.id, body)}
      onClose={onClose}
    >
      <WorkerFields control={form.control} />
    </FormDialog>
  );
}
