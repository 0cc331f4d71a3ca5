import { strategies } from "../src/i18n/en/strategies";
import { expect, test } from "./support/fixtures";

const GOALS = "Arrive on time for a month.";

async function startNewPlan(app) {
  await app.signIn("teacher");
  await app.openTab("Plans");
  await app.pressButton("New plan");
  await app.fillField("Find a student", "Umut Kara");
  await app.pressButton("Umut Kara, 10-B");
  await app.fillField("Goals", GOALS);
}

async function openDemoPlan(app) {
  await app.signIn("teacher");
  await app.openTab("Plans");
  await app.pressButton(/^Defne Aydın · 10-B, Your plan/);
}

async function fetchPlan(app, goalsPrefix) {
  const { items } = await app.callApi("teacher", "GET", "/plans");
  const { id } = items.find(({ goals }) => goals.startsWith(goalsPrefix));
  return app.callApi("teacher", "GET", `/plans/${id}`);
}

const pressSuggestionButton = (app, suggestion, name) =>
  app.getControl("group", suggestion).getByRole("button", { name }).click();

test("check 7: the AI receives only numbers and an anonymous key", async ({ app, server }) => {
  await startNewPlan(app);
  await app.pressButton("Ask the AI");
  await app.pressButton("The AI got 13 numbers and a one-use key. See what was sent");
  await app.checkScreen("ai-sent-payload");

  expect(server.aiService.requests).toHaveLength(1);
  const [{ path, headers, body }] = server.aiService.requests;
  expect(path).toBe("/plans/suggestions");
  expect(body).toMatch(/^\{"key":"[0-9a-f]{32}","scores":\{("[a-z_]+":\d+,?){13}\}\}$/);
  expect(Object.keys(headers).sort()).toEqual([
    "accept",
    "accept-encoding",
    "accept-language",
    "authorization",
    "connection",
    "content-length",
    "content-type",
    "host",
    "user-agent",
  ]);
  expect(headers.authorization).toBe(`Bearer ${server.environment.AI_SERVICE_KEY}`);
  const ids = ["classmate", "teacher", "class10B", "riverside"].map(server.getId);
  for (const identifier of ["Umut", "Kara", "Reyes", "Riverside", "10-B", "@", ...ids]) {
    expect(JSON.stringify(headers) + body).not.toContain(identifier);
  }
  await expect(app.page.getByRole("dialog")).toContainText(
    JSON.stringify(JSON.parse(body), null, 2),
  );
});

test("a new plan holds only accepted interventions, each with its source", async ({ app }) => {
  await startNewPlan(app);
  await app.pressButton("Ask the AI");
  await pressSuggestionButton(app, /two-minute/, "Edit");
  await app.fillField("Your wording", "Two-minute morning check-in");
  await pressSuggestionButton(app, /two-minute/, "Accept");
  await pressSuggestionButton(app, /three steps/, "Accept");
  await app.pressButton(/^Edit: Split long assignments/);
  await app.fillField("What will be done", "Split essays into three steps.");
  await app.pressButton("Done");
  await app.checkScreen("plan-editor");

  await app.pressButton("Strategy library");
  await app.getControl("checkbox", strategies.texts.namedMentor).click();
  await expect(app.page.getByRole("dialog").getByRole("heading")).toContainText([
    "ATTENDANCE",
    "GRADES",
    "SELF-MANAGEMENT",
    "SELF-AWARENESS",
  ]);
  await app.checkScreen("strategy-library");
  await app.pressDialogButton("Done");
  await app.pressButton("Save plan");

  await expect(app.getButton(/^Umut Kara · 10-B, Your plan/)).toBeVisible();
  await app.checkScreen("plans");
  expect((await fetchPlan(app, GOALS)).interventions).toEqual([
    { text: "Two-minute morning check-in", source: "ai", edited: true },
    { text: "Split essays into three steps.", source: "ai", edited: true },
    { text: strategies.texts.namedMentor, source: "manual" },
  ]);
});

