import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useOrganisation } from "@/hooks/useCurrentWorker";

export function CallOfficeRow() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { office_phone: phoneNumber } = useOrganisation();
  return (
    <ListRow
      icon="phone"
      tone="success"
      title={t("visits.callOffice")}
      description={phoneNumber || t("visits.noOfficePhone")}
      onPress={phoneNumber ? () => linking.openDialler(phoneNumber) : undefined}
    />
  );
}
