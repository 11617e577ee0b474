import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecordAction } from "@/hooks/useRecordAction";
import { findCheckOutBlockers } from "@/lib/check-out-blockers";
import type { Evidence } from "@/lib/evidence";
import type { Position } from "@/lib/geofence";
import type { Visit } from "@/lib/records";

import { CheckOutBlockedStep } from "./CheckOutBlockedStep";
import { CheckOutReviewStep } from "./CheckOutReviewStep";
import { EvidenceStep } from "./EvidenceStep";
import { ManualEvidenceSheet } from "./ManualEvidenceSheet";
import { RecordedStep } from "./RecordedStep";

export function CheckOutScreen({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const recordAction = useRecordAction();
  const [step, setStep] = useState<"review" | "evidence" | "manual">("review");
  const [lastPosition, setLastPosition] = useState<Position>();
  const blockers = findCheckOutBlockers(visit);
  const shouldReturn = visit.status !== "in_progress" && visit.check_out_at === null;

  // The visit's own screen explains a rejected check-in, or that the office closed the visit.
  useEffect(() => {
    if (shouldReturn) router.dismissTo(`/visits/${visit.id}`);
  }, [shouldReturn, visit.id]);

  function submitCheckOut(evidence: Evidence): Promise<boolean> {
    const body = { ...evidence, checklist_version: visit.checklist_version };
    return recordAction(visit, { type: "check_out", body });
  }

  if (shouldReturn) return null;
  if (visit.status === "completed") {
    return <RecordedStep visit={visit} purpose="check_out" nextPath="/" />;
  }
  if (blockers.count > 0) return <CheckOutBlockedStep visit={visit} blockers={blockers} />;
  if (step === "review") {
    return <CheckOutReviewStep visit={visit} onConfirm={() => setStep("evidence")} />;
  }
  return (
    <>
      <EvidenceStep
        visit={visit}
        purpose="check_out"
        fallbackAction={{
          label: t("attendance.manual.check_out"),
          onPress: () => setStep("manual"),
        }}
        isPaused={step === "manual"}
        onPositionRead={setLastPosition}
        onSubmit={submitCheckOut}
      />
      {step === "manual" && (
        <ManualEvidenceSheet
          visit={visit}
          purpose="check_out"
          lastPosition={lastPosition}
          onSubmit={submitCheckOut}
          onClose={() => setStep("evidence")}
        />
      )}
    </>
  );
}
