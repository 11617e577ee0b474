import type { Schemas } from "@homeround/api-client";
import {
  formatDuration,
  formatShortDate,
  formatWeekdays,
  joinDetails,
} from "@homeround/formatting";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeSchedule } from "@/components/medications/medication-text";
import { MedicationSummary } from "@/components/medications/MedicationSummary";
import { ListRow, Notice, StatusChip, Text } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Medication } from "@/lib/administrations";
import { getPrescribedDates } from "@/lib/prescribed-dates";
import type { ProfileNote } from "@/lib/records";

export function ContactRow({
  contact,
}: {
  contact: Schemas["ServiceUserProfile"]["contacts"][number];
}) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const { name, relation, phone } = contact;
  if (phone === "") return <ListRow icon="user" tone="muted" label={relation} title={name} />;
  return (
    <>
      <ListRow
        icon="phone"
        tone="success"
        title={name}
        description={joinDetails(relation, phone)}
        accessibilityLabel={joinDetails(t("serviceUsers.profile.call", { name, phone }), relation)}
        onPress={async () => setHasCallFailed(!(await linking.openDialler(phone)))}
      />
      {hasCallFailed && (
        <View className="pb-3">
          <Notice
            tone="warning"
            message={t("serviceUsers.profile.callFailed", { phone })}
            isAlert
          />
        </View>
      )}
    </>
  );
}

export function ScheduleRow({ schedule }: { schedule: Schemas["ProfileSchedule"] }) {
  const { t } = useTranslation();
  const recurrence = t("medications.scheduledAt", {
    days: formatWeekdays(schedule.days_of_week),
    times: schedule.start_time,
  });
  return (
    <ListRow
      icon="calendar"
      title={recurrence}
      description={joinDetails(formatDuration(schedule.duration_min), schedule.description)}
    />
  );
}

export function MedicationRow({ medication }: { medication: Medication }) {
  const { t } = useTranslation();
  const { today } = useTimeFormatter();
  const { firstDate, lastDate } = getPrescribedDates(medication, useOrganisation().timezone);
  const period = joinDetails(
    firstDate > today && t("serviceUsers.profile.starts", { date: formatShortDate(firstDate) }),
    lastDate && t("serviceUsers.profile.ends", { date: formatShortDate(lastDate) }),
  );
  return (
    <View className="py-3">
      <MedicationSummary medication={medication}>
        <Text variant="caption" weight="semibold">
          {describeSchedule(t, medication)}
        </Text>
        {period !== "" && (
          <View className="items-start pt-1">
            <StatusChip label={period} icon="calendar" tone="warning" />
          </View>
        )}
      </MedicationSummary>
    </View>
  );
}

export function RecentNoteRow({ note }: { note: ProfileNote }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  return (
    <View className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" color="muted" className="shrink">
          {joinDetails(
            note.author_name,
            formatDayAndTime(note.occurred_at),
            note.is_queued && t("visits.queued"),
          )}
        </Text>
        {note.is_concern && <StatusChip label={t("notes.concern")} icon="flag" tone="danger" />}
      </View>
      <Text variant="detail">{note.body}</Text>
    </View>
  );
}
