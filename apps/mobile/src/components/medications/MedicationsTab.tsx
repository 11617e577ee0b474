import { getFirstName } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { AllergyNotice } from "@/components/service-users/AllergyNotice";
import { Card, ListCard, ListRow, Notice, Section, TapGuard } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import { buildMedicationCards, type DoseCardData } from "@/lib/medication-cards";
import type { Visit } from "@/lib/records";

import { DoseCard } from "./DoseCard";
import { MedicationSummary } from "./MedicationSummary";
import { PrnCard } from "./PrnCard";
import { useDoseEntry } from "./useDoseEntry";

export function MedicationsTab({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { startEntry, entryOverlay } = useDoseEntry(visit);
  const cards = buildMedicationCards(visit, useCurrentWorker().id, useCurrentTime());

  const renderDoseCard = (card: DoseCardData) => (
    <DoseCard key={card.id} {...card} onStartEntry={startEntry} />
  );
  return (
    <TapGuard layoutKey={cards.layoutKey} className="gap-3">
      {visit.status === "in_progress" ? (
        <AllergyNotice allergies={visit.service_user.allergies} />
      ) : (
        <Notice tone="muted" icon="lock" message={t(`medications.readOnly.${visit.status}`)} />
      )}
      {cards.due.map(renderDoseCard)}
      {cards.due.length === 0 && (
        <ListCard>
          <ListRow
            icon="package"
            tone="muted"
            title={t("medications.empty.title")}
            description={t("medications.empty.description")}
          />
        </ListCard>
      )}
      {cards.notGiven.length > 0 && (
        <Section
          title={t("medications.sections.notGivenYet")}
          description={t("medications.sections.notGivenYetDescription")}
        >
          {cards.notGiven.map(renderDoseCard)}
        </Section>
      )}
      {cards.prn.length > 0 && (
        <Section title={t("medications.sections.prn")}>
          {cards.prn.map((card) => (
            <PrnCard key={card.id} {...card} onStartEntry={startEntry} />
          ))}
        </Section>
      )}
      {cards.selfAdministered.length > 0 && (
        <Section
          title={t("medications.sections.self")}
          description={t("medications.sections.selfDescription", {
            name: getFirstName(visit.service_user.full_name),
          })}
        >
          {cards.selfAdministered.map((medication) => (
            <Card key={medication.id}>
              <MedicationSummary medication={medication} />
            </Card>
          ))}
        </Section>
      )}
      {entryOverlay}
    </TapGuard>
  );
}
