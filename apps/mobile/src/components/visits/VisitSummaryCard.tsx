import { calculateAge, getFirstName } from "@homeround/formatting";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, ListCard, ListRow, Text } from "@/components/ui";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Visit } from "@/lib/records";

function SummaryRow({ label, text }: { label: string; text: string }) {
  return (
    <View accessible className="gap-0.5 py-3">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="detail">{text}</Text>
    </View>
  );
}

export function VisitSummaryCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { today, formatShortTime } = useTimeFormatter();
  const { service_user: serviceUser, schedule, last_note: lastNote } = visit;
  const age = serviceUser.date_of_birth && calculateAge(serviceUser.date_of_birth, today);
  const colleagueNames = visit.overlapping_visits.map(
    ({ worker_name }) => worker_name ?? t("visits.unassignedColleague"),
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={serviceUser.full_name} />}
        title={[getFirstName(serviceUser.full_name), age].filter(Boolean).join(", ")}
        description={serviceUser.care_needs || t("visits.openProfile")}
        onPress={() => router.navigate(`/service-users/${serviceUser.id}`)}
      />
      {schedule && (
        <SummaryRow
          label={schedule.notes ? schedule.description : t("visits.schedule")}
          text={schedule.notes || schedule.description}
        />
      )}
      {!!serviceUser.access_notes && (
        <SummaryRow label={t("visits.accessNotes")} text={serviceUser.access_notes} />
      )}
      {!!serviceUser.resuscitation_status && (
        <SummaryRow label={t("visits.resuscitation")} text={serviceUser.resuscitation_status} />
      )}
      {colleagueNames.length > 0 && (
        <SummaryRow label={t("visits.colleagues")} text={colleagueNames.join(", ")} />
      )}
      {lastNote && (
        <SummaryRow
          label={t(lastNote.is_concern ? "visits.lastConcern" : "visits.lastNote", {
            name: getFirstName(lastNote.author_name),
            time: formatShortTime(lastNote.occurred_at),
          })}
          text={lastNote.body}
        />
      )}
    </ListCard>
  );
}
