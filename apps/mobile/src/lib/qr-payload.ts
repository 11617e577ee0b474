export const QR_PAYLOAD_PREFIX = "care:visit-checkin:";

/** Returns the token of a check-in code, or null when `payload` is any other text. */
export function parseQrToken(payload: string): string | null {
  return payload.startsWith(QR_PAYLOAD_PREFIX) ? payload.slice(QR_PAYLOAD_PREFIX.length) : null;
}
