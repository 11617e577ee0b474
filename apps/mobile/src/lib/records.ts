/** The server's records, with the flags that queued actions add to them. */
import type { Schemas } from "@homeround/api-client";

export type Me = Schemas["Me"];
export type Organisation = Me["organisation"];
export type Author = Pick<Me, "id" | "full_name">;
export type Mar = Schemas["MarChart"];

export type Task = Schemas["TaskResponse"] & { is_queued?: boolean };
export type Note = Schemas["NoteResponse"] & { is_queued?: boolean };
export type ProfileNote = Schemas["ServiceUserNote"] & { is_queued?: boolean };

export interface Profile extends Omit<Schemas["ServiceUserProfile"], "recent_notes"> {
  recent_notes: ProfileNote[];
}

export interface Visit extends Omit<Schemas["VisitResponse"], "tasks" | "notes"> {
  tasks: Task[];
  notes: Note[];
  is_check_in_queued?: boolean;
  is_check_out_queued?: boolean;
  is_no_access_queued?: boolean;
}
