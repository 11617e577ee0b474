import { useTranslation } from "react-i18next";

import { Button, ListCard, ListRow, Section } from "@/components/ui";
import { useResendPhotos, useUnsentPhotoSets } from "@/hooks/usePackPhotos";

import { STATUS_STYLES } from "./status-styles";

export function QueuedPhotoList() {
  const { t } = useTranslation();
  const photoSets = useUnsentPhotoSets();
  const resendPhotos = useResendPhotos();
  if (photoSets.length === 0) return null;
  return (
    <Section title={t("verification.queueTitle")}>
      <ListCard>
        {photoSets.map(({ id, label, status }) => (
          <ListRow
            key={id}
            icon="camera"
            tone={STATUS_STYLES[status].tone}
            title={label}
            description={t(`verification.status.${status}`)}
          />
        ))}
      </ListCard>
      {photoSets.some(({ status }) => status === "failed") && (
        <Button label={t("verification.sendAgain")} variant="outline" onPress={resendPhotos} />
      )}
    </Section>
  );
}
