import { getFirstName } from "@homeround/formatting";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { StateMessage, usePalette, type ButtonProps } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useGpsEvidence, type GpsAttempt } from "@/hooks/useGpsEvidence";
import { MAX_ACCURACY_M, type Coordinates } from "@/lib/geofence";

import { AttendanceScreen, type AttendanceProps } from "./AttendanceScreen";
import { DistanceCard } from "./DistanceCard";
import type { MethodStepProps } from "./EvidenceStep";

function AttemptCard({ attempt, visit, purpose }: AttendanceProps & { attempt: GpsAttempt }) {
  const { t } = useTranslation();
  const palette = usePalette();

  if ("measurement" in attempt) {
    const { distanceM, accuracyM, geofenceM } = attempt.measurement;
    return (
      <DistanceCard
        icon={attempt.status === "poor_accuracy" ? "crosshair" : "map-pin"}
        tone={attempt.status === "poor_accuracy" ? "warning" : "danger"}
        distanceM={distanceM}
        title={t(`attendance.gps.${attempt.status}.${purpose}`)}
        message={t(`attendance.gps.${attempt.status}.message`, {
          name: getFirstName(visit.service_user.full_name),
          geofence: geofenceM,
          accuracy: Math.ceil(accuracyM),
          maxAccuracy: MAX_ACCURACY_M,
        })}
      />
    );
  }
  const isReading = attempt.status === "reading";
  return (
    <StateMessage
      icon={isReading ? "crosshair" : "map-pin"}
      tone={isReading ? "primary" : "warning"}
      title={t(`attendance.gps.${attempt.status}.title`)}
      message={t(`attendance.gps.${attempt.status}.message`)}
    >
      {isReading && <ActivityIndicator color={palette.primary} aria-hidden />}
    </StateMessage>
  );
}

export function GpsStep(props: MethodStepProps & { destination: Coordinates }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { visit, purpose, otherActions } = props;
  const { attempt, retryRead } = useGpsEvidence(props);

  const actions: ButtonProps[] = [];
  if (attempt.status === "permission_denied" || attempt.status === "approximate_only") {
    actions.push({ label: t("ui.openSettings"), icon: "settings", onPress: linking.openSettings });
  }
  if (attempt.status !== "reading") {
    actions.push({ label: t("ui.retry"), icon: "refresh-cw", onPress: retryRead });
  }

  return (
    <AttendanceScreen visit={visit} purpose={purpose} actions={[...actions, ...otherActions]}>
      <AttemptCard attempt={attempt} visit={visit} purpose={purpose} />
    </AttendanceScreen>
  );
}
