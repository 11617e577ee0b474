import { formatMedicationName } from "@homeround/formatting";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DoseRecorder } from "@/components/medications/DoseRecorder";
import { preventUnitBreaks } from "@/components/medications/medication-text";
import { EmptyState, navigateBack } from "@/components/ui";
import { usePackCheck } from "@/hooks/usePackCheck";
import type { Medication } from "@/lib/administrations";
import { findDose, type PackCheckTarget, type RetakeScope } from "@/lib/pack-check";
import type { Visit } from "@/lib/records";

import { BeforePhotoCard } from "./BeforePhotoCard";
import { CaptureStep } from "./CaptureStep";
import { PackCheckFrame } from "./PackCheckFrame";
import { ResultStep } from "./ResultStep";

export function PackCheckUnavailable() {
  const { t } = useTranslation();
  return (
    <PackCheckFrame>
      <EmptyState
        icon="camera-off"
        title={t("verification.unavailable.title")}
        message={t("verification.unavailable.message")}
        action={{ label: t("verification.backToMedications"), onPress: navigateBack }}
      />
    </PackCheckFrame>
  );
}

interface PackCheckFlowProps {
  visit: Visit;
  medication: Medication;
  target: PackCheckTarget;
}

export function PackCheckFlow({ visit, medication, target }: PackCheckFlowProps) {
  const subtitle = `${preventUnitBreaks(formatMedicationName(medication))} · ${visit.service_user.full_name}`;
  const { step, canRetake, saveBeforePhoto, saveAfterPhoto } = usePackCheck(
    visit,
    target,
    subtitle,
  );
  const [retakeScope, setRetakeScope] = useState<RetakeScope | null>(null);
  const finishRetake = () => setRetakeScope(null);

  if (step.name === "unavailable") return <PackCheckUnavailable />;
  if (step.name === "before" || retakeScope === "both") {
    return (
      <CaptureStep
        key="before"
        kind="before"
        subtitle={subtitle}
        onSave={(jpeg) => saveBeforePhoto(jpeg).then(finishRetake)}
      />
    );
  }
  if (step.name === "record") {
    return (
      <PackCheckFrame subtitle={subtitle} step="record">
        <BeforePhotoCard draftId={step.draft.id} onRetake={() => setRetakeScope("both")} />
        <DoseRecorder
          visit={visit}
          medication={medication}
          dose={findDose(visit, target) ?? null}
        />
      </PackCheckFrame>
    );
  }
  if (step.name === "after" || retakeScope === "after") {
    return (
      <CaptureStep
        key="after"
        kind="after"
        subtitle={subtitle}
        overlayVerificationId={step.name === "after" ? step.draft.id : step.reference.id}
        onSave={(jpeg) => saveAfterPhoto(jpeg).then(finishRetake)}
      />
    );
  }
  return (
    <ResultStep
      reference={step.reference}
      subtitle={subtitle}
      onRetake={canRetake ? setRetakeScope : undefined}
    />
  );
}
