import { unwrapResponse } from "@homeround/api-client";

import { buildInstant, createVisitActions } from "../support/worker-api";
import type { AdminApi, TestWorker } from "../support/admin-api";

type VisitPlan = [
  serviceUserName: string,
  start: string,
  end: string,
  status?: "in_progress" | "completed",
];

const VISIT_PLANS: Record<string, VisitPlan[]> = {
  "Aisha Khan": [
    ["Ronald Dyson", "07:30", "08:15", "completed"],
    ["Brenda Holt", "08:35", "09:20"],
    ["Surinder Kaur", "09:45", "10:45"],
  ],
  "Tom Bright": [
    ["Joan Amos", "07:15", "08:00", "completed"],
    ["Piotr Nowak", "08:10", "08:50", "completed"],
    ["Harjit Sandhu", "09:20", "10:00"],
    ["Edith Firth", "10:20", "11:05"],
  ],
  "Marta Reis": [
    ["Cyril Lowe", "07:00", "07:30", "completed"],
    ["Irene Moss", "08:00", "08:30", "completed"],
    ["Walter Tate", "08:40", "09:30", "in_progress"],
    ["Florence Obi", "10:00", "10:15"],
  ],
  "Oluwaseun Featherstonehaugh-Adeyemi": [
    ["Bartholomew Cholmondeley-Warner", "09:30", "10:15"],
    ["Nora Blake", "10:00", "10:40"],
  ],
};

async function createPlannedVisit(
  admin: AdminApi,
  worker: TestWorker | null,
  plan: VisitPlan,
  task_titles: string[] = [],
) {
  const [full_name, start, end] = plan;
  const { id: service_user_id } = await admin.createServiceUser({ full_name });
  return admin.createVisit({
    service_user_id,
    worker_id: worker?.id,
    planned_start: buildInstant(start),
    planned_end: buildInstant(end),
    task_titles,
  });
}

async function createFlaggedVisit(admin: AdminApi, worker: TestWorker) {
  const visit = await createPlannedVisit(
    admin,
    worker,
    ["Margaret Ellis", "08:30", "09:15"],
    ["Help with washing and dressing", "Make breakfast"],
  );
  const fields = { service_user_id: visit.service_user_id, times: ["08:30"] };
  const amlodipine = await admin.createMedication(fields);
  const metformin = await admin.createMedication({
    ...fields,
    name: "Metformin",
    strength: "500 mg",
  });
  const actions = createVisitActions(worker, visit.id);
  const due_at = buildInstant("08:30");
  await actions.checkIn("08:32");
  await actions.recordDose("08:41", { medication_id: amlodipine.id, due_at, outcome: "given" });
  await actions.recordDose("08:42", {
    medication_id: metformin.id,
    due_at,
    outcome: "refused",
    reason: "Feeling sick",
    flagged: true,
  });
  await actions.completeTask("08:50", visit.tasks[0]!.id);
  await actions.addNote("08:55", "Left ankle a little swollen. Drank a full glass of water.");
}

async function createRejectedActions(admin: AdminApi, worker: TestWorker) {
  const visit = await createPlannedVisit(admin, worker, ["Arthur Penhale", "07:30", "08:10"]);
  const medication = await admin.createMedication({
    service_user_id: visit.service_user_id,
    times: ["07:45"],
  });
  await unwrapResponse(
    admin.client.POST("/admin/visits/{visit_id}/cancel", {
      params: { path: { visit_id: visit.id } },
      body: { reason: "Daughter is visiting" },
    }),
  );
  const actions = createVisitActions(worker, visit.id);
  await Promise.allSettled([actions.checkIn("07:31")]);
  await Promise.allSettled([
    actions.recordDose("07:44", {
      medication_id: medication.id,
      due_at: buildInstant("07:45"),
      outcome: "given",
    }),
  ]);
}

/** A morning at 09:00 with a visit in each status and an entry in each list of the office. */
export async function createMorningScenario(admin: AdminApi) {
  await admin.updateOrganisation({ office_phone: "0113 496 0123", allow_manual_checkin: true });
  for (const [index, [full_name, plans]] of Object.entries(VISIT_PLANS).entries()) {
    const worker = await admin.createWorker({ full_name, phone: `07700 90010${index}` });
    for (const plan of plans) {
      const [, start, end, status] = plan;
      const visit = await createPlannedVisit(
        admin,
        worker,
        plan,
        status ? [] : ["Make a hot drink"],
      );
      const actions = createVisitActions(worker, visit.id);
      if (status) await actions.checkIn(start);
      else if (index === 0)
        await admin.createMedication({ service_user_id: visit.service_user_id, times: [start] });
      if (status === "completed") await actions.checkOut(end);
    }
    if (index > 0) await unwrapResponse(worker.client.GET("/visits"));
  }
  const worker = await admin.createWorker({ phone: "07700 900123" });
  await createFlaggedVisit(admin, worker);
  await createRejectedActions(admin, worker);
  await createPlannedVisit(admin, null, ["Leonard Price", "10:00", "10:45"]);
  await unwrapResponse(worker.client.GET("/visits"));
}
