import type { Schemas } from "@homeround/api-client";

/** 09:00 in London, in summer time, so that a time shown in UTC fails its test. */
export const CURRENT_TIME = "2027-07-02T08:00:00Z";
export const CURRENT_DATE = "2027-07-02";
export const TIME_ZONE = "Europe/London";

export const COMPLETE_CHECKLIST: Schemas["SetupChecklist"] = {
  has_office_phone: true,
  has_decided_manual_checkin: true,
  has_workers: true,
  has_service_users: true,
  has_visits: true,
};

/** Returns the instant of the London clock `time` on CURRENT_DATE. */
export function buildInstant(time: string): string {
  return new Date(`${CURRENT_DATE}T${time}:00+01:00`).toISOString();
}

export function buildWorker(
  fields: Partial<Schemas["WorkerAccount"]> = {},
): Schemas["WorkerAccount"] {
  return {
    id: "grace",
    org_id: "organisation",
    full_name: "Grace Okafor",
    email: "grace@example.test",
    role: "care_worker",
    phone: "07700 900123",
    emergency_contact: null,
    active: true,
    leave_balance: null,
    has_password: true,
    has_password_link: false,
    last_synced_at: buildInstant("07:36"),
    version: 1,
    ...fields,
  };
}

export function buildCurrentWorker(role: Schemas["Role"] = "administrator"): Schemas["Me"] {
  return {
    ...buildWorker({ id: "priya", full_name: "Priya Shah", role }),
    organisation: {
      id: "organisation",
      name: "Wharfe Valley Care",
      timezone: TIME_ZONE,
      checkin_method: "either",
      geofence_m: 150,
      allow_manual_checkin: false,
      office_phone: "0113 496 0123",
    },
  };
}

export function buildScheduleVisit(
  startTime: string,
  endTime: string,
  fields: Partial<Schemas["DailyScheduleVisit"]> = {},
): Schemas["DailyScheduleVisit"] {
  return {
    id: crypto.randomUUID(),
    version: 1,
    worker_id: "grace",
    service_user_id: "margaret",
    service_user_name: "Margaret Ellis",
    planned_start: buildInstant(startTime),
    planned_end: buildInstant(endTime),
    status: "scheduled",
    missed_reason: null,
    check_in_at: null,
    check_out_at: null,
    is_late_entry: false,
    ...fields,
  };
}

export function buildDailySchedule(
  visits: Schemas["DailyScheduleVisit"][],
): Schemas["DailySchedule"] {
  const workers = [
    buildWorker(),
    buildWorker({ id: "priya", full_name: "Priya Shah", role: "administrator" }),
    buildWorker({ id: "tom", full_name: "Tom Bright" }),
  ];
  return { date: CURRENT_DATE, workers, visits };
}
