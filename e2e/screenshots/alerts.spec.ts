import { once } from "node:events";

import { unwrapResponse } from "@homeround/api-client";

import { expect, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";

test("alert list", async ({ admin, clock, page, phone, server }) => {
  await clock.setTime("2027-01-14T14:10:00Z");
  const worker = await admin.createWorker();
  async function createVisitParams(full_name: string, time: string) {
    const { id: service_user_id } = await admin.createServiceUser({ full_name });
    const planned_start = `2027-01-15T${time}:00Z`;
    const visit = await admin.createVisit({ service_user_id, worker_id: worker.id, planned_start });
    return { path: { visit_id: visit.id } };
  }
  await createVisitParams("Margaret Ellis", "08:15");
  const movedParams = await createVisitParams("Harjit Sandhu", "09:00");
  const cancelledParams = await createVisitParams("Doreen Whitlock", "10:15");
  const removedParams = await createVisitParams("Wilhelmina Featherstonehaugh-Okonkwo", "11:00");

  await clock.setTime("2027-01-14T16:05:00Z");
  const visitPath = "/admin/visits/{visit_id}";
  await unwrapResponse(
    admin.client.PATCH(visitPath, { params: removedParams, body: { worker_id: null } }),
  );
  await clock.setTime("2027-01-14T17:32:00Z");
  await unwrapResponse(
    admin.client.POST(`${visitPath}/cancel`, {
      params: cancelledParams,
      body: { reason: "She is in hospital." },
    }),
  );
  await unwrapResponse(worker.client.POST("/alerts/read-all"));
  await clock.setTime("2027-01-15T08:00:00Z");
  await server.runPeriodicJobs();
  await clock.setTime("2027-01-15T08:08:00Z");
  const body = { planned_start: "2027-01-15T09:20:00Z", planned_end: "2027-01-15T09:50:00Z" };
  await unwrapResponse(admin.client.PATCH(visitPath, { params: movedParams, body }));
  await clock.setTime("2027-01-15T08:14:00Z");

  await phone.signIn(worker);
  await phone.selectTab("Alerts");
  await expect(phone.getText("2 unread")).toBeVisible();
  await capturePhoneScreen(page, "alerts");

  await phone.setAirplaneMode(true);
  await phone.pressButton("Mark all read");
  await expect(phone.getText(/^Not marked as read/)).toBeVisible();
  await capturePhoneScreen(page, "alerts-offline");

  await phone
    .getButton(/No longer your visit/)
    .first()
    .click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capturePhoneScreen(page, "alerts-reassigned");
});

test("alert list without content", async ({ admin, page, phone, server }) => {
  const alertsUrl = new RegExp(`^${server.url}/alerts`);
  const responseGate = new AbortController();
  await page.route(alertsUrl, async (route) => {
    if (!responseGate.signal.aborted) await once(responseGate.signal, "abort");
    await route.continue({ url: `${server.url}/alerts?limit=0` });
  });
  await phone.signIn(await admin.createWorker());
  await phone.selectTab("Alerts");
  await capturePhoneScreen(page, "alerts-loading");

  responseGate.abort();
  await expect(phone.getButton("Try again")).toBeVisible();
  await capturePhoneScreen(page, "alerts-error");

  await phone.setAirplaneMode(true);
  await expect(phone.getText("Not saved on this phone")).toBeVisible();
  await capturePhoneScreen(page, "alerts-offline-uncached");

  await page.unroute(alertsUrl);
  await phone.setAirplaneMode(false);
  await expect(phone.getText("No alerts")).toBeVisible();
  await capturePhoneScreen(page, "alerts-empty");

  await phone.callAdapter("notifications", "setPermission", false);
  await phone.callAdapter("appState", "setActive", true);
  await expect(phone.getButton("Open Settings")).toBeVisible();
  await capturePhoneScreen(page, "alerts-permission-denied");
});
