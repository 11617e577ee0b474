import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusChip, Text } from "@/components/ui";
import { usePhotoSets } from "@/hooks/usePackPhotos";
import { useVerification } from "@/hooks/useVerification";
import type { Administration } from "@/lib/administrations";
import { findVerificationReference, getKnownStatus } from "@/lib/pack-check";

import { PhotoPair } from "./PhotoPair";
import { type ResultStatus, STATUS_STYLES } from "./status-styles";

function ResultSummary({ status, summary }: { status: ResultStatus; summary?: string }) {
  const { t } = useTranslation();
  const title = t("verification.resultLink", { status: t(`verification.status.${status}`) });
  return (
    <View className="items-start gap-1.5 pt-1.5">
      <StatusChip {...STATUS_STYLES[status]} label={title} />
      {!!summary && <Text variant="caption">{summary}</Text>}
      {status === "verified" && (
        <Text variant="caption" color="muted">
          {t("verification.advice.verified")}
        </Text>
      )}
    </View>
  );
}

function UploadedResult({ administration, id }: { administration: Administration; id: string }) {
  const query = useVerification(id);
  const verification = query.status === "content" ? query.data : undefined;
  return (
    <View className="gap-2.5">
      <ResultSummary
        status={getKnownStatus(administration, id, verification)}
        summary={verification?.ai_summary}
      />
      {verification && (
        <PhotoPair verificationId={id} emptiedPockets={verification.emptied_pockets} />
      )}
    </View>
  );
}

/** The pack check of one record, with its photos. Draws nothing for a record without one. */
export function VerificationResult({ administration }: { administration: Administration }) {
  const { t } = useTranslation();
  const reference = findVerificationReference(usePhotoSets(), administration);
  if (!reference) return null;
  const { id, status } = reference;
  if (status === "uploaded") return <UploadedResult administration={administration} id={id} />;
  return <ResultSummary status={status} summary={t(`verification.summary.${status}`)} />;
}
