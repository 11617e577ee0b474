import { buildAlertListRows } from "@/lib/alerts";

import { buildAlert } from "../../dev/in-memory-api/factories/alerts";

test("groups alerts by the organisation's date", () => {
  const instants = ["2027-07-02T08:00:00Z", "2027-07-01T23:30:00Z", "2027-07-01T22:30:00Z"];
  const alerts = instants.map((created_at) => buildAlert({ created_at }));

  const rows = buildAlertListRows(alerts, "Europe/London");

  const labels = rows.map((row) => (row.type === "date" ? row.date : row.type));
  expect(labels).toEqual(["2027-07-02", "alert", "alert", "2027-07-01", "alert"]);
});
