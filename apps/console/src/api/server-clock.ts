import { SERVER_TIME_HEADER } from "@homeround/api-client";

let clockOffsetMs = 0;

/** Lateness is judged by the server's clock, because an office computer's may be wrong. */
export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs;
}

export function updateClockOffset(response: Response): void {
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  if (serverTime) clockOffsetMs = Date.parse(serverTime) - Date.now();
}
