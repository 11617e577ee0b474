import { screen } from "@testing-library/react-native";

import type { GivenDose, Medication } from "@/lib/administrations";
import type { Visit } from "@/lib/records";

import { buildDose, buildMedication, buildVisit, createId } from "../../dev/in-memory-api";
import { renderApp, type RenderOptions } from "./render";

export const amlodipine = buildMedication();

export function buildGivenDose(medication: Medication, occurredAt: string): GivenDose {
  return {
    administration_id: createId(),
    medication_id: medication.id,
    lineage_id: medication.lineage_id,
    ingredient_group: medication.ingredient_group,
    occurred_at: occurredAt,
    recorded_by_name: "Tom Bright",
    is_reported: false,
  };
}

/** By default the visit is in progress, with one unrecorded dose of `amlodipine`. */
export async function renderMedicationsTab(fields: Partial<Visit> = {}, options?: RenderOptions) {
  const visit = buildVisit({
    status: "in_progress",
    medications: [amlodipine],
    doses: [buildDose(amlodipine)],
    ...fields,
  });
  const app = await renderApp(`/visits/${visit.id}?tab=medications`, {
    visits: [visit],
    ...options,
  });
  return {
    ...app,
    selectChoice: (name: string) => app.user.press(screen.getByRole("radio", { name })),
    listEntries: () => app.listPostedBodies("/administrations"),
  };
}
