import type { Schemas } from "@homeround/api-client";
import { useState } from "react";
import { Edit2, Flag, RotateCcw } from "react-feather";

import { Button, Chip, type ChipProps } from "@/components/ui";
import { LateEntryNotice } from "@/features/late-entries/LateEntryNotice";
import { VerificationResult } from "@/features/verifications/VerificationResult";
import { Attribution } from "@/features/visit-record/Attribution";

import { CorrectionDialog } from "./CorrectionDialog";
import { OUTCOME_CHIPS } from "./outcomes";

type Administration = Schemas["AdministrationResponse"];

const FLAG_CAUSE_LABELS: Record<Schemas["FlagCause"], string> = {
  interval_violation: "Too soon after another dose",
  daily_limit_violation: "Over the 24-hour limit",
  medication_stopped: "Medicine had been stopped",
  not_due: "Was not due",
};

function getOutcomeChip({ outcome, is_voided, is_superseded }: Administration): ChipProps {
  const chip = OUTCOME_CHIPS[outcome];
  if (is_voided) return { label: "Withdrawn", icon: RotateCcw, tone: "muted" };
  return is_superseded
    ? { label: `${chip.label}, since corrected`, icon: RotateCcw, tone: "muted" }
    : chip;
}

export function AdministrationEntry({
  administration,
  medicationName,
}: {
  administration: Administration;
  medicationName: string;
}) {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { reason, late_entry, unit_count, verification_id } = administration;
  const isEffective = !administration.is_superseded && !administration.is_voided;

  return (
    <div className="flex flex-col gap-1.5">
      <div className="flex flex-wrap items-center gap-2">
        <Chip {...getOutcomeChip(administration)} />
        {administration.superseded_administration_id && isEffective && (
          <Chip label="Correction" icon={Edit2} tone="primary" />
        )}
        {administration.flagged && <Chip label="Flagged" icon={Flag} tone="warning" />}
        {administration.flag_causes.map((cause) => (
          <Chip key={cause} label={FLAG_CAUSE_LABELS[cause]} icon={Flag} tone="danger" />
        ))}
        {unit_count !== null && <span className="text-label">Amount: {unit_count}</span>}
        {isEffective && (
          <Button
            variant="ghost"
            size="small"
            className="ml-auto"
            aria-label={`Correct ${medicationName}`}
            onClick={() => setIsCorrecting(true)}
          >
            Correct
          </Button>
        )}
      </div>
      {reason && reason !== late_entry?.reason && <p className="whitespace-pre-line">{reason}</p>}
      <Attribution
        authorName={administration.recorded_by_name}
        occurredAt={administration.occurred_at}
        recordedAt={administration.recorded_at}
      />
      <LateEntryNotice mark={late_entry} />
      {verification_id && <VerificationResult verificationId={verification_id} />}
      {isCorrecting && (
        <CorrectionDialog
          administration={administration}
          medicationName={medicationName}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </div>
  );
}
