import { readFile } from "node:fs/promises";

import { CAST } from "../dev/demo/cast";
import { expect, test } from "./support/fixtures";

test("check 10: a parent who requests deletion sees it pending and is signed out", async ({
  app,
}) => {
  await app.signIn("parent");
  await app.pressButton("Settings");
  await app.pressButton("Delete my account");
  await app.checkScreen("delete-account");

  await app.pressButton("Request deletion");
  await app.pressDialogButton("Request deletion");

  await expect(app.getText("Account deletion: pending")).toBeVisible();
  await expect(app.getText(/Your school will complete it by \d+ \w+ \d{4}/)).toBeVisible();
  await app.checkScreen("deletion-pending");
  await app.requestCode(CAST.parent.privacyCode);
  await expect(app.getText("Deletion is pending for this account.")).toBeVisible();
});

test("the privacy notice can be read before signing in", async ({ app, page }) => {
  await page.goto("/");

  await app.pressButton("Privacy notice");

  await expect(app.getText("the AI gets numbers")).toBeVisible();
  await app.checkScreen("privacy-notice");
});

test("a student sees who reads their data and gets a copy of it", async ({ app, page }) => {
  await app.signIn("student");
  await app.pressButton("Settings");
  await app.pressButton("Who can see my data");
  await app.checkScreen("visibility");
  await app.pressButton("Back");

  const downloadPromise = page.waitForEvent("download");
  await app.pressButton("Get a copy of my data");

  const copy = JSON.parse(await readFile(await (await downloadPromise).path(), "utf8"));
  expect(copy.account.displayName).toBe("Defne Aydın");
});

test("a user signs out another device", async ({ app }) => {
  await app.callApi("parent", "GET", "/me");
  await app.signIn("parent");
  await app.pressButton("Settings");
  await app.pressButton("My signed-in devices");
  await app.checkScreen("devices");

  await app.pressButton("Sign out: Unknown device");
  await app.pressDialogButton("Sign out");

  await expect(app.getButton(/^Sign out: /)).toHaveCount(1);
  await expect(app.getText("Browser · This phone")).toBeVisible();
});

test("the app contacts no host but the API", async ({ app, page, server }) => {
  const hosts = new Set();
  page.on("request", (request) => hosts.add(new URL(request.url()).host));

  await app.signIn("student");
  for (const tab of await page.getByRole("tab").all()) await tab.click();

  expect([...hosts]).toEqual([new URL(server.url).host]);
});
