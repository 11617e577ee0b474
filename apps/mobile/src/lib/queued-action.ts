import type { ErrorCode, Schemas } from "@homeround/api-client";

import type { Snapshot } from "./query-state";

/** The queue adds these fields to every request. */
type Body<Request> = Omit<Request, "client_id" | "device_at" | "clock_offset_ms">;

/** A care action as a screen describes it. `label` names its medication or task in messages. */
export type ActionInput =
  | { type: "check_in"; body: Body<Schemas["CheckInRequest"]> }
  | { type: "check_out"; body: Body<Schemas["CheckOutRequest"]> }
  | { type: "no_access"; body: Body<Schemas["NoAccessRequest"]> }
  | {
      type: "administration";
      label: string;
      body: Body<Schemas["AdministrationRequest"]>;
      /** Another cached visit may not list the medication, yet needs it for dose limits. */
      medication: Schemas["MedicationResponse"];
      /** On a correction: the time of care, which it keeps. */
      originalOccurredAt?: string;
    }
  | { type: "task"; taskId: string; label: string; body: Body<Schemas["TaskRequest"]> }
  | { type: "note"; body: Body<Schemas["NoteRequest"]> };

export interface ActionTarget {
  id: string;
  service_user: { id: string; full_name: string };
}

interface ActionMetadata {
  /** The request's `client_id`, and the id of a row that the action creates. */
  id: string;
  sequence: number;
  visitId: string;
  serviceUserId: string;
  serviceUserName: string;
  deviceAt: string;
  clockOffsetMs: number;
  /** `deviceAt` corrected by `clockOffsetMs`. */
  occurredAt: string;
}

export interface ActionProgress {
  status: "pending" | "acknowledged" | "rejected";
  /** How many attempts were answered with status 500. */
  serverErrorCount?: number;
  /** Set once acknowledged: a snapshot with at least this revision contains the action. */
  revision?: number;
  /** Stands for the server's stamp until a snapshot contains the action. */
  acknowledgedAt?: string;
  rejectionCode?: ErrorCode;
}

export type QueuedAction = ActionInput & ActionMetadata & ActionProgress;
export type ActionOfType<Type extends QueuedAction["type"]> = Extract<QueuedAction, { type: Type }>;
export type AdministrationAction = ActionOfType<"administration">;
/** The server stores the reason of a no-access report as a note. */
export type NoteAction = ActionOfType<"note" | "no_access">;

export function isNoteAction(action: QueuedAction): action is NoteAction {
  return action.type === "note" || action.type === "no_access";
}

export function isPending(action: QueuedAction): boolean {
  return action.status === "pending";
}

/** Whether server data requested at `revision` may lack `action`, which must then be applied. */
export function isMissingAtRevision(action: QueuedAction, revision: number): boolean {
  return isPending(action) || (action.revision !== undefined && action.revision > revision);
}

/**
 * Returns the highest revision among `actions` that a snapshot of an earlier launch contains.
 * Revisions are reused once their actions are pruned, so the times must agree too.
 */
export function findContainedRevision(
  actions: readonly QueuedAction[],
  snapshot: Snapshot<unknown>,
): number {
  const containedActions = actions.filter(
    (action) =>
      action.acknowledgedAt !== undefined &&
      Date.parse(action.acknowledgedAt) < snapshot.fetchedAtMs &&
      !isMissingAtRevision(action, snapshot.revision),
  );
  return getHighestRevision(containedActions);
}

export function getHighestRevision(actions: readonly QueuedAction[]): number {
  return Math.max(0, ...actions.map((action) => action.revision ?? 0));
}

export interface VisitActions {
  visitId: string;
  serviceUserName: string;
  actions: QueuedAction[];
}

/** Groups are in the order of their first action. */
export function groupActionsByVisit(actions: readonly QueuedAction[]): VisitActions[] {
  const groups = new Map<string, VisitActions>();
  for (const action of actions) {
    const { visitId, serviceUserName } = action;
    const group = groups.get(visitId) ?? { visitId, serviceUserName, actions: [] };
    group.actions.push(action);
    groups.set(visitId, group);
  }
  return [...groups.values()];
}
