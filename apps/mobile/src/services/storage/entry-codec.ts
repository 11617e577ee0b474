/** An entry is `1:` and the base64 of the encrypted, deflated JSON `{ version, value }`. */
import { fromByteArray, toByteArray } from "base64-js";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

import type { Encryption } from "./encryption";

const FORMAT_PREFIX = "1:";

export async function encodeEntry(
  encryption: Encryption,
  version: number,
  value: unknown,
): Promise<string> {
  // Uncompressed, a full round's MAR charts exceed the 6 MB that AsyncStorage holds on Android.
  const plaintext = deflateSync(strToU8(JSON.stringify({ version, value })), { level: 1 });
  return FORMAT_PREFIX + fromByteArray(await encryption.encrypt(plaintext));
}

export async function decodeEntry<Value>(
  encryption: Encryption,
  expectedVersion: number,
  text: string,
): Promise<Value> {
  if (!text.startsWith(FORMAT_PREFIX)) {
    throw new Error(`The entry does not start with the format prefix "${FORMAT_PREFIX}"`);
  }
  const plaintext = await encryption.decrypt(toByteArray(text.slice(FORMAT_PREFIX.length)));
  const entry = JSON.parse(strFromU8(inflateSync(plaintext))) as { version: number; value: Value };
  if (entry.version !== expectedVersion) {
    throw new Error(`The entry has version ${entry.version}, expected ${expectedVersion}`);
  }
  return entry.value;
}
