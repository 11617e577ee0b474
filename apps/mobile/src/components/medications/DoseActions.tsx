import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "@/components/ui";
import { VerifyPackLink } from "@/components/verification/VerifyPackLink";
import type { Dose, Medication, Outcome } from "@/lib/administrations";

import type { CardProps } from "./card-props";
import { DoseButton } from "./DoseButton";
import { OUTCOMES } from "./outcomes";

type DoseActionProps = CardProps<{ visitId: string; medication: Medication; dose: Dose | null }>;

function PackCheckLink({ visitId, medication, dose, isInPackCheck }: DoseActionProps) {
  if (isInPackCheck) return null;
  return (
    <VerifyPackLink
      visitId={visitId}
      medication={medication}
      dueAt={dose?.due_at ?? null}
      administration={null}
    />
  );
}

/** The one-tap buttons of a dose that is due. */
export function OutcomeButtons(props: DoseActionProps) {
  const { t } = useTranslation();
  const { medication, dose } = props;
  const startEntry = (outcome: Outcome | null) => props.onStartEntry({ medication, dose, outcome });
  return (
    <View className="-mb-3">
      <View className="flex-row flex-wrap gap-2">
        {OUTCOMES.map((outcome) => (
          <DoseButton
            key={outcome}
            medication={medication}
            label={t(`medications.outcomes.${outcome}`)}
            onPress={() => startEntry(outcome)}
            {...(outcome === "given"
              ? { size: "regular", className: "w-full" }
              : { variant: "neutral", className: "grow" })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <PackCheckLink {...props} />
        <DoseButton
          medication={medication}
          variant="link"
          icon="flag"
          label={t("medications.actions.addReason")}
          onPress={() => startEntry(null)}
        />
      </View>
    </View>
  );
}

/** Opens the form for a dose that is optional at this visit, so that one tap cannot record it. */
export function OpenEntryButton({
  label,
  icon,
  ...props
}: DoseActionProps & { label: string; icon?: IconName }) {
  const { medication, dose } = props;
  return (
    <View className="flex-row flex-wrap gap-x-4">
      <DoseButton
        medication={medication}
        variant="tinted"
        className="grow"
        label={label}
        icon={icon}
        onPress={() => props.onStartEntry({ medication, dose, outcome: dose ? null : "given" })}
      />
      <PackCheckLink {...props} />
    </View>
  );
}
