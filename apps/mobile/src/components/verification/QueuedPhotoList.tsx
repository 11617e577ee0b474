import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCard, ListRow, Section, Text } from "@/components/ui";
import { useUnsentPhotoSets } from "@/hooks/usePackPhotos";
import { getFailureCause, type UnsentSubmission } from "@/lib/pack-photos";

import { DeletePhotosButton } from "./DeletePhotosButton";
import { STATUS_STYLES } from "./status-styles";

function QueuedPhotoRow({ submission }: { submission: UnsentSubmission }) {
  const { t } = useTranslation();
  const { label, status } = submission;
  return (
    <View>
      <ListRow
        icon="camera"
        tone={STATUS_STYLES[status].tone}
        title={label}
        description={t(`verification.status.${status}`)}
      />
      {status === "failed" && (
        <View className="gap-3 pb-3">
          <Text variant="detail">
            {t(`verification.failureCauses.${getFailureCause(submission)}`)}
          </Text>
          <DeletePhotosButton submission={submission} />
        </View>
      )}
    </View>
  );
}

export function QueuedPhotoList() {
  const { t } = useTranslation();
  const submissions = useUnsentPhotoSets();
  if (submissions.length === 0) return null;
  return (
    <Section title={t("verification.queueTitle")}>
      <ListCard>
        {submissions.map((submission) => (
          <QueuedPhotoRow key={submission.id} submission={submission} />
        ))}
      </ListCard>
    </Section>
  );
}
