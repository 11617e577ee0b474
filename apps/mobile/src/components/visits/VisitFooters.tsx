import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CheckInHelp } from "@/components/attendance/CheckInHelp";
import { Button, Notice } from "@/components/ui";
import { useCheckIn } from "@/hooks/useCheckIn";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { getCheckInOpeningTime } from "@/lib/check-in-window";
import { findCheckOutBlockers } from "@/lib/check-out-blockers";
import type { Visit } from "@/lib/records";

export function CheckInFooter({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { formatShortTime } = useTimeFormatter();
  const checkIn = useCheckIn(visit);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (checkIn.standardWindow === "too_early") {
    const time = formatShortTime(getCheckInOpeningTime(visit).toISOString());
    return <Notice tone="primary" icon="clock" message={t("checkIn.opensAt", { time })} />;
  }
  const isOpen = checkIn.standardWindow === "open";
  return (
    <View className={isOpen ? "-mb-2" : "gap-2.5"}>
      {isOpen ? (
        <Button
          label={t("checkIn.title")}
          icon={organisation.checkin_method === "qr" ? "maximize" : "map-pin"}
          onPress={() => router.navigate(`/visits/${visit.id}/check-in`)}
        />
      ) : (
        <Notice
          tone="warning"
          icon="clock"
          message={t("checkIn.closedAt", { time: formatShortTime(visit.planned_end) })}
        />
      )}
      <Button
        label={t("checkIn.help.title")}
        variant={isOpen ? "link" : "outline"}
        onPress={() => setIsHelpOpen(true)}
      />
      {isHelpOpen && (
        <CheckInHelp visit={visit} checkIn={checkIn} onClose={() => setIsHelpOpen(false)} />
      )}
    </View>
  );
}

export function CheckOutFooter({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t("checkOut.title")}
      icon="log-out"
      variant={findCheckOutBlockers(visit).count > 0 ? "outline" : "primary"}
      onPress={() => router.navigate(`/visits/${visit.id}/check-out`)}
    />
  );
}
