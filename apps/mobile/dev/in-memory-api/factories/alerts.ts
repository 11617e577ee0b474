import type { Alert } from "@/lib/alerts";

import { createId, TEST_TIME, WORKER_ID } from "./common";

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: createId(),
    worker_id: WORKER_ID,
    type: "schedule_change",
    title: "Visit moved",
    body: "Margaret Ellis is now 09:20, was 09:00.",
    visit_id: null,
    visit_status: fields.visit_id ? "scheduled" : null,
    service_user_id: null,
    read_at: null,
    created_at: TEST_TIME,
    ...fields,
  };
}
