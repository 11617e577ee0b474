import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, navigateBack, Screen, TapGuard, type ButtonProps } from "@/components/ui";
import type { EvidencePurpose } from "@/lib/evidence";
import type { Visit } from "@/lib/records";
import { splitAddress } from "@/lib/visits";

export interface AttendanceProps {
  visit: Visit;
  purpose: EvidencePurpose;
}

interface AttendanceScreenProps extends AttendanceProps {
  /** From top to bottom. The first is the main action, unless it names its own variant. */
  actions: readonly ButtonProps[];
  children: ReactNode;
}

/** The frame of every step of check-in and check-out. */
export function AttendanceScreen({ visit, purpose, actions, children }: AttendanceScreenProps) {
  const { t } = useTranslation();
  const { full_name: name, address } = visit.service_user;
  return (
    <Screen
      title={t(purpose === "check_in" ? "checkIn.title" : "checkOut.title")}
      subtitle={`${name} · ${splitAddress(address).firstLine}`}
      onBack={navigateBack}
    >
      {children}
      {/* The actions scroll with the content: with large text, four of them fill a small phone. */}
      <TapGuard className="grow justify-end gap-2.5">
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "outline"} {...action} />
        ))}
      </TapGuard>
    </Screen>
  );
}
