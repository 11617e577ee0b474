import { randomUUID } from "node:crypto";

import { unwrapResponse } from "@homeround/api-client";

import type { AdminApi, TestWorker } from "../support/admin-api";

const FIRST_DAY = 9;
const DAY_COUNT = 7;
const WORKER_NAMES = ["Grace Okafor", "Tom Bright", "Oluwaseun Featherstonehaugh-Adeyemi"];
const SERVICE_USER_NAMES = [
  "Margaret Ellis",
  "Arthur Penhale",
  "Harjit Sandhu",
  "Bartholomew Cholmondeley-Warner",
];
const DELAYS_MINUTES = [2, -3, 6, 22, 0, 9, -20, 4, 38];
const OUTCOMES = [
  { outcome: "refused", reason: "Felt sick", flagged: true },
  { outcome: "not_required", reason: "Her daughter gave it" },
  { outcome: "missed", reason: "None left", flagged: true },
] as const;
const GPS_EVIDENCE = { method: "gps", lat: 53.9052, lng: -1.693, accuracy_m: 12 } as const;
const MANUAL_EVIDENCE = { method: "manual", reason: "No GPS in the flats" } as const;

interface PlannedVisit {
  id: string;
  planned_start: string;
}

/** `index` selects the visit's delay, check-in method and dose outcome. */
async function recordVisit(
  { client }: TestWorker,
  visit: PlannedVisit,
  medication_id: string,
  index: number,
) {
  const params = { path: { visit_id: visit.id } };
  const arrivalMs =
    Date.parse(visit.planned_start) + DELAYS_MINUTES[index % DELAYS_MINUTES.length]! * 60_000;
  const createFields = (elapsedMinutes: number) => ({
    client_id: randomUUID(),
    device_at: new Date(arrivalMs + elapsedMinutes * 60_000).toISOString(),
  });
  if (index % 11 === 7) return;
  if (index % 13 === 4) {
    await unwrapResponse(
      client.POST("/visits/{visit_id}/no-access", {
        params,
        body: { ...createFields(0), reason: "Knocked twice and phoned" },
      }),
    );
    return;
  }
  const evidence = index % 5 === 1 ? MANUAL_EVIDENCE : GPS_EVIDENCE;
  const dose = {
    visit_id: visit.id,
    medication_id,
    due_at: visit.planned_start,
    ...(OUTCOMES[(index * 5) % 14] ?? { outcome: "given" as const }),
  };
  await unwrapResponse(
    client.POST("/visits/{visit_id}/check-in", {
      params,
      body: { ...createFields(0), ...evidence },
    }),
  );
  await unwrapResponse(client.POST("/administrations", { body: { ...createFields(10), ...dose } }));
  await unwrapResponse(
    client.POST("/visits/{visit_id}/check-out", {
      params,
      body: { ...createFields(42), ...GPS_EVIDENCE },
    }),
  );
}

/** A week of morning visits, ending today, in which something of every kind goes wrong. */
export async function createWeekScenario(admin: AdminApi) {
  await admin.updateOrganisation({ allow_manual_checkin: true });
  const workers = await Promise.all(
    WORKER_NAMES.map((full_name) => admin.createWorker({ full_name })),
  );
  for (const [personIndex, full_name] of SERVICE_USER_NAMES.entries()) {
    const { id: service_user_id } = await admin.createServiceUser({ full_name });
    const medication = await admin.createMedication({
      service_user_id,
      times: ["07:00"],
      start_date: "2027-01-09",
    });
    for (let dayIndex = personIndex; dayIndex < DAY_COUNT; dayIndex += 1) {
      const index = personIndex * DAY_COUNT + dayIndex;
      const worker = workers[index % workers.length]!;
      const createInstant = (minute: number) =>
        new Date(Date.UTC(2027, 0, FIRST_DAY + dayIndex, 7, minute)).toISOString();
      const visit = await admin.createVisit({
        service_user_id,
        worker_id: worker.id,
        planned_start: createInstant(0),
        planned_end: createInstant(45),
      });
      await recordVisit(worker, visit, medication.id, index);
    }
    await unwrapResponse(
      admin.client.PATCH("/admin/service-users/{service_user_id}", {
        params: { path: { service_user_id } },
        body: {
          allergies: "Penicillin",
          address: "Flat 12, Riverside Court, Bridge Street, Otley LS21 1BQ",
        },
      }),
    );
  }
}
