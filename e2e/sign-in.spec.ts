import { CAST } from "../dev/demo/cast";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.page.goto("/");
});

test("check 1: an unknown privacy code is not recognised and no code is sent", async ({
  app,
  server,
}) => {
  await app.getButton("Send code").waitFor();
  await app.checkScreen("sign-in");

  await app.requestCode("NOBODY1234");

  await expect(app.getText("code not recognised")).toBeVisible();
  expect(server.inbox.messages).toEqual([]);
});

test("check 2: a student who enters the one-time code reaches the student home", async ({
  app,
  server,
}) => {
  await app.pickOption("SMS");
  await app.requestCode(CAST.student.privacyCode);
  await app.getText("We sent 6 digits to your phone.").waitFor();
  await app.checkScreen("enter-code");

  // Pasting the whole message is enough.
  await app.fillField("One-time code", server.inbox.messages[0].text);

  await expect(app.getControl("heading", "Defne Aydın")).toBeVisible();
  await expect(app.getControl("tab", "Results")).toHaveAttribute("aria-selected", "true");
});

test("check 3: five wrong one-time codes lock sign-in for 15 minutes", async ({
  app,
  page,
  server,
}) => {
  await app.requestCode(CAST.student.privacyCode);
  const otpField = page.getByLabel("One-time code", { exact: true });
  await otpField.waitFor();
  const wrongOtp =
    server.inbox.findLatestOtp(CAST.student.email) === "000000" ? "000001" : "000000";

  for (let attempt = 0; attempt < 5; attempt++) {
    await otpField.fill(wrongOtp);
    await expect(otpField).toHaveValue("");
  }

  await expect(app.getText("Sign-in is locked for 15 minutes.")).toBeVisible();
  await expect(app.getText(/Try again in 1[45]:\d\d/)).toBeVisible();
  await expect(app.getButton("Sign in")).toBeDisabled();
  await app.checkScreen("locked");
});

test("a new code can be requested after 60 seconds", async ({ app, page, server }) => {
  await app.requestCode(CAST.student.privacyCode);
  await expect(app.getButton(/Send a new code in/)).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 61_000);
  await app.pressButton("Send a new code");

  await expect.poll(() => server.inbox.messages.length).toBe(2);
});

test("the sign-in screen says why no code could be sent", async ({ app, context }) => {
  await app.requestCode(CAST.inactiveSchoolStudent.privacyCode);
  await expect(app.getText("school not active")).toBeVisible();

  await context.setOffline(true);
  await app.requestCode(CAST.student.privacyCode);
  await expect(app.getText("no connection")).toBeVisible();
});
