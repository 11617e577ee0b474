import { randomUUID } from "node:crypto";

import { type Schemas, unwrapResponse } from "@homeround/api-client";

import type { TestWorker } from "./admin-api";
import { INITIAL_TIME } from "./fixtures";

const GPS_EVIDENCE = { method: "gps", lat: 53.9052, lng: -1.693, accuracy_m: 12 } as const;

/** Returns the instant of the clock `time` on the date of INITIAL_TIME. */
export function buildInstant(time: string): string {
  return `${INITIAL_TIME.slice(0, 10)}T${time}:00Z`;
}

/** Sends one visit's queued actions as the worker's phone would, each tapped at `time`. */
export function createVisitActions({ client }: TestWorker, visit_id: string) {
  const params = { path: { visit_id } };
  const createFields = (time: string) => ({
    client_id: randomUUID(),
    device_at: buildInstant(time),
  });
  return {
    checkIn: (time: string) =>
      unwrapResponse(
        client.POST("/visits/{visit_id}/check-in", {
          params,
          body: { ...createFields(time), ...GPS_EVIDENCE },
        }),
      ),
    checkOut: (time: string) =>
      unwrapResponse(
        client.POST("/visits/{visit_id}/check-out", {
          params,
          body: { ...createFields(time), ...GPS_EVIDENCE },
        }),
      ),
    recordDose: (
      time: string,
      fields: Pick<
        Schemas["AdministrationRequest"],
        "medication_id" | "due_at" | "outcome" | "reason" | "flagged"
      >,
    ) =>
      unwrapResponse(
        client.POST("/administrations", { body: { ...createFields(time), visit_id, ...fields } }),
      ),
    completeTask: (time: string, task_id: string) =>
      unwrapResponse(
        client.POST("/tasks/{task_id}", {
          params: { path: { task_id } },
          body: { ...createFields(time), status: "done" },
        }),
      ),
    addNote: (time: string, body: string) =>
      unwrapResponse(client.POST("/notes", { body: { ...createFields(time), visit_id, body } })),
  };
}
