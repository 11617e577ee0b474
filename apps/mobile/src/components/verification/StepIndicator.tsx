import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, useAnnouncement } from "@/components/ui";

const STEP_NAMES = ["before", "record", "after"] as const;

const STEP_STYLES = {
  completed: { barClass: "bg-success", color: "success" },
  current: { barClass: "bg-primary", color: "primary" },
  upcoming: { barClass: "bg-control/30", color: "muted" },
} as const;

function getStepStyle(index: number, currentIndex: number) {
  if (index === currentIndex) return STEP_STYLES.current;
  return index < currentIndex ? STEP_STYLES.completed : STEP_STYLES.upcoming;
}

export function StepIndicator({ currentStep }: { currentStep: (typeof STEP_NAMES)[number] }) {
  const { t } = useTranslation();
  const currentIndex = STEP_NAMES.indexOf(currentStep);
  const label = t("verification.steps.progress", {
    number: currentIndex + 1,
    name: t(`verification.steps.${currentStep}`),
  });
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2">
      {STEP_NAMES.map((name, index) => {
        const { barClass, color } = getStepStyle(index, currentIndex);
        return (
          <View key={name} className="flex-1 gap-1.5">
            <View className={clsx("h-1.5 rounded-full", barClass)} />
            <View className="flex-row flex-wrap items-center gap-x-1">
              {index < currentIndex && <Icon name="check" size={14} color={color} />}
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={1.4}
                className="shrink"
              >
                {t(`verification.steps.${name}`)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
