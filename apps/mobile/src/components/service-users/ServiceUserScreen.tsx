import type { Schemas } from "@homeround/api-client";
import { calculateAge, formatMediumDate } from "@homeround/formatting";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "@/components/common/QueryBoundary";
import { Button, ListRow, navigateBack, Notice, Screen, Text } from "@/components/ui";
import { useServiceUser } from "@/hooks/useServiceUsers";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";

import { AllergyNotice } from "./AllergyNotice";
import { ContactRow, MedicationRow, RecentNoteRow, ScheduleRow } from "./ProfileRows";
import { ProfileSection } from "./ProfileSection";

function ResuscitationNotice({ status }: { status: string | null }) {
  const { t } = useTranslation(undefined, { keyPrefix: "serviceUsers.resuscitation" });
  if (!status) return <Notice tone="warning" icon="heart" title={t("notRecorded")} />;
  return <Notice tone="primary" icon="heart" title={t("label")} message={status} />;
}

function ProfileContent({ profile }: { profile: Schemas["ServiceUserProfile"] }) {
  const { t } = useTranslation(undefined, { keyPrefix: "serviceUsers.profile" });
  return (
    <>
      <AllergyNotice allergies={profile.allergies} />
      <ResuscitationNotice status={profile.resuscitation_status} />
      {!profile.active && <Notice tone="warning" message={t("careEnded")} />}
      {profile.absence && (
        <Notice
          tone="warning"
          icon="briefcase"
          title={t("away")}
          message={profile.absence.reason}
        />
      )}
      <ProfileSection title={t("careNeeds")} emptyMessage={t("noCareNeeds")}>
        {!!profile.care_needs && (
          <Text variant="detail" className="py-3">
            {profile.care_needs}
          </Text>
        )}
      </ProfileSection>
      <ProfileSection title={t("contacts")} emptyMessage={t("noContacts")}>
        {profile.contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
        {!!profile.gp_practice && (
          <ListRow icon="activity" title={profile.gp_practice} description={t("gpPractice")} />
        )}
      </ProfileSection>
      <ProfileSection title={t("home")}>
        <ListRow icon="map-pin" label={t("address")} title={profile.address} />
        {!!profile.access_notes && (
          <ListRow
            icon="key"
            tone="warning"
            label={t("accessNotes")}
            title={profile.access_notes}
          />
        )}
      </ProfileSection>
      <ProfileSection title={t("schedules")} emptyMessage={t("noSchedules")}>
        {profile.schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} />
        ))}
      </ProfileSection>
      <ProfileSection title={t("medications")} emptyMessage={t("noMedications")}>
        {profile.medications.map((medication) => (
          <MedicationRow key={medication.id} medication={medication} />
        ))}
      </ProfileSection>
      <ProfileSection title={t("notes")} emptyMessage={t("noNotes")}>
        {profile.recent_notes.map((note) => (
          <RecentNoteRow key={note.id} note={note} />
        ))}
      </ProfileSection>
    </>
  );
}

export function ServiceUserScreen({ serviceUserId }: { serviceUserId: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: "serviceUsers.profile" });
  const { today } = useTimeFormatter();
  const query = useServiceUser(serviceUserId);
  const profile = query.status === "content" ? query.data : undefined;
  const describeBirthDate = (date: string | null) =>
    date
      ? t("born", { date: formatMediumDate(date), age: calculateAge(date, today) })
      : t("birthDateNotRecorded");
  return (
    <Screen
      title={profile?.full_name ?? t("title")}
      subtitle={profile && describeBirthDate(profile.date_of_birth)}
      onBack={navigateBack}
      onRefresh={() => query.refetch()}
      footer={
        profile && (
          <Button
            icon="grid"
            label={t("openMar")}
            onPress={() => router.navigate(`/service-users/${serviceUserId}/mar`)}
          />
        )
      }
    >
      <QueryBoundary query={query}>{(data) => <ProfileContent profile={data} />}</QueryBoundary>
    </Screen>
  );
}
