import { expect, test } from "./support/fixtures";

const getBookmarks = (app) => app.getButton(/^(Save .+|Remove .+ from saved)$/);

function rateArea(app, areaName, ratingLabel) {
  return app.getControl("radiogroup", areaName).getByRole("radio", { name: ratingLabel }).click();
}

test("a student searches, opens, saves and removes a match", async ({ app }) => {
  await app.signIn("student");
  await app.openTab("Careers");
  await expect(app.getControl("heading", "Ideas to explore")).toBeVisible();
  await app.checkScreen("careers");

  await app.fillField("Search occupations", "firefiter");
  await app.pressButton(/^Firefighter/);
  await expect(app.getText("Teach fire safety.")).toBeVisible();
  await app.pressButton("Save this occupation");
  await expect(app.getText("Added to your saved list.")).toBeVisible();
  await app.checkScreen("occupation");

  await app.pressButton("Back");
  await app.pressButton("Clear search");
  await app.pickOption("Saved 3");
  await app.pressButton("Remove Firefighter from saved");
  await expect(getBookmarks(app)).toHaveCount(2);
});

test("a student filters matches by the study needed", async ({ app }) => {
  await app.signIn("otherStudent");
  await app.openTab("Careers");

  await app.getControl("checkbox", "Study needed").click();
  await app.getControl("checkbox", /^Short training/).click();
  await app.checkScreen("study-filter");
  await app.pressDialogButton("Show occupations");

  await expect(app.getButton(/· Short training$/)).toHaveCount(3);
  await expect(getBookmarks(app)).toHaveCount(3);
  await expect(app.getText("Source: Waymark demo.")).toBeVisible();
});

test("a student without results tunes their matches and resets them", async ({ app }) => {
  await app.signIn("sibling");
  await app.openTab("Careers");
  await expect(app.getControl("heading", "All occupations")).toBeVisible();

  await app.pressButton(/^Tune my matches/);
  await rateArea(app, "Creating", "A lot");
  await app.checkScreen("tune-matches");
  await app.pressButton("Update my matches");
  await expect(app.getControl("heading", "Top matches")).toBeVisible();
  await expect(app.getButton(/ · /).first()).toHaveAccessibleName(/, Creating, /);

  await app.pressButton(/^Tune my matches/);
  await rateArea(app, "Helping", "Not at all");
  await app.pressButton("Reset my answers");
  await expect(app.getControl("heading", "All occupations")).toBeVisible();
  await app.checkScreen("careers-unranked");
});

test("a counsellor opens a student's saved match from the profile", async ({ app }) => {
  await app.signIn("counsellor");
  await app.openTab("Classes");
  await app.pressButton(/^10-B/);
  await app.fillField("Search this class", "Defne Aydın");
  await app.pressButton(/^Defne Aydın/);
  await app.openTab("Careers");
  await app.checkScreen("profile-careers");

  await app
    .getButton(/^Animator/)
    .last()
    .click();

  await expect(app.getControl("heading", "Why it matches")).toBeVisible();
  await expect(getBookmarks(app)).toHaveCount(0);
});

test("the tab explains itself before a catalogue is loaded", async ({ app, server }) => {
  await server.ownerDb.$client.query("truncate catalogue_releases cascade");
  await app.signIn("student");

  await app.openTab("Careers");

  await expect(app.getText("Careers aren’t ready yet.")).toBeVisible();
  await app.checkScreen("careers-not-loaded");
});
