/** The factories' defaults describe one visit that starts at this instant, when UK time is UTC. */
export const TEST_TIME = "2027-01-15T09:00:00.000Z";
export const TEST_DATE = "2027-01-15";

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

// Shared defaults, so that records built separately refer to the same people.
export const WORKER_ID = createId();
export const WORKER_NAME = "Grace Okafor";
export const SERVICE_USER_ID = createId();
