import { expect, test } from "../support/phone";
import { capturePhoneScreen } from "../support/screenshots";

test("Sign-in", async ({ page, phone }) => {
  await page.goto("/");
  await expect(phone.getText("Welcome back")).toBeVisible();
  await capturePhoneScreen(page, "sign-in");

  await phone.pressButton("Sign in");
  await expect(phone.getText("Enter your password.")).toBeVisible();
  await capturePhoneScreen(page, "sign-in-invalid");

  await phone.submitCredentials({ email: "grace@example.com", password: "wrong password" });
  await expect(phone.getText(/isn't right/)).toBeVisible();
  await capturePhoneScreen(page, "sign-in-wrong-password");

  await phone.setAirplaneMode(true);
  await phone.pressButton("Sign in");
  await expect(phone.getText(/You're offline/)).toBeVisible();
  await capturePhoneScreen(page, "sign-in-offline");

  await phone.pressButton("Forgot password?");
  await expect(phone.getButton("Send link")).toBeVisible();
  await capturePhoneScreen(page, "sign-in-password-reset");

  await phone.setAirplaneMode(false);
  await phone.pressButton("Send link");
  await expect(phone.getButton("Send link")).toBeHidden();
  await capturePhoneScreen(page, "sign-in-password-reset-sent");
});
