import type { Schemas } from "@homeround/api-client";
import { useInfiniteQuery } from "@tanstack/react-query";
import { FileText } from "react-feather";
import { Link } from "react-router";

import { EmptyState, LoadMoreButton, QueryContent } from "@/components/page";
import { Avatar, Card } from "@/components/ui";
import { LateEntryNotice } from "@/features/late-entries/LateEntryNotice";
import { ConcernChip } from "@/features/visit-record/ConcernChip";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { createNotesQuery, type ServiceUserProps } from "./queries";

function NoteItem({ note }: { note: Schemas["ServiceUserNote"] }) {
  const { formatDateTime } = useTimeFormat();
  const getVisitLink = useVisitLink();
  return (
    <li className="flex gap-3 px-5 py-4">
      <Avatar fullName={note.author_name} />
      <div className="min-w-0 flex-1 space-y-2">
        <div className="flex flex-wrap items-start justify-between gap-2">
          <div className="min-w-0">
            <p className="font-semibold">{note.author_name}</p>
            <p className="text-caption text-muted">
              {formatDateTime(note.occurred_at)} ·{" "}
              <Link to={getVisitLink(note.visit_id)} className="text-link">
                Open visit
              </Link>
            </p>
          </div>
          {note.is_concern && <ConcernChip />}
        </div>
        <p className="max-w-3xl whitespace-pre-line">{note.body}</p>
        <LateEntryNotice mark={note.late_entry} />
      </div>
    </li>
  );
}

export function NotesTab({ serviceUser }: ServiceUserProps) {
  const query = useInfiniteQuery(createNotesQuery(serviceUser.id));
  return (
    <div className="flex flex-col gap-4">
      <QueryContent query={query}>
        {(notes) =>
          notes.length === 0 ? (
            <EmptyState
              icon={FileText}
              title="No notes yet"
              message="Notes that workers write during visits appear here, newest first."
            />
          ) : (
            <Card>
              <ul className="divide-y divide-border">
                {notes.map((note) => (
                  <NoteItem key={note.id} note={note} />
                ))}
              </ul>
            </Card>
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </div>
  );
}
