/** A key named `all...` is a prefix of the keys below it, for invalidation. */
export const queryKeys = {
  me: ["me"],
  lastSync: ["last-sync"],

  allVisits: ["visits"],
  allDayVisits: ["visits", "day"],
  dayVisits: (date: string) => ["visits", "day", date],
  visit: (visitId: string) => ["visits", "detail", visitId],

  allServiceUsers: ["service-users"],
  directory: ["service-users", "list"],
  serviceUser: (serviceUserId: string) => ["service-users", "detail", serviceUserId],

  allMars: ["mar"],
  allMarsOfServiceUser: (serviceUserId: string) => ["mar", serviceUserId],
  mar: (serviceUserId: string, month: string) => ["mar", serviceUserId, month],
} as const;
