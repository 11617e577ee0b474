import { formatMedicationName } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui";
import type { Medication } from "@/lib/administrations";

/** A button whose spoken label names the medication, since every card has the same buttons. */
export function DoseButton({
  medication,
  ...buttonProps
}: ButtonProps & { medication: Medication }) {
  const { t } = useTranslation();
  const name = formatMedicationName(medication);
  return (
    <Button
      size="compact"
      accessibilityLabel={t("medications.actionLabel", { action: buttonProps.label, name })}
      {...buttonProps}
    />
  );
}
