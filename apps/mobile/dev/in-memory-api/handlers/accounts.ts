import { createId } from "../factories";
import { type ApiRecords, createApiError, defineRoute, getRecord } from "../route";

function issueTokens({ me }: ApiRecords) {
  if (!me.active) throw createApiError(403, "account_disabled");
  const suffix = `${me.id}:${createId()}`;
  return { access_token: `access:${suffix}`, refresh_token: `refresh:${suffix}` };
}

export const accountRoutes = [
  defineRoute("post", "/auth/sign-in", ({ records, body }) => {
    if (body.password !== records.password) throw createApiError(401, "invalid_credentials");
    return issueTokens(records);
  }),
  defineRoute("post", "/auth/refresh", ({ records }) => issueTokens(records)),
  defineRoute("post", "/auth/sign-out", () => undefined),
  defineRoute("post", "/auth/submit-queued-actions", ({ records }) => {
    if (records.me.active) throw createApiError(403, "forbidden");
  }),
  defineRoute("get", "/auth/options", () => ({ is_mail_configured: true })),
  defineRoute("post", "/auth/request-password-reset", () => ({ is_mail_configured: true })),
  defineRoute("post", "/auth/change-password", ({ records, body }) => {
    if (body.current_password !== records.password) throw createApiError(400, "incorrect_password");
    records.password = body.new_password;
  }),

  defineRoute("get", "/me", ({ records }) => records.me),
  defineRoute("patch", "/me", ({ records, body }) => (records.me = { ...records.me, ...body })),

  defineRoute("get", "/alerts", ({ records }) => ({
    items: records.alerts,
    next_cursor: null,
    unread_count: records.alerts.filter((alert) => alert.read_at === null).length,
  })),
  defineRoute("post", "/alerts/read-all", ({ records, now }) => {
    for (const alert of records.alerts) alert.read_at ??= now;
  }),
  defineRoute("post", "/alerts/{alert_id}/read", ({ records, params, now }) => {
    getRecord(records.alerts, params.alert_id).read_at ??= now;
  }),
];
