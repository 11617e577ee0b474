import { expectNoSeriousViolations } from "../support/accessibility";
import { createSignedInClient } from "../support/admin-api";
import { expect, test } from "../support/console";

test("the session survives a reload, in a cookie that scripts cannot read", async ({
  admin,
  adminConsole,
  context,
}) => {
  const { page } = adminConsole;
  await adminConsole.signIn(admin.credentials, "/workers");

  await page.reload();

  await expect(page.getByRole("heading", { name: "Workers" })).toBeVisible();
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
  expect(await page.evaluate(() => localStorage.length + sessionStorage.length)).toBe(0);
});

test("signing out also signs out the other tabs", async ({ admin, adminConsole, context }) => {
  await adminConsole.signIn(admin.credentials, "/workers");
  const otherPage = await context.newPage();
  await otherPage.goto(adminConsole.page.url());
  await expect(otherPage.getByRole("table")).toBeVisible();

  await adminConsole.pressButton("Sign out");
  await adminConsole.submitDialog("Sign out");

  await expect(otherPage.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect(await context.cookies()).toEqual([]);
});

test("a click after 12 idle hours does not revive the session", async ({
  admin,
  adminConsole,
  clock,
}) => {
  await adminConsole.signIn(admin.credentials, "/workers");
  await clock.setTime("2027-01-15T21:30:00Z");

  await adminConsole.page.mouse.click(700, 20);
  await adminConsole.page.clock.fastForward(60_000);

  await expect(adminConsole.getText(/You have been signed out/)).toBeVisible();
});

test("a care worker is directed to the phone app", async ({ admin, adminConsole }) => {
  await adminConsole.openPath("/");

  await adminConsole.submitCredentials(await admin.createWorker());

  await expect(adminConsole.getText(/This is for office staff/)).toBeVisible();
  await expectNoSeriousViolations(adminConsole.page);
});

test("a changed password signs in", async ({ admin, adminConsole, server }) => {
  const password = "a different long password";
  await adminConsole.signIn(admin.credentials);

  await adminConsole.pressButton("Change password");
  await adminConsole.fillFields({
    "Current password": admin.credentials.password,
    "New password": password,
    "New password again": password,
  });
  await adminConsole.submitDialog("Save password");

  const client = createSignedInClient(server, { ...admin.credentials, password });
  expect((await client.GET("/me")).response.status).toBe(200);
});

test("a forgotten password is reset by email", async ({ admin, adminConsole, server }) => {
  const { email } = admin.credentials;
  await adminConsole.openPath("/");
  await adminConsole.fillFields({ "Email address": email });

  await adminConsole.pressButton("Forgot password?");
  await adminConsole.submitDialog("Send link");

  await expect(adminConsole.getText("Check your email")).toBeVisible();
  await server.runPeriodicJobs();
  expect(await server.listMailMessages()).toContainEqual(
    expect.objectContaining({ recipient: email }),
  );
});
