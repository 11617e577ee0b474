import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";
import { createPagedQuery } from "@/api/pagination";

export type ServiceUser = Schemas["AdminServiceUser"];
export type Absence = Schemas["AbsenceResponse"];
export type CareStatus = "active" | "ended";

export interface ServiceUserProps {
  serviceUser: ServiceUser;
}

export interface ServiceUserDialogProps extends ServiceUserProps {
  onClose: () => void;
}

export function createPathParams(serviceUserId: string) {
  return { path: { service_user_id: serviceUserId } };
}

export function createServiceUsersQuery(status: CareStatus, search: string) {
  return createPagedQuery({
    queryKey: ["service-users", status, search],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET("/admin/service-users", { params: { query: { status, search, cursor } } }),
      ),
    refetchOn: ["service_user"],
  });
}

export function createServiceUserQuery(serviceUserId: string) {
  const params = createPathParams(serviceUserId);
  return queryOptions({
    queryKey: ["service-user", serviceUserId],
    queryFn: () => unwrapResponse(api.GET("/admin/service-users/{service_user_id}", { params })),
    meta: { refetchOn: ["service_user"], serviceUserId },
  });
}

export function createAbsencesQuery(serviceUserId: string) {
  const params = createPathParams(serviceUserId);
  return queryOptions({
    queryKey: ["absences", serviceUserId],
    queryFn: () =>
      unwrapResponse(api.GET("/admin/service-users/{service_user_id}/absences", { params })),
    meta: { refetchOn: ["service_user"], serviceUserId },
  });
}

export function createCheckInPositionsQuery(serviceUserId: string) {
  const params = createPathParams(serviceUserId);
  return queryOptions({
    queryKey: ["check-in-positions", serviceUserId],
    queryFn: () =>
      unwrapResponse(
        api.GET("/admin/service-users/{service_user_id}/check-in-positions", { params }),
      ),
    meta: { refetchOn: ["visit"], serviceUserId },
  });
}

export function createNotesQuery(serviceUserId: string) {
  return createPagedQuery({
    queryKey: ["service-user-notes", serviceUserId],
    fetchPage: (cursor) => {
      const params = { ...createPathParams(serviceUserId), query: { cursor, limit: 30 } };
      return unwrapResponse(api.GET("/admin/service-users/{service_user_id}/notes", { params }));
    },
    refetchOn: ["visit"],
    serviceUserId,
  });
}

export function updateServiceUser(
  serviceUserId: string,
  body: Schemas["UpdateServiceUserRequest"],
): Promise<ServiceUser> {
  const params = createPathParams(serviceUserId);
  return unwrapResponse(api.PATCH("/admin/service-users/{service_user_id}", { params, body }));
}
