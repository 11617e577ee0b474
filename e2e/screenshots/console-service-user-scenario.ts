import { randomUUID } from "node:crypto";

import { type Schemas, unwrapResponse } from "@homeround/api-client";

import type { AdminApi, TestWorker } from "../support/admin-api";

const GPS_EVIDENCE = { method: "gps", lat: 53.9052, lng: -1.693, accuracy_m: 12 } as const;
const NO_ACCESS_DAY = 7;
const OUTCOME_BY_DAY: Record<number, Schemas["Outcome"]> = {
  5: "not_required",
  9: "missed",
  13: "refused",
};
const NOTE_BY_DAY: Record<number, string> = {
  13: "Felt sick and only had toast. Left ankle looks a little swollen.",
  14: "Much brighter today. Ate all her porridge and walked to the gate.",
};
const MEDICATIONS: Partial<Schemas["CreateMedicationRequest"]>[] = [
  { name: "Amlodipine", indication: "Blood pressure" },
  { name: "Metformin", strength: "500 mg", times: ["08:00", "18:00"], instructions: "With food" },
  { name: "Simvastatin", strength: "20 mg", times: ["22:00"] },
  { name: "Alendronic acid", strength: "70 mg", frequency: "weekly", days_of_week: [1] },
  {
    name: "Paracetamol",
    strength: "500 mg",
    dose: "1 or 2 tablets",
    frequency: "prn",
    times: [],
    indication: "Knee pain",
    min_interval_minutes: 240,
    max_doses_24h: 4,
  },
];
const SCHEDULES = [
  {
    description: "Morning call",
    start_time: "08:00",
    task_titles: ["Wash and dress", "Prepare breakfast", "Check pendant alarm is worn"],
    notes: "Knock loudly, then use the key safe.",
  },
  {
    description: "Tea call",
    start_time: "17:30",
    task_titles: ["Prepare tea", "Close the curtains"],
  },
];

async function createPastVisit(
  admin: AdminApi,
  { id, client }: TestWorker,
  serviceUserId: string,
  day: number,
) {
  const date = `2027-01-${String(day).padStart(2, "0")}`;
  const { id: visit_id } = await admin.createVisit({
    service_user_id: serviceUserId,
    worker_id: id,
    planned_start: `${date}T08:00:00Z`,
  });
  const params = { path: { visit_id } };
  const createFields = (time: string) => ({
    client_id: randomUUID(),
    device_at: `${date}T${time}:00Z`,
  });

  if (day === NO_ACCESS_DAY) {
    await unwrapResponse(
      client.POST("/visits/{visit_id}/no-access", {
        params,
        body: { ...createFields("08:10"), reason: "No reply at the door or by phone." },
      }),
    );
    return;
  }
  const { doses } = await unwrapResponse(
    client.POST("/visits/{visit_id}/check-in", {
      params,
      body: { ...createFields("08:02"), ...GPS_EVIDENCE },
    }),
  );
  for (const [index, { medication_id, due_at }] of doses.entries()) {
    const outcome = (index === 1 && OUTCOME_BY_DAY[day]) || "given";
    const details =
      outcome === "given" ? {} : { reason: "Feeling sick", flagged: outcome === "refused" };
    await unwrapResponse(
      client.POST("/administrations", {
        body: { ...createFields("08:09"), visit_id, medication_id, due_at, outcome, ...details },
      }),
    );
  }
  const note = NOTE_BY_DAY[day];
  if (note)
    await unwrapResponse(
      client.POST("/notes", {
        body: { ...createFields("08:25"), visit_id, body: note, is_concern: day in OUTCOME_BY_DAY },
      }),
    );
  await unwrapResponse(
    client.POST("/visits/{visit_id}/check-out", {
      params,
      body: { ...createFields("08:30"), ...GPS_EVIDENCE },
    }),
  );
}

/** Creates Margaret Ellis with a care plan and half a month of records, and returns her id. */
export async function createCareRecordScenario(admin: AdminApi): Promise<string> {
  await admin.updateOrganisation({ office_phone: "0113 496 0123" });
  const worker = await admin.createWorker();
  const { id: service_user_id } = await admin.createServiceUser({
    allergies: "Penicillin, latex",
    resuscitation_status: "DNACPR in place. The form is in the care folder.",
    gp_practice: "Bridge Street Surgery",
    care_needs:
      "Type 2 diabetes and arthritis in both knees. Walks with a frame.\nNeeds help to wash and dress. Hard of hearing on the left.",
    access_notes: "Key safe by the side door, code 2741.",
    contacts: [
      { name: "Susan Ellis", relation: "Daughter", phone: "07700 900412" },
      { name: "Otley Pharmacy", relation: "Pharmacy", phone: "0113 496 0777" },
    ],
  });
  for (const fields of MEDICATIONS) {
    await admin.createMedication({
      service_user_id,
      route: "by mouth",
      times: ["08:00"],
      start_date: "2027-01-01",
      ...fields,
    });
  }
  for (const fields of SCHEDULES) {
    const body = {
      service_user_id,
      days_of_week: [1, 2, 3, 4, 5, 6, 7],
      duration_min: 30,
      default_worker_id: worker.id,
      ...fields,
    };
    await unwrapResponse(admin.client.POST("/admin/schedules", { body }));
  }
  for (let day = 1; day <= 15; day++) await createPastVisit(admin, worker, service_user_id, day);
  return service_user_id;
}
