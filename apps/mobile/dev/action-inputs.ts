/** The actions that screens enqueue, for tests that drive the data layer directly. */
import type { ActionInput } from "@/lib/queued-action";
import type { Task, Visit } from "@/lib/records";

function buildEvidence({ service_user: { lat, lng } }: Visit) {
  return { method: "gps", lat, lng, accuracy_m: 10 } as const;
}

export function buildCheckInInput(visit: Visit): ActionInput {
  return { type: "check_in", body: buildEvidence(visit) };
}

export function buildCheckOutInput(visit: Visit): ActionInput {
  const { checklist_version } = visit;
  return { type: "check_out", body: { ...buildEvidence(visit), checklist_version } };
}

export function buildNoteInput(visit: Visit, text = "Ate a good breakfast."): ActionInput {
  return { type: "note", body: { visit_id: visit.id, body: text } };
}

export function buildTaskDoneInput(task: Task): ActionInput {
  return { type: "task", taskId: task.id, label: task.title, body: { status: "done" } };
}

export function buildGivenInput(visit: Visit, dose = visit.doses[0]): ActionInput {
  const medication = visit.medications.find(({ id }) => id === dose?.medication_id);
  if (!dose || !medication) throw new Error(`Visit ${visit.id} has no such dose`);
  return {
    type: "administration",
    label: medication.name,
    medication,
    body: {
      visit_id: visit.id,
      medication_id: medication.id,
      due_at: dose.due_at,
      outcome: "given",
    },
  };
}

/** Every entry of a routine visit, from check-in to check-out. */
export function buildFullVisitInputs(visit: Visit): ActionInput[] {
  return [
    buildCheckInInput(visit),
    ...visit.doses.map((dose) => buildGivenInput(visit, dose)),
    ...visit.tasks.map(buildTaskDoneInput),
    buildNoteInput(visit),
    buildCheckOutInput(visit),
  ];
}
