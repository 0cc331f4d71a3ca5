import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

test("a counsellor filters the list, sets a student aside and brings them back", async ({
  app,
}) => {
  const studentRow = app.getButton(/^Işıl Yılmaz · 11-C/);
  await app.signIn("counsellor");
  await app.checkScreen("today");
  await app.pressButton(/: See first$/);
  await app.pressButton("Filter by grade or class");
  await app.checkScreen("attention-filter");
  await app.pickOption("Grade 11");
  await expect(app.getButton(/^Umut Kara/)).toHaveCount(0);
  await app.checkScreen("attention");

  await studentRow.click();
  await app.checkScreen("attention-menu");
  await app.pressDialogButton("Set aside until data gets worse");
  await expect(studentRow).toHaveCount(0);

  await app.openTab("Set aside");
  await studentRow.click();
  await app.pressDialogButton("Bring back to the list");
  await app.openTab("To see");
  await expect(studentRow).toBeVisible();
});

test("the warnings figure opens a list of that length", async ({ app, server }) => {
  const warning = { studentId: server.getId("student"), kind: "warning", text: "Late again" };
  await app.callApi("counsellor", "POST", "/alerts", warning);
  await app.signIn("counsellor");
  const figure = app.getButton(/Warnings?, Unanswered$/);
  const warningCount = parseInt(await figure.getAttribute("aria-label"));

  await figure.click();

  await expect(app.getButton(/acknowledged/)).toHaveCount(warningCount);
  await expect(app.getButton(/^Late again, Defne Aydın/)).toBeVisible();
  await app.checkScreen("warnings");
});

test("the overview drills down from the school to a class", async ({ app }) => {
  await app.signIn("counsellor");
  await app.pressButton(/^School overview/);
  await app.checkScreen("overview");
  await app.expectChartDrawn(tones.success.color);

  await app.pressButton(/^Grade 10/);
  await app.pressButton(/^10-B · 30 students/);
  await app.pressButton("Students to see first");

  await expect(app.getButton(/^Umut Kara · 10-B/)).toBeVisible();
  await expect(app.getButton(/^Işıl Yılmaz · 11-C/)).toHaveCount(0);
});
