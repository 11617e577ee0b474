import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StateMessage, type ButtonProps } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import type { SubmitEvidence } from "@/lib/evidence";
import { getCoordinates, type Position } from "@/lib/geofence";

import { AttendanceScreen, type AttendanceProps } from "./AttendanceScreen";
import { GpsStep } from "./GpsStep";
import { QrStep } from "./QrStep";

interface EvidenceStepProps extends AttendanceProps {
  /** The last action, for a worker whom no configured method serves. */
  fallbackAction: ButtonProps;
  /** Stops the position read or the camera, so that nothing is submitted behind a sheet. */
  isPaused: boolean;
  onPositionRead: (position: Position) => void;
  onSubmit: SubmitEvidence;
}

export interface MethodStepProps extends Omit<EvidenceStepProps, "fallbackAction"> {
  otherActions: readonly ButtonProps[];
}

/** Collects the evidence that the organisation's check-in method asks for. */
export function EvidenceStep({ fallbackAction, isPaused, ...props }: EvidenceStepProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { checkin_method: configuredMethod } = useOrganisation();
  const destination = getCoordinates(props.visit.service_user);
  const [chosenMethod, setChosenMethod] = useState<"gps" | "qr">(destination ? "gps" : "qr");
  const method = configuredMethod === "either" ? chosenMethod : configuredMethod;

  const otherActions: ButtonProps[] = [{ ...fallbackAction, variant: "link" }];
  if (configuredMethod === "either" && (destination || method === "gps")) {
    const otherMethod = method === "gps" ? "qr" : "gps";
    otherActions.unshift({
      label: t(`attendance.switchTo.${otherMethod}`),
      icon: otherMethod === "qr" ? "maximize" : "map-pin",
      variant: "outline",
      onPress: () => setChosenMethod(otherMethod),
    });
  }

  const stepProps = { ...props, otherActions, isPaused: isPaused || !isFocused };
  if (method === "qr") return <QrStep {...stepProps} />;
  if (destination) return <GpsStep {...stepProps} destination={destination} />;
  return (
    <AttendanceScreen visit={props.visit} purpose={props.purpose} actions={otherActions}>
      <StateMessage
        icon="map"
        tone="warning"
        title={t("attendance.noCoordinates.title")}
        message={t("attendance.noCoordinates.message")}
      />
    </AttendanceScreen>
  );
}
