import type { Schemas } from "@homeround/api-client";
import { getLocalDate } from "@homeround/formatting";

export type Alert = Schemas["AlertResponse"];

export type AlertListRow =
  { type: "date"; key: string; date: string } | { type: "alert"; key: string; alert: Alert };

/** Inserts a heading before each local date's first alert. `alerts` are sorted newest first. */
export function buildAlertListRows(alerts: readonly Alert[], timeZone: string): AlertListRow[] {
  const rows: AlertListRow[] = [];
  let previousDate: string | undefined;
  for (const alert of alerts) {
    const date = getLocalDate(alert.created_at, timeZone);
    if (date !== previousDate) rows.push({ type: "date", key: date, date });
    rows.push({ type: "alert", key: alert.id, alert });
    previousDate = date;
  }
  return rows;
}

/** The alert's visit is held by another worker, or by nobody. */
export function isVisitUnavailable(alert: Alert): boolean {
  return alert.visit_id !== null && alert.visit_status === null;
}
