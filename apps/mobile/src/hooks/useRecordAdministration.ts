import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useAdapters } from "@/contexts/AdaptersContext";
import { buildAdministrationInput, type DoseEntry, type DoseEntryValues } from "@/lib/dose-entry";
import type { ActionTarget } from "@/lib/queued-action";

import { useEnqueueAction } from "./useEnqueueAction";

/** Resolves to false when the entry could not be stored; the queue reports that failure itself. */
type RecordAdministration = (entry: DoseEntry, values: DoseEntryValues) => Promise<boolean>;

export function useRecordAdministration(visit: ActionTarget): RecordAdministration {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const enqueueAction = useEnqueueAction();
  return async (entry, values) => {
    const input = buildAdministrationInput(visit.id, entry, values);
    if (!(await enqueueAction(visit, input))) return false;
    haptics.playConfirmation();
    const outcome = t(`medications.outcomes.${values.isVoided ? "voided" : values.outcome}`);
    AccessibilityInfo.announceForAccessibility(
      t("medications.saved", { name: input.label, outcome }),
    );
    return true;
  };
}
