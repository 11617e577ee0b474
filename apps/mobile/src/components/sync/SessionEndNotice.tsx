import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useSession } from "@/hooks/useSession";

export function SessionEndNotice() {
  const { t } = useTranslation();
  const { endReason, retainedActionCount, retainedPhotoSetCount } = useSession();
  return (
    <>
      {endReason === "expired" && (
        <Notice tone="primary" icon="clock" message={t("sync.sessionEnd.expired")} isAlert />
      )}
      {endReason === "disabled" && (
        <Notice tone="danger" message={t("sync.sessionEnd.disabled")} isAlert />
      )}
      {retainedActionCount > 0 && (
        <Notice
          tone="warning"
          icon="upload-cloud"
          message={t("sync.sessionEnd.retained", { count: retainedActionCount })}
        />
      )}
      {retainedPhotoSetCount > 0 && (
        <Notice
          tone="warning"
          icon="camera"
          message={t("sync.sessionEnd.retainedPhotos", { count: retainedPhotoSetCount })}
        />
      )}
    </>
  );
}
