import { Fragment, memo } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider } from "@/components/ui";
import type { Administration } from "@/lib/administrations";
import type { PrnCardData } from "@/lib/medication-cards";

import { AdministrationRow } from "./AdministrationRow";
import { arePropsEqual, type CardProps } from "./card-props";
import { OpenEntryButton } from "./DoseActions";
import { DoseWarnings } from "./DoseWarnings";
import { LastGiven } from "./LastGiven";
import { MedicationSummary } from "./MedicationSummary";

export const PrnCard = memo(function PrnCard(props: CardProps<PrnCardData>) {
  const { t } = useTranslation();
  const { medication } = props;
  const startCorrection = (original: Administration) =>
    props.onStartEntry({ medication, dose: null, outcome: "given", original });
  return (
    <Card className="gap-3">
      <MedicationSummary medication={medication}>
        <LastGiven instant={props.lastGivenAt} />
      </MedicationSummary>
      {props.administrations.map((administration) => (
        <Fragment key={administration.id}>
          <Divider />
          <AdministrationRow
            visitId={props.visitId}
            administration={administration}
            medication={medication}
            onChange={
              props.correctableIds.includes(administration.id)
                ? () => startCorrection(administration)
                : undefined
            }
          />
        </Fragment>
      ))}
      <DoseWarnings warnings={props.warnings} />
      {props.isOffered && props.visitStatus === "in_progress" && (
        <OpenEntryButton
          {...props}
          dose={null}
          icon="plus"
          label={t("medications.actions.givePrn")}
        />
      )}
    </Card>
  );
}, arePropsEqual);
