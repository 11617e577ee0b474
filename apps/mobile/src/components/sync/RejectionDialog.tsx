import type { ErrorCode } from "@homeround/api-client";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Dialog, Text } from "@/components/ui";
import { useUnsentPhotoSets } from "@/hooks/usePackPhotos";
import { sync } from "@/i18n/en-GB/sync";
import type { VisitActions } from "@/lib/queued-action";

import { QueuedActionRow } from "./QueuedActionRow";

type ExplainedCode = ErrorCode & keyof typeof sync.rejection.causes;

function hasExplanation(code: ErrorCode | undefined): code is ExplainedCode {
  return code !== undefined && code in sync.rejection.causes;
}

interface RejectionDialogProps {
  rejection: VisitActions;
  onAcknowledge: () => unknown;
}

export function RejectionDialog({ rejection, onAcknowledge }: RejectionDialogProps) {
  const { t } = useTranslation();
  const { actions, serviceUserName } = rejection;
  // The first rejection of a visit usually causes the others.
  const code = actions[0]?.rejectionCode;
  const cause = t(`sync.rejection.causes.${hasExplanation(code) ? code : "unknown"}`);
  // The server only audits a check-in or check-out that it rejects straight after the tap.
  const isHeldForReview = actions.some(({ type }) => type !== "check_in" && type !== "check_out");
  const hasPhotos = useUnsentPhotoSets().some(({ administrationId }) =>
    actions.some(({ id }) => id === administrationId),
  );

  return (
    <Dialog
      icon="alert-triangle"
      tone="danger"
      title={t("sync.rejection.title", { name: serviceUserName })}
      message={`${cause} ${t(`sync.rejection.${isHeldForReview ? "heldForReview" : "nextStep"}`)}`}
      actions={[{ label: t("sync.acknowledge"), onPress: onAcknowledge }]}
    >
      <View>
        {actions.map((action) => (
          <QueuedActionRow key={action.id} action={action} />
        ))}
      </View>
      {hasPhotos && <Text color="muted">{t("sync.rejection.photosKept")}</Text>}
    </Dialog>
  );
}
