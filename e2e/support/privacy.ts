import { unwrapResponse } from "@homeround/api-client";

import type { AdminApi } from "./admin-api";
import { INITIAL_TIME } from "./fixtures";
import type { TestServer } from "./test-server";

interface EndedCare {
  full_name: string;
  date_of_birth?: string | null;
  endedAt: string;
  reason: string;
}

export async function createFormerServiceUser(
  admin: AdminApi,
  server: TestServer,
  { endedAt, reason, ...fields }: EndedCare,
) {
  await server.setTime(endedAt);
  const { id } = await admin.createServiceUser(fields);
  const serviceUser = await unwrapResponse(
    admin.client.POST("/admin/service-users/{service_user_id}/end-care", {
      params: { path: { service_user_id: id } },
      body: { reason },
    }),
  );
  await server.setTime(INITIAL_TIME);
  return serviceUser;
}
