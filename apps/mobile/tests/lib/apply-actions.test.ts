import { applyActionsToVisit } from "@/lib/apply-actions";
import type { ActionInput, QueuedAction } from "@/lib/queued-action";
import type { Visit } from "@/lib/records";

import { buildCheckInInput, buildFullVisitInputs, buildNoteInput } from "../../dev/action-inputs";
import {
  buildMe,
  buildServiceUser,
  buildVisit,
  createId,
  TEST_TIME,
} from "../../dev/in-memory-api";
import { buildStartedVisit } from "../support/data-layer";

const worker = buildMe();

function buildActions(visit: Visit, inputs: ActionInput[]): QueuedAction[] {
  return inputs.map((input, sequence) => ({
    ...input,
    id: createId(),
    sequence,
    visitId: visit.id,
    serviceUserId: visit.service_user.id,
    serviceUserName: visit.service_user.full_name,
    deviceAt: TEST_TIME,
    clockOffsetMs: 0,
    occurredAt: TEST_TIME,
    status: "pending",
  }));
}

describe("a full visit's actions", () => {
  const visit = buildStartedVisit({ status: "scheduled" });
  const actions = buildActions(visit, buildFullVisitInputs(visit));

  it("complete the visit, with each entry marked as queued", () => {
    expect(applyActionsToVisit(visit, actions, worker)).toMatchObject({
      status: "completed",
      check_in_at: TEST_TIME,
      check_in_distance_m: 0,
      is_check_in_queued: true,
      is_check_out_queued: true,
      doses: [{ administration: { outcome: "given", is_queued: true } }],
      tasks: [{ status: "done", is_queued: true }],
      notes: [{ author_name: worker.full_name, is_queued: true }],
    });
  });

  it("change nothing when the data already contains them", () => {
    const completedVisit = applyActionsToVisit(visit, actions, worker);
    expect(applyActionsToVisit(completedVisit, actions, worker)).toEqual(completedVisit);
  });

  it("leave another person's visit untouched", () => {
    const otherVisit = buildVisit({ service_user: buildServiceUser({ id: createId() }) });
    expect(applyActionsToVisit(otherVisit, actions, worker)).toBe(otherVisit);
  });

  it("do not reopen a visit that the office cancelled", () => {
    expect(applyActionsToVisit({ ...visit, status: "cancelled" }, actions, worker).status).toBe(
      "cancelled",
    );
  });
});

describe("no answer", () => {
  const visit = buildVisit();
  const noAccess: ActionInput = { type: "no_access", body: { reason: "Knocked, no reply" } };

  it("closes the visit and adds the reason as a concern", () => {
    expect(applyActionsToVisit(visit, buildActions(visit, [noAccess]), worker)).toMatchObject({
      status: "missed",
      missed_reason: "no_access",
      notes: [{ body: "Knocked, no reply", is_concern: true }],
    });
  });

  it("is reversed by a later check-in", () => {
    const actions = buildActions(visit, [noAccess, buildCheckInInput(visit)]);
    expect(applyActionsToVisit(visit, actions, worker)).toMatchObject({
      status: "in_progress",
      missed_reason: null,
    });
  });
});

it("gives an acknowledged note the time of its upload as the server's time", () => {
  const visit = buildVisit();
  const acknowledgedAt = "2027-01-15T14:00:00.000Z";
  const actions = buildActions(visit, [buildNoteInput(visit)]).map((action) => ({
    ...action,
    status: "acknowledged" as const,
    acknowledgedAt,
  }));

  expect(applyActionsToVisit(visit, actions, worker).notes).toMatchObject([
    { occurred_at: TEST_TIME, created_at: acknowledgedAt, is_queued: false },
  ]);
});

it.each([
  ["scheduled", "Felt dizzy"],
  ["completed", undefined],
  ["cancelled", undefined],
] as const)("gives the same person's %s visit the last note %s", (status, expectedBody) => {
  const visit = buildVisit();
  const actions = buildActions(visit, [buildNoteInput(visit, "Felt dizzy")]);

  const otherVisit = applyActionsToVisit(buildVisit({ status }), actions, worker);

  expect(otherVisit.last_note?.body).toBe(expectedBody);
});
