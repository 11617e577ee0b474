import type { Schemas } from "@homeround/api-client";

import type { Me, Organisation } from "@/lib/records";

import { createId, SERVICE_USER_ID, WORKER_ID, WORKER_NAME } from "./common";

export function buildOrganisation(fields: Partial<Organisation> = {}): Organisation {
  return {
    id: createId(),
    name: "Wharfe Valley Care",
    timezone: "Europe/London",
    checkin_method: "either",
    geofence_m: 150,
    allow_manual_checkin: false,
    office_phone: "01632 960100",
    ...fields,
  };
}

export function buildMe(fields: Partial<Me> = {}): Me {
  const organisation = fields.organisation ?? buildOrganisation();
  return {
    id: WORKER_ID,
    org_id: organisation.id,
    full_name: WORKER_NAME,
    email: "grace@example.com",
    role: "care_worker",
    phone: "07700 900123",
    emergency_contact: null,
    active: true,
    leave_balance: null,
    organisation,
    ...fields,
  };
}

export function buildServiceUser(
  fields: Partial<Schemas["ServiceUserSummary"]> = {},
): Schemas["ServiceUserSummary"] {
  return {
    id: SERVICE_USER_ID,
    full_name: "Margaret Ellis",
    address: "14 Orchard Close, Otley LS21 2AB",
    date_of_birth: "1941-03-12",
    allergies: "penicillin, latex",
    lat: 53.905,
    lng: -1.693,
    care_needs: "Walks with a frame. Hard of hearing.",
    access_notes: null,
    resuscitation_status: null,
    qr_token_hash: null,
    ...fields,
  };
}

export function buildProfile(
  fields: Partial<Schemas["ServiceUserProfile"]> = {},
): Schemas["ServiceUserProfile"] {
  return {
    ...buildServiceUser(),
    gp_practice: null,
    contacts: [],
    active: true,
    absence: null,
    schedules: [],
    medications: [],
    recent_notes: [],
    ...fields,
  };
}
