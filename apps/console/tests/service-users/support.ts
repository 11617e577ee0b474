import type { Schemas } from "@homeround/api-client";
import { fireEvent, screen } from "@testing-library/react";

import { buildInstant, buildWorker, CURRENT_DATE } from "../support/factories";
import { renderConsole } from "../support/render";

export const SERVICE_USER_PATH = "/admin/service-users/margaret";
export const MAR_ROUTE = "GET /service-users/margaret/mar";

export function buildServiceUser(
  fields: Partial<Schemas["AdminServiceUser"]> = {},
): Schemas["AdminServiceUser"] {
  return {
    id: "margaret",
    full_name: "Margaret Ellis",
    address: "14 Orchard Close, Otley",
    date_of_birth: "1941-03-12",
    allergies: "Penicillin",
    lat: 53.905,
    lng: -1.693,
    care_needs: null,
    access_notes: null,
    resuscitation_status: null,
    gp_practice: null,
    contacts: [],
    qr_token: "token",
    qr_token_hash: "hash",
    active: true,
    absence: null,
    care_ended_at: null,
    care_end_reason: null,
    version: 3,
    ...fields,
  };
}

export function buildMedication(
  fields: Partial<Schemas["MedicationResponse"]> = {},
): Schemas["MedicationResponse"] {
  return {
    id: "metformin",
    service_user_id: "margaret",
    lineage_id: "metformin",
    replaced_medication_id: null,
    name: "Metformin",
    strength: "500 mg",
    form: null,
    dose: "1 tablet",
    route: "by mouth",
    instructions: null,
    indication: null,
    frequency: "daily",
    support_level: "administer",
    times: ["08:00", "18:00"],
    days_of_week: null,
    interval_days: null,
    start_date: "2027-01-01",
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

export function buildAdministration(
  fields: Partial<Schemas["AdministrationResponse"]> = {},
): Schemas["AdministrationResponse"] {
  return {
    id: "administration",
    visit_id: "visit",
    medication_id: "metformin",
    due_at: buildInstant("08:00"),
    outcome: "given",
    reason: null,
    flagged: false,
    flag_causes: [],
    unit_count: null,
    device_at: buildInstant("08:09"),
    occurred_at: buildInstant("08:09"),
    recorded_at: buildInstant("08:09"),
    recorded_by: "grace",
    recorded_by_name: "Grace Okafor",
    superseded_administration_id: null,
    is_voided: false,
    is_superseded: false,
    late_entry: null,
    verification_id: null,
    verification_status: null,
    ...fields,
  };
}

/** A chart with one cell: today's 08:00 dose, by default given. */
export function buildMarChart(fields: Partial<Schemas["MarCell"]> = {}): Schemas["MarChart"] {
  const medication = buildMedication();
  const cell: Schemas["MarCell"] = {
    date: CURRENT_DATE,
    status: "recorded",
    outcome_code: "G",
    is_derived: false,
    due_at: buildInstant("08:00"),
    visit_id: "visit",
    has_conflict: false,
    reported_given: null,
    administrations: [buildAdministration()],
    ...fields,
  };
  const { id, name, dose } = medication;
  return {
    month: "2027-07",
    service_user: buildServiceUser(),
    rows: [{ medication_id: id, name, dose, dose_time: "08:00", medication, cells: [cell] }],
  };
}

export function renderServiceUserTab(
  tab: string,
  responses: Parameters<typeof renderConsole>[1] = {},
) {
  return renderConsole(`/service-users/margaret?tab=${tab}`, {
    [`GET ${SERVICE_USER_PATH}`]: buildServiceUser(),
    [`GET ${SERVICE_USER_PATH}/absences`]: { items: [] },
    "GET /admin/medications": { items: [buildMedication()] },
    "GET /admin/unallocated-doses": { items: [] },
    "GET /admin/workers": { items: [buildWorker()] },
    [MAR_ROUTE]: buildMarChart(),
    ...responses,
  });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

export function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = screen.getByLabelText((text) => text.replace(" (optional)", "") === label, {
      selector: "input, select, textarea",
    });
    fireEvent.change(field, { target: { value } });
  }
}
