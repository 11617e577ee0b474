import { formatTime, getLocalDate } from "@homeround/formatting";
import { useStore } from "zustand";

import { Button, Card, ListRow, SwitchRow, Text } from "@/components/ui";
import type { Alert } from "@/lib/alerts";
import { getRuntime } from "@/services/runtime";
import { createDayVisitsQuery } from "@/services/visits.service";

import type { FakeAdapters } from "../fakes";
import { emitAlert } from "./live-events";

const SAMPLE_ALERTS = [
  { label: "Emit a schedule change", type: "schedule_change", title: "Visit moved" },
  { label: "Emit a follow-up", type: "flag_followup", title: "Your flag was followed up" },
] as const;

/** Links a sample alert to today's last visit, if there is one. */
function buildVisitFields(adapters: FakeAdapters): Partial<Alert> {
  const { session, serverClock } = getRuntime(adapters);
  const scope = session.getScope();
  const timeZone = scope?.initialWorker.organisation.timezone ?? "UTC";
  const today = getLocalDate(serverClock.getCurrentTime(), timeZone);
  const visit = scope?.cache.getSnapshot(createDayVisitsQuery(today))?.data.at(-1);
  if (!visit) return { body: "A sample alert." };
  const time = formatTime(visit.planned_start, timeZone);
  return {
    body: `A sample alert about ${visit.service_user.full_name} at ${time}.`,
    visit_id: visit.id,
    visit_status: visit.status,
  };
}

export function AlertControls({ adapters }: { adapters: FakeAdapters }) {
  const { notifications } = adapters;
  const { hasPermission, scheduled, shown } = useStore(notifications.store);
  const latestNotification = shown.at(-1);

  return (
    <Card className="gap-2">
      <SwitchRow
        label="Allow notifications"
        value={hasPermission}
        onChange={(value) => {
          notifications.setPermission(value);
          // On a phone, a change of permission is followed by a return from Settings.
          adapters.appState.setActive(true);
        }}
      />
      {SAMPLE_ALERTS.map(({ label, ...fields }) => (
        <Button
          key={label}
          label={label}
          icon="bell"
          variant="tinted"
          size="compact"
          onPress={() => emitAlert(adapters, { ...fields, ...buildVisitFields(adapters) })}
        />
      ))}
      {latestNotification && (
        <ListRow
          label="On the lock screen"
          title={latestNotification.title}
          description={latestNotification.body}
          onPress={() => notifications.pressNotification(latestNotification)}
        />
      )}
      <Text variant="caption" color="muted">
        Visit reminders scheduled: {scheduled.length}
      </Text>
    </Card>
  );
}
