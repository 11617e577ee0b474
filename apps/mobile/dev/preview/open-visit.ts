import type { DataAdapters } from "@/adapters/data-adapters";
import type { Coordinates } from "@/lib/geofence";
import type { Visit } from "@/lib/records";
import { findVisitSnapshot } from "@/services/cache/cached-visits";
import { getRuntime } from "@/services/runtime";

/** Returns the visit whose id is in the address bar, from the app's cache. */
export function findOpenVisit(adapters: DataAdapters): Visit | undefined {
  const visitId = /^\/visits\/([^/]+)/.exec(window.location.pathname)?.[1];
  const scope = getRuntime(adapters).session.getScope();
  if (!visitId || !scope) return undefined;
  return findVisitSnapshot(scope.queryClient, visitId)?.data.find(({ id }) => id === visitId);
}

export function getOpenVisitCoordinates(adapters: DataAdapters): Coordinates {
  const serviceUser = findOpenVisit(adapters)?.service_user;
  return { lat: serviceUser?.lat ?? 0, lng: serviceUser?.lng ?? 0 };
}
