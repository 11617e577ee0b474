import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Button, Icon, StatusChip } from "@/components/ui";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import { usePhotoSets } from "@/hooks/usePackPhotos";
import { useVerification } from "@/hooks/useVerification";
import type { Administration, Medication } from "@/lib/administrations";
import {
  canComeInPack,
  findVerificationReference,
  getKnownStatus,
  isRecordedForDraft,
} from "@/lib/pack-check";
import { findDraft } from "@/lib/pack-photos";

import { type ResultStatus, STATUS_STYLES } from "./status-styles";

const MIN_CHEVRON_WINDOW_WIDTH = 360;

interface ResultLinkProps {
  medicationName: string;
  onPress: () => void;
}

function ResultLink({
  status,
  medicationName,
  onPress,
}: ResultLinkProps & { status: ResultStatus }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const values = { status: t(`verification.status.${status}`), medication: medicationName };
  return (
    <Pressable
      role="button"
      aria-label={t("verification.resultLinkFor", values)}
      onPress={onPress}
      className="min-h-touch max-w-full flex-row items-center gap-1 py-1 active:opacity-70"
    >
      <View className="shrink">
        <StatusChip {...STATUS_STYLES[status]} label={t("verification.resultLink", values)} />
      </View>
      {width >= MIN_CHEVRON_WINDOW_WIDTH && <Icon name="chevron-right" size={17} color="muted" />}
    </Pressable>
  );
}

function UploadedResultLink({
  administration,
  id,
  ...linkProps
}: ResultLinkProps & { administration: Administration; id: string }) {
  const query = useVerification(id);
  const verification = query.status === "content" ? query.data : undefined;
  return <ResultLink {...linkProps} status={getKnownStatus(administration, id, verification)} />;
}

interface VerifyPackLinkProps {
  visitId: string;
  medication: Medication;
  dueAt: string | null;
  /** Null where the dose can still be recorded. */
  administration: Administration | null;
}

/** Starts, continues or shows a dose's pack check. It is too late to start once the dose is given. */
export function VerifyPackLink({
  visitId,
  medication,
  dueAt,
  administration,
}: VerifyPackLinkProps) {
  const { t } = useTranslation();
  const worker = useCurrentWorker();
  const photoSets = usePhotoSets();
  const draft = findDraft(photoSets, { visitId, medicationId: medication.id, dueAt });

  function openPackCheck(): void {
    router.navigate({
      pathname: "/visits/[id]/verify-pack",
      params: {
        id: visitId,
        medicationId: medication.id,
        ...(dueAt && { dueAt }),
        ...(administration && { administrationId: administration.id }),
      },
    });
  }

  const buttonProps = {
    variant: "link",
    size: "compact",
    icon: "camera",
    onPress: openPackCheck,
  } as const;
  const values = { medication: medication.name };
  if (!administration) {
    if (!canComeInPack(medication)) return null;
    return (
      <Button
        {...buttonProps}
        label={t("verification.title")}
        accessibilityLabel={t("verification.startFor", values)}
      />
    );
  }
  if (
    draft &&
    administration.recorded_by === worker.id &&
    isRecordedForDraft(administration, draft)
  ) {
    return (
      <Button
        {...buttonProps}
        label={t("verification.camera.takePhoto.after")}
        accessibilityLabel={t("verification.continueFor", values)}
      />
    );
  }

  const reference = findVerificationReference(photoSets, administration);
  if (!reference) return null;
  const linkProps = { medicationName: medication.name, onPress: openPackCheck };
  if (reference.status !== "uploaded")
    return <ResultLink {...linkProps} status={reference.status} />;
  return <UploadedResultLink {...linkProps} administration={administration} id={reference.id} />;
}
