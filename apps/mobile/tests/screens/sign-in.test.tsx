import { readdirSync } from "node:fs";

import { screen, within } from "@testing-library/react-native";

import { createApiError, defineFailingRoute, defineRoute } from "../../dev/in-memory-api";
import { renderApp } from "../support/render";

async function renderSignIn() {
  const app = await renderApp("/", { isSignedIn: false });
  const { api, user } = app;

  async function signIn(password = api.records.password) {
    await user.paste(screen.getByLabelText("Email address"), api.records.me.email);
    await user.paste(screen.getByLabelText("Password"), password);
    await user.press(screen.getByRole("button", { name: "Sign in" }));
  }

  return { ...app, signIn };
}

test("a correct password leads to Today", async () => {
  const { signIn } = await renderSignIn();
  await signIn();
  expect(await screen.findByText("Good morning, Grace")).toBeOnTheScreen();
});

test("empty fields are named and nothing is sent", async () => {
  const { api, user } = await renderSignIn();
  await user.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText(/Enter your email address/)).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test("a wrong password is explained and can be corrected", async () => {
  const { signIn } = await renderSignIn();
  await signIn("wrong password");
  expect(await screen.findByText(/That email or password isn't right/)).toBeOnTheScreen();
  await signIn();
  expect(await screen.findByText("Good morning, Grace")).toBeOnTheScreen();
});

test.each([
  [403, "account_disabled", /Your account has been disabled/],
  [429, "rate_limited", /Too many tries/],
  [500, "internal_error", /Something went wrong/],
] as const)("status %i with %s is explained", async (status, code, expectedMessage) => {
  const { api, signIn } = await renderSignIn();
  api.addRoutes(defineFailingRoute("post", "/auth/sign-in", createApiError(status, code)));
  await signIn();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("offline with no stored session is explained", async () => {
  const { setAirplaneMode, signIn } = await renderSignIn();
  await setAirplaneMode(true);
  await signIn();
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test.each([
  [true, "Check your email"],
  [false, /Ask your coordinator for a reset link/],
])("a password reset with is_mail_configured %s shows %s", async (isConfigured, expectedText) => {
  const { api, user, listPostedBodies } = await renderSignIn();
  api.addRoutes(
    defineRoute("post", "/auth/request-password-reset", () => ({
      is_mail_configured: isConfigured,
    })),
  );
  await user.paste(screen.getByLabelText("Email address"), " grace@example.com ");
  await user.press(screen.getByRole("button", { name: "Forgot password?" }));
  const sheet = within(await screen.findByLabelText("Reset your password"));
  await user.press(sheet.getByRole("button", { name: "Send link" }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listPostedBodies("/request-password-reset")).toEqual([{ email: "grace@example.com" }]);
});

const routeUrls = readdirSync("src/app", { recursive: true, encoding: "utf8" })
  .filter((path) => path.endsWith(".tsx") && !path.includes("_layout"))
  .map((path) => `/${path.replace(/\(\w+\)\/|(index)?\.tsx$|\+/g, "").replace(/\[\w+\]/, "1")}`);

test.each(routeUrls)("%s shows Sign-in without a session", async (url) => {
  await renderApp(url, { isSignedIn: false });
  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
});
