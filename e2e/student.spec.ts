import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

test("a student reads their test results and a report", async ({ app }) => {
  await app.signIn("student");
  await app.expectChartDrawn(tones.primary.color);
  await app.checkScreen("results");

  await app.pressButton("Extraversion, Reserved, 31");
  await expect(app.getText("Time to think before answering helps")).toBeVisible();
  await app.checkScreen("trait");
  await app.pressDialogButton("Close");

  await app.openTab("SEL");
  await expect(app.getButton("Self-awareness, Up 6, 61")).toBeVisible();
  await app.expectChartDrawn(tones.success.color);
  await app.checkScreen("sel");

  await app.openTab("Results");
  await app.pressButton("See all: Latest reports");
  await app.checkScreen("reports");
  await app.pressButton(/Term development report/);
  await expect(app.getText("Attendance began the term at 90%")).toBeVisible();
  await app.checkScreen("report");
});

test("a student sees their risk index, its flagged inputs and a next step", async ({ app }) => {
  await app.signIn("student");
  await app.openTab("Risk");

  await expect(app.getControl("img", /Risk index over time.*Medium 41$/)).toBeVisible();
  await app.expectChartDrawn(tones.primary.color);
  await expect(app.getText("Under 80%")).toBeVisible();
  await expect(app.getText("lower your index by about 5 points")).toBeVisible();
  await app.checkScreen("risk");
});

test("a student with no results is told where tests are taken", async ({ app }) => {
  await app.signIn("sibling");

  await expect(
    app.getText("No results yet — tests are taken on the school's web platform."),
  ).toBeVisible();
  await app.checkScreen("results-empty");
});

test("a failed load shows an error with a retry, not an empty state", async ({ app, page }) => {
  await page.route("**/api/students/*/risk", (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", reason: "Server fault." } }),
  );
  await app.signIn("student");
  await app.openTab("Risk");
  await expect(app.getText("Server fault.")).toBeVisible();
  await app.checkScreen("load-error");

  await page.unrouteAll();
  await app.pressButton("Try again");

  await expect(app.getText("Academic risk index")).toBeVisible();
});

test("a language chosen in Settings is kept after a restart", async ({ app, page }) => {
  await app.signIn("student");
  await app.pressButton("Settings");
  await app.checkScreen("settings");

  await app.pickOption("Türkçe");
  await app.getControl("heading", "Ayarlar").waitFor();
  await page.goto("/");

  await expect(app.getText(/^KİŞİLİĞİM$/)).toBeVisible();
});
