import { Plus, Trash2 } from "react-feather";
import { useFieldArray } from "react-hook-form";
import { z } from "zod";

import {
  createTextSchema,
  FieldRow,
  FormDialog,
  MAX_SHORT_TEXT_LENGTH,
  TextField,
  useZodForm,
} from "@/components/form";
import { Button, IconButton } from "@/components/ui";

import { type ServiceUserDialogProps, updateServiceUser } from "./queries";

const MAX_CONTACT_COUNT = 20;
const EMPTY_CONTACT = { name: "", relation: "", phone: "" };

const contactsSchema = z.object({
  contacts: z.array(
    z.object({
      name: createTextSchema("Enter a name", MAX_SHORT_TEXT_LENGTH),
      relation: createTextSchema("Say who they are", MAX_SHORT_TEXT_LENGTH),
      // Short service numbers, such as 111, are valid here.
      phone: createTextSchema("Enter a phone number", MAX_SHORT_TEXT_LENGTH).regex(
        /\d{3}/,
        "Enter a phone number",
      ),
    }),
  ),
  expected_version: z.number(),
});

export function EditContactsDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const form = useZodForm(contactsSchema, {
    contacts: serviceUser.contacts.length > 0 ? serviceUser.contacts : [EMPTY_CONTACT],
    expected_version: serviceUser.version,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "contacts" });

  return (
    <FormDialog
      title="Edit contacts"
      description={serviceUser.full_name}
      variant="wide"
      submitLabel="Save"
      successMessage="Contacts saved"
      form={form}
      save={(body) => updateServiceUser(serviceUser.id, body)}
      onClose={onClose}
    >
      {fields.map(({ id }, index) => (
        <div
          key={id}
          role="group"
          aria-label={`Contact ${index + 1}`}
          className="grid grid-cols-[1fr_auto] gap-2"
        >
          <FieldRow>
            <TextField control={control} name={`contacts.${index}.name`} label="Name" />
            <TextField control={control} name={`contacts.${index}.relation`} label="Relationship" />
            <TextField
              control={control}
              name={`contacts.${index}.phone`}
              label="Phone"
              type="tel"
            />
          </FieldRow>
          <IconButton
            icon={Trash2}
            label={`Remove contact ${index + 1}`}
            isPlain
            className="mt-8"
            onClick={() => remove(index)}
          />
        </div>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          className="self-start"
          onClick={() => append(EMPTY_CONTACT)}
        >
          Add a contact
        </Button>
      )}
    </FormDialog>
  );
}
