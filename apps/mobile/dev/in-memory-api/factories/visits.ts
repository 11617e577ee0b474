import type { Note, Task, Visit } from "@/lib/records";

import { createId, TEST_TIME, WORKER_ID, WORKER_NAME } from "./common";
import { buildServiceUser } from "./people";

const VISIT_DURATION_MS = 30 * 60_000;

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: createId(),
    visit_id: createId(),
    title: "Prepare breakfast",
    status: "open",
    reason: null,
    completed_by: null,
    completed_at: null,
    recorded_at: null,
    late_entry: null,
    ...fields,
  };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: createId(),
    visit_id: createId(),
    author_id: WORKER_ID,
    author_name: WORKER_NAME,
    body: "Ate a good breakfast.",
    is_concern: false,
    occurred_at: TEST_TIME,
    created_at: TEST_TIME,
    late_entry: null,
    ...fields,
  };
}

/** A started visit gets its check-in and check-out times, and tasks and notes get its id. */
export function buildVisit(fields: Partial<Visit> = {}): Visit {
  const {
    id = createId(),
    status = "scheduled",
    service_user = buildServiceUser(),
    planned_start = TEST_TIME,
    planned_end = new Date(Date.parse(planned_start) + VISIT_DURATION_MS).toISOString(),
    tasks = [],
    notes = [],
  } = fields;
  const isCompleted = status === "completed";
  const isStarted = isCompleted || status === "in_progress";
  return {
    id,
    version: 1,
    schedule_id: null,
    schedule: null,
    service_user_id: service_user.id,
    service_user,
    worker_id: WORKER_ID,
    planned_start,
    planned_end,
    status,
    missed_reason: status === "missed" ? "no_check_in" : null,
    cancel_reason: null,
    is_primary_medication_visit: false,
    updated_at: TEST_TIME,
    late_entry: null,
    check_in_at: isStarted ? planned_start : null,
    check_in_recorded_at: isStarted ? planned_start : null,
    check_in_method: isStarted ? "qr" : null,
    check_in_lat: null,
    check_in_lng: null,
    check_in_distance_m: null,
    check_out_at: isCompleted ? planned_end : null,
    check_out_recorded_at: isCompleted ? planned_end : null,
    check_out_method: isCompleted ? "qr" : null,
    check_out_lat: null,
    check_out_lng: null,
    check_out_distance_m: null,
    overlapping_visits: [],
    last_note: null,
    checklist_version: "1",
    medications: [],
    doses: [],
    not_given_yet: [],
    prn_medication_ids: [],
    prn_administrations: [],
    self_medication_ids: [],
    recent_givens: [],
    ...fields,
    tasks: tasks.map((task) => ({ ...task, visit_id: id })),
    notes: notes.map((note) => ({ ...note, visit_id: id })),
  };
}
