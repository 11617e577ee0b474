import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

export type Medication = Schemas["MedicationResponse"];

export function createMedicationsQuery(serviceUserId: string) {
  const params = { query: { service_user_id: serviceUserId } };
  return queryOptions({
    queryKey: ["medications", serviceUserId],
    queryFn: async () => (await unwrapResponse(api.GET("/admin/medications", { params }))).items,
    meta: { refetchOn: ["service_user"], serviceUserId },
  });
}

export function createMedication(body: Schemas["CreateMedicationRequest"]): Promise<Medication> {
  return unwrapResponse(api.POST("/admin/medications", { body }));
}

export function replaceMedication(
  medicationId: string,
  body: Schemas["ReplaceMedicationRequest"],
): Promise<Medication> {
  const params = { path: { medication_id: medicationId } };
  return unwrapResponse(api.POST("/admin/medications/{medication_id}/replace", { params, body }));
}

export function stopMedication(medicationId: string, reason: string): Promise<Medication> {
  const params = { path: { medication_id: medicationId } };
  return unwrapResponse(
    api.POST("/admin/medications/{medication_id}/stop", { params, body: { stop_reason: reason } }),
  );
}
