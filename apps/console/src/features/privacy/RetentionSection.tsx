import { useState } from "react";
import { Archive, Edit2 } from "react-feather";
import { z } from "zod";

import { createNumberSchema, FormDialog, TextField, useZodForm } from "@/components/form";
import { Button, IconTile, Section } from "@/components/ui";
import { type OrganisationSettings, updateSettings } from "@/features/settings/queries";
import { formatCount } from "@/lib/text";

const retentionSchema = z.object({
  retention_years: createNumberSchema("Enter whole years, from 1 to 100", { min: 1, max: 100 }),
  expected_version: z.number(),
});

interface RetentionProps {
  settings: OrganisationSettings;
}

function RetentionDialog({ settings, onClose }: RetentionProps & { onClose: () => void }) {
  const form = useZodForm(retentionSchema, {
    retention_years: String(settings.retention_years),
    expected_version: settings.version,
  });
  return (
    <FormDialog
      title="How long to keep records"
      description="Changing this erases nothing. It decides whose record you can erase."
      form={form}
      save={updateSettings}
      submitLabel="Save"
      successMessage="Retention period saved"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="retention_years"
        label="Years after care ends"
        inputMode="numeric"
        hint="8 is usual for adult social care. Follow your own retention policy."
      />
    </FormDialog>
  );
}

export function RetentionSection({ settings }: RetentionProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title="Retention period"
      description="Once it has passed, a service user's record is listed below. It stays until you erase it."
    >
      <div className="mt-auto flex flex-wrap items-center gap-3">
        <IconTile icon={Archive} />
        <p className="mr-auto">
          <span className="block text-heading font-bold">
            {formatCount(settings.retention_years, "year")}
          </span>{" "}
          <span className="block text-caption text-muted">after care ends</span>
        </p>
        <Button variant="outline" icon={Edit2} onClick={() => setIsEditing(true)}>
          Change
        </Button>
      </div>
      {isEditing && <RetentionDialog settings={settings} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
