import { randomUUID } from "node:crypto";

import { unwrapResponse, type Schemas } from "@homeround/api-client";

import type { AdminApi } from "../support/admin-api";
import { expect, test, type Phone } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";
import { createAssignedVisit } from "../support/visits";

const DUE_AT = "2027-01-15T07:15:00Z";

type MedicationFields = Partial<Parameters<AdminApi["createMedication"]>[0]>;

function buildActionFields(time: string) {
  return { client_id: randomUUID(), device_at: `2027-01-15T${time}:00Z` };
}

/** Creates one medication, a colleague's visit at 07:00, and the worker's visit at 09:00. */
async function createScenario(admin: AdminApi, phone: Phone, fields: MedicationFields = {}) {
  const { worker, serviceUser } = await createAssignedVisit(admin);
  const service_user_id = serviceUser.id;
  const { id: worker_id, client } = await admin.createWorker({ full_name: "Tom Bright" });
  const { id: medication_id } = await admin.createMedication({
    service_user_id,
    times: ["07:15"],
    ...fields,
  });
  const { id: visit_id } = await admin.createVisit({
    service_user_id,
    worker_id,
    planned_start: "2027-01-15T07:00:00Z",
  });
  const params = { path: { visit_id } };
  const evidence = {
    method: "gps" as const,
    lat: serviceUser.lat,
    lng: serviceUser.lng,
    accuracy_m: 10,
  };
  return {
    cancelEarlierVisit: () =>
      unwrapResponse(
        admin.client.POST("/admin/visits/{visit_id}/cancel", {
          params,
          body: { reason: "Moved to 09:00" },
        }),
      ),
    startEarlierVisit: () =>
      unwrapResponse(
        client.POST("/visits/{visit_id}/check-in", {
          params,
          body: { ...buildActionFields("07:01"), ...evidence },
        }),
      ),
    submitEarlierEntry: (time: string, entry: Partial<Schemas["AdministrationRequest"]> = {}) =>
      client.POST("/administrations", {
        body: {
          ...buildActionFields(time),
          visit_id,
          medication_id,
          due_at: DUE_AT,
          outcome: "given",
          ...entry,
        },
      }),
    async captureMedications(text: RegExp, name: string) {
      await phone.signIn(worker);
      await phone.openVisit("Margaret Ellis");
      await phone.checkIn();
      await phone.getText(text).scrollIntoViewIfNeeded();
      await capturePhoneScreen(phone.page, name);
    },
    async openMar() {
      await phone.signIn(worker);
      await phone.page.goto(`/service-users/${service_user_id}/mar`);
    },
  };
}

test("a dose reported as given", async ({ admin, phone }) => {
  const scenario = await createScenario(admin, phone);
  await scenario.cancelEarlierVisit();
  await scenario.submitEarlierEntry("07:12");
  await scenario.captureMedications(/^Reported given/, "medications-reported-given");
});

test("a medication at its daily limit", async ({ admin, phone }) => {
  const fields = {
    name: "Senna",
    strength: "7.5 mg",
    indication: "constipation",
    max_doses_24h: 1,
  };
  const scenario = await createScenario(admin, phone, { ...fields, frequency: "prn", times: [] });
  await scenario.startEarlierVisit();
  await scenario.submitEarlierEntry("07:12", {
    due_at: null,
    unit_count: 1,
    reason: "They asked for it",
  });
  await scenario.captureMedications(/^The 24-hour limit/, "medications-daily-limit");
});

test("a refused dose beside the next one", async ({ admin, phone }) => {
  const scenario = await createScenario(admin, phone, {
    name: "Baclofen",
    times: ["07:15", "09:15"],
  });
  await scenario.startEarlierVisit();
  await scenario.submitEarlierEntry("07:12", { outcome: "refused", reason: "Feeling sick" });
  await scenario.captureMedications(/^This visit has another dose/, "medications-concurrent-dose");
});

test("a dose with conflicting records", async ({ admin, page, phone }) => {
  const scenario = await createScenario(admin, phone);
  await scenario.startEarlierVisit();
  await scenario.submitEarlierEntry("07:12");
  await scenario.submitEarlierEntry("07:25");
  await scenario.openMar();
  await phone.pressButton(/15 January, Given, More than one record/);
  await expect(phone.getText(/It may have been given twice/)).toBeVisible();
  await capturePhoneScreen(page, "mar-conflict");
});
