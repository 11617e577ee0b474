import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui";
import { usePhotoSets } from "@/hooks/usePackPhotos";
import { useVerification } from "@/hooks/useVerification";
import type { Administration } from "@/lib/administrations";
import { findVerificationReference, getKnownStatus } from "@/lib/pack-check";

import { PhotoPair } from "./PhotoPair";
import { type ResultStatus, STATUS_STYLES } from "./status-styles";

function ResultNotice({ status, summary }: { status: ResultStatus; summary?: string }) {
  const { t } = useTranslation();
  const title = t("verification.resultLink", { status: t(`verification.status.${status}`) });
  const limitation = status === "verified" ? t("verification.advice.verified") : undefined;
  return (
    <Notice
      {...STATUS_STYLES[status]}
      title={`${title}.`}
      message={[summary, limitation].join(" ").trim()}
    />
  );
}

function UploadedResult({ administration, id }: { administration: Administration; id: string }) {
  const query = useVerification(id);
  const verification = query.status === "content" ? query.data : undefined;
  return (
    <View className="gap-2.5">
      <ResultNotice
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
  return <ResultNotice status={status} summary={t(`verification.summary.${status}`)} />;
}
