import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

test("check 5: a parent who opens another student's id is denied and gets no data", async ({
  app,
  page,
  server,
}) => {
  await app.signIn("secondParent");
  const studentPath = `/students/${server.getId("otherStudent")}`;

  const responsePromise = page.waitForResponse(`**/api${studentPath}`);
  await page.goto(studentPath);
  const response = await responsePromise;

  expect(response.status()).toBe(403);
  expect(await response.json()).toEqual({ code: "access_denied", reason: "access denied" });
  await expect(app.getText("access denied")).toBeVisible();
  await app.checkScreen("access-denied");
});

test("a parent of two picks a child and opens that child's risk graph", async ({ app }) => {
  await app.signIn("parent");
  await expect(app.getText("78%")).toBeVisible();
  await app.pickOption("Kaan · 8-A");
  await expect(app.getControl("heading", "More about Kaan")).toBeVisible();
  await expect(app.getText("78%")).toBeHidden();

  await app.pickOption("Defne · 10-B");
  await expect(app.getText("78%")).toBeVisible();
  await app.checkScreen("parent-home");

  await app.pressButton("Risk index over time");

  await app.expectChartDrawn(tones.primary.color);
  await app.checkScreen("child-risk");
});
