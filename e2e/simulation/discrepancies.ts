import { getVisitRecord, listActionEvents } from "../support/admin-requests";
import type { AdminApi } from "../support/admin-api";

/** An action that the app reported as saved. No two have the same `deviceAt`. */
export interface SavedAction {
  id: string;
  type: string;
  deviceAt: string;
  workerId: string;
}

/** Compares what the app reported as saved with the server's rows and audit trail. */
export async function countDiscrepancies(
  admin: AdminApi,
  actionsByVisitId: Map<string, SavedAction[]>,
) {
  const counts = { lost: 0, duplicated: 0, wrongWorker: 0, outOfOrder: 0 };

  for (const [visitId, actions] of actionsByVisitId) {
    const events = await listActionEvents(admin, visitId);
    const record = await getVisitRecord(admin, visitId);
    const rowIds = [...record.notes, ...record.administrations].map((row) => row.id);
    let previousIndex = -1;
    let matchCount = 0;

    for (const action of actions) {
      const index = events.findIndex(
        (event) => Date.parse(event.device_at ?? "") === Date.parse(action.deviceAt),
      );
      const createsRow = action.type === "note" || action.type === "administration";
      if (index === -1 || (createsRow && !rowIds.includes(action.id))) {
        counts.lost += 1;
        continue;
      }
      if (events[index]?.actor_id !== action.workerId) counts.wrongWorker += 1;
      if (index < previousIndex) counts.outOfOrder += 1;
      previousIndex = index;
      matchCount += 1;
    }

    const extraRowCount = rowIds.filter((id) => !actions.some((action) => action.id === id)).length;
    counts.duplicated += Math.max(events.length - matchCount, extraRowCount);
  }
  return counts;
}
