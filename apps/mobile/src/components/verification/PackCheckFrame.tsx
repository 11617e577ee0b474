import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack, Screen } from "@/components/ui";

import { StepIndicator } from "./StepIndicator";

interface PackCheckFrameProps {
  subtitle?: string;
  step?: ComponentProps<typeof StepIndicator>["currentStep"];
  footer?: ReactNode;
  children: ReactNode;
}

export function PackCheckFrame({ step, ...screenProps }: PackCheckFrameProps) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      title={t("verification.title")}
      onBack={navigateBack}
      toolbar={step && <StepIndicator currentStep={step} />}
      footerVariant="plain"
    />
  );
}
