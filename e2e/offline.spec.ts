import { sessions } from "../server/src/db/schema/auth";
import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

/** Waits until `readCount` reads, and the cache's index, are in storage. */
function waitForStoredReads(page, readCount) {
  return page.waitForFunction(
    (count) => Object.keys(localStorage).filter((key) => key.startsWith("reads:")).length > count,
    readCount,
  );
}

// Each role's prefetched screens, and the user.
const STUDENT_READ_COUNT = 6;
const PARENT_READ_COUNT = 4;

test("check 11: offline, Risk shows the cached graph with a banner and saves are disabled", async ({
  app,
  page,
  context,
}) => {
  await app.signIn("student");
  await waitForStoredReads(page, STUDENT_READ_COUNT);

  await context.setOffline(true);
  await app.openTab("Risk");

  await expect(app.getText(/Offline\. Showing data from \w+, \d\d:\d\d/)).toBeVisible();
  await app.expectChartDrawn(tones.primary.color);
  await app.checkScreen("risk-offline");
  await app.pressButton(/Ask to meet a counsellor/);
  await expect(app.getButton(/Connect to save\./)).toBeDisabled();
});

test("a cold start opens cached screens while the server cannot be reached", async ({
  app,
  page,
}) => {
  await app.signIn("parent");
  await waitForStoredReads(page, PARENT_READ_COUNT);

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();

  await expect(app.getText("78%")).toBeVisible();
  await expect(app.getText(/^Offline\./)).toBeVisible();

  await app.pressButton(/^Missed morning lessons/);
  await expect(app.getText("Defne has missed the first lesson")).toBeVisible();
});

test("a screen with nothing cached says so, and loads when the connection returns", async ({
  app,
  context,
}) => {
  await app.signIn("parent");
  await app.getText("78%").waitFor();
  await context.setOffline(true);
  await app.pressButton(/Personality analysis/);
  await expect(app.getText("This isn’t saved on your phone.")).toBeVisible();
  await app.checkScreen("not-cached");

  await context.setOffline(false);

  await expect(app.getText("five broad traits")).toBeVisible();
});

test("a note survives a session that expires while it is being written", async ({
  app,
  page,
  server,
}) => {
  const meetingPath = `/meetings/new?studentId=${server.getId("otherStudent")}`;
  await app.signIn("counsellor");
  await page.goto(meetingPath);
  await app.fillField("Notes", "Spoke about the long bus ride.");
  await server.ownerDb.delete(sessions);
  await app.pressButton(/^Save/);
  await app.getText("Your session has ended.").waitFor();

  await app.signIn("counsellor");
  await page.goto(meetingPath);

  await expect(app.getControl("textbox", "Notes")).toHaveValue("Spoke about the long bus ride.");
});
