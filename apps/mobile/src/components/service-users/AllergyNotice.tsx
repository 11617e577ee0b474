import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

/** An empty field means that nobody has checked, so it never reads as "no allergies". */
export function AllergyNotice({ allergies }: { allergies: string | null }) {
  const { t } = useTranslation();
  if (!allergies?.trim())
    return <Notice tone="warning" title={t("serviceUsers.allergies.notRecorded")} />;
  return <Notice tone="danger" title={t("serviceUsers.allergies.label")} message={allergies} />;
}
