export function getAuditTrailPath(
  filterName: "service_user_id" | "visit_id" | "worker_id",
  id: string,
): string {
  return `/audit-trail?${filterName}=${id}`;
}
