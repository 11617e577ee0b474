import { formatMediumDate, formatTimeRange, getLocalDate } from "@homeround/formatting";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryStatus } from "@/components/common/QueryBoundary";
import { AllergyNotice } from "@/components/service-users/AllergyNotice";
import { navigateBack, Screen, Section } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { QueryState } from "@/lib/query-state";
import type { Visit } from "@/lib/records";
import { isAwaitingCheckIn, selectVisitTab } from "@/lib/visits";

import { AddressCard } from "./AddressCard";
import { AttendanceCard } from "./AttendanceCard";
import { CheckInFooter, CheckOutFooter } from "./VisitFooters";
import { CancelledMessage, MissedNotice } from "./VisitNotices";
import { VisitStatusChip } from "./VisitStatusChip";
import { VisitSummaryCard } from "./VisitSummaryCard";
import { VisitTabBar, VisitTabPanel } from "./VisitTabs";

interface VisitScreenProps {
  visit: Visit;
  query: QueryState<Visit>;
}

export function VisitScreen({ visit, query }: VisitScreenProps) {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  const tab = selectVisitTab(visit, useLocalSearchParams<{ tab?: string }>().tab);
  const { service_user: serviceUser, planned_start: start, planned_end: end } = visit;

  const plannedDay = useDayLabel(getLocalDate(start, timezone));
  const plannedTimes = `${plannedDay} · ${formatTimeRange(start, end, timezone)}`;
  const tabBar = (
    <VisitTabBar visit={visit} tab={tab} onChange={(value) => router.setParams({ tab: value })} />
  );
  const screenProps = {
    title: serviceUser.full_name,
    subtitle: plannedTimes,
    trailing: <VisitStatusChip visit={visit} />,
    onBack: navigateBack,
    onRefresh: query.refetch,
  };

  if (visit.status === "cancelled") {
    return (
      <Screen {...screenProps}>
        <CancelledMessage visit={visit} />
      </Screen>
    );
  }

  // During the visit the work comes first, under the details that identify the person.
  if (visit.status === "in_progress") {
    const birthDate = serviceUser.date_of_birth && formatMediumDate(serviceUser.date_of_birth);
    return (
      <Screen
        {...screenProps}
        subtitle={
          birthDate
            ? t("serviceUsers.born", { date: birthDate })
            : t("serviceUsers.profile.birthDateNotRecorded")
        }
        toolbar={tabBar}
        scrollResetKey={tab}
        footer={<CheckOutFooter visit={visit} />}
      >
        <QueryStatus query={query} />
        <VisitTabPanel visit={visit} tab={tab} />
        <Section title={t("visits.about")} description={plannedTimes}>
          <VisitSummaryCard visit={visit} />
          <AddressCard serviceUser={serviceUser} />
          <AttendanceCard visit={visit} />
        </Section>
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={isAwaitingCheckIn(visit) && <CheckInFooter visit={visit} />}>
      <QueryStatus query={query} />
      {visit.status === "missed" && <MissedNotice visit={visit} />}
      {visit.status === "completed" && <AttendanceCard visit={visit} />}
      <AllergyNotice allergies={serviceUser.allergies} />
      <AddressCard serviceUser={serviceUser} />
      <VisitSummaryCard visit={visit} />
      {tabBar}
      <VisitTabPanel visit={visit} tab={tab} />
    </Screen>
  );
}
