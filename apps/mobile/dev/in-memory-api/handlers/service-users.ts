import { buildMar, buildProfile } from "../factories";
import { type ApiRecords, defineRoute, getRecord } from "../route";

/** A service user who appears only in a visit gets a default profile. */
function listProfiles({ profiles, visits }: ApiRecords): ApiRecords["profiles"] {
  const allProfiles = [...visits.map((visit) => buildProfile(visit.service_user)), ...profiles];
  return [...new Map(allProfiles.map((profile) => [profile.id, profile])).values()];
}

export const serviceUserRoutes = [
  defineRoute("get", "/service-users", ({ records }) => ({ items: listProfiles(records) })),
  defineRoute("get", "/service-users/{service_user_id}", ({ records, params }) =>
    getRecord(listProfiles(records), params.service_user_id),
  ),
  defineRoute("get", "/service-users/{service_user_id}/mar", ({ records, params }) => {
    const profile = getRecord(listProfiles(records), params.service_user_id);
    const storedMar = records.mars.find(
      (mar) => mar.service_user.id === profile.id && mar.month === params.month,
    );
    return storedMar ?? buildMar({ month: params.month, service_user: profile });
  }),
];
