import { unwrapResponse } from "@homeround/api-client";
import type { Control } from "react-hook-form";
import { useNavigate } from "react-router";
import { z } from "zod";

import { api } from "@/api/client";
import {
  allowEmpty,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  FieldRow,
  FormDialog,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  TextAreaField,
  TextField,
  useZodForm,
} from "@/components/form";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { coordinatesSchema, formatCoordinates } from "./coordinates";
import { CoordinatesField } from "./CoordinatesField";
import { type ServiceUser, type ServiceUserDialogProps, updateServiceUser } from "./queries";

function createDetailsSchema(today: string) {
  return z
    .object({
      full_name: createTextSchema("Enter their full name", MAX_SHORT_TEXT_LENGTH),
      date_of_birth: allowEmpty(
        dateSchema.refine((date) => date <= today, "Enter a date in the past"),
      ),
      address: createTextSchema("Enter their address", MAX_LONG_TEXT_LENGTH),
      coordinates: coordinatesSchema,
      allergies: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
      resuscitation_status: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
      gp_practice: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
      care_needs: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
      access_notes: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
      expected_version: z.number().optional(),
    })
    .transform(({ coordinates, ...details }) => ({ ...details, ...coordinates }));
}

type DetailsFormValues = z.input<ReturnType<typeof createDetailsSchema>>;

function useDetailsForm(serviceUser?: ServiceUser) {
  const { today } = useTimeFormat();
  return useZodForm(createDetailsSchema(today), {
    full_name: serviceUser?.full_name ?? "",
    date_of_birth: serviceUser?.date_of_birth ?? "",
    address: serviceUser?.address ?? "",
    coordinates: serviceUser ? formatCoordinates(serviceUser) : "",
    allergies: serviceUser?.allergies ?? "",
    resuscitation_status: serviceUser?.resuscitation_status ?? "",
    gp_practice: serviceUser?.gp_practice ?? "",
    care_needs: serviceUser?.care_needs ?? "",
    access_notes: serviceUser?.access_notes ?? "",
    expected_version: serviceUser?.version,
  });
}

function DetailsFields({ control }: { control: Control<DetailsFormValues, unknown, unknown> }) {
  return (
    <>
      <FieldRow>
        <TextField control={control} name="full_name" label="Full name" />
        <TextField
          control={control}
          name="date_of_birth"
          label="Date of birth"
          type="date"
          isOptional
        />
      </FieldRow>
      <TextAreaField control={control} name="address" label="Address" rows={2} />
      <CoordinatesField control={control} name="coordinates" />
      <TextAreaField
        control={control}
        name="allergies"
        label="Allergies"
        rows={2}
        hint={
          'If there are none, write "No known allergies". Left empty, workers see "Allergies not recorded".'
        }
        isOptional
      />
      <FieldRow>
        <TextField
          control={control}
          name="resuscitation_status"
          label="Resuscitation status"
          hint="If there is a DNACPR or ReSPECT form, say where it is kept."
          isOptional
        />
        <TextField control={control} name="gp_practice" label="GP practice" isOptional />
      </FieldRow>
      <TextAreaField control={control} name="care_needs" label="Care needs" isOptional />
      <TextAreaField
        control={control}
        name="access_notes"
        label="Getting in"
        rows={2}
        hint="Key safe, parking, pets. Only the office and assigned workers see this."
        isOptional
      />
    </>
  );
}

export function AddServiceUserDialog({ onClose }: { onClose: () => void }) {
  const form = useDetailsForm();
  const navigate = useNavigate();
  return (
    <FormDialog
      title="Add a service user"
      variant="wide"
      submitLabel="Add service user"
      successMessage="Service user added"
      form={form}
      save={(body) => unwrapResponse(api.POST("/admin/service-users", { body }))}
      onSaved={({ id }) => void navigate(`/service-users/${id}`)}
      onClose={onClose}
    >
      <DetailsFields control={form.control} />
    </FormDialog>
  );
}

export function EditDetailsDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const form = useDetailsForm(serviceUser);
  return (
    <FormDialog
      title="Edit details"
      description={serviceUser.full_name}
      variant="wide"
      submitLabel="Save"
      successMessage="Details saved"
      form={form}
      save={(body) => updateServiceUser(serviceUser.id, body)}
      onClose={onClose}
    >
      <DetailsFields control={form.control} />
    </FormDialog>
  );
}
