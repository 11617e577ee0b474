import type { Locator, Page } from "@playwright/test";

import type { Credentials } from "./admin-api";
import { expect, test as base } from "./fixtures";

type Position =
  | { distanceM: number; accuracyM?: number }
  | "permission_denied"
  | "approximate_only"
  | "services_off"
  | "timeout"
  | "pending";

/** The app's browser preview, driven as a care worker drives the app. */
export class Phone {
  private constructor(readonly page: Page) {}

  /** Each phone needs its own browser context, because its storage is the context's. */
  static async create(page: Page, apiUrl: string): Promise<Phone> {
    await page.addInitScript((url) => localStorage.setItem("preview.apiUrl", url), apiUrl);
    return new Phone(page);
  }

  /** Matches only the screen on top, since the screens beneath it stay in the page. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole("textbox", { name: label, exact: true });
  }

  getVisitCard(serviceUserName: string): Locator {
    return this.page.getByRole("button", { name: `${serviceUserName}, ` });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses a button that disappears once its entry is stored, and waits for that. */
  async recordWithButton(name: string) {
    await this.pressButton(name);
    await expect(this.getButton(name)).toBeHidden();
  }

  /** Selects a tab of the tab bar or of a visit, or a day of the week strip. */
  async selectTab(name: string) {
    await this.page.getByRole("tab", { name }).click();
  }

  async submitCredentials({ email, password }: Credentials) {
    await this.getField("Email address").fill(email);
    await this.getField("Password").fill(password);
    await this.pressButton("Sign in");
  }

  async signIn(credentials: Credentials) {
    await this.page.goto("/");
    await this.submitCredentials(credentials);
    await expect(this.page.getByRole("tab", { name: "Today" })).toBeVisible();
  }

  async openVisit(serviceUserName: string) {
    await this.getVisitCard(serviceUserName).click();
    await expect(this.getButton("Back")).toBeVisible();
  }

  /** Checks in by GPS from the visit's screen. */
  async checkIn() {
    await this.pressButton("Check in");
    await expect(this.getButton("Check out")).toBeVisible();
  }

  /** Checks out by GPS from the visit's screen, which leads back to Today. */
  async checkOut() {
    await this.pressButton("Check out");
    await this.pressButton("Confirm check-out");
    await expect(this.page.getByRole("tab", { name: "Today" })).toBeVisible();
  }

  async addNote(body: string, { isConcern = false } = {}) {
    await this.selectTab("Notes");
    await this.pressButton("Add a note");
    await this.getField("Note").fill(body);
    if (isConcern) await this.page.getByRole("switch", { name: "Mark as a concern" }).click();
    await this.recordWithButton("Save note");
  }

  /** Storage and airplane mode survive; the other fakes return to their defaults. */
  async restartApp() {
    await this.page.reload();
  }

  /** Calls a method of one of the fake adapters in apps/mobile/dev/fakes. */
  callAdapter(adapterName: string, methodName: string, ...values: unknown[]): Promise<unknown> {
    return this.page.evaluate(
      (call) =>
        Reflect.get(window, "preview").adapters[call.adapterName][call.methodName](...call.values),
      { adapterName, methodName, values },
    );
  }

  async setAirplaneMode(isEnabled: boolean) {
    await this.callAdapter("connectivity", "setAirplaneMode", isEnabled);
  }

  /** A distance is measured from the home of the visit that is open. */
  async setPosition(position: Position) {
    await this.callAdapter("location", "setPosition", position);
  }

  async scanCode(payload: string) {
    await expect.poll(() => this.callAdapter("camera", "isScanning")).toBe(true);
    await this.callAdapter("camera", "scanCode", payload);
  }

  async pullToRefresh() {
    await this.callAdapter("systemUi", "pullToRefresh");
  }
}

export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page, server }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(await Phone.create(page, server.url));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