test("a failing, refusing, nonsensical or slow AI leaves the editor usable", async ({
  app,
  server,
}) => {
  await startNewPlan(app);
  for (const mode of ["failing", "refusing", "nonsensical"]) {
    server.aiService.mode = mode;
    await Promise.all([app.page.waitForResponse(/suggestions$/), app.pressButton("Ask the AI")]);
    await expect(app.getText("The AI didn’t give a usable answer.")).toBeVisible();
  }
  await app.checkScreen("plan-editor-ai-failed");

  server.aiService.mode = "slow";
  await app.pressButton("Ask the AI");
  await app.pressButton("Add my own: Interventions");
  await app.fillField("What will be done", "Call home on Mondays.");
  await app.pressButton("Save plan");

  await expect(app.getText("Plan saved.")).toBeVisible();
  expect(server.aiService.requests).toHaveLength(4);
  expect((await fetchPlan(app, GOALS)).interventions).toEqual([
    { text: "Call home on Mondays.", source: "manual" },
  ]);
});

test("an edit to the interventions survives a conflicting save", async ({ app }) => {
  await openDemoPlan(app);
  await app.pressButton("Edit");
  await app.pressButton(/^Edit: Write one if-then plan/);
  await app.checkScreen("plan-editor-intervention");
  await app.pressButton("Remove");

  const { id, interventions } = await fetchPlan(app, "Attend nine");
  await app.callApi("teacher", "PATCH", `/plans/${id}`, {
    interventions: [{ text: "Saved on another phone.", source: "manual" }],
  });
  await app.pressButton("Save plan");
  await expect(app.getText(/changed somewhere else/)).toBeVisible();
  await app.pressButton("Save plan");

  await expect(app.getText("Plan saved.")).toBeVisible();
  expect((await fetchPlan(app, "Attend nine")).interventions).toEqual([interventions[0]]);
});

test("an unsaved plan survives a restart", async ({ app }) => {
  await startNewPlan(app);
  await app.pressButton("Add my own: Interventions");
  await app.fillField("What will be done", "Call home on Mondays.");
  await app.pressButton("Done");
  await app.checkScreen("plan-editor-manual");

  await app.page.reload();

  await expect(app.getControl("textbox", "Goals")).toHaveValue(GOALS);
  await expect(app.getText("Call home on Mondays.")).toBeVisible();
});

test("a review shows the student's progress and can end the plan", async ({ app }) => {
  await openDemoPlan(app);
  await app.checkScreen("plan");
  await app.pressButton("Review plan");
  await expect(app.getText("Up from 70%")).toBeVisible();
  await app.pickOption("Goals met");
  await app.checkScreen("plan-review");
  await app.pickOption("End the plan");
  await app.pressButton("Save review");

  await expect(app.getText("Plan ended")).toBeVisible();
  await app.pressButton("Back");
  await app.pickOption("Ended");
  await app.fillField("Search plans", "first lessons");
  await expect(app.getButton(/Your plan, Ended/)).toHaveText([/Defne Aydın/]);
});

test("a colleague finds a plan through the class and can only read it", async ({ app }) => {
  await app.signIn("secondTeacher");
  await app.openTab("Classes");
  await app.pressButton("10-B, 30 students");
  await app.getControl("checkbox", "Has a plan").click();
  await expect(app.getButton(/, (Low|Medium|High) \d+$/)).toHaveCount(5);
  await app.checkScreen("class-with-plans");
  await app.pressButton(/^Defne Aydın, Plan review on/);
  await app.openTab("Support");
  await app.checkScreen("profile-plans");
  await app.pressButton(/^Attend nine.*By Daniel Reyes/);

  await expect(app.getText("AI suggestion, edited by the author")).toBeVisible();
  await expect(app.getButton(/^(Edit|Review plan|Delete plan)$/)).toHaveCount(0);
});
