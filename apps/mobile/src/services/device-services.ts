import { type ApiClient, createApiClient, type FetchFunction } from "@homeround/api-client";

import type { DataAdapters } from "@/adapters/data-adapters";
import { createNetworkStore, type NetworkStore } from "@/stores/network.store";

import { createServerClock, type ServerClock } from "./http/server-clock";
import { createTransport } from "./http/transport";
import { createCredentialStorage, type CredentialStorage } from "./session/credentials";
import {
  createEncryptedStore,
  type EncryptedStore,
  type Partition,
} from "./storage/encrypted-store";
import { createEncryption, type Encryption } from "./storage/encryption";

/** The services that belong to the device, whoever is signed in. */
export interface DeviceServices {
  adapters: DataAdapters;
  encryption: Encryption;
  encryptedStore: EncryptedStore;
  deviceStorage: Partition;
  credentialStorage: CredentialStorage;
  networkStore: NetworkStore;
  serverClock: ServerClock;
  transport: FetchFunction;
  /** A client that sends no access token. */
  publicApi: ApiClient;
}

export function createDeviceServices(adapters: DataAdapters): DeviceServices {
  const encryption = createEncryption(adapters);
  const encryptedStore = createEncryptedStore(adapters.keyValueStore, encryption);
  const deviceStorage = encryptedStore.openPartition("device");
  const networkStore = createNetworkStore();
  const serverClock = createServerClock(adapters.clock, deviceStorage);
  const transport = createTransport(adapters, serverClock, networkStore);
  return {
    adapters,
    encryption,
    encryptedStore,
    deviceStorage,
    credentialStorage: createCredentialStorage(adapters.secureStore),
    networkStore,
    serverClock,
    transport,
    publicApi: createApiClient({ baseUrl: adapters.http.baseUrl, fetch: transport }),
  };
}
