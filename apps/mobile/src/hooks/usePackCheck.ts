import { useState } from "react";

import { useWorkerScope } from "@/contexts/RuntimeContext";
import { getPackCheckStep, type PackCheckStep, type PackCheckTarget } from "@/lib/pack-check";
import type { Visit } from "@/lib/records";

import { usePhotoSets } from "./usePackPhotos";

interface PackCheck {
  step: PackCheckStep;
  canRetake: boolean;
  saveBeforePhoto: (jpeg: Uint8Array) => Promise<void>;
  saveAfterPhoto: (jpeg: Uint8Array) => Promise<void>;
}

export function usePackCheck(visit: Visit, target: PackCheckTarget, label: string): PackCheck {
  const { photoQueue, processor, workerId } = useWorkerScope();
  const [administrationId, setAdministrationId] = useState(target.administrationId);
  const step = getPackCheckStep(visit, { ...target, administrationId }, usePhotoSets(), workerId);
  const subject = { ...target, administrationId, label };

  return {
    step,
    canRetake:
      step.name === "result" &&
      step.administration.recorded_by === workerId &&
      visit.status === "in_progress",
    async saveBeforePhoto(jpeg) {
      await photoQueue.saveBeforePhoto(subject, jpeg);
      if ("draft" in step) await photoQueue.removePhotoSet(step.draft.id);
    },
    async saveAfterPhoto(jpeg) {
      if (step.name === "after") {
        setAdministrationId(step.administration.id);
        await photoQueue.enqueueAfterPhoto(step.draft, step.administration.id, jpeg);
      } else if (step.name === "result") {
        const ids = {
          administrationId: step.administration.id,
          retakenVerificationId: step.reference.id,
        };
        await photoQueue.enqueueRetake({ ...subject, ...ids }, jpeg);
      }
      void processor.run();
    },
  };
}
