import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

const MATHS_TASK = "Plan your maths catch-up";

async function findMathsTask(app, server) {
  const { items } = await app.callApi(
    "counsellor",
    "GET",
    `/students/${server.getId("student")}/tasks`,
  );
  return items.find((task) => task.title === MATHS_TASK);
}

test("check 4: a task marked done with a note moves to Done and shows on the case", async ({
  app,
  page,
  server,
}) => {
  await app.signIn("student");
  await app.getControl("tab", "Tasks, 2 waiting").click();
  await app.checkScreen("tasks");
  await app.pressButton(new RegExp(`^${MATHS_TASK}`));
  await app.fillField("Your note", "Fractions first.");
  await app.checkScreen("task");

  await app.pressButton("Mark as done");

  await expect(app.getControl("tab", "Tasks, 1 waiting")).toBeVisible();
  await expect(app.getText(MATHS_TASK)).toBeHidden();
  await app.pickOption("Done");
  await expect(app.getText(MATHS_TASK)).toBeVisible();

  await app.switchUser("counsellor");
  await page.goto(`/cases/${(await findMathsTask(app, server)).caseId}`);
  await app.openTab("Actions");
  await expect(app.getButton(`${MATHS_TASK}, “Fractions first.”, Done`)).toBeVisible();
});

test("check 6: a survey with a total of 25 hours is not submitted until it is corrected", async ({
  app,
  page,
}) => {
  const submittedHours = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/answers"))
      submittedHours.push(request.postDataJSON().hoursByCategory);
  });
  await app.signIn("parent");
  await app.pressButton(/^Screen-time survey/);
  await app.fillField("Games, hours", "12");
  await app.fillField("Social media, hours", "8");
  await app.fillField("Video, hours", "3,5");
  await app.fillField("Study, hours", "1.5");
  await app.pickOption("Yes");

  await app.pressButton("Submit");

  await expect(app.getText("25 h")).toBeVisible();
  await expect(app.getText("The total must be 24 hours or less.")).toBeVisible();
  await app.checkScreen("survey-over-limit");
  expect(submittedHours).toEqual([]);

  await app.pressButton("Games, half an hour less");
  await app.pressButton("Video, half an hour less");
  await app.pressButton("Submit");

  await app.getControl("tab", "Surveys").click();
  await app.checkScreen("surveys");
  expect(submittedHours).toEqual([{ games: 11.5, social: 8, video: 3, study: 1.5 }]);
});

test("a parent opens a warning, which clears the badge, and acknowledges it", async ({ app }) => {
  await app.signIn("parent");
  await app.getControl("tab", "Alerts, 1 waiting").click();
  await app.checkScreen("alerts");
  await app.pressButton(/^Missed morning lessons, Defne.*New$/);
  await app.checkScreen("alert");
  await app.pressButton("Back");
  await expect(app.getControl("tab", "Alerts")).toBeVisible();

  await app.pressButton(/^Missed morning lessons, Defne.*To acknowledge$/);
  await app.pressButton("Acknowledge");

  await expect(app.getText("You acknowledged this")).toBeVisible();
});

test("a counsellor sends a warning from a profile to one of two parents", async ({
  app,
  page,
  server,
}) => {
  await app.signIn("counsellor");
  await page.goto(`/students/${server.getId("student")}?tab=family`);
  await app.expectChartDrawn(tones.ai.color);
  await app.checkScreen("profile-family");

  await app.pressButton("Send alert");
  await app.getControl("checkbox", "Murat Aydın").click();
  await app.pickOption("Warning");
  await app.fillField("Message", "Please call the school.");
  await app.checkScreen("new-alert");
  await app.pressButton("Send alert");

  await app.pressButton("Please call the school., 0 of 1 parent acknowledged");
  await expect(app.getText("Sevgi Aydın")).toBeVisible();
  await app.checkScreen("alert-outcome");
});

test("a counsellor opens a survey for a whole class in one step", async ({ app, page, server }) => {
  await app.signIn("counsellor");
  await page.goto(`/staff/classes/${server.getId("class10B")}`);
  await app.pressButton("Send to class");
  await app.checkScreen("send-to-class");
  await app.pressDialogButton(/^Send survey/);
  await app.checkScreen("new-survey");

  await app.pressButton("Send survey");
  await app.pressDialogButton("Send survey");

  await expect(app.getText("0 of 30 families answered")).toBeVisible();
  await app.checkScreen("batch");
});

test("a stale edit of a task is refused with the text kept", async ({ app, page, server }) => {
  const task = await findMathsTask(app, server);
  await app.signIn("counsellor");
  await page.goto(`/sent/tasks/${task.id}`);
  await app.pressButton("Edit");
  await app.fillField("Title", "Plan your algebra catch-up");
  await app.callApi("counsellor", "PATCH", `/tasks/${task.id}`, { title: "Changed elsewhere" });

  await app.pressButton("Save");

  await expect(app.getText("This was changed somewhere else")).toBeVisible();
  await expect(app.getControl("textbox", "Title")).toHaveValue("Plan your algebra catch-up");
  await app.checkScreen("edit-task");

  await app.pressButton("Save");

  await expect(app.getControl("heading", "Plan your algebra catch-up")).toBeVisible();
  await app.checkScreen("task-outcome");
});
