import { useEffect } from "react";
import { z } from "zod";

import {
  allowEmpty,
  CheckboxGroupField,
  createNumberSchema,
  createTextSchema,
  MAX_SHORT_TEXT_LENGTH,
  NavigationGuard,
  phoneSchema,
  RadioGroupField,
  SaveError,
  showFieldErrors,
  TextField,
  useZodForm,
} from "@/components/form";
import { Button, Card, Section } from "@/components/ui";
import { useSaveMutation } from "@/hooks/useSaveMutation";

import { CHECKIN_METHOD_OPTIONS, FLAG_ROLE_OPTIONS, MANUAL_CHECKIN_OPTIONS } from "./options";
import { type OrganisationSettings, updateSettings } from "./queries";

const settingsSchema = z.object({
  name: createTextSchema("Enter your organisation's name", MAX_SHORT_TEXT_LENGTH),
  office_phone: allowEmpty(phoneSchema),
  checkin_method: z.enum(CHECKIN_METHOD_OPTIONS.map((option) => option.value)),
  geofence_m: createNumberSchema("Enter whole metres, from 10 to 5000", { min: 10, max: 5000 }),
  allow_manual_checkin: z.boolean(),
  mar_flag_roles: z
    .array(z.enum(FLAG_ROLE_OPTIONS.map((option) => option.value)))
    .min(1, "Choose at least one"),
  expected_version: z.number(),
});

function createFormValues(settings: OrganisationSettings): z.input<typeof settingsSchema> {
  return {
    ...settings,
    office_phone: settings.office_phone ?? "",
    geofence_m: String(settings.geofence_m),
    expected_version: settings.version,
  };
}

export function SettingsForm({ settings }: { settings: OrganisationSettings }) {
  const form = useZodForm(settingsSchema, createFormValues(settings));
  const {
    control,
    reset,
    formState: { isDirty },
  } = form;
  const mutation = useSaveMutation({
    save: updateSettings,
    successMessage: "Settings saved",
    onSaved: (savedSettings) => reset(createFormValues(savedSettings)),
  });
  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(values, { onError: (error) => showFieldErrors(form, error) }),
  );

  // An unedited form follows other people's changes. An edited one keeps its `expected_version`.
  useEffect(() => {
    if (!isDirty) reset(createFormValues(settings));
  }, [settings, isDirty, reset]);

  function discardChanges() {
    reset(createFormValues(settings));
    mutation.reset();
  }

  return (
    <form noValidate onSubmit={submitForm} className="flex flex-col gap-4">
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <div className="flex flex-col gap-4">
          <Section
            title="Your office"
            description={`Times are shown for ${settings.timezone.replaceAll("_", " ")}.`}
          >
            <TextField control={control} name="name" label="Organisation name" />
            <TextField
              control={control}
              name="office_phone"
              label="Office phone number"
              type="tel"
              hint="Workers see it when they can't check in or nobody answers the door."
            />
          </Section>
          <Section
            title="Flags"
            description="Flagged medicines, concerns, and late or missed visits."
          >
            <CheckboxGroupField
              control={control}
              name="mar_flag_roles"
              label="Who is alerted"
              options={FLAG_ROLE_OPTIONS}
              hint="Everyone in the office can see them under Needs attention."
            />
          </Section>
        </div>
        <Section title="Checking in" description="Phones pick up a change when they next connect.">
          <RadioGroupField
            control={control}
            name="checkin_method"
            label="How workers check in"
            options={CHECKIN_METHOD_OPTIONS}
          />
          <TextField
            control={control}
            name="geofence_m"
            label="Check-in distance, in metres"
            inputMode="numeric"
            hint="How near the home a phone must be. 150 suits most streets."
          />
          <RadioGroupField
            control={control}
            name="allow_manual_checkin"
            label="When a worker can't check in"
            options={MANUAL_CHECKIN_OPTIONS}
          />
        </Section>
      </div>
      {isDirty && (
        <Card className="sticky bottom-4 flex flex-wrap items-center justify-end gap-3 px-5 py-3 shadow-overlay motion-safe:animate-slide-up">
          <SaveError error={mutation.error} />
          <p className="mr-auto font-semibold">You have unsaved changes</p>
          <Button variant="outline" onClick={discardChanges}>
            Cancel
          </Button>
          <Button type="submit" isLoading={mutation.isPending}>
            Save settings
          </Button>
          <NavigationGuard />
        </Card>
      )}
    </form>
  );
}
