import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";

import { createDeviceDataAdapters } from "@/adapters/device/data-adapters";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  setItemAsync: jest.fn(),
}));

type MockNativeObject = { content: Uint8Array };

// expo-crypto's own mock does nothing. This one has its documented signatures, and like the
// Android module it accepts only bytes.
jest.mock("expo-crypto", () => {
  const { fakeCipher } = jest.requireActual("../../dev/fakes/cipher");
  return {
    AESEncryptionKey: {
      generate: async () => ({ bytes: fakeCipher.generateKey }),
      import: async (content: Uint8Array) => ({ content }),
    },
    AESSealedData: { fromCombined: (content: Uint8Array) => ({ content }) },
    aesEncryptAsync: async (plaintext: Uint8Array, key: MockNativeObject) => ({
      combined: () => fakeCipher.encrypt(key.content, plaintext),
    }),
    aesDecryptAsync: (sealedData: MockNativeObject, key: MockNativeObject) =>
      fakeCipher.decrypt(key.content, sealedData.content),
  };
});

const createAdapters = () => createDeviceDataAdapters("https://api.homeround.test");

it("decrypts what it encrypted, passing expo-crypto only bytes", async () => {
  const { cipher } = createAdapters();
  const key = await cipher.generateKey();
  const plaintext = Uint8Array.of(0, 1, 254, 255);

  expect(await cipher.decrypt(key, await cipher.encrypt(key, plaintext))).toEqual(plaintext);
});

it("stores secrets so that a background task can read them while the phone is locked", async () => {
  await createAdapters().secureStore.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "after first unlock, this device only",
  });
});

it("turns off NetInfo's requests to a third party", () => {
  createAdapters();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])("reports NetInfo's isConnected %s as %s", (isConnected, expected) => {
  const listener = jest.fn();
  createAdapters().connectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
