import { unwrapResponse } from "@homeround/api-client";

import type { AdminApi } from "./admin-api";

/** Creates a worker with one visit to Margaret Ellis, which starts now. */
export async function createAssignedVisit(admin: AdminApi, taskTitles: string[] = []) {
  const worker = await admin.createWorker();
  const serviceUser = await admin.createServiceUser();
  const visit = await admin.createVisit({
    service_user_id: serviceUser.id,
    worker_id: worker.id,
    task_titles: taskTitles,
  });
  const fetchVisit = () =>
    unwrapResponse(
      worker.client.GET("/visits/{visit_id}", { params: { path: { visit_id: visit.id } } }),
    );
  return { worker, serviceUser, visit, fetchVisit };
}
