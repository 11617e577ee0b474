import { formatMedicationName, joinDetails } from "@homeround/formatting";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DraftReasonSheet } from "@/components/common/DraftReasonSheet";
import { ChoiceChips, ListRow, SwitchRow, Text, type Option } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useRecordAdministration } from "@/hooks/useRecordAdministration";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Outcome } from "@/lib/administrations";
import { isFlaggedByDefault, type DoseEntry } from "@/lib/dose-entry";
import { listGivenWarnings, requiresFlag, type DoseWarning } from "@/lib/dose-warnings";
import type { Visit } from "@/lib/records";

import { DoseWarnings } from "./DoseWarnings";
import { OUTCOMES } from "./outcomes";
import { UnitCountField } from "./UnitCountField";

type Selection = Outcome | "voided";

/** Names the list of one-tap reasons, or returns null when the entry needs no reason. */
function getReasonGroup(entry: DoseEntry, selection: Selection | null, warnings: DoseWarning[]) {
  if (selection !== "given") return selection;
  if (entry.original) return "correction";
  if (warnings.length > 0) return requiresFlag(warnings) ? "flaggedWarning" : "checkedWarning";
  return entry.dose ? null : "prn";
}

interface DoseEntrySheetProps {
  visit: Visit;
  entry: DoseEntry;
  onClose: () => void;
}

export function DoseEntrySheet({ visit, entry, onClose }: DoseEntrySheetProps) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const currentTime = useCurrentTime();
  const recordAdministration = useRecordAdministration(visit);
  const { medication, dose, original } = entry;
  const [selection, setSelection] = useState<Selection | null>(entry.outcome);
  const [unitCount, setUnitCount] = useState(original?.unit_count ?? null);
  const [flagOverride, setFlagOverride] = useState<boolean | null>(null);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  // `visit` gains the entry before the sheet unmounts, and the entry must not warn about itself.
  const [visitAtSave, setVisitAtSave] = useState<Visit | null>(null);

  const isVoided = selection === "voided";
  const outcome = isVoided ? entry.outcome : selection;
  const warnings =
    selection === "given" ? listGivenWarnings(visitAtSave ?? visit, entry, currentTime) : [];
  const reasonGroup = getReasonGroup(entry, selection, warnings);
  const defaultFlag =
    original?.outcome === selection ? original.flagged : !isVoided && isFlaggedByDefault(outcome);
  const isFlagged = requiresFlag(warnings) || (flagOverride ?? defaultFlag);
  const needsUnitCount = !dose && !isVoided;
  const options: Option<Selection>[] = [
    ...OUTCOMES.filter((value) => dose ?? value === "given").map((value) => ({
      value,
      label: t(`medications.outcomes.${value}`),
    })),
    ...(original ? [{ value: "voided" as const, label: t("medications.entry.withdraw") }] : []),
  ];

  const doseDescription = joinDetails(
    formatMedicationName(medication),
    medication.dose,
    dose && t("medications.due", { time: formatShortTime(dose.due_at) }),
  );

  function getTitle(): string {
    if (original) return t("medications.entry.changeTitle");
    if (entry.outcome === "given" && warnings.length > 0)
      return t("medications.entry.warningTitle");
    return dose && entry.outcome
      ? t(`medications.outcomes.${entry.outcome}`)
      : t("medications.entry.recordTitle");
  }

  async function saveEntry(reason: string): Promise<boolean> {
    setHasAttemptedSave(true);
    if (outcome === null || (needsUnitCount && unitCount === null)) return false;
    setVisitAtSave(visit);
    const values = { outcome, reason, isFlagged, unitCount, isVoided };
    const isStored = await recordAdministration(entry, values);
    if (!isStored) setVisitAtSave(null);
    return isStored;
  }

  return (
    <DraftReasonSheet
      draftKey={["dose", visit.id, medication.id, dose?.due_at, original?.id].join(":")}
      title={getTitle()}
      subtitle={`${visit.service_user.full_name}\n${doseDescription}`}
      choices={reasonGroup ? t(`medications.reasons.${reasonGroup}`, { returnObjects: true }) : []}
      isRequired={reasonGroup !== null}
      question={
        selection === "given" && !original ? t("medications.entry.givenQuestion") : undefined
      }
      detailLabel={reasonGroup ? undefined : t("medications.entry.noteLabel")}
      submitLabel={warnings.length > 0 ? t("medications.entry.saveAsGiven") : undefined}
      onSave={saveEntry}
      onClose={onClose}
      introduction={
        <>
          {(original !== undefined || entry.outcome === null) && (
            <ChoiceChips
              label={t("medications.entry.outcomeQuestion")}
              options={options}
              value={selection}
              onChange={setSelection}
              error={
                hasAttemptedSave && !selection ? t("medications.entry.outcomeRequired") : undefined
              }
            />
          )}
          {original && (
            <Text variant="caption" color="muted">
              {isVoided
                ? t("medications.entry.withdrawHint")
                : t("medications.entry.changeHint", {
                    time: formatShortTime(original.occurred_at),
                  })}
            </Text>
          )}
          <DoseWarnings warnings={warnings} isAlert />
          {needsUnitCount && (
            <UnitCountField
              defaultValue={unitCount}
              onChange={setUnitCount}
              hasError={hasAttemptedSave && unitCount === null}
            />
          )}
        </>
      }
    >
      {requiresFlag(warnings) ? (
        <ListRow
          icon="flag"
          tone="warning"
          title={t("medications.entry.forcedFlag")}
          description={t("medications.entry.flagDescription")}
        />
      ) : (
        <SwitchRow
          icon="flag"
          tone="warning"
          label={t("medications.entry.flag")}
          description={t("medications.entry.flagDescription")}
          value={isFlagged}
          onChange={setFlagOverride}
        />
      )}
    </DraftReasonSheet>
  );
}
