import { type Schemas, unwrapResponse } from "@homeround/api-client";

import { api } from "@/api/client";
import type { WorkerAccount } from "@/features/workers/queries";

export const MAX_INVITATION_COUNT = 250;

export type Invitation = Schemas["WorkerInvitation"];

export function isInvitable(worker: WorkerAccount): boolean {
  return worker.active && !worker.has_password;
}

export async function createInvitations(workerIds: string[]): Promise<Invitation[]> {
  const body = { worker_ids: workerIds };
  return (await unwrapResponse(api.POST("/admin/invitations", { body }))).items;
}
