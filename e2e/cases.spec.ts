import { eq } from "drizzle-orm";

import { cases } from "../server/src/db/schema/cases";
import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

async function openDemoCase(app) {
  await app.signIn("counsellor");
  await app.openTab("Cases");
  await app.pressButton(/^Defne Aydın · 10-B, Monitoring/);
}

async function confirmAction(app, label) {
  await app.pressButton(label);
  await app.pressDialogButton(label);
}

async function getSharedFileName(app, buttonLabel) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton(buttonLabel),
  ]);
  return download.suggestedFilename();
}

test("check 9: a case with an unfinished action item is blocked from closing, with the reason", async ({
  app,
}) => {
  await openDemoCase(app);
  await app.expectChartDrawn(tones.primary.color);
  await app.checkScreen("case-overview");

  await app.pressButton("Close case");

  await expect(app.getText("This case can’t be closed yet")).toBeVisible();
  await expect(app.getText("1 action item is unfinished.")).toBeVisible();
  await expect(app.getText("Case · Monitoring since")).toBeVisible();
  await app.checkScreen("case-blocked");
});

test("a case goes from opening to closing through all four roles", async ({ app, server }) => {
  test.slow();
  await server.ownerDb.delete(cases).where(eq(cases.studentId, server.getId("student")));

  await test.step("the counsellor opens the case and involves everyone", async () => {
    await app.signIn("counsellor");
    await app.openTab("Cases");
    await app.checkScreen("cases");
    await app.pressButton("Open a case");
    await app.fillField("Find a student", "Defne Ayd");
    await app.pressButton("Defne Aydın, 10-B");
    await app.checkScreen("case-new");
    await app.pressButton("Open case");

    await app.openTab("Actions");
    await app.pressButton("Add: Action items");
    await app.fillField("What needs doing", "Seat her near the front");
    await app.pickOption("Daniel Reyes, Teacher");
    await app.checkScreen("action-item-form");
    await app.pressButton("Save");

    await app.pressButton("Send task");
    await app.fillField("Title", "Book an eye test");
    await app.pressButton("Send task");
    await app.pressButton("Send alert");
    await app.fillField("Message", "Defne can't read the board.");
    await app.pressButton("Send alert");
    await expect(app.getText("0 of 2 parents acknowledged")).toBeVisible();
  });

  await test.step("the student finishes the task", async () => {
    await app.switchUser("student");
    await app.openTab("Tasks");
    await app.pressButton(/^Book an eye test/);
    await app.fillField("Your note", "It is on Friday.");
    await app.pressButton("Mark as done");
    await expect(app.getText("Marked as done.")).toBeVisible();
  });

  await test.step("the parent acknowledges the alert", async () => {
    await app.switchUser("parent");
    await app.pressButton(/^Defne can't read the board/);
    await app.pressButton("Acknowledge");
    await expect(app.getText("You acknowledged this")).toBeVisible();
  });

  await test.step("the teacher ticks the action item", async () => {
    await app.switchUser("teacher");
    await app.checkScreen("today-teacher");
    await app.getControl("checkbox", "Seat her near the front").click();
    await expect(app.getText("Marked as done.")).toBeVisible();
  });

  await test.step("the counsellor sees the outcomes, reports and closes", async () => {
    await app.switchUser("counsellor");
    await app.openTab("Cases");
    await app.pressButton(/^Defne Aydın · 10-B, Open/);
    await app.pressButton("Start monitoring");
    await app.openTab("Actions");
    await expect(app.getControl("checkbox", "Seat her near the front")).toBeChecked();
    await expect(app.getText("“It is on Friday.”")).toBeVisible();
    await expect(app.getText("1 of 2 parents acknowledged")).toBeVisible();

    await app.openTab("Report");
    await app.pressButton("Write a report");
    await app.fillField("Title", "Eyesight");
    await app.fillField("Report text", "Defne now has glasses.");
    await app.checkScreen("report-form");
    await app.pressButton("Save draft");
    await app.pressButton(/^Eyesight.*Draft$/);
    await app.checkScreen("report-draft");
    await confirmAction(app, "Finalise");
    await expect(app.getText("Not shared with anyone.")).toBeVisible();
    await app.pressButton("Back");
    await expect(app.getButton(/^Eyesight.*Final$/)).toBeVisible();
    await confirmAction(app, "Close case");

    await expect(app.getButton("Reopen case")).toBeVisible();
    await expect(app.getButton("Write a report")).toBeHidden();
    await app.checkScreen("case-closed");
  });
});

test("a drop-in takes three taps and the note, and the log exports", async ({ app, page }) => {
  await app.signIn("counsellor");

  await app.pressButton(/^Log a meeting/);
  await app.fillField("Find a student", "isil yil");
  await app.pressButton("Işıl Yılmaz, 11-C");
  await expect(app.getControl("textbox", "Notes")).toBeFocused();
  await page.keyboard.type("Asked about the bus.");
  await app.checkScreen("meeting-form");
  await app.pressButton("Save");

  await app.pressButton("Işıl Yılmaz · 11-C, Meeting");
  await expect(app.getText("Asked about the bus.")).toBeVisible();
  await app.checkScreen("meeting");

  await page.goto("/meeting-log");
  expect(await getSharedFileName(app, "Export spreadsheet")).toMatch(/^meeting-log.*\.xlsx$/);
  await app.checkScreen("meeting-log");
});

test("a stale edit of a meeting is refused with the text kept", async ({ app, page }) => {
  await openDemoCase(app);
  await app.openTab("Meetings");
  await app.checkScreen("case-meetings");
  await app.pressButton(/^Check-in/);
  await app.pressButton("Edit meeting");
  await app.fillField("Notes", "Typed on the phone.");
  const meetingPath = new URL(page.url()).pathname.replace("/edit", "");
  await app.callApi("counsellor", "PATCH", meetingPath, { notes: "Typed on the tablet." });

  await app.pressButton("Save");

  await expect(app.getText("This was changed somewhere else")).toBeVisible();
  await expect(app.getControl("textbox", "Notes")).toHaveValue("Typed on the phone.");

  await app.pressButton("Save");

  await expect(app.getButton("Edit meeting")).toBeVisible();
  await expect(app.getText("Typed on the phone.")).toBeVisible();
});

test("a final report is shared with one parent, exported and withdrawn", async ({ app }) => {
  await openDemoCase(app);
  await app.openTab("Report");
  await app.pressButton(/^Attendance and sleep/);
  await confirmAction(app, "Finalise");

  await app.pressButton("Share with the family");
  await app.getControl("checkbox", "Sevgi Aydın, Parent").click();
  await app.checkScreen("report-share");
  await confirmAction(app, "Share");

  await expect(app.getButton("Withdraw")).toBeVisible();
  await expect(app.getText("Sevgi Aydın")).toBeVisible();
  await app.checkScreen("report-shared");
  expect(await getSharedFileName(app, "Share as PDF")).toMatch(/^report-.*\.pdf$/);

  await confirmAction(app, "Withdraw");

  await expect(app.getText("Not shared with anyone.")).toBeVisible();
});

test("a colleague finds a case outside their filters and takes it over", async ({ app }) => {
  await app.signIn("secondCounsellor");
  await app.openTab("Cases");
  await app.fillField("Search cases", "defne ayd");
  await app.pressButton(/^Defne Aydın · 10-B, Monitoring.*Elif Şahin$/);

  await confirmAction(app, "Take over case");

  await expect(app.getText("Case owner: Tom Becker")).toBeVisible();
  await app.pressButton("More actions");
  await expect(app.getButton("Move back to open")).toBeVisible();
  await app.checkScreen("case-menu");
});

test("an unsaved note survives a restart and joins the student's history", async ({
  app,
  page,
  server,
}) => {
  await app.signIn("counsellor");
  await page.goto(`/students/${server.getId("student")}?tab=support`);
  const profileUrl = page.url();
  await app.pressButton("Log a meeting");
  await app.fillField("Notes", "Half a thought.");
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes("draft")));

  await page.goto(profileUrl);
  await app.pressButton("Log a meeting");
  await expect(app.getControl("textbox", "Notes")).toHaveValue("Half a thought.");
  await app.pressButton("Save");

  await app.pressButton("See all: Meetings");
  await app.checkScreen("meeting-history");
  await app.pressButton(/^Meeting, /);
  await expect(app.getText("Half a thought.")).toBeVisible();
});

test("deleting an edited action item does not ask about unsaved changes", async ({ app, page }) => {
  await app.signIn("counsellor");
  await page.goto("/action-items");
  await expect(app.getButton(/^Book a quiet room.*Overdue$/)).toBeVisible();
  await app.checkScreen("action-items");
  await app.pressButton(/^Book a quiet room/);
  await app.pressButton(/^Book a quiet room for the next exam, You/);
  await app.fillField("What needs doing", "No longer needed");

  await app.pressButton("Delete action item");
  await app.pressDialogButton("Delete");

  await expect(app.getButton("Add: Action items")).toBeVisible();
  await expect(app.getText("Book a quiet room")).toBeHidden();
});
