import { convertToInstant } from "@homeround/formatting";

import type { AdminApi, TestWorker } from "../support/admin-api";

const VISIT_TIMES_BY_SERVICE_USER = [
  ["07:00", "11:00", "15:00"],
  ["08:00", "12:00", "16:00"],
  ["09:00", "13:00", "17:00"],
  ["10:00", "14:00", "18:00"],
];
const MEDICATION_NAMES = ["Amlodipine", "Metformin", "Ramipril"];
const TASK_TITLES = ["Wash and dress", "Prepare a meal", "Change bed linen", "Check the alarm"];
const WORKER_CHANGE_PROBABILITY = 0.3;

export interface PlannedVisit {
  id: string;
  startMs: number;
  worker: TestWorker;
}

/** Two workers who share one phone, and four service users who are visited three times a day. */
export async function createSchedule(admin: AdminApi, drawRandom: () => number) {
  let worker = await admin.createWorker();
  let otherWorker = await admin.createWorker({ full_name: "Tom Reid" });
  const slots: { time: string; service_user_id: string }[] = [];
  for (const times of VISIT_TIMES_BY_SERVICE_USER) {
    const { id: service_user_id } = await admin.createServiceUser();
    for (const name of MEDICATION_NAMES)
      await admin.createMedication({ service_user_id, name, times });
    slots.push(...times.map((time) => ({ time, service_user_id })));
  }
  slots.sort((a, b) => a.time.localeCompare(b.time));

  async function planDay(date: string): Promise<PlannedVisit[]> {
    const visits: PlannedVisit[] = [];
    for (const { time, service_user_id } of slots) {
      if (drawRandom() < WORKER_CHANGE_PROBABILITY) [worker, otherWorker] = [otherWorker, worker];
      const planned_start = convertToInstant(date, time, "Europe/London");
      const { id } = await admin.createVisit({
        service_user_id,
        planned_start,
        worker_id: worker.id,
        task_titles: TASK_TITLES,
      });
      visits.push({ id, startMs: Date.parse(planned_start), worker });
    }
    return visits;
  }

  return { workers: [worker, otherWorker], planDay };
}
