import { createHash } from "node:crypto";

/** Returns numbers from 0 up to 1, in a sequence that `seed` determines. */
export function createRandomGenerator(seed: string): () => number {
  let drawCount = 0;
  return () =>
    createHash("sha256").update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}
