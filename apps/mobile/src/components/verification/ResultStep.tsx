import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { QueryBoundary } from "@/components/common/QueryBoundary";
import { Button, Card, navigateBack, Skeleton, SkeletonGroup } from "@/components/ui";
import { useResendPhotos } from "@/hooks/usePackPhotos";
import { useVerification } from "@/hooks/useVerification";
import { getRetakeScope, type RetakeScope, type VerificationReference } from "@/lib/pack-check";

import { PackCheckFrame } from "./PackCheckFrame";
import { PhotoPair } from "./PhotoPair";
import { ResultCard } from "./ResultCard";
import { RetakeButton } from "./RetakeButton";

/** At a font scale of 1. In a shorter window the photos would push the advice out of view. */
const MIN_HEIGHT_FOR_PHOTOS_FIRST = 760;

const SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-56" />
    <Skeleton className="h-56" />
  </SkeletonGroup>
);

interface ResultStepProps {
  reference: VerificationReference;
  subtitle: string;
  /** Omitted where this worker cannot add photos. */
  onRetake?: (scope: RetakeScope) => void;
}

function ResultActions({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      {children}
      <Button label={t("verification.backToMedications")} onPress={navigateBack} />
    </>
  );
}

function ResultLayout({ photos, children }: { photos: ReactNode; children: ReactNode }) {
  const { height, fontScale } = useWindowDimensions();
  const arePhotosFirst = height / fontScale >= MIN_HEIGHT_FOR_PHOTOS_FIRST;
  return (
    <>
      {arePhotosFirst && <Card>{photos}</Card>}
      {children}
      {!arePhotosFirst && <Card>{photos}</Card>}
    </>
  );
}

function UploadedResult({ reference, subtitle, onRetake }: ResultStepProps) {
  const { t } = useTranslation();
  const query = useVerification(reference.id);
  const scope = query.status === "content" ? getRetakeScope(query.data) : null;
  const retakeButton = scope && onRetake && <RetakeButton scope={scope} onRetake={onRetake} />;
  return (
    <PackCheckFrame subtitle={subtitle} footer={<ResultActions>{retakeButton}</ResultActions>}>
      <QueryBoundary query={query} skeleton={SKELETON}>
        {({ id, status, ai_summary, checked_at, emptied_pockets }) => (
          <ResultLayout photos={<PhotoPair verificationId={id} emptiedPockets={emptied_pockets} />}>
            <ResultCard
              status={status}
              summary={ai_summary || t("verification.summary.pending")}
              checkedAt={checked_at}
            />
          </ResultLayout>
        )}
      </QueryBoundary>
    </PackCheckFrame>
  );
}

export function ResultStep(props: ResultStepProps) {
  const { t } = useTranslation();
  const resendPhotos = useResendPhotos();
  const { id, status } = props.reference;
  if (status === "uploaded") return <UploadedResult {...props} />;

  const resendButton = status === "failed" && (
    <Button label={t("verification.sendAgain")} variant="outline" onPress={resendPhotos} />
  );
  return (
    <PackCheckFrame
      subtitle={props.subtitle}
      footer={<ResultActions>{resendButton}</ResultActions>}
    >
      <ResultLayout photos={<PhotoPair verificationId={id} />}>
        <ResultCard status={status} summary={t(`verification.summary.${status}`)} />
      </ResultLayout>
    </PackCheckFrame>
  );
}
