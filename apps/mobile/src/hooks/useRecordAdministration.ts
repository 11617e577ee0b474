import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { buildAdministrationInput, type DoseEntry, type DoseEntryValues } from "@/lib/dose-entry";
import type { ActionTarget } from "@/lib/queued-action";

import { useRecordAction } from "./useRecordAction";

/** Resolves to false when the entry could not be stored; the queue reports that failure itself. */
type RecordAdministration = (entry: DoseEntry, values: DoseEntryValues) => Promise<boolean>;

export function useRecordAdministration(visit: ActionTarget): RecordAdministration {
  const { t } = useTranslation();
  const recordAction = useRecordAction();
  return async (entry, values) => {
    const input = buildAdministrationInput(visit.id, entry, values);
    if (!(await recordAction(visit, input))) return false;
    const outcome = t(`medications.outcomes.${values.isVoided ? "voided" : values.outcome}`);
    AccessibilityInfo.announceForAccessibility(
      t("medications.saved", { name: input.label, outcome }),
    );
    return true;
  };
}
