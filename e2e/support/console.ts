import type { Locator, Page } from "@playwright/test";

import type { Credentials } from "./admin-api";
import { expect, test as base } from "./phone";

/** The built office console, as the server serves it. */
export class AdminConsole {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** The dialog on top. */
  getDialog(): Locator {
    return this.page.getByRole("dialog").last();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(label: string): Locator {
    const optionalField = this.page.getByLabel(`${label} (optional)`, { exact: true });
    return this.page.getByLabel(label, { exact: true }).or(optionalField);
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true });
  }

  /** A visit on the day board, in the row of `workerName` or "Unassigned". */
  getVisitBlock(workerName: string, visitLabel: string): Locator {
    return this.page
      .getByRole("group", { name: workerName })
      .getByRole("link", { name: visitLabel });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  /** Presses a dialog's button and waits until that dialog has closed. */
  async submitDialog(buttonName: string | RegExp) {
    const button = this.page
      .locator("[role=dialog] form")
      .getByRole("button", { name: buttonName, exact: true });
    await button.click();
    await expect(button).toBeHidden();
  }

  async selectMenuItem(personName: string, itemName: string) {
    await this.pressButton(`Actions for ${personName}`);
    await this.page.getByRole("menuitem", { name: itemName }).click();
  }

  async selectTab(name: string) {
    await this.page.getByRole("tab", { name }).click();
  }

  async openSection(name: string) {
    await this.page.getByRole("navigation").getByRole("link", { name }).click();
  }

  async openPath(path: string) {
    await this.page.goto(`${this.apiUrl}/console${path}`);
  }

  async submitCredentials({ email, password }: Credentials) {
    await this.fillFields({ "Email address": email, Password: password });
    await this.pressButton("Sign in");
  }

  async signIn(credentials: Credentials, path = "/") {
    await this.openPath(path);
    await this.submitCredentials(credentials);
    await expect(this.page.locator("nav")).toBeVisible();
  }
}

/** Every test fails on an uncaught error or a Content-Security-Policy violation. */
export const test = base.extend<{ adminConsole: AdminConsole }>({
  adminConsole: async ({ context, server }, provide) => {
    const page = await context.newPage();
    await page.setViewportSize({ width: 1440, height: 900 });
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    await page.addInitScript(() =>
      addEventListener("securitypolicyviolation", ({ violatedDirective, sourceFile }) => {
        throw new Error(`${sourceFile} violated the directive ${violatedDirective}`);
      }),
    );
    await provide(new AdminConsole(page, server.url));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
