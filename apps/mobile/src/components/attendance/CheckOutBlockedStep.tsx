import { formatMedicationName } from "@homeround/formatting";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { preventUnitBreaks } from "@/components/medications/medication-text";
import { ListCard, ListRow, Notice, Section } from "@/components/ui";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { CheckOutBlockers } from "@/lib/check-out-blockers";
import type { Visit } from "@/lib/records";
import type { VisitTab } from "@/lib/visits";

import { AttendanceScreen } from "./AttendanceScreen";

interface CheckOutBlockedStepProps {
  visit: Visit;
  blockers: CheckOutBlockers;
}

export function CheckOutBlockedStep({ visit, blockers }: CheckOutBlockedStepProps) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const openTab = (tab: VisitTab) => router.dismissTo(`/visits/${visit.id}?tab=${tab}`);
  const firstTab = blockers.doses.length > 0 ? "medications" : "tasks";
  const medicationNames = new Map(
    visit.medications.map((medication) => [
      medication.id,
      preventUnitBreaks(formatMedicationName(medication)),
    ]),
  );
  return (
    <AttendanceScreen
      visit={visit}
      purpose="check_out"
      actions={[{ label: t(`checkOut.goTo.${firstTab}`), onPress: () => openTab(firstTab) }]}
    >
      <Notice
        tone="warning"
        title={t("checkOut.blocked.title")}
        message={t("checkOut.blocked.message")}
        isAlert
      />
      <Section title={t("checkOut.blocked.count", { count: blockers.count })}>
        <ListCard>
          {blockers.doses.map((dose) => (
            <ListRow
              key={`${dose.medication_id} ${dose.due_at}`}
              icon="package"
              title={medicationNames.get(dose.medication_id) ?? t("visits.tabs.medications")}
              description={t("checkOut.blocked.dose", { time: formatShortTime(dose.due_at) })}
              onPress={() => openTab("medications")}
            />
          ))}
          {blockers.tasks.map((task) => (
            <ListRow
              key={task.id}
              icon="check-square"
              title={task.title}
              description={t("checkOut.blocked.task")}
              onPress={() => openTab("tasks")}
            />
          ))}
        </ListCard>
      </Section>
    </AttendanceScreen>
  );
}
