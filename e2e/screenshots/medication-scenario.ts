/** One service user with a varied set of medications, and the records of the last few days. */
import { randomUUID } from "node:crypto";

import { unwrapResponse, type Schemas } from "@homeround/api-client";

import type { AdminApi, TestWorker } from "../support/admin-api";

type EntryFields = Partial<Schemas["AdministrationRequest"]> & { medication_id: string };

const POSITION = { lat: 53.905, lng: -1.693 };

export async function createMedicationScenario(admin: AdminApi) {
  const worker = await admin.createWorker();
  const colleague = await admin.createWorker({ full_name: "Tom Bright" });
  const { id: service_user_id } = await admin.createServiceUser({
    ...POSITION,
    allergies: "penicillin, latex",
    resuscitation_status: "DNACPR in place. The form is on the fridge.",
    care_needs: "Walks with a frame. Hard of hearing, so face her when you speak.",
    access_notes: "Key safe by the back door, 4821",
    gp_practice: "Bridge Street Surgery",
    contacts: [{ name: "Susan Ellis", relation: "Daughter", phone: "07700 900412" }],
  });
  const createMedication = async (
    fields: Omit<Parameters<AdminApi["createMedication"]>[0], "service_user_id">,
  ) => {
    const defaults = {
      service_user_id,
      route: "by mouth",
      form: "tablet",
      start_date: "2027-01-01",
    };
    return (await admin.createMedication({ ...defaults, ...fields })).id;
  };
  const medicationIds = {
    amlodipine: await createMedication({}),
    metformin: await createMedication({
      name: "Metformin",
      strength: "500 mg",
      times: ["09:15", "18:00"],
      instructions: "With food",
    }),
    eyeDrops: await createMedication({
      name: "Hypromellose",
      strength: "0.3%",
      dose: "1 drop",
      route: "in each eye",
      form: "eye drops",
    }),
    alendronicAcid: await createMedication({
      name: "Alendronic acid",
      strength: "70 mg",
      frequency: "weekly",
      days_of_week: [2],
    }),
    paracetamol: await createMedication({
      name: "Paracetamol",
      strength: "500 mg",
      dose: "1 or 2 tablets",
      frequency: "prn",
      times: [],
      indication: "hip pain",
      min_interval_minutes: 240,
      max_doses_24h: 4,
    }),
    inhaler: await createMedication({
      name: "Salbutamol",
      strength: "100 micrograms",
      dose: "2 puffs",
      route: "inhaled",
      form: "inhaler",
      support_level: "self",
    }),
  };

  /** Uploads a 09:00 visit on `date` as a device that was offline would. */
  async function recordVisit(
    author: TestWorker,
    date: string,
    entries: EntryFields[],
    note?: string,
  ) {
    const { id: visit_id } = await admin.createVisit({
      service_user_id,
      worker_id: author.id,
      planned_start: `${date}T09:00:00Z`,
    });
    const params = { path: { visit_id } };
    const createActionFields = (time: string) => ({
      client_id: randomUUID(),
      device_at: `${date}T${time}:00Z`,
    });
    const evidence = { method: "gps" as const, accuracy_m: 10, ...POSITION };
    await unwrapResponse(
      author.client.POST("/visits/{visit_id}/check-in", {
        params,
        body: { ...createActionFields("09:01"), ...evidence },
      }),
    );
    for (const entry of entries) {
      const body = {
        ...createActionFields("09:12"),
        visit_id,
        due_at: `${date}T09:15:00Z`,
        outcome: "given" as const,
        ...entry,
      };
      await unwrapResponse(author.client.POST("/administrations", { body }));
    }
    if (note) {
      await unwrapResponse(
        author.client.POST("/notes", {
          body: { ...createActionFields("09:24"), visit_id, body: note, is_concern: true },
        }),
      );
    }
    // The version of an empty checklist lets the visit close with a dose that has no record.
    const body = { ...createActionFields("09:30"), ...evidence, checklist_version: "v1" };
    await unwrapResponse(author.client.POST("/visits/{visit_id}/check-out", { params, body }));
  }

  const [amlodipine, metformin, eyeDrops, alendronicAcid] = [
    { medication_id: medicationIds.amlodipine },
    { medication_id: medicationIds.metformin },
    { medication_id: medicationIds.eyeDrops },
    { medication_id: medicationIds.alendronicAcid },
  ];
  await recordVisit(worker, "2027-01-12", [
    amlodipine,
    alendronicAcid,
    metformin,
    { ...eyeDrops, outcome: "not_required", reason: "Given by family" },
  ]);
  await recordVisit(colleague, "2027-01-13", [
    amlodipine,
    { ...metformin, outcome: "missed", reason: "None left" },
  ]);
  await recordVisit(
    colleague,
    "2027-01-14",
    [
      amlodipine,
      eyeDrops,
      { ...metformin, outcome: "refused", reason: "Feeling sick", flagged: true },
    ],
    "Left ankle a little swollen. Please check.",
  );

  const createVisitToday = (worker_id: string) =>
    admin.createVisit({
      service_user_id,
      worker_id,
      task_titles: ["Wash and dress", "Prepare breakfast"],
    });
  return { worker, colleague, serviceUserId: service_user_id, createVisitToday };
}
