import type { Schemas } from "@homeround/api-client";
import { convertToInstant } from "@homeround/formatting";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

import type { Mar } from "@/lib/records";

import { createId, SERVICE_USER_ID, TEST_TIME, WORKER_ID, WORKER_NAME } from "./common";
import { buildProfile } from "./people";

type Medication = Schemas["MedicationResponse"];
type Administration = Schemas["AdministrationResponse"];

const TEST_MONTH = "2027-01";
const DUE_AT = "2027-01-15T09:15:00.000Z";

export function buildMedication(fields: Partial<Medication> = {}): Medication {
  const id = fields.id ?? createId();
  return {
    id,
    service_user_id: SERVICE_USER_ID,
    lineage_id: id,
    replaced_medication_id: null,
    name: "Amlodipine",
    strength: "5 mg",
    dose: "1 tablet",
    route: "oral",
    form: "tablet",
    instructions: null,
    indication: null,
    frequency: "daily",
    support_level: "administer",
    times: fields.frequency === "prn" ? [] : ["09:15"],
    days_of_week: null,
    interval_days: null,
    start_date: "2026-12-01",
    end_date: null,
    first_due_at: null,
    min_interval_minutes: null,
    max_doses_24h: null,
    ingredient_group: null,
    pockets_per_dose: null,
    active: true,
    stopped_at: null,
    stop_reason: null,
    is_stop_scheduled: false,
    ...fields,
  };
}

export function buildDose(
  medication: Medication,
  fields: Partial<Schemas["Dose"]> = {},
): Schemas["Dose"] {
  return {
    medication_id: medication.id,
    due_at: DUE_AT,
    administration: null,
    other_administrations: [],
    has_conflict: false,
    is_responsible: true,
    responsible_worker_name: null,
    possibly_given_by: null,
    reported_given: null,
    ...fields,
  };
}

export function buildAdministration(
  medication: Medication,
  fields: Partial<Administration> = {},
): Administration {
  return {
    id: createId(),
    visit_id: createId(),
    medication_id: medication.id,
    due_at: medication.frequency === "prn" ? null : DUE_AT,
    outcome: "given",
    reason: null,
    flagged: false,
    flag_causes: [],
    unit_count: null,
    device_at: TEST_TIME,
    occurred_at: TEST_TIME,
    recorded_at: TEST_TIME,
    recorded_by: WORKER_ID,
    recorded_by_name: WORKER_NAME,
    superseded_administration_id: null,
    is_voided: false,
    is_superseded: false,
    late_entry: null,
    verification_id: null,
    verification_status: null,
    ...fields,
  };
}

interface MarRowOptions {
  month?: string;
  /** Fields of single cells, by date. Every other cell is due and has no record. */
  cells?: Record<string, Partial<Schemas["MarCell"]>>;
}

/** The row of the medication's first dose time. */
export function buildMarRow(
  medication: Medication,
  { month = TEST_MONTH, cells = {} }: MarRowOptions = {},
): Schemas["MarRow"] {
  const doseTime = medication.times[0] ?? null;
  const dates = Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`,
  );
  return {
    medication_id: medication.id,
    name: medication.name,
    dose: medication.dose,
    dose_time: doseTime,
    medication,
    cells: dates.map((date) => ({
      date,
      status: doseTime ? "due" : "not_due",
      outcome_code: null,
      is_derived: false,
      visit_id: null,
      due_at: doseTime && convertToInstant(date, doseTime, "Europe/London"),
      has_conflict: false,
      reported_given: null,
      administrations: [],
      ...cells[date],
    })),
  };
}

export function buildMar(fields: Partial<Mar> = {}): Mar {
  const { id, full_name, date_of_birth, allergies, gp_practice } = buildProfile();
  return {
    month: TEST_MONTH,
    service_user: { id, full_name, date_of_birth, allergies, gp_practice },
    rows: [],
    ...fields,
  };
}
