/**
 * Applies queued actions over server data. After a lost response the data already contains an
 * action that is still pending, so applying an action a second time changes nothing.
 */
import { applyAdministrationToMar, applyAdministrationToVisit } from "./apply-administration";
import { calculateDistanceM } from "./geofence";
import {
  type ActionOfType,
  isNoteAction,
  isPending,
  type NoteAction,
  type QueuedAction,
} from "./queued-action";
import type { Author, Mar, Me, Note, Profile, Visit } from "./records";

function getDistanceM(
  visit: Visit,
  { body }: ActionOfType<"check_in" | "check_out">,
): number | null {
  const { lat, lng } = visit.service_user;
  if (lat === null || lng === null || body.lat == null || body.lng == null) return null;
  return calculateDistanceM({ lat, lng }, { lat: body.lat, lng: body.lng });
}

function isUnstarted(visit: Visit): boolean {
  return visit.status === "scheduled" || visit.status === "missed";
}

function applyCheckIn(visit: Visit, action: ActionOfType<"check_in">): Visit {
  if (!isUnstarted(visit)) return visit;
  return {
    ...visit,
    status: "in_progress",
    missed_reason: null,
    check_in_at: action.occurredAt,
    check_in_recorded_at: action.acknowledgedAt ?? null,
    check_in_method: action.body.method,
    check_in_distance_m: getDistanceM(visit, action),
    is_check_in_queued: isPending(action),
    is_no_access_queued: false,
  };
}

function applyCheckOut(visit: Visit, action: ActionOfType<"check_out">): Visit {
  if (visit.status !== "in_progress") return visit;
  return {
    ...visit,
    status: "completed",
    check_out_at: action.occurredAt,
    check_out_recorded_at: action.acknowledgedAt ?? null,
    check_out_method: action.body.method,
    check_out_distance_m: getDistanceM(visit, action),
    is_check_out_queued: isPending(action),
  };
}

function buildNote(action: NoteAction, author: Author): Note {
  return {
    id: action.id,
    visit_id: action.visitId,
    author_id: author.id,
    author_name: author.full_name,
    body: action.type === "note" ? action.body.body : action.body.reason,
    is_concern: action.type === "no_access" || action.body.is_concern === true,
    occurred_at: action.occurredAt,
    created_at: action.acknowledgedAt ?? action.occurredAt,
    late_entry: null,
    is_queued: isPending(action),
  };
}

function appendNote(visit: Visit, action: NoteAction, author: Author): Visit {
  if (visit.notes.some((note) => note.id === action.id)) return visit;
  return { ...visit, notes: [...visit.notes, buildNote(action, author)] };
}

/** `visit` is another visit of the note's service user. A closed visit takes no later note. */
function applyLastNote(visit: Visit, action: NoteAction, author: Author): Visit {
  const { last_note: lastNote, status } = visit;
  const isOpen = status === "scheduled" || status === "in_progress";
  const isLatest = !lastNote || Date.parse(action.occurredAt) >= Date.parse(lastNote.occurred_at);
  return isOpen && isLatest ? { ...visit, last_note: buildNote(action, author) } : visit;
}

function applyNoAccess(visit: Visit, action: ActionOfType<"no_access">, author: Author): Visit {
  if (!isUnstarted(visit)) return visit;
  return {
    ...appendNote(visit, action, author),
    status: "missed",
    missed_reason: "no_access",
    is_no_access_queued: isPending(action),
  };
}

function applyTask(visit: Visit, action: ActionOfType<"task">, author: Author): Visit {
  const { status, reason = null } = action.body;
  const outcome = {
    status,
    reason,
    completed_at: status === "open" ? null : action.occurredAt,
    recorded_at: action.acknowledgedAt ?? null,
    completed_by: status === "open" ? null : author.id,
    is_queued: isPending(action),
  };
  const tasks = visit.tasks.map((task) =>
    task.id === action.taskId ? { ...task, ...outcome } : task,
  );
  return { ...visit, tasks };
}

function applyAction(visit: Visit, action: QueuedAction, author: Author): Visit {
  if (action.serviceUserId !== visit.service_user.id) return visit;
  // A dose or a note at one visit also changes what the same person's other visits show.
  if (action.type === "administration") return applyAdministrationToVisit(visit, action, author);
  if (action.visitId !== visit.id) {
    return isNoteAction(action) ? applyLastNote(visit, action, author) : visit;
  }
  switch (action.type) {
    case "check_in":
      return applyCheckIn(visit, action);
    case "check_out":
      return applyCheckOut(visit, action);
    case "no_access":
      return applyNoAccess(visit, action, author);
    case "task":
      return applyTask(visit, action, author);
    case "note":
      return appendNote(visit, action, author);
  }
}

export function applyActionsToVisit(
  visit: Visit,
  actions: readonly QueuedAction[],
  author: Author,
): Visit {
  return actions.reduce((result, action) => applyAction(result, action, author), visit);
}

export function applyActionsToVisits(
  visits: readonly Visit[],
  actions: readonly QueuedAction[],
  author: Author,
): Visit[] {
  return visits.map((visit) => applyActionsToVisit(visit, actions, author));
}

export function applyActionsToProfile(
  profile: Profile,
  actions: readonly QueuedAction[],
  author: Author,
): Profile {
  const newNotes = actions
    .filter(isNoteAction)
    .filter(({ serviceUserId }) => serviceUserId === profile.id)
    .filter(({ id }) => !profile.recent_notes.some((note) => note.id === id))
    .map((action) => buildNote(action, author));
  const notes = [...newNotes, ...profile.recent_notes].sort(
    (a, b) => Date.parse(b.occurred_at) - Date.parse(a.occurred_at),
  );
  return { ...profile, recent_notes: notes };
}

export function applyActionsToMar(mar: Mar, actions: readonly QueuedAction[], worker: Me): Mar {
  return actions.reduce(
    (result, action) =>
      action.type === "administration" && action.serviceUserId === mar.service_user.id
        ? applyAdministrationToMar(result, action, worker, worker.organisation.timezone)
        : result,
    mar,
  );
}
