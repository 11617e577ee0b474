import { useRef, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { SubmitEvidence } from "@/lib/evidence";
import { parseQrToken } from "@/lib/qr-payload";

export type QrStatus = "scanning" | "mismatch" | "camera_failed" | "not_saved";

interface QrEvidence {
  status: QrStatus;
  handleScan: (payload: string) => Promise<void>;
  handleCameraError: () => void;
  restartScan: () => void;
}

/** Compares scanned codes with `tokenHash`, which works offline, and submits the first match. */
export function useQrEvidence(tokenHash: string | null, onSubmit: SubmitEvidence): QrEvidence {
  const { cipher, haptics } = useAdapters();
  const [status, setStatus] = useState<QrStatus>("scanning");
  // The scanner reports a code several times a second, faster than state can change.
  const handledPayloads = useRef(new Set<string>());

  async function handleScan(payload: string) {
    if (handledPayloads.current.has(payload)) return;
    handledPayloads.current.add(payload);

    const token = parseQrToken(payload);
    if (token === null || (await cipher.computeSha256(token)) !== tokenHash) {
      haptics.playWarning();
      setStatus("mismatch");
    } else if (!(await onSubmit({ method: "qr", qr_payload: payload }))) {
      setStatus("not_saved");
    }
  }

  function restartScan() {
    handledPayloads.current.clear();
    setStatus("scanning");
  }

  return { status, handleScan, handleCameraError: () => setStatus("camera_failed"), restartScan };
}
