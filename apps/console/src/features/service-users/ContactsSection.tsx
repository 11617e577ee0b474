import { useState } from "react";
import { Edit2 } from "react-feather";

import { Avatar, Button, Section } from "@/components/ui";

import { EditContactsDialog } from "./EditContactsDialog";
import type { ServiceUserProps } from "./queries";

export function ContactsSection({ serviceUser }: ServiceUserProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title="Contacts"
      actions={
        <Button variant="secondary" size="small" icon={Edit2} onClick={() => setIsEditing(true)}>
          Edit contacts
        </Button>
      }
    >
      {serviceUser.contacts.length === 0 ? (
        <p className="text-muted">No contacts yet. Add the people a worker may need to ring.</p>
      ) : (
        <ul className="space-y-3">
          {serviceUser.contacts.map(({ name, relation, phone }, index) => (
            <li key={index} className="flex flex-wrap items-center gap-x-3">
              <Avatar fullName={name} />
              <div className="min-w-0 flex-1 basis-32">
                <p className="font-semibold">{name}</p>
                <p className="text-caption text-muted">{relation}</p>
              </div>
              <p className="min-w-0">{phone || "No number"}</p>
            </li>
          ))}
        </ul>
      )}
      {isEditing && (
        <EditContactsDialog serviceUser={serviceUser} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
