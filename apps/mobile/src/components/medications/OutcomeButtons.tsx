import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Medication, Outcome } from "@/lib/administrations";

import { DoseButton } from "./DoseButton";
import { OUTCOMES } from "./outcomes";

interface OutcomeButtonsProps {
  medication: Medication;
  /** Receives null when the worker wants the full form. */
  onSelect: (outcome: Outcome | null) => void;
  /** Further links, shown before "Add reason or flag". */
  children?: ReactNode;
}

export function OutcomeButtons({ medication, onSelect, children }: OutcomeButtonsProps) {
  const { t } = useTranslation();
  return (
    <View className="-mb-3">
      <View className="flex-row flex-wrap gap-2">
        {OUTCOMES.map((outcome) => (
          <DoseButton
            key={outcome}
            medication={medication}
            label={t(`medications.outcomes.${outcome}`)}
            onPress={() => onSelect(outcome)}
            {...(outcome === "given"
              ? { size: "regular", className: "w-full" }
              : { variant: "neutral", className: "grow" })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        {children}
        <DoseButton
          medication={medication}
          variant="link"
          icon="flag"
          label={t("medications.actions.addReason")}
          onPress={() => onSelect(null)}
        />
      </View>
    </View>
  );
}
