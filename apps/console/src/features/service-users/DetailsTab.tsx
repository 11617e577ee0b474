import { Section } from "@/components/ui";

import { AbsencesSection } from "./AbsencesSection";
import { ContactsSection } from "./ContactsSection";
import { LocationSection } from "./LocationSection";
import type { ServiceUserProps } from "./queries";

function CareSection({ serviceUser }: ServiceUserProps) {
  const items = [
    { label: "Care needs", value: serviceUser.care_needs },
    { label: "Getting in", value: serviceUser.access_notes },
    { label: "GP practice", value: serviceUser.gp_practice },
  ];
  return (
    <Section title="Care">
      <dl className="space-y-3">
        {items.map(({ label, value }) => (
          <div key={label}>
            <dt className="text-caption text-muted">{label}</dt>
            <dd className="whitespace-pre-line">{value ?? "Not recorded"}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}

export function DetailsTab({ serviceUser }: ServiceUserProps) {
  return (
    <div className="grid items-start gap-4 lg:grid-cols-2">
      <div className="flex min-w-0 flex-col gap-4">
        <CareSection serviceUser={serviceUser} />
        <AbsencesSection serviceUser={serviceUser} />
      </div>
      <div className="flex min-w-0 flex-col gap-4">
        <LocationSection serviceUser={serviceUser} />
        <ContactsSection serviceUser={serviceUser} />
      </div>
    </div>
  );
}
