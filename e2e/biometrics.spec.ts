import { BIOMETRIC_MODE_KEY } from "../dev/client/biometric-mode";
import { expect, test } from "./support/fixtures";

const setBiometricMode = (page, mode) =>
  page.evaluate(([key, value]) => localStorage.setItem(key, value), [BIOMETRIC_MODE_KEY, mode]);

async function signInWithBiometricMode(app, mode) {
  await app.page.goto("/");
  await setBiometricMode(app.page, mode);
  await app.signIn("parent");
}

async function acceptBiometricOffer(app) {
  await app.pressDialogButton("Turn on");
  await app.getText("Biometric sign-in is on.").waitFor();
}

test("check 12: a failed biometric prompt leads to the sign-in screen", async ({ app, page }) => {
  await signInWithBiometricMode(app, "succeed");
  await app.checkScreen("biometric-offer");
  await acceptBiometricOffer(app);
  await setBiometricMode(page, "fail");

  await page.reload();

  await expect(app.getButton("Send code")).toBeVisible();
  await expect(page.getByText("Sevgi Aydın")).toHaveCount(0);
});

test("a successful biometric prompt opens the saved session", async ({ app, page }) => {
  await signInWithBiometricMode(app, "succeed");
  await acceptBiometricOffer(app);
  await setBiometricMode(page, "unanswered");
  await page.reload();
  await app.getText("Waymark is locked").waitFor();
  await app.checkScreen("unlock");

  await setBiometricMode(page, "succeed");
  await app.pressButton("Unlock");

  await expect(app.getControl("heading", "Sevgi Aydın")).toBeVisible();
});

test("with permission refused the switch stays off and says why", async ({ app }) => {
  await signInWithBiometricMode(app, "refused");
  await app.pressDialogButton("Not now");
  await app.pressButton("Settings");
  const biometricSwitch = app.getControl("switch", "Biometric sign-in");

  await biometricSwitch.click();

  await expect(app.getText("isn’t allowed to use biometrics")).toBeVisible();
  await expect(biometricSwitch).not.toBeChecked();
  await app.checkScreen("settings-biometrics");
});
