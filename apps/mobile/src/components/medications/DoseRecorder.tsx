import { formatMediumDate } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { AllergyNotice } from "@/components/service-users/AllergyNotice";
import { Section } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import type { Dose, Medication } from "@/lib/administrations";
import { buildMedicationCards, getCardId } from "@/lib/medication-cards";
import type { Visit } from "@/lib/records";

import { DoseCard } from "./DoseCard";
import { PrnCard } from "./PrnCard";
import { useDoseEntry } from "./useDoseEntry";

interface DoseRecorderProps {
  visit: Visit;
  medication: Medication;
  /** Null for a PRN medication. */
  dose: Dose | null;
}

/** One card of the Medications tab, under the person's identity, for use between pack photos. */
export function DoseRecorder({ visit, medication, dose }: DoseRecorderProps) {
  const { t } = useTranslation();
  const { startEntry, entryOverlay } = useDoseEntry(visit);
  const cards = buildMedicationCards(visit, useCurrentWorker().id, useCurrentTime());
  const cardId = getCardId(medication, dose);
  const doseCard = [...cards.due, ...cards.notGiven].find(({ id }) => id === cardId);
  const prnCard = cards.prn.find(({ id }) => id === cardId);
  const { full_name: name, date_of_birth: dateOfBirth, allergies } = visit.service_user;
  return (
    <Section
      title={name}
      description={
        dateOfBirth
          ? t("serviceUsers.born", { date: formatMediumDate(dateOfBirth) })
          : t("serviceUsers.profile.birthDateNotRecorded")
      }
    >
      <AllergyNotice allergies={allergies} />
      {doseCard && <DoseCard {...doseCard} onStartEntry={startEntry} isInPackCheck />}
      {prnCard && <PrnCard {...prnCard} onStartEntry={startEntry} isInPackCheck />}
      {entryOverlay}
    </Section>
  );
}
