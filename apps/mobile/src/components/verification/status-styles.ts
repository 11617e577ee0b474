import type { IconName, Tone } from "@/components/ui";
import type { Verification } from "@/lib/pack-photos";

export type ResultStatus = Verification["status"] | "queued" | "failed";

export const STATUS_STYLES: Record<ResultStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: "upload-cloud", tone: "warning" },
  failed: { icon: "alert-circle", tone: "danger" },
  pending: { icon: "clock", tone: "primary" },
  verified: { icon: "shield", tone: "success" },
  mismatch: { icon: "alert-triangle", tone: "danger" },
  unable: { icon: "help-circle", tone: "warning" },
};
