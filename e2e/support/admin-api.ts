import { randomUUID } from "node:crypto";

import {
  type ApiClient,
  type ApiPaths,
  createApiClient,
  unwrapResponse,
} from "@homeround/api-client";

import type { TestServer } from "./test-server";

const PASSWORD = "correct horse battery staple";
const MINUTE_MS = 60_000;
const ACCESS_TOKEN_REUSE_MS = 10 * MINUTE_MS;

type RequestBody<
  Path extends keyof ApiPaths,
  Method extends "post" | "patch" = "post",
> = ApiPaths[Path][Method] extends { requestBody: { content: { "application/json": infer Body } } }
  ? Partial<Body>
  : never;

export interface Credentials {
  email: string;
  password: string;
}

export interface TestWorker extends Credentials {
  id: string;
  fullName: string;
  /** Calls the API as this worker, in a session of its own. */
  client: ApiClient;
}

function createCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD };
}

function createAnonymousClient(server: TestServer): ApiClient {
  return createApiClient({ baseUrl: server.url, fetch });
}

/** Returns a client that signs in again whenever the server's clock has moved. */
export function createSignedInClient(server: TestServer, credentials: Credentials): ApiClient {
  let tokens: Promise<{ access_token: string }> | undefined;
  let signedInAtMs = 0;

  async function fetchWithToken(request: Request) {
    const nowMs = server.getTime().getTime();
    if (!tokens || Math.abs(nowMs - signedInAtMs) > ACCESS_TOKEN_REUSE_MS) {
      signedInAtMs = nowMs;
      tokens = unwrapResponse(
        createAnonymousClient(server).POST("/auth/sign-in", { body: credentials }),
      );
    }
    request.headers.set("Authorization", `Bearer ${(await tokens).access_token}`);
    return fetch(request);
  }

  return createApiClient({ baseUrl: server.url, fetch: fetchWithToken });
}

/** Sets up one new organisation through the office routes, as its administrator. */
export class AdminApi {
  readonly client: ApiClient;

  private constructor(
    private readonly server: TestServer,
    readonly credentials: Credentials,
  ) {
    this.client = createSignedInClient(server, credentials);
  }

  static async create(server: TestServer): Promise<AdminApi> {
    const credentials = createCredentials();
    await server.createOrganisation({
      name: "Wharfe Valley Care",
      admin_name: "Priya Shah",
      admin_email: credentials.email,
      password: credentials.password,
    });
    return new AdminApi(server, credentials);
  }

  updateOrganisation(body: RequestBody<"/admin/organisation", "patch">) {
    return unwrapResponse(this.client.PATCH("/admin/organisation", { body }));
  }

  async createWorker(fields: RequestBody<"/admin/workers"> = {}): Promise<TestWorker> {
    const { email, password } = { ...createCredentials(), ...fields };
    const body = { full_name: "Grace Okafor", role: "care_worker" as const, email, ...fields };
    const worker = await unwrapResponse(this.client.POST("/admin/workers", { body }));
    await unwrapResponse(
      createAnonymousClient(this.server).POST("/auth/set-password", {
        body: { token: worker.invitation_token, password },
      }),
    );
    const client = createSignedInClient(this.server, { email, password });
    return { id: worker.id, fullName: body.full_name, email, password, client };
  }

  createServiceUser(fields: RequestBody<"/admin/service-users"> = {}) {
    const body = {
      full_name: "Margaret Ellis",
      date_of_birth: "1941-03-12",
      address: "14 Orchard Close, Otley LS21 2AB",
      lat: 53.905,
      lng: -1.693,
      ...fields,
    };
    return unwrapResponse(this.client.POST("/admin/service-users", { body }));
  }

  /** By default the medication is due daily at 09:15. */
  createMedication(fields: RequestBody<"/admin/medications"> & { service_user_id: string }) {
    const body = {
      name: "Amlodipine",
      strength: "5 mg",
      dose: "1 tablet",
      route: "oral",
      frequency: "daily" as const,
      times: ["09:15"],
      start_date: this.server.getTime().toISOString().slice(0, 10),
      ...fields,
    };
    return unwrapResponse(this.client.POST("/admin/medications", { body }));
  }

  /** By default the visit starts in the server's current minute and lasts 30 minutes. */
  createVisit(fields: RequestBody<"/admin/visits"> & { service_user_id: string }) {
    const startMs = new Date(fields.planned_start ?? this.server.getTime()).setSeconds(0, 0);
    const body = {
      planned_start: new Date(startMs).toISOString(),
      planned_end: new Date(startMs + 30 * MINUTE_MS).toISOString(),
      ...fields,
    };
    return unwrapResponse(this.client.POST("/admin/visits", { body }));
  }
}
