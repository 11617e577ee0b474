import type { Schemas } from "@homeround/api-client";

import { Section } from "@/components/ui";
import { LateEntryNotice } from "@/features/late-entries/LateEntryNotice";

import { Attribution } from "./Attribution";
import { ConcernChip } from "./ConcernChip";

export function NotesSection({ notes }: { notes: Schemas["NoteResponse"][] }) {
  return (
    <Section title="Notes" description={notes.length === 0 && "None written."}>
      <ul className="divide-y divide-border empty:hidden">
        {notes.map((note) => (
          <li key={note.id} className="space-y-1.5 py-3 first:pt-0 last:pb-0">
            {note.is_concern && <ConcernChip />}
            <p className="whitespace-pre-line">{note.body}</p>
            <Attribution
              authorName={note.author_name}
              occurredAt={note.occurred_at}
              recordedAt={note.created_at}
            />
            <LateEntryNotice mark={note.late_entry} />
          </li>
        ))}
      </ul>
    </Section>
  );
}
