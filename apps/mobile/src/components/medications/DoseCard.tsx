import { formatMedicationName, joinDetails } from "@homeround/formatting";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, Notice, Text } from "@/components/ui";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { isGiven, isStopped } from "@/lib/administrations";
import type { DoseCardData } from "@/lib/medication-cards";

import { AdministrationRow } from "./AdministrationRow";
import { arePropsEqual, type CardProps } from "./card-props";
import { OpenEntryButton, OutcomeButtons } from "./DoseActions";
import { DoseWarnings } from "./DoseWarnings";
import { LastGiven } from "./LastGiven";
import { describeResponsibleColleague, preventUnitBreaks } from "./medication-text";
import { MedicationSummary } from "./MedicationSummary";

type DoseCardProps = CardProps<DoseCardData>;
type DoseContentProps = DoseCardProps & { timing: string };

function UnrecordedDose(props: DoseContentProps) {
  const { t } = useTranslation();
  const { medication, dose, visitStatus, warnings } = props;
  const hasOneTapButtons = dose.is_responsible || props.isInPackCheck;
  const isRecordable = visitStatus === "in_progress";
  const isClosed = visitStatus === "completed" || visitStatus === "missed";
  const isRecordMissing = isClosed && dose.is_responsible && warnings.length === 0;
  return (
    <>
      <MedicationSummary medication={medication} timing={props.timing}>
        <LastGiven instant={props.lastGivenAt} />
      </MedicationSummary>
      {props.isColleagueResponsible && (
        <Notice tone="warning" icon="users" message={describeResponsibleColleague(t, dose)} />
      )}
      <DoseWarnings warnings={isRecordMissing ? [{ cause: "no_record" }] : warnings} />
      {isRecordable && hasOneTapButtons && <OutcomeButtons {...props} />}
      {isRecordable && !hasOneTapButtons && (
        <OpenEntryButton {...props} label={t("medications.actions.record")} />
      )}
    </>
  );
}

function RecordedDose(props: DoseContentProps) {
  const { t } = useTranslation();
  const { medication, dose, onStartEntry } = props;
  const isOutstanding = !isGiven(dose.administration);
  const isRefused = dose.administration?.outcome === "refused";
  const heading = (
    <>
      <Text variant="subheading" className="max-w-full">
        {preventUnitBreaks(formatMedicationName(medication))}
      </Text>
      <Text variant="caption" color="muted">
        {joinDetails(medication.dose, props.timing)}
      </Text>
    </>
  );
  return (
    <>
      {isOutstanding && (
        <>
          <MedicationSummary medication={medication} timing={props.timing}>
            <LastGiven instant={props.lastGivenAt} />
          </MedicationSummary>
          <Divider />
        </>
      )}
      {props.administrations.map((original, index) => (
        <AdministrationRow
          key={original.id}
          visitId={props.visitId}
          administration={original}
          medication={medication}
          heading={!isOutstanding && index === 0 && heading}
          onChange={
            props.correctableIds.includes(original.id)
              ? () => onStartEntry({ medication, dose, outcome: original.outcome, original })
              : undefined
          }
        />
      ))}
      {dose.has_conflict && <Notice tone="danger" message={t("medications.record.conflict")} />}
      <DoseWarnings warnings={props.warnings} />
      {isOutstanding && props.visitStatus === "in_progress" && !isStopped(medication) && (
        <OpenEntryButton
          {...props}
          icon={isRefused ? "repeat" : undefined}
          label={t(`medications.actions.${isRefused ? "offerAgain" : "recordAgain"}`)}
        />
      )}
    </>
  );
}

export const DoseCard = memo(function DoseCard(props: DoseCardProps) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const DoseContent = props.dose.administration ? RecordedDose : UnrecordedDose;
  return (
    <Card className="gap-3">
      <DoseContent
        {...props}
        timing={t("medications.due", { time: formatShortTime(props.dose.due_at) })}
      />
    </Card>
  );
}, arePropsEqual);
